import { randomInt } from 'node:crypto';

import { sql } from 'kysely';
import times from 'lodash/times';

import type { PasswordChange, PasswordReset, Session } from '../../../contract/accounts.contract';
import { searchKey } from '../../../contract/searchKey';
import type { Db } from '../../database/schema';
import { invalidField, OperatorError, SIGNED_OUT } from '../../errors';
import type { Runtime } from '../../runtime';
import type { Asker } from '../../work/workQueue';
import { fewGuessesAt, guess, type Visitor } from './guesses.service';
import { withAccountsHeld } from './holdAccounts';
import { hashPassword, isPasswordOf } from './passwordHashes';
import { type Caller, hashToken } from './sessions.service';
import { admit } from './signIn.service';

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

export async function changeOwnPassword(
    runtime: Runtime,
    asker: Asker,
    caller: Caller,
    change: PasswordChange
): Promise<void> {
    const { system } = runtime.database;
    const passwordHash = await guess(runtime, asker, [fewGuessesAt(`password of ${caller.id}`)], async () => {
        const current = await system
            .selectFrom('credentials')
            .select('passwordHash')
            .where('userId', '=', caller.id)
            .executeTakeFirstOrThrow(() => SIGNED_OUT);
        const isRight = await isPasswordOf(change.currentPassword, current.passwordHash);
        return isRight ? hashPassword(change.password) : undefined;
    });
    if (!passwordHash) throw invalidField('currentPassword', 'That is not your current password.');
    await withAccountsHeld(system, (db) => replacePassword(db, caller.id, passwordHash, caller.sessionId));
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

export async function redeemResetCode(
    runtime: Runtime,
    visitor: Visitor,
    { email, code, password }: PasswordReset
): Promise<Session> {
    const { system } = runtime.database;
    const holderOfCode = (db: Db): Promise<{ userId: string } | undefined> =>
        db
            .selectFrom('credentials')
            .select('userId')
            .where('userId', 'in', db.selectFrom('users').select('id').where('email', '=', email))
            .where('resetCodeHash', '=', hashToken(searchKey(code)))
            .where('resetExpiresAt', '>', sql<string>`now()`)
            .forUpdate()
            .executeTakeFirst();

    // A code is too long to guess from any number of addresses, so this one allowance is enough.
    const userId = await guess(
        runtime,
        visitor,
        [fewGuessesAt(`code of ${email} from ${visitor.address}`)],
        async () => {
            if (!(await holderOfCode(system))) return undefined;
            const passwordHash = await hashPassword(password);
            return withAccountsHeld(system, async (db) => {
                const holder = await holderOfCode(db);
                if (holder) await replacePassword(db, holder.userId, passwordHash, null);
                return holder?.userId;
            });
        }
    );
    if (!userId) throw invalidField('code', 'That code is wrong, used or out of date. Ask us for a new one.');
    return admit(system, userId, visitor);
}
