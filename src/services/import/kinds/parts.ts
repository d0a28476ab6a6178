import { sql } from 'kysely';

import { storedBarcode } from '../../../../contract/barcode';
import type { Db } from '../../../database/schema';
import { bulkKind } from '../bulk';
import { readCode, splitCodes } from '../cells/code';
import { CellError, quoted } from '../cells/column';
import { fromHtml } from '../cells/html';
import { label, listOf, prose } from '../cells/text';
import { countLeftOut, isLeftOut } from '../complete';
import { REFUSED_PICTURE } from '../pictures';
import type { ImportRun } from './kind';
import {
    addUnknownManufacturers,
    rowsAffected,
    STAGED_WITH_MAKER,
    unifySpellings,
    updateWhereDifferent
} from './merging';
import { active, manufacturer, partNumber, stockCode } from './sharedColumns';
import { freeStockCodes } from './stockCodes';

const SEVERAL_GTINS = /^\d{8,14}([,;/\s]+\d{8,14})+$/;
const BETWEEN_PICTURES = /(?<=\.[a-z]{3,4}) ?[,;] ?|[,;] ?(?=https?:)/i;

function readBarcode(text: string): string {
    // A column of numbers with gaps often comes out of a data tool as 5012345678900.0.
    const barcode = storedBarcode.safeParse(text.replace(/^(\d{8,14})[.,]0+$/, '$1'));
    if (!barcode.success) throw new CellError(`${quoted(text)} is refused. ${barcode.error.issues[0]?.message}`);
    return barcode.data;
}

function readBarcodes(text: string): string[] {
    return SEVERAL_GTINS.test(text) ? text.split(/\D+/) : splitCodes(readBarcode(text)).map(readBarcode);
}

const STORED_PICTURES = `array_remove(coalesce(s.images, '{}'), '${REFUSED_PICTURE}')`;
// A refused picture may be one that the part has, so the part then keeps them all.
const PICTURES_OF_KNOWN_PART = `case when '${REFUSED_PICTURE}' = any(s.images)
    then append_new(t.image_urls, ${STORED_PICTURES}) else ${STORED_PICTURES} end`;

const insertNewParts = sql`
    insert into parts (manufacturer_id, part_number, name, description, category, barcodes, image_urls, active, stock_code)
    select m.id, s.part_number, s.name, coalesce(s.description, ''), coalesce(s.category, 'Other'),
        coalesce(s.barcodes, '{}'), ${sql.raw(STORED_PICTURES)}, coalesce(s.active, true), s.stock_code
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
            image_urls: given.has('images') && PICTURES_OF_KNOWN_PART,
            stock_code: given.has('stock_code') && 's.stock_code',
            active: 'coalesce(s.active, t.active)'
        },
        returning: 't.id'
    });
    const recoded = sql.raw(given.has('stock_code') ? 'union all table recoded' : '');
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
        where part_id in (select id from updated union all table dropped union all table listed ${recoded})`.execute(
        db
    );
    return rows[0]?.changed ?? 0;
}

/** Runs before new parts are added, which `staged` does not know by id. */
async function withdrawLeftOut(db: Db, { options, tally }: ImportRun): Promise<void> {
    tally('withdrawn', await countLeftOut(db, sql`select id from parts where active`, 'parts supplied', options));
    await sql`update parts p set active = false where active and ${isLeftOut('p.id')}`.execute(db);
    const { rows } = await sql<{ count: number }>`
        select count(*)::integer from staged s join parts p on p.id = s.part_id
        where not p.active and s.active is null`.execute(db);
    tally('stillWithdrawn', rows[0]?.count);
}

export const partsKind = bulkKind({
    columns: {
        manufacturer,
        part_number: partNumber,
        stock_code: stockCode,
        name: {
            ...fromHtml(label(300)),
            required: true,
            headings: ['part name', 'item name', 'product name', 'title', 'bezeichnung'],
            looseHeadings: ['short description', 'part description', 'item description']
        },
        description: {
            ...fromHtml(prose(10_000)),
            headings: ['long description', 'details', 'desc', 'body html'],
            looseHeadings: ['part description', 'item description']
        },
        category: {
            ...fromHtml(label(100)),
            headings: ['part category', 'product group'],
            looseHeadings: ['group', 'item group']
        },
        barcodes: { ...listOf(readBarcodes), headings: ['barcode', 'ean', 'ean 13', 'ean code', 'upc', 'gtin'] },
        replaces: {
            ...listOf((text, context) =>
                splitCodes(readCode(text, Infinity, context)).map((old) => readCode(old, 100, context))
            ),
            headings: ['supersedes', 'old no', 'old nos', 'old part no', 'old part nos']
        },
        images: {
            ...listOf((text) => text.split(BETWEEN_PICTURES).filter(Boolean)),
            headings: ['image', 'photo', 'photos', 'picture', 'pictures']
        },
        active
    },
    identity: ['manufacturer', 'part_number'],
    makerColumn: 'manufacturer',
    canBeComplete: true,
    addsParts: true,
    pictures: 'images',
    async merge(db, run) {
        const { given, options } = run;
        if (given.has('stock_code')) await freeStockCodes(db);
        if (options.complete) await withdrawLeftOut(db, run);
        await addUnknownManufacturers(db);
        await unifySpellings(db, 'category');
        return { added: await rowsAffected(db, insertNewParts), changed: await updateParts(db, given) };
    }
});
