import { sql } from 'kysely';

import {
    type AccountChanges,
    COMPANY_NEEDED,
    type Registration,
    type Role,
    type User
} from '../../../contract/accounts.contract';
import type { Db } from '../../database/schema';
import { invalidField, notFound, Refusal } from '../../errors';
import { hashPassword } from './passwordHashes';
import type { Caller } from './sessions.service';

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

export async function createUser(
    system: Db,
    role: Role,
    { password, phone, deviceKey, ...details }: Registration
): Promise<User> {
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
    await sql`select delete_account(${id})`.execute(system);
}
