import chunk from 'lodash/chunk';
import isEqual from 'lodash/isEqual';

import { barcodeKey } from '../../contract/barcode';
import { remembering } from '../../contract/remembering';
import { searchKey } from '../../contract/searchKey';
import { anyOf, type CatalogueDb, replaceRows, selectPairs, sql } from '../database';
import { CODE } from '../schema';
import { oldNumbersOf, type StoredPart, storedParts } from '../storedPart';
import { fragmentTermsOf, type NameReading, readName } from '../terms';
import { changeWords } from './partWords';
import { type Change, changeRows, changeTextIndex, type IndexEntry } from './textIndex';

interface ReadPart {
    part: StoredPart;
    name: NameReading;
    key: string;
    oldKeys: string[];
}

function readAll(parts: StoredPart[]): ReadPart[] {
    const readOnce = remembering(readName);
    return parts.map((part) => ({
        part,
        name: readOnce(part.name),
        key: searchKey(part.number),
        oldKeys: oldNumbersOf(part).map(searchKey)
    }));
}

async function changeIndexes(db: CatalogueDb, change: Change, parts: ReadPart[]): Promise<void> {
    if (parts.length === 0) return;
    const [codes, fitment]: [[string, number][], [string, number][]] = [[], []];
    const fragments: IndexEntry[] = [];
    for (const { part, key, oldKeys } of parts) {
        const { id } = part;
        // A code travels behind its kind, which is one digit.
        codes.push([CODE.number + key, id]);
        for (const old of oldKeys) codes.push([CODE.oldNumber + old, id]);
        if (part.stockCode) codes.push([CODE.stockCode + searchKey(part.stockCode), id]);
        for (const barcode of part.barcodes) codes.push([CODE.barcode + barcodeKey(barcode), id]);
        for (const modelId of part.models) fitment.push([String(modelId), id]);
        fragments.push([id, 0, [key, ...oldKeys].map((it) => fragmentTermsOf(it).join(' ')).join(' ')]);
    }
    const codeRows = sql`select cast(substr(key, 1, 1) as integer), substr(key, 2), value from (${selectPairs(codes)})`;
    await changeRows(db, 'codes', 'kind, key, part_id', change, codeRows);
    await changeRows(
        db,
        'fitment',
        'model_id, part_id',
        change,
        sql`select cast(key as integer), value from (${selectPairs(fitment)})`
    );
    await changeTextIndex(db, 'part_fragments', change, fragments);
    await changeWords(db, change, parts);
}

function rowOf({ part, name, key, oldKeys }: ReadPart): unknown[] {
    return [
        part.id,
        part.makerId,
        part.active,
        name.rank,
        key,
        oldKeys.join(' '),
        part.number,
        part.name,
        part.category,
        part.spinSetId,
        part.stockCode,
        part.images,
        part.models,
        part.notes,
        part.modelCount,
        part.replaces,
        part.barcodes,
        part.description
    ];
}

/** Adds or replaces parts. The caller writes their stock. */
export async function writeParts(db: CatalogueDb, parts: StoredPart[]): Promise<void> {
    for (const batch of chunk(parts, db.batchSize)) {
        const stored = await storedParts(
            db,
            batch.map(({ id }) => id)
        );
        const before = new Map(stored.map((part) => [part.id, part]));
        const changed = readAll(batch.filter((part) => !isEqual(part, before.get(part.id))));
        await changeIndexes(db, 'remove', readAll(changed.flatMap(({ part }) => before.get(part.id) ?? [])));
        await replaceRows(db, 'parts', changed.map(rowOf));
        await changeIndexes(db, 'add', changed);
    }
}

export async function removeParts(db: CatalogueDb, ids: number[]): Promise<void> {
    for (const batch of chunk(ids, db.batchSize)) {
        await changeIndexes(db, 'remove', readAll(await storedParts(db, batch)));
        await sql`delete from parts where id in ${anyOf(batch)}`.run(db);
        await sql`delete from stock where part_id in ${anyOf(batch)}`.run(db);
    }
}

/** A part is indexed under the makers and types of its models, so it is indexed again when those change. */
export async function reindexAround(
    db: CatalogueDb,
    modelIds: number[],
    changeModels: () => Promise<void>
): Promise<void> {
    const partIds = await sql`select distinct part_id as id from fitment where model_id in ${anyOf(modelIds)}`.ids(db);
    async function changeAll(change: Change): Promise<void> {
        for (const batch of chunk(partIds, db.batchSize))
            await changeWords(db, change, readAll(await storedParts(db, batch)));
    }
    await changeAll('remove');
    await changeModels();
    await changeAll('add');
}
