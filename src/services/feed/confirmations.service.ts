import { sql } from 'kysely';

import type { Db } from '../../database/schema';
import type { Cursor } from './feedCursor';

// After a stock import, every phone that was up to date asks this same question.
let lastAnswer: { question: string; json: string } | undefined;

/**
 * The page's `confirmed`, as JSON text: ranges of parts whose figures were last confirmed at the same moment. The log
 * says only where to look. The times are read from the stock table, so a figure that a stock file left out keeps its
 * age. They are true only of a copy that has every figure as it is now.
 */
export async function confirmationsFor(db: Db, { head, confirmedPosition }: Cursor): Promise<string> {
    const question = `${confirmedPosition} ${head.mark}`;
    if (confirmedPosition === head.position) return '[]';
    if (lastAnswer?.question === question) return lastAnswer.json;

    // A figure newer than the last confirmation was sent as a change, with its own time, so it need not break a range.
    const { rows } = await sql<{ json: string | null }>`
        with span as (
            select min(confirmed_at) as earliest, max(confirmed_at) as latest, min(ids[1]) as low, max(ids[2]) as high
            from catalogue_changes where kind = 'confirmation' and position > ${confirmedPosition}
        ), figures as (
            select part_id,
                case when updated_at >= (select earliest from span) then least(updated_at, (select latest from span)) end
                    as at
            from stock where part_id between (select low from span) and (select high from span)
        ), ranges as (
            select at, part_id as first, lead(part_id - 1, 1, (select high from span)) over (order by part_id) as last
            from (select *, lag(at) over (order by part_id) as at_before from figures) compared
            where at is distinct from at_before
        ), steps as (
            select at, first, first - lag(last, 1, 0::bigint) over (partition by at order by first) as gap, last
            from ranges where at is not null
        )
        select string_agg(confirmation, ',') as json from (
            select format(
                '{"at":%s,"steps":[%s]}',
                (extract(epoch from at) * 1000)::bigint,
                string_agg(gap || ',' || last - first, ',' order by first)
            ) as confirmation
            from steps group by at
        ) confirmations`.execute(db);
    lastAnswer = { question, json: `[${rows[0]?.json ?? ''}]` };
    return lastAnswer.json;
}
