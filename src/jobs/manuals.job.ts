import { readWaitingManuals } from '../services/manuals/waitingManuals.service';
import type { Job } from './job';

export const manualsJobs: Job[] = [
    {
        name: 'manuals',
        everyMs: 60_000,
        wakeOn: 'manual_waiting',
        start: (runtime) => ({ run: (stopping) => readWaitingManuals(runtime, stopping) })
    }
];
