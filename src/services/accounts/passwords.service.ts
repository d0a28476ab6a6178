import { randomInt } from 'node:crypto';

import bcrypt from 'bcrypt';
import { sql } from 'kysely';
import times from 'lodash/times';

import type { PasswordChange, PasswordReset, Session } from '../../../contract/accounts.contract';
import { searchKey } from '../../../contract/searchKey';
import type { Db } from '../../database/schema';
import { invalidField, OperatorError } from '../../errors';
import { findUser, hashPassword } from './accounts.service';
import { type Caller, hashToken, startSession } from './sessions.service';

export const RESET_CODE_MINUTES = 60;

// The code is read out over the phone, so it has no characters that look alike.
const CODE_ALPHABET = 'ACDEFHJKMNPQRTUVWXY34679';

async function replacePassword(
    db: Db,
    userId: string,
    passwordHash: string,
    keptSessionId: string | null
): Promise<void> {
    await db
        .updateTable('credentials')
        .set({ passwordHash, resetCodeHash: null, resetExpiresAt: null })
        .where('userId', '=', userId)
        .execute();
    await db
        .deleteFrom('sessions')
        .where('userId', '=', userId)
        .where('id', 'is distinct from', keptSessionId)
        .execute();
}

export async function changeOwnPassword(system: Db, caller: Caller, change: PasswordChange): Promise<void> {
    const current = await system
        .selectFrom('credentials')
        .select('passwordHash')
        .where('userId', '=', caller.id)
        .executeTakeFirstOrThrow();
    if (!(await bcrypt.compare(change.currentPassword, current.passwordHash))) {
        throw invalidField('currentPassword', 'That is not your current password.');
    }
    const passwordHash = await hashPassword(change.password);
    await system.transaction().execute((db) => replacePassword(db, caller.id, passwordHash, caller.sessionId));
}

/** A new code replaces the last. Only its hash is kept. */
export async function issueResetCode(system: Db, email: string): Promise<string> {
    const group = (): string => times(4, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
    const code = times(3, group).join('-');
    await system
        .updateTable('credentials')
        .set({
            resetCodeHash: hashToken(searchKey(code)),
            resetExpiresAt: sql`now() + make_interval(mins => ${RESET_CODE_MINUTES})`
        })
        .where('userId', 'in', system.selectFrom('users').select('id').where('email', '=', email))
        .returning('userId')
        .executeTakeFirstOrThrow(() => new OperatorError(`No account has the address ${email}.`));
    return code;
}

export async function redeemResetCode(system: Db, { email, code, password }: PasswordReset): Promise<Session> {
    const passwordHash = await hashPassword(password);
    return system.transaction().execute(async (db) => {
        const { userId } = await db
            .selectFrom('credentials')
            .select('userId')
            .where('userId', 'in', db.selectFrom('users').select('id').where('email', '=', email))
            .where('resetCodeHash', '=', hashToken(searchKey(code)))
            .where('resetExpiresAt', '>', sql<string>`now()`)
            .forUpdate()
            .executeTakeFirstOrThrow(() =>
                invalidField('code', 'That code is wrong, used or out of date. Ask us for a new one.')
            );
        await replacePassword(db, userId, passwordHash, null);
        return { token: await startSession(db, userId), user: await findUser(db, userId) };
    });
}
