import bcrypt from 'bcrypt';

import {
    type AccountChanges,
    COMPANY_NEEDED,
    type Credentials,
    type Registration,
    type Role,
    type Session,
    type User
} from '../../../contract/accounts.contract';
import type { Db } from '../../database/schema';
import { invalidField, notFound, Refusal } from '../../errors';
import { type Caller, startSession } from './sessions.service';

const BCRYPT_COST = 12;

// Checked when the address is unknown, so that the answer takes as long either way.
const UNMATCHABLE_HASH = `${bcrypt.genSaltSync(BCRYPT_COST)}${'.'.repeat(31)}`;

export const USER_COLUMNS = [
    'id',
    'role',
    'email',
    'companyName',
    'displayName',
    'phone',
    'contactEmail',
    'pushEnabled',
    'createdAt'
] as const;

export function hashPassword(password: string): Promise<string> {
    return bcrypt.hash(password, BCRYPT_COST);
}

export async function createUser(system: Db, role: Role, { password, phone, ...details }: Registration): Promise<User> {
    const passwordHash = await hashPassword(password);
    return system.transaction().execute(async (db) => {
        const user = await db
            .insertInto('users')
            .values({ ...details, role, phone: phone || null, contactEmail: details.email })
            .onConflict((conflict) => conflict.column('email').doNothing())
            .returning(USER_COLUMNS)
            .executeTakeFirst();
        if (!user) {
            const message = 'That e-mail address already has an account.';
            throw new Refusal(409, 'email_taken', message, { email: message });
        }
        await db.insertInto('credentials').values({ userId: user.id, passwordHash }).execute();
        return user;
    });
}

export async function registerCustomer(system: Db, registration: Registration): Promise<Session> {
    const user = await createUser(system, 'customer', registration);
    return { token: await startSession(system, user.id), user };
}

export async function signIn(system: Db, { email, password }: Credentials): Promise<Session> {
    const account = await system
        .selectFrom('users')
        .innerJoin('credentials', 'userId', 'id')
        .select([...USER_COLUMNS, 'passwordHash'])
        .where('email', '=', email)
        .executeTakeFirst();
    const matches = await bcrypt.compare(password, account?.passwordHash ?? UNMATCHABLE_HASH);
    if (!account || !matches) throw new Refusal(401, 'wrong_credentials', 'The e-mail address or password is wrong.');
    const { passwordHash, ...user } = account;
    return { token: await startSession(system, user.id), user };
}

export function findUser(db: Db, id: string): Promise<User> {
    return db
        .selectFrom('users')
        .select(USER_COLUMNS)
        .where('id', '=', id)
        .executeTakeFirstOrThrow(() => notFound('account'));
}

export async function updateUser(db: Db, id: string, changes: AccountChanges): Promise<User> {
    if (changes.companyName === '' && (await findUser(db, id)).role === 'customer') {
        throw invalidField('companyName', COMPANY_NEEDED);
    }
    if (Object.keys(changes).length > 0) {
        const phone = changes.phone === '' ? null : changes.phone;
        await db
            .updateTable('users')
            .set({ ...changes, phone })
            .where('id', '=', id)
            .execute();
    }
    return findUser(db, id);
}

/** Foreign keys and triggers erase the rest, close open requests and end the account's sockets. */
export async function deleteCustomer(system: Db, { id, role }: Caller): Promise<void> {
    if (role === 'agent')
        throw new Refusal(403, 'agent_account', "Ask your administrator to remove an agent's account.");
    await system.deleteFrom('users').where('id', '=', id).execute();
}
