import { removeLapsedCounts } from '../services/rateLimits/rateLimits.service';
import type { Job } from './job';

export const rateLimitsJob: Job = {
    name: 'remove lapsed rate counts',
    everyMs: 10 * 60_000,
    start: ({ database }) => ({ run: () => removeLapsedCounts(database.system) })
};
