import { removeAbandonedFiles } from '../services/media/temporaryFiles';
import type { Job } from './job';

export const temporaryFilesJob: Job = {
    name: 'remove-abandoned-files',
    everyMs: 24 * 3_600_000,
    start: ({ settings }) => ({ run: () => removeAbandonedFiles(settings) })
};
