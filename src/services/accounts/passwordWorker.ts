// A worker process of passwordHashes.ts.
import bcrypt from 'bcrypt';

import { serveTasks } from '../../work/serveTasks';

export type PasswordTask = { kind: 'hash'; password: string } | { kind: 'check'; password: string; hash?: string };

const BCRYPT_COST = 12;

// Checked when the address is unknown, so that the answer takes as long either way.
const UNMATCHABLE_HASH = `${bcrypt.genSaltSync(BCRYPT_COST)}${'.'.repeat(31)}`;

serveTasks(async (task: PasswordTask) =>
    task.kind === 'hash'
        ? bcrypt.hashSync(task.password, BCRYPT_COST)
        : bcrypt.compareSync(task.password, task.hash ?? UNMATCHABLE_HASH)
);
