import { recogniseWaitingManuals } from '../services/recognition/recognition.service';
import type { Job } from './job';

export const recognitionJob: Job = {
    name: 'recognition',
    everyMs: 30_000,
    wakeOn: 'recognition_waiting',
    start: (runtime) =>
        runtime.settings.RECOGNITION ? { run: (stopping) => recogniseWaitingManuals(runtime, stopping) } : undefined
};
