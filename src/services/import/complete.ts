import { type RawBuilder, sql } from 'kysely';

import type { Db } from '../../database/schema';
import { OperatorError } from '../../errors';
import type { ImportOptions } from './import.types';
import type { UnreadRow } from './reading/rows';

const MAX_SHARE_LEFT_OUT = 1 / 5;

/** True of a part that no row of the file names, whether the row was taken or refused. */
export function isLeftOut(partId: string): RawBuilder<boolean> {
    const id = sql.ref(partId);
    return sql`not exists (select from staged where part_id = ${id}) and not exists (select from remarks where part_id = ${id})`;
}

/** Counts the `parts`, selected as ids, that the file leaves out. Refuses a complete file that leaves out too many. */
export async function countLeftOut(
    db: Db,
    parts: RawBuilder<unknown>,
    described: string,
    { complete, force }: ImportOptions
): Promise<number> {
    const count = async (condition: RawBuilder<boolean>): Promise<number> => {
        const query = sql<{ count: number }>`select count(*)::integer from (${parts}) known (id) where ${condition}`;
        return (await query.execute(db)).rows[0]?.count ?? 0;
    };
    const leftOut = await count(isLeftOut('known.id'));
    if (!complete || force) return leftOut;
    const all = await count(sql`true`);
    if (leftOut <= all * MAX_SHARE_LEFT_OUT) return leftOut;
    throw new OperatorError(
        `The file looks cut off: it leaves out ${leftOut} of the ${all} ${described}, which is over a fifth. ` +
            'Nothing was imported. If it really is complete, add --force.'
    );
}

/** A part whose number was damaged in the file would pass for one that the file leaves out. */
export function checkEveryPartIsNamed(refusals: UnreadRow[], { complete, force }: ImportOptions): void {
    if (!complete || force) return;
    const unnamed = refusals.find(({ isDamaged, values }) => isDamaged && !values.part_number && !values.stock_code);
    if (!unnamed) return;
    throw new OperatorError(
        `Line ${unnamed.line} could be any part, so the file cannot be taken as complete. Nothing was imported. ` +
            'Correct the line, or add --force to count its part as left out.'
    );
}
