import { availableParallelism } from 'node:os';

import bcrypt from 'bcrypt';

import { WorkQueue } from '../../work/workQueue';

const BCRYPT_COST = 12;
const MAX_AT_ONCE = 2;

// Checked when the address is unknown, so that the answer takes as long either way.
const UNMATCHABLE_HASH = `${bcrypt.genSaltSync(BCRYPT_COST)}${'.'.repeat(31)}`;

/** A request hashes only in its turn here. bcrypt shares its threads with files and compression. */
export const passwordWork = new WorkQueue({
    atOnce: Math.min(MAX_AT_ONCE, Math.ceil(availableParallelism() / 2)),
    maxQueued: 500,
    maxQueuedPerOwner: 50
});

export function hashPassword(password: string): Promise<string> {
    return bcrypt.hash(password, BCRYPT_COST);
}

export function isPasswordOf(password: string, hash = UNMATCHABLE_HASH): Promise<boolean> {
    return bcrypt.compare(password, hash);
}
