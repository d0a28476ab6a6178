import { cleanUpManuals } from '../services/manuals/manualCleanUp.service';
import { reindexOutdatedManuals } from '../services/manuals/manualIndex';
import { readWaitingManuals } from '../services/manuals/waitingManuals.service';
import type { Job } from './job';

export const manualsJobs: Job[] = [
    {
        name: 'manuals',
        everyMs: 60_000,
        wakeOn: 'manual_waiting',
        start: (runtime) => ({ run: (stopping) => readWaitingManuals(runtime, stopping) })
    },
    {
        name: 'reindex-manuals',
        everyMs: 10 * 60_000,
        start: ({ database }) => ({ run: (stopping) => reindexOutdatedManuals(database.system, stopping) })
    },
    { name: 'clean-up-manuals', everyMs: 24 * 3_600_000, start: (runtime) => ({ run: () => cleanUpManuals(runtime) }) }
];
