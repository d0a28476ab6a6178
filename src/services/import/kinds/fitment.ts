import { sql } from 'kysely';

import type { Db } from '../../../database/schema';
import { bulkKind } from '../bulk';
import { label } from '../cells/text';
import { refuseStaged } from '../remarks';
import { addUnknownManufacturers, rowsAffected, STAGED_WITH_MAKER, updateWhereDifferent } from './merging';
import { BETWEEN_MODELS, modelsMeant, UNCLEAR_MODELS } from './modelLists';
import { knownPart, manufacturer, model } from './sharedColumns';

const STAGED_WITH_MODEL = sql`${STAGED_WITH_MAKER}
    join models d on d.manufacturer_id = m.id and fold_case(d.name) = fold_case(s.model)`;

const insertUnknownModels = sql`
    insert into models (manufacturer_id, name)
    select m.id, s.model from ${STAGED_WITH_MAKER}
    where s.model !~ ${BETWEEN_MODELS}
        and not exists (select from models where manufacturer_id = m.id and fold_case(name) = fold_case(s.model))
    group by m.id, s.model order by min(line)
    on conflict do nothing`;

/** Adds the models that rows name singly, then gives each model in a list a row of its own. */
async function expandModelLists(db: Db): Promise<number> {
    await sql`analyze staged`.execute(db);
    await addUnknownManufacturers(db, sql`model !~ ${BETWEEN_MODELS}`);
    // Without fresh statistics, the later joins can take minutes.
    if (await rowsAffected(db, insertUnknownModels)) await sql`analyze manufacturers, models`.execute(db);
    const meant = modelsMeant(sql`m.id`, sql`s.model`);
    const isList = sql`s.model ~ ${BETWEEN_MODELS}`;
    await refuseStaged(
        db,
        sql`select line, format('model %s %s', to_json(s.model), ${UNCLEAR_MODELS}::text)
            from staged s left join manufacturers m on fold_case(m.name) = fold_case(s.manufacturer)
            where ${isList} and ${meant} is null`
    );
    const { rows } = await sql<{ gained: number }>`
        with lists as (
            delete from staged s using manufacturers m where fold_case(m.name) = fold_case(s.manufacturer) and ${isList}
            returning s.*, ${meant} as models
        ), singly as (
            insert into staged (line, manufacturer, model, note, part_id)
            select line, manufacturer, unnest(models), note, part_id from lists
        )
        select sum(cardinality(models) - 1)::integer as gained from lists`.execute(db);
    return rows[0]?.gained ?? 0;
}

export const fitmentKind = bulkKind({
    columns: {
        manufacturer: { ...manufacturer, headings: ['model manufacturer', ...manufacturer.headings] },
        // Models on separate lines of a cell are a list too.
        model: { ...model, read: (text, context) => model.read(text.replace(/[\r\n]+/g, '|'), context) },
        ...knownPart,
        part_manufacturer: { ...label(120), headings: ['part maker', 'part make', 'part brand', 'part mfr'] },
        note: { ...label(200), headings: ['notes', 'fitment note', 'comment', 'comments', 'remarks'] }
    },
    identity: ['manufacturer', 'model', 'part_id'],
    makerColumn: 'part_manufacturer',
    expand: expandModelLists,
    async merge(db, { given }) {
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
