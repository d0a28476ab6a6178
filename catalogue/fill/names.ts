import chunk from 'lodash/chunk';
import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import type { FeedPage } from '../../contract/feed.contract';
import { searchKey, sortKey, wordsOf } from '../../contract/searchKey';
import { makerWordsOf } from '../../contract/textFilter';
import { termKey } from '../../contract/thesaurus';
import { anyOf, type CatalogueDb, replaceRows, selectRows, sql } from '../database';
import { aliasKeysOf, plateShapeOf } from '../modelKeys';
import { fragmentTermsOf } from '../terms';
import { reindexAround } from './parts';
import { type Change, changeRows, changeTextIndex, type IndexEntry } from './textIndex';

// Makers, models, manuals and synonyms. `pass` is null for a record that did not come from the feed.

type ModelRow = FeedPage['models'][number];

export async function removeMakers(db: CatalogueDb, ids: number[]): Promise<void> {
    await sql`delete from makers where id in ${anyOf(ids)}`.run(db);
    await sql`delete from maker_words where maker_id in ${anyOf(ids)}`.run(db);
}

/** The counts are null for a maker that is known only by its name. */
export async function writeMakers(
    db: CatalogueDb,
    makers: [
        id: number,
        name: string,
        sector: string,
        logo: string | null,
        models: number | null,
        manuals: number | null
    ][],
    pass: number | null
): Promise<void> {
    if (makers.length === 0) return;
    await sql`delete from maker_words where maker_id in ${anyOf(makers.map(([id]) => id))}`.run(db);
    const rows = makers.map((maker) => [
        ...maker,
        searchKey(maker[1]),
        wordsOf(maker[1])[0] ?? '',
        sortKey(maker[1]),
        pass
    ]);
    await replaceRows(db, 'makers', rows);
    const words = makers.flatMap(([id, name]) =>
        [...wordsOf(name), searchKey(name), makerWordsOf(name).join('')].map((word) => [word, id])
    );
    await replaceRows(db, 'maker_words', words);
}

const keysOf = ([, , name, code]: ModelRow): string[] => compact([searchKey(name), searchKey(code ?? '')]);
const modelWordsOf = ([, , name, code]: ModelRow): string[] => wordsOf(`${name} ${code ?? ''}`);

async function storedModels(db: CatalogueDb, ids: number[]): Promise<ModelRow[]> {
    const rows = await sql`
        select json_array(id, maker_id, name, code, equipment_type, part_count, manual_count) as model
        from models where id in ${anyOf(ids)}`.all<{ model: string }>(db);
    return rows.map(({ model }) => JSON.parse(model) as ModelRow);
}

async function changeModelIndexes(db: CatalogueDb, change: Change, models: ModelRow[]): Promise<void> {
    const keyRows = models.flatMap((model) => {
        const [id, makerId, name] = model;
        const own = keysOf(model);
        return compact(uniq([...own, ...aliasKeysOf(name)])).map((key) => [
            plateShapeOf(key),
            key,
            id,
            makerId,
            !own.includes(key)
        ]);
    });
    if (keyRows.length === 0) return;
    await changeRows(db, 'model_keys', 'shape, key, model_id, maker_id, is_alias', change, selectRows(keyRows));
    const entries = models
        .filter((model) => keysOf(model).length > 0)
        .map((model): IndexEntry => {
            const keys = keysOf(model);
            // Ranked by length, so the index gives the closest names first.
            return [
                model[0],
                model[2].length,
                [...modelWordsOf(model), ...keys, ...keys.flatMap(fragmentTermsOf)].join(' ')
            ];
        });
    await changeTextIndex(db, 'model_words', change, entries);
}

export async function writeModels(db: CatalogueDb, models: ModelRow[], pass: number | null): Promise<void> {
    for (const batch of chunk(models, db.batchSize)) {
        const stored = await storedModels(
            db,
            batch.map(([id]) => id)
        );
        const before = new Map(stored.map((model) => [model[0], model]));
        const changedIn = (columns: number[]): ModelRow[] =>
            batch.filter((model) => columns.some((column) => model[column] !== before.get(model[0])?.[column]));
        const [MAKER, NAME, CODE, TYPE] = [1, 2, 3, 4];
        const renamed = changedIn([MAKER, NAME, CODE]);
        await changeModelIndexes(db, 'remove', compact(renamed.map(([id]) => before.get(id))));
        await changeModelIndexes(db, 'add', renamed);
        const rows = batch.map((model) => [
            ...model,
            keysOf(model).join(' '),
            ` ${modelWordsOf(model).join(' ')}`,
            sortKey(model[2]),
            pass
        ]);
        await reindexAround(
            db,
            changedIn([MAKER, TYPE]).map(([id]) => id),
            () => replaceRows(db, 'models', rows)
        );
    }
}

export async function removeModels(db: CatalogueDb, ids: number[]): Promise<void> {
    for (const batch of chunk(ids, db.batchSize)) {
        await changeModelIndexes(db, 'remove', await storedModels(db, batch));
        await reindexAround(db, batch, () => sql`delete from models where id in ${anyOf(batch)}`.run(db));
    }
}

export async function removeManuals(db: CatalogueDb, ids: number[]): Promise<void> {
    await sql`delete from manuals where id in ${anyOf(ids)}`.run(db);
    await sql`delete from manual_models where manual_id in ${anyOf(ids)}`.run(db);
}

export async function writeManuals(db: CatalogueDb, manuals: FeedPage['manuals'], pass: number | null): Promise<void> {
    if (manuals.length === 0) return;
    await removeManuals(
        db,
        manuals.map(({ id }) => Number(id))
    );
    await replaceRows(
        db,
        'manuals',
        manuals.map((manual) => [manual.id, sortKey(manual.title), manual, pass])
    );
    await replaceRows(
        db,
        'manual_models',
        manuals.flatMap(({ id, modelIds }) => modelIds.map((modelId) => [modelId, id]))
    );
}

export async function removeSynonyms(db: CatalogueDb, ids: number[]): Promise<void> {
    await sql`delete from synonyms where id in ${anyOf(ids)}`.run(db);
}

export async function writeSynonyms(db: CatalogueDb, synonyms: FeedPage['synonyms'], pass: number): Promise<void> {
    if (synonyms.length === 0) return;
    await removeSynonyms(
        db,
        synonyms.map(([id]) => id)
    );
    await replaceRows(
        db,
        'synonyms',
        synonyms.flatMap(([id, terms]) => terms.map((term) => [termKey(term), id, terms, pass]))
    );
}
