import { endSnoozes, releaseFromAbsentAgents } from '../services/chat/comebacks.service';
import type { Job } from './job';

export const inboxJob: Job = {
    name: 'bring-back-conversations',
    everyMs: 15_000,
    start: ({ database, settings }) => ({
        async run() {
            await endSnoozes(database.system);
            await releaseFromAbsentAgents(database.system, settings.CHAT_ABSENT_MINUTES);
        }
    })
};
