import { removeLapsedSessions } from '../services/accounts/sessions.service';
import { foldOldKeys } from '../services/idempotency/idempotency.service';
import { removeLapsedCounts } from '../services/rateLimits/rateLimits.service';
import type { Job } from './job';

export const pruningJob: Job = {
    name: 'prune lapsed records',
    everyMs: 10 * 60_000,
    start: ({ database: { system } }) => ({
        async run(stopping) {
            await removeLapsedCounts(system);
            await removeLapsedSessions(system);
            await foldOldKeys(system, stopping);
        }
    })
};
