import { removeDeadUploads } from '../services/uploads/uploads.service';
import type { Job } from './job';

export const uploadsJobs: Job[] = [
    {
        name: 'remove-uploads',
        everyMs: 10 * 60_000,
        wakeOn: 'upload_erased',
        start: (runtime) => ({ run: () => removeDeadUploads(runtime) })
    }
];
