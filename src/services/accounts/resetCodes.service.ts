import type { IssuedResetCode, ResetCodeRecord } from '../../../contract/accounts.contract';
import type { Collection } from '../../../contract/common.contract';
import type { Db } from '../../database/schema';
import { Refusal } from '../../errors';
import { issueResetCode, RESET_CODE_MINUTES } from './passwords.service';

const PAGE_SIZE = 20;

const NO_CUSTOMER = 'No customer signs in with that address.';
const AGENTS_OWN = "That is an agent's account. Only your administrator can reset it.";

/** A code gives the account to whoever holds it, so none is issued without its record. */
export function issueCodeForCustomer(system: Db, agentId: string, email: string): Promise<IssuedResetCode> {
    return system.transaction().execute(async (db) => {
        const { role, ...customer } = await db
            .selectFrom('users')
            .select(['id', 'role', 'displayName', 'companyName', 'phone'])
            .where('email', '=', email)
            .forKeyShare()
            .executeTakeFirstOrThrow(() => new Refusal(404, 'not_found', NO_CUSTOMER, { email: NO_CUSTOMER }));
        if (role !== 'customer') throw new Refusal(403, 'agent_account', AGENTS_OWN, { email: AGENTS_OWN });
        await db.insertInto('resetCodeIssues').values({ agentId, customerId: customer.id }).execute();
        return { code: await issueResetCode(db, email), validMinutes: RESET_CODE_MINUTES, customer };
    });
}

export async function pageOfResetCodeRecords(db: Db, beforeId?: string): Promise<Collection<ResetCodeRecord>> {
    const all = db
        .selectFrom('resetCodeIssues as issue')
        .leftJoin('users as customer', 'customer.id', 'issue.customerId')
        .leftJoin('users as agent', 'agent.id', 'issue.agentId')
        .select(['issue.id', 'customer.email as customerEmail', 'agent.displayName as agentName', 'issue.createdAt'])
        .orderBy('issue.id', 'desc')
        .limit(PAGE_SIZE + 1);
    const rows = await (beforeId ? all.where('issue.id', '<', beforeId) : all).execute();
    const items = rows.slice(0, PAGE_SIZE);
    return { items, nextPage: rows.length > PAGE_SIZE ? (items.at(-1)?.id ?? null) : null };
}
