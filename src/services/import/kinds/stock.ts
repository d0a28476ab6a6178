import { sql } from 'kysely';

import { bulkKind } from '../bulk';
import { date } from '../cells/date';
import { quantity } from '../cells/quantity';
import { rowsAffected } from './merging';
import { manufacturer, partNumber } from './sharedColumns';

export const stockKind = bulkKind({
    columns: {
        manufacturer,
        part_number: partNumber,
        quantity: {
            ...quantity,
            required: true,
            headings: ['qty', 'stock qty', 'stock quantity', 'stock level', 'qty in stock', 'quantity in stock'],
            looseHeadings: [
                ...['stock', 'in stock', 'free stock', 'available', 'qty available', 'quantity available'],
                ...['on hand', 'qty on hand', 'quantity on hand', 'qoh', 'menge', 'bestand']
            ]
        },
        expected_date: { ...date, headings: ['expected', 'eta', 'due', 'due date', 'restock date', 'delivery date'] }
    },
    identity: ['part_id'],
    partMaker: 'manufacturer',
    isFeed: true,
    async merge(db, given, rowsTaken) {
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
        return { changed: rows[0]?.changed ?? 0, added: isAllKnown ? 0 : await rowsAffected(db, insert) };
    }
});
