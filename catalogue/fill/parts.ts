import chunk from 'lodash/chunk';
import isEqual from 'lodash/isEqual';
import memoize from 'lodash/memoize';

import { barcodeKey } from '../../contract/barcode';
import { searchKey } from '../../contract/searchKey';
import { FILLER_WORDS } from '../../contract/searchQuery';
import { termsOf, tokensOf } from '../../contract/tokens';
import { anyOf, type CatalogueDb, replaceRows, selectRows, sql } from '../database';
import { CODE } from '../schema';
import { oldNumbersOf, type StoredPart, storedParts } from '../storedPart';
import { FIELD, fragmentTermsOf, type NameReading, readName } from '../terms';
import { type Change, changeRows, changeTextIndex, type IndexEntry } from './textIndex';

interface ReadPart {
    part: StoredPart;
    name: NameReading;
    key: string;
    oldKeys: string[];
}

interface FittedModel {
    id: number;
    makerId: number;
    type: string | null;
}

type WordCounts = [word: string, names: number, heads: number, details: number];

function readParts(parts: StoredPart[]): ReadPart[] {
    const readOnce = memoize(readName);
    return parts.map((part) => ({
        part,
        name: readOnce(part.name),
        key: searchKey(part.number),
        oldKeys: oldNumbersOf(part).map(searchKey)
    }));
}

function codesOf({ part: { id, barcodes, stockCode }, key, oldKeys }: ReadPart): unknown[][] {
    return [
        [CODE.number, key, id],
        ...oldKeys.map((old) => [CODE.oldNumber, old, id]),
        ...(stockCode ? [[CODE.stockCode, searchKey(stockCode), id]] : []),
        ...barcodes.map((barcode) => [CODE.barcode, barcodeKey(barcode), id])
    ];
}

async function changeVocabulary(db: CatalogueDb, change: Change, counts: WordCounts[]): Promise<void> {
    if (counts.length === 0) return;
    await sql`
        insert into vocabulary ${selectRows(counts)} where true
        on conflict do update
        set names = names + excluded.names, heads = heads + excluded.heads, details = details + excluded.details`.run(
        db
    );
    if (change === 'add') return;
    await sql`delete from vocabulary where word in ${anyOf(counts.map(([word]) => word))} and names + details <= 0`.run(
        db
    );
}

async function changeWords(db: CatalogueDb, change: Change, parts: ReadPart[]): Promise<void> {
    const modelIds = [...new Set(parts.flatMap(({ part }) => part.models))];
    const fitted = await sql`
        select id, maker_id as makerId, equipment_type as type from models where id in ${anyOf(modelIds)}`.all<FittedModel>(
        db
    );
    const models = new Map(fitted.map((model) => [model.id, model]));
    const termsOfToken = memoize((token: string) => (FILLER_WORDS.has(token) ? [] : termsOf(token)));
    const tokensOfLabel = memoize(tokensOf);
    const counts = new Map<string, WordCounts>();
    const step = change === 'add' ? 1 : -1;

    function counted(words: Iterable<string>, field: string, column: 1 | 2 | 3): string {
        let terms = '';
        for (const word of words) {
            let count = counts.get(word);
            if (!count) counts.set(word, (count = [word, 0, 0, 0]));
            count[column] += step;
            terms += ` ${field}${word}`;
        }
        return terms;
    }

    const entries = parts.map(({ part, name }): IndexEntry => {
        const details = new Set<string>();
        const addDetails = (tokens: string[]): void => {
            for (const token of tokens) for (const word of termsOfToken(token)) details.add(word);
        };
        let terms = FIELD.maker + part.makerId;
        addDetails(tokensOf(part.description ?? ''));
        addDetails(tokensOfLabel(part.category));
        for (const id of part.models) {
            const model = models.get(id);
            terms += ` ${FIELD.model}${id}`;
            if (model && model.makerId !== part.makerId) terms += ` ${FIELD.fittedMaker}${model.makerId}`;
            if (model?.type) addDetails(tokensOfLabel(model.type));
        }
        for (const word of name.terms) details.delete(word);
        terms +=
            counted(name.terms, FIELD.name, 1) +
            counted(name.heads, FIELD.head, 2) +
            counted(details, FIELD.details, 3);
        return [part.id, name.rank, terms];
    });
    await changeTextIndex(db, 'part_words', change, entries);
    await changeVocabulary(db, change, [...counts.values()]);
}

async function changeIndexes(db: CatalogueDb, change: Change, parts: ReadPart[]): Promise<void> {
    if (parts.length === 0) return;
    await changeRows(db, 'codes', 'kind, key, part_id', change, parts.flatMap(codesOf));
    const fitment = parts.flatMap(({ part }) => part.models.map((modelId) => [modelId, part.id]));
    await changeRows(db, 'fitment', 'model_id, part_id', change, fitment);
    const fragments = parts.map(({ part, key, oldKeys }): IndexEntry => [
        part.id,
        0,
        [key, ...oldKeys].flatMap(fragmentTermsOf).join(' ')
    ]);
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
        const changed = readParts(batch.filter((part) => !isEqual(part, before.get(part.id))));
        await changeIndexes(db, 'remove', readParts(changed.flatMap(({ part }) => before.get(part.id) ?? [])));
        await replaceRows(db, 'parts', changed.map(rowOf));
        await changeIndexes(db, 'add', changed);
    }
}

export async function removeParts(db: CatalogueDb, ids: number[]): Promise<void> {
    for (const batch of chunk(ids, db.batchSize)) {
        await changeIndexes(db, 'remove', readParts(await storedParts(db, batch)));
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
            await changeWords(db, change, readParts(await storedParts(db, batch)));
    }
    await changeAll('remove');
    await changeModels();
    await changeAll('add');
}
