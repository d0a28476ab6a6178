import { sql } from 'kysely';

import type { Db } from '../../database/schema';
import type { Runtime } from '../../runtime';
import type { Asker } from '../../work/workQueue';
import { type Allowance, checkAllowances, spendAllowances } from '../rateLimits/rateLimits.service';
import { passwordWork } from './passwordHashes';
import { hashToken } from './sessions.service';

const FEW_GUESSES = { limit: 10, windowMinutes: 15 };
const MANY_GUESSES = { limit: 100, windowMinutes: 15 };
const MAX_KNOWN_ORIGINS = 100;

/** Somebody at the door. */
export interface Visitor extends Asker {
    address: string;
    /** A secret that the app makes once on each device. */
    deviceKey?: string;
}

export function fewGuessesAt(subject: string): Allowance {
    return { key: `guess ${subject}`, ...FEW_GUESSES };
}

function originsOf(email: string, { address, deviceKey }: Visitor): string[] {
    return [...(deviceKey ? [`${email} on ${deviceKey}`] : []), `${email} from ${address}`];
}

/**
 * A device or address from which the account has signed in has an allowance of its own, so that strangers cannot lock
 * its owner out. Anyone else also shares one with their address and one with all who try that account.
 */
export async function signInAllowances(system: Db, email: string, visitor: Visitor): Promise<Allowance[]> {
    const known = await system
        .selectFrom('knownOrigins')
        .innerJoin('users', 'id', 'userId')
        .select('originHash')
        .where('email', '=', email)
        .execute();
    const origin = originsOf(email, visitor).find((name) =>
        known.some(({ originHash }) => originHash.equals(hashToken(name)))
    );
    if (origin) return [fewGuessesAt(origin)];
    return [
        fewGuessesAt(`${email} from ${visitor.address}`),
        { key: `guess from ${visitor.address}`, ...MANY_GUESSES },
        { key: `guess at ${email}`, ...MANY_GUESSES }
    ];
}

export async function rememberVisitor(db: Db, user: { id: string; email: string }, visitor: Visitor): Promise<void> {
    await db
        .insertInto('knownOrigins')
        .values(originsOf(user.email, visitor).map((origin) => ({ userId: user.id, originHash: hashToken(origin) })))
        .onConflict((conflict) => conflict.columns(['userId', 'originHash']).doUpdateSet({ lastUsedAt: sql`now()` }))
        .execute();
    const own = db.selectFrom('knownOrigins').select('originHash').where('userId', '=', user.id);
    await db
        .deleteFrom('knownOrigins')
        .where('userId', '=', user.id)
        .where('originHash', 'in', own.orderBy('lastUsedAt', 'desc').offset(MAX_KNOWN_ORIGINS))
        .execute();
}

/**
 * Tries a password or code, where `attempt` gives nothing for a wrong one. Only that is counted. The count is read and
 * raised within the turn, so guesses sent all at once cannot slip past it.
 */
export function guess<Found>(
    runtime: Runtime,
    asker: Asker,
    allowances: Allowance[],
    attempt: () => Promise<Found | undefined>
): Promise<Found | undefined> {
    return passwordWork.run(asker, async () => {
        await checkAllowances(runtime, allowances);
        const found = await attempt();
        if (found === undefined) await spendAllowances(runtime, allowances);
        return found;
    });
}
