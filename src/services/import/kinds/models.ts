import { sql } from 'kysely';

import { bulkKind } from '../bulk';
import { code } from '../cells/code';
import { label } from '../cells/text';
import {
    addUnknownManufacturers,
    rowsAffected,
    STAGED_WITH_MAKER,
    unifySpellings,
    updateWhereDifferent
} from './merging';
import { manufacturer, model } from './sharedColumns';

export const modelsKind = bulkKind({
    columns: {
        manufacturer,
        model: { ...model, headings: ['name', ...model.headings] },
        code: { ...code(100), headings: ['model code'] },
        equipment_type: { ...label(100), headings: ['equipment', 'machine type'], looseHeadings: ['type'] }
    },
    identity: ['manufacturer', 'model'],
    async merge(db, { given }) {
        await addUnknownManufacturers(db);
        await unifySpellings(db, 'equipment_type');
        const update = updateWhereDifferent({
            table: 'models',
            from: STAGED_WITH_MAKER,
            match: 't.manufacturer_id = m.id and fold_case(t.name) = fold_case(s.model)',
            values: {
                code: given.has('code') && 's.code',
                equipment_type: given.has('equipment_type') && 's.equipment_type'
            }
        });
        const insert = sql`
            insert into models (manufacturer_id, name, code, equipment_type)
            select m.id, s.model, s.code, s.equipment_type from ${STAGED_WITH_MAKER}
            where not exists (select from models where manufacturer_id = m.id and fold_case(name) = fold_case(s.model))
            order by line`;
        return { changed: await rowsAffected(db, update), added: await rowsAffected(db, insert) };
    }
});
