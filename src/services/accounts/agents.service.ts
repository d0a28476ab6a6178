import { sql } from 'kysely';

import type { Db } from '../../database/schema';
import { OperatorError } from '../../errors';
import { createUser } from './accounts.service';
import { hashPassword } from './passwordHashes';

export interface NewAgent {
    email: string;
    displayName: string;
    password: string;
}

/** An agent who was removed comes back with their history. */
export async function addAgent(system: Db, agent: NewAgent): Promise<void> {
    const passwordHash = await hashPassword(agent.password);
    const reinstated = await system.transaction().execute(async (db) => {
        const user = await db
            .updateTable('users')
            .set({ removedAt: null, displayName: agent.displayName })
            .where('email', '=', agent.email)
            .where('removedAt', 'is not', null)
            .returning('id')
            .executeTakeFirst();
        if (user) await db.insertInto('credentials').values({ userId: user.id, passwordHash }).execute();
        return user;
    });
    if (!reinstated) await createUser(system, 'agent', { ...agent, companyName: '' });
}

/** Their sockets and push tokens go with their sessions, and a trigger releases their conversations. */
export function removeAgent(system: Db, email: string): Promise<void> {
    return system.transaction().execute(async (db) => {
        const { id } = await db
            .updateTable('users')
            .set({ removedAt: sql`now()` })
            .where('email', '=', email)
            .where('role', '=', 'agent')
            .returning('id')
            .executeTakeFirstOrThrow(() => new OperatorError(`No agent has the address ${email}.`));
        await db.deleteFrom('credentials').where('userId', '=', id).execute();
        await db.deleteFrom('sessions').where('userId', '=', id).execute();
    });
}
