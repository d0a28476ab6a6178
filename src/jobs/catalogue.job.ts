import { trimChangeLog } from '../services/feed/changeLog.service';
import { trimMisses } from '../services/misses/misses.service';
import type { Job } from './job';

const everyMs = 10 * 60_000;

export const catalogueJobs: Job[] = [
    { name: 'trim the change log', everyMs, start: ({ database }) => ({ run: () => trimChangeLog(database.system) }) },
    { name: 'trim misses', everyMs, start: ({ database }) => ({ run: () => trimMisses(database.system) }) }
];
