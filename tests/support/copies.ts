import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import { applyPage, prepareCopy } from '../../catalogue';
import type { FeedPage } from '../../contract/feed.contract';
import type { FoundPart } from '../../contract/search.contract';
import { openSqlite } from '../../src/database/sqlite';
import type { PartSeed } from './catalogue';

export interface ModelSeed {
    manufacturer: string;
    name: string;
    code?: string;
    type?: string;
}

export interface CopySeed {
    /** `fits` may also name another maker's model, if `models` has it. */
    parts?: (PartSeed & { stockCode?: string })[];
    models?: ModelSeed[];
    synonyms?: string[][];
}

export const STOCK_TAKEN_AT = Date.parse('2027-01-04T09:00:00Z');

/** A last page of changes. */
export function feedPage(
    fields: Partial<Omit<FeedPage, 'deleted'>> & { deleted?: Partial<FeedPage['deleted']> }
): FeedPage {
    const none = { makers: [], synonyms: [], models: [], manuals: [], parts: [] };
    const place = { cursor: 'next', more: false, afresh: false, progress: null, asOf: '2027-01-04T09:00:00.000Z' };
    return {
        ...none,
        ...place,
        stock: [],
        outside: [],
        confirmed: [],
        ...fields,
        deleted: { ...none, ...fields.deleted }
    };
}

/** A whole catalogue as one page of the feed. Each kind of record is numbered from 1, in the order given. */
export function wholePage({ parts: seeds = [], models: named = [], synonyms = [] }: CopySeed): FeedPage {
    const parts = seeds.map((part) => ({ manufacturer: 'Norvale', ...part }));
    const byName = new Map(named.map((model) => [model.name, model]));
    const identity = ({ manufacturer, name }: ModelSeed) => `${manufacturer}\n${name}`;
    const own = new Set(named.map(identity));
    const modelsOf = ({ manufacturer, fits = [] }: (typeof parts)[number]): ModelSeed[] =>
        fits.map((name) => (!own.has(identity({ manufacturer, name })) && byName.get(name)) || { manufacturer, name });
    const models = uniqBy([...named, ...parts.flatMap(modelsOf)], identity);
    const makers = uniq([...parts, ...models].map(({ manufacturer }) => manufacturer));
    const idsOf = (names: string[]) => new Map(names.map((name, place) => [name, place + 1]));
    const [makerIds, modelIds] = [idsOf(makers), idsOf(models.map(identity))];
    return feedPage({
        afresh: true,
        makers: makers.map((name, place) => [place + 1, name, 'catering', null, 0, 0]),
        synonyms: synonyms.map((terms, place) => [place + 1, terms]),
        models: models.map((it, place) => [
            place + 1,
            makerIds.get(it.manufacturer)!,
            it.name,
            it.code ?? null,
            it.type ?? null,
            0,
            0
        ]),
        parts: parts.map((part, place) => [
            place + 1,
            makerIds.get(part.manufacturer)!,
            part.partNumber,
            part.name ?? 'Door gasket',
            part.description ?? '',
            part.category ?? 'Other',
            part.barcodes ?? [],
            part.imageUrls ?? [],
            null,
            part.active ?? true,
            part.replaces ?? [],
            modelsOf(part).map((model) => modelIds.get(identity(model))!),
            null,
            part.stockCode ?? null
        ]),
        stock: parts.map(({ quantity = 12, expectedDate = null }, place) => [
            place + 1,
            quantity ?? 0,
            expectedDate,
            quantity === null ? null : STOCK_TAKEN_AT
        ])
    });
}

export async function emptyCopy() {
    const db = openSqlite(':memory:');
    await prepareCopy(db);
    return db;
}

export async function copyOf(seed: CopySeed) {
    const db = await emptyCopy();
    await applyPage(db, wholePage(seed));
    return db;
}

/** "NEW-3 old_number OLD-1" */
export const described = ({ partNumber, match }: FoundPart) =>
    [partNumber, match.kind, match.detail].filter(Boolean).join(' ');
