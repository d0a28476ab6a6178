import { sql } from 'kysely';

import { bulkKind } from '../bulk';
import { label } from '../cells/text';
import { addUnknownManufacturers, rowsAffected, STAGED_WITH_MAKER, updateWhereDifferent } from './merging';
import { manufacturer, model, partNumber } from './sharedColumns';

const STAGED_WITH_MODEL = sql`${STAGED_WITH_MAKER}
    join models d on d.manufacturer_id = m.id and fold_case(d.name) = fold_case(s.model)`;

const insertUnknownModels = sql`
    insert into models (manufacturer_id, name)
    select m.id, s.model from ${STAGED_WITH_MAKER}
    where not exists (select from models where manufacturer_id = m.id and fold_case(name) = fold_case(s.model))
    group by m.id, s.model order by min(line)
    on conflict do nothing`;

export const fitmentKind = bulkKind({
    columns: {
        manufacturer: { ...manufacturer, headings: ['model manufacturer', ...manufacturer.headings] },
        model,
        part_number: partNumber,
        part_manufacturer: { ...label(120), headings: ['part maker', 'part make', 'part brand', 'part mfr'] },
        note: { ...label(200), headings: ['notes', 'fitment note', 'comment', 'comments', 'remarks'] }
    },
    identity: ['manufacturer', 'model', 'part_id'],
    partMaker: 'coalesce(part_manufacturer, manufacturer)',
    async merge(db, given) {
        await addUnknownManufacturers(db);
        // Without fresh statistics, the joins below can take minutes.
        if (await rowsAffected(db, insertUnknownModels)) await sql`analyze manufacturers, models`.execute(db);
        const update = updateWhereDifferent({
            table: 'part_models',
            from: STAGED_WITH_MODEL,
            match: 't.model_id = d.id and t.part_id = s.part_id',
            values: { note: given.has('note') && 's.note' }
        });
        const insert = sql`
            insert into part_models (model_id, part_id, note) select d.id, s.part_id, s.note from ${STAGED_WITH_MODEL}
            order by 1, 2
            on conflict do nothing`;
        return { changed: await rowsAffected(db, update), added: await rowsAffected(db, insert) };
    }
});
