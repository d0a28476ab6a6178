import { sql } from 'kysely';

import { storedBarcode } from '../../../../contract/barcode';
import type { Db } from '../../../database/schema';
import { bulkKind } from '../bulk';
import { CellError, quoted } from '../cells/column';
import { label, listOf, prose, readCode } from '../cells/text';
import {
    addUnknownManufacturers,
    rowsAffected,
    STAGED_WITH_MAKER,
    unifySpellings,
    updateWhereDifferent
} from './merging';
import { active, manufacturer, partNumber } from './sharedColumns';

const SEVERAL_GTINS = /^\d{8,14}([,;/\s]+\d{8,14})+$/;

function readBarcodes(text: string): string | string[] {
    if (SEVERAL_GTINS.test(text)) return text.split(/\D+/);
    // A column of numbers with gaps often comes out of a data tool as 5012345678900.0.
    const barcode = storedBarcode.safeParse(text.replace(/^(\d{8,14})[.,]0+$/, '$1'));
    if (!barcode.success) throw new CellError(`${quoted(text)} is refused. ${barcode.error.issues[0]?.message}`);
    return barcode.data;
}

const insertNewParts = sql`
    insert into parts (manufacturer_id, part_number, name, description, category, barcodes, image_urls, active)
    select m.id, s.part_number, s.name, coalesce(s.description, ''), coalesce(s.category, 'Other'),
        coalesce(s.barcodes, '{}'), coalesce(s.images, '{}'), coalesce(s.active, true)
    from ${STAGED_WITH_MAKER} where s.part_id is null
    order by line`;

/** Gives the number of parts, known before this import, whose own columns or old numbers changed. */
async function updateParts(db: Db, given: Set<string>): Promise<number> {
    const update = updateWhereDifferent({
        table: 'parts',
        from: sql`staged s`,
        match: 't.id = s.part_id',
        values: {
            name: 's.name',
            description: given.has('description') && `coalesce(s.description, '')`,
            category: 'coalesce(s.category, t.category)',
            barcodes: given.has('barcodes') && `coalesce(s.barcodes, '{}')`,
            image_urls: given.has('images') && `coalesce(s.images, '{}')`,
            active: 'coalesce(s.active, t.active)'
        },
        returning: 't.id'
    });
    const { rows } = await sql<{ changed: number }>`
        with updated as (${update}), dropped as (
            delete from part_replacements r using staged s
            where ${sql.lit(given.has('replaces'))} and r.part_id = s.part_id
                and r.old_number <> all(coalesce(s.replaces, '{}'))
            returning r.part_id
        ), listed as (
            insert into part_replacements (part_id, old_number)
            select coalesce(s.part_id, (
                select id from parts where manufacturer_id = m.id and fold_case(part_number) = fold_case(s.part_number)
            )), old_number
            from ${STAGED_WITH_MAKER}, unnest(s.replaces) old_number
            where s.replaces is not null and fold_case(old_number) <> fold_case(s.part_number)
            on conflict do nothing
            returning part_id
        )
        select count(*)::integer as changed from staged
        where part_id in (select id from updated union all table dropped union all table listed)`.execute(db);
    return rows[0]?.changed ?? 0;
}

export const partsKind = bulkKind({
    columns: {
        manufacturer,
        part_number: partNumber,
        name: {
            ...label(300),
            required: true,
            headings: ['part name', 'item name', 'product name', 'title', 'bezeichnung'],
            looseHeadings: ['short description', 'part description', 'item description']
        },
        description: {
            ...prose(10_000),
            headings: ['long description', 'details', 'desc'],
            looseHeadings: ['part description', 'item description']
        },
        category: { ...label(100), headings: ['part category', 'product group'], looseHeadings: ['group'] },
        barcodes: { ...listOf(readBarcodes), headings: ['barcode', 'ean', 'ean 13', 'ean code', 'upc', 'gtin'] },
        replaces: {
            ...listOf((text) => readCode(text, 100)),
            headings: ['supersedes', 'old no', 'old nos', 'old part no', 'old part nos']
        },
        images: { ...listOf((text) => text), headings: ['image', 'photo', 'photos', 'picture', 'pictures'] },
        active
    },
    identity: ['manufacturer', 'part_number'],
    partMaker: 'manufacturer',
    addsParts: true,
    pictures: 'images',
    async merge(db, given) {
        await addUnknownManufacturers(db);
        await unifySpellings(db, 'category');
        return { added: await rowsAffected(db, insertNewParts), changed: await updateParts(db, given) };
    }
});
