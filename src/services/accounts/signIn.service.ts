import { sql } from 'kysely';

import type { Credentials, Registration, Session } from '../../../contract/accounts.contract';
import type { Db } from '../../database/schema';
import { Refusal } from '../../errors';
import type { Runtime } from '../../runtime';
import { checkAllowances, spendAllowances } from '../rateLimits/rateLimits.service';
import { createUser, findUser } from './accounts.service';
import { guess, rememberVisitor, signInAllowances, type Visitor } from './guesses.service';
import { isPasswordOf, passwordWork } from './passwordHashes';
import { startSession } from './sessions.service';

const NEW_ACCOUNTS_PER_ADDRESS = { limit: 30, windowMinutes: 60 };
const WRONG_CREDENTIALS = new Refusal(401, 'wrong_credentials', 'The e-mail address or password is wrong.');

/** Signs in a visitor who has shown that the account is theirs. */
export function admit(system: Db, userId: string, visitor: Visitor): Promise<Session> {
    return system.transaction().execute(async (db) => {
        const { rows } = await sql<{ exists: boolean }>`select hold_account(${userId}) as exists`.execute(db);
        if (!rows[0]?.exists) throw WRONG_CREDENTIALS;
        const user = await findUser(db, userId);
        await rememberVisitor(db, user, visitor);
        return { token: await startSession(db, userId), user };
    });
}

export async function registerCustomer(
    runtime: Runtime,
    visitor: Visitor,
    registration: Registration
): Promise<Session> {
    const allowances = [{ key: `register ${visitor.address}`, ...NEW_ACCOUNTS_PER_ADDRESS }];
    const user = await passwordWork.run(visitor, async () => {
        await checkAllowances(runtime, allowances);
        const created = await createUser(runtime.database.system, 'customer', registration);
        await spendAllowances(runtime, allowances);
        return created;
    });
    return admit(runtime.database.system, user.id, visitor);
}

export async function signIn(runtime: Runtime, visitor: Visitor, { email, password }: Credentials): Promise<Session> {
    const { system } = runtime.database;
    const userId = await guess(runtime, visitor, await signInAllowances(system, email, visitor), async () => {
        const account = await system
            .selectFrom('users')
            .innerJoin('credentials', 'userId', 'id')
            .select(['id', 'passwordHash'])
            .where('email', '=', email)
            .executeTakeFirst();
        return (await isPasswordOf(password, account?.passwordHash)) ? account?.id : undefined;
    });
    if (!userId) throw WRONG_CREDENTIALS;
    return admit(system, userId, visitor);
}
