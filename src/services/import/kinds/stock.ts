import { sql } from 'kysely';

import type { Db } from '../../../database/schema';
import { recordEvent } from '../../monitoring/vitals.service';
import { bulkKind } from '../bulk';
import { date } from '../cells/date';
import { MAX_QUANTITY, quantity } from '../cells/quantity';
import { label } from '../cells/text';
import { countLeftOut, isLeftOut } from '../complete';
import { refuseStaged } from '../remarks';
import type { ImportRun } from './kind';
import { rowsAffected } from './merging';
import { knownPart, manufacturer } from './sharedColumns';

// Reports often follow a part's locations with their sum, and a warehouse's bins with theirs, as in "Main Total".
const TOTAL = '(((sub|grand)[ -]?)?totals?|gesamt|summe)';
const SUM_OF_ALL = `^(${TOTAL}:?|all( locations| warehouses)?)$`;
const ANY_SUM = `${SUM_OF_ALL}|^${TOTAL}[ :]| ${TOTAL}:?$`;

/** Leaves one staged row for each part, with the sum of its locations and the first date that any expects more. */
async function addUpLocations(db: Db): Promise<void> {
    await refuseStaged(
        db,
        sql`select s.line, format('Line %s of the same part was refused, so its locations cannot be added up.', r.line)
            from staged s join (select part_id, min(line) as line from remarks group by part_id) r using (part_id)`
    );
    await sql`
        with locations as (
            delete from staged where part_id in (select part_id from staged group by part_id having count(*) > 1)
            returning *
        ), totals as (
            select min(line) as line, part_id, min(expected_date) as expected_date,
                coalesce(
                    sum(quantity) filter (where coalesce(location, '') !~* ${ANY_SUM}),
                    max(quantity) filter (where location ~* ${SUM_OF_ALL}),
                    sum(quantity)
                ) as total
            from locations group by part_id
        )
        insert into staged (line, part_id, expected_date, quantity)
        select line, part_id, expected_date, least(total, ${MAX_QUANTITY}) from totals`.execute(db);
}

async function settleLeftOut(db: Db, { options, tally }: ImportRun): Promise<void> {
    const leftOut = await countLeftOut(db, sql`select part_id from stock where quantity > 0`, 'stocked parts', options);
    tally(options.complete ? 'stockEmptied' : 'stockLeftOut', leftOut);
    if (options.complete) {
        await sql`update stock t set quantity = 0, updated_at = now() where ${isLeftOut('t.part_id')}`.execute(db);
    }
}

export const stockKind = bulkKind({
    columns: {
        manufacturer: { ...manufacturer, required: false },
        ...knownPart,
        quantity: {
            ...quantity,
            required: true,
            headings: ['qty', 'stock qty', 'stock quantity', 'stock level', 'qty in stock', 'quantity in stock'],
            looseHeadings: [
                ...['stock', 'in stock', 'free stock', 'available', 'qty available', 'quantity available'],
                ...['available qty', 'available quantity', 'balance', 'balance qty', 'actual qty', 'inventory'],
                ...['on hand', 'qty on hand', 'on hand qty', 'quantity on hand', 'stock on hand', 'qoh', 'soh'],
                ...['menge', 'bestand']
            ]
        },
        expected_date: { ...date, headings: ['expected', 'eta', 'due', 'due date', 'restock date', 'delivery date'] },
        location: {
            ...label(300),
            joinsColumns: true,
            headings: ['location', 'warehouse', 'whse', 'depot', 'branch', 'site', 'store', 'bin', 'batch', 'lot']
                .flatMap((place) => [place, `${place} code`, `${place} name`, `${place} no`, `${place} id`])
                .concat('stock location', 'bin location', 'storage location', 'storage bin', 'sloc', 'plant')
                .concat('source code', 'serial no', 'lager', 'lagerort', 'lagerplatz')
        }
    },
    identity: ['part_id', 'location'],
    mustAgree: {
        column: 'quantity',
        advice: 'If they are separate locations, name the column that tells them apart with --map THEIRS=location.'
    },
    makerColumn: 'manufacturer',
    // A grouped report names a part only beside the first of its locations.
    mayContinue: ({ part_number: number, stock_code: code, location }) =>
        !number && !code && Boolean(location) && !new RegExp(ANY_SUM, 'i').test(String(location)),
    queue: 'feed',
    canBeComplete: true,
    async merge(db, file) {
        const { given, rowsTaken, rowsMerged, tally } = file;
        tally('repeatedQuantity', rowsMerged);
        if (given.has('location')) await addUpLocations(db);
        await settleLeftOut(db, file);
        if (rowsTaken > 0) await recordEvent(db, 'stock_import');
        const expectedDate = sql.raw(given.has('expected_date') ? 's.expected_date' : 't.expected_date');
        const { rows } = await sql<{ changed: number }>`
            select count(*)::integer as changed from staged s join stock t using (part_id)
            where (t.quantity, t.expected_date) is distinct from (s.quantity, ${expectedDate})`.execute(db);
        // Every row is written, since a figure that has not changed has still been confirmed.
        const confirm = sql`
            update stock t set quantity = s.quantity, expected_date = ${expectedDate}, updated_at = now()
            from staged s where t.part_id = s.part_id`;
        const insert = sql`
            insert into stock (part_id, quantity, expected_date) select part_id, quantity, expected_date from staged s
            where not exists (select from stock where part_id = s.part_id)
            order by part_id`;
        const isAllKnown = (await rowsAffected(db, confirm)) === rowsTaken;
        if (given.has('expected_date')) {
            // A restock clears the date, but a file that repeats one still to come says that more is on order.
            await sql`
                update stock t set expected_date = s.expected_date from staged s
                where t.part_id = s.part_id and s.expected_date > current_date and t.expected_date is null`.execute(db);
        }
        return { changed: rows[0]?.changed ?? 0, added: isAllKnown ? 0 : await rowsAffected(db, insert) };
    }
});
