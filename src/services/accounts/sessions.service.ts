import { createHash, randomBytes } from 'node:crypto';

import { sql } from 'kysely';

import type { Role } from '../../../contract/accounts.contract';
import type { Db } from '../../database/schema';
import { SIGNED_OUT } from '../../errors';
import { withAccountsHeld } from './holdAccounts';

export interface Caller {
    id: string;
    role: Role;
    sessionId: string;
}

export function hashToken(token: string): Buffer {
    return createHash('sha256').update(token).digest();
}

export async function startSession(system: Db, userId: string): Promise<string> {
    const token = randomBytes(32).toString('base64url');
    await system
        .insertInto('sessions')
        .values({ userId, tokenHash: hashToken(token) })
        .execute();
    return token;
}

export async function identifyCaller(db: Db, token: unknown): Promise<Caller> {
    if (typeof token === 'string') {
        const { rows } = await sql<Caller>`select * from session_caller(${hashToken(token)})`.execute(db);
        if (rows[0]) return rows[0];
    }
    throw SIGNED_OUT;
}

export async function endSession(db: Db, sessionId: string): Promise<void> {
    await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

/** These are the sessions that `session_caller` no longer accepts. Their push tokens go with them. */
export async function removeLapsedSessions(system: Db): Promise<void> {
    await withAccountsHeld(system, (db) => sql`delete from sessions where has_lapsed(last_used_at)`.execute(db));
}
