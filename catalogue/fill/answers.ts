import difference from 'lodash/difference';
import isEmpty from 'lodash/isEmpty';
import map from 'lodash/map';
import omit from 'lodash/omit';
import uniqBy from 'lodash/uniqBy';

import type { Manufacturer, ModelDetail, ModelSummary, PartDetail, PartStock } from '../../contract/catalogue.contract';
import type { Manual } from '../../contract/manuals.contract';
import { type PartSummary, SECTORS } from '../../contract/parts.contract';
import { anyOf, type CatalogueDb, inTransaction, selectRows, Sql, sql } from '../database';
import { thumbnailOf } from '../read/parts';
import { type StoredPart, storedParts } from '../storedPart';
import { removeModels, writeMakers, writeManuals, writeModels } from './names';
import { removeParts, writeParts } from './parts';
import { refreshPins } from './pins';

// A server answers from its own copy, which is minutes behind the feed after a large import. Only stock and `active`
// are always current. The feed sends a change once, so a record that an answer set back would stay wrong for good.
const SERVER_LAG_MS = 15 * 60_000;

/** Over `copy`: the feed may have brought what the answering server did not yet know. */
const isFeedAhead = (askedAt: number): Sql => sql`(progress is not null or applied_at > ${askedAt - SERVER_LAG_MS})`;

export type SeenPart = PartSummary &
    Partial<Pick<PartDetail, 'description' | 'barcodes' | 'imageUrls' | 'replaces' | 'models' | 'modelCount'>>;

/** The catalogue's records in an ordinary answer from the API. */
export interface Answer {
    manufacturers?: Manufacturer[];
    models?: ModelSummary[];
    /** A model with all of its parts and manuals. */
    model?: ModelDetail;
    manuals?: Manual[];
    /** What a part leaves out stays as it is stored. */
    parts?: SeenPart[];
    /** A poll. It is read from the database itself, and so is its `gone`. */
    stock?: PartStock[];
    /** The server says that these no longer exist. */
    gone?: { parts?: string[]; models?: string[] };
}

/** Those of the records that only the feed may change or remove. */
async function leftToFeed(
    db: CatalogueDb,
    table: string,
    ids: (string | number)[],
    askedAt: number
): Promise<number[]> {
    if (ids.length === 0) return [];
    const id = new Sql(table === 'stock' ? 'part_id' : 'id');
    return sql`
        select ${id} as id from ${new Sql(table)} record, copy
        where ${id} in ${anyOf(ids.map(Number))} and record.pass is not null and ${isFeedAhead(askedAt)}`.ids(db);
}

async function newerThanFeed<Item extends { id: string }>(
    db: CatalogueDb,
    table: string,
    items: Item[],
    askedAt: number
): Promise<Item[]> {
    const skipped = new Set(await leftToFeed(db, table, map(items, 'id'), askedAt));
    return uniqBy(items, 'id').filter(({ id }) => !skipped.has(Number(id)));
}

async function keepNames(db: CatalogueDb, answer: Answer, parts: SeenPart[], askedAt: number): Promise<void> {
    const whole = answer.model ? [answer.model] : [];
    const makers = map(whole, 'manufacturer');
    const models: ModelSummary[] = [...whole];
    // One that the feed has not sent may be one that it has deleted. A whole model is kept, since it may be pinned next.
    const hasEveryName = await sql`select 1 from copy where holds is not null and ${isFeedAhead(askedAt)}`.first(db);
    if (!hasEveryName) {
        makers.push(...(answer.manufacturers ?? []));
        models.push(...(answer.models ?? []), ...parts.flatMap((part) => part.models ?? []));
    }
    const manuals = [...(answer.manuals ?? []), ...whole.flatMap((model) => model.manuals)];

    const named = uniqBy(
        [...parts, ...models, ...manuals].map(({ manufacturer }) => manufacturer),
        'id'
    );
    const known = await sql`select id from makers where id in ${anyOf(named.map(({ id }) => id))}`.ids(db);
    const unknown = named.filter(({ id }) => !known.includes(Number(id)));
    await writeMakers(
        db,
        unknown.map(({ id, name }) => [Number(id), name, SECTORS[0], null, null, null]),
        null
    );

    const newMakers = await newerThanFeed(db, 'makers', makers, askedAt);
    await writeMakers(
        db,
        newMakers.map((it) => [Number(it.id), it.name, it.sector, it.logoUrl, it.modelCount, it.manualCount]),
        null
    );
    const newModels = await newerThanFeed(db, 'models', models, askedAt);
    await writeModels(
        db,
        newModels.map((it) => [
            Number(it.id),
            Number(it.manufacturerId),
            it.name,
            it.code,
            it.equipmentType,
            it.partCount,
            it.manualCount
        ]),
        null
    );
    for (const model of whole.filter(({ id }) => newModels.some((other) => other.id === id))) {
        const listed = anyOf(model.manuals.map(({ id }) => id));
        await sql`delete from manual_models where model_id = ${model.id} and manual_id not in ${listed}`.run(db);
    }
    await writeManuals(db, await newerThanFeed(db, 'manuals', manuals, askedAt), null);
}

function withoutFit(part: StoredPart, modelId: string): StoredPart {
    const notes = omit(part.notes, modelId);
    return {
        ...part,
        models: part.models.filter((id) => id !== Number(modelId)),
        notes: isEmpty(notes) ? null : notes
    };
}

function withFit(part: StoredPart, modelId: string, note: string | null): StoredPart {
    const { models, notes } = withoutFit(part, modelId);
    return {
        ...part,
        models: [...models, Number(modelId)].sort((a, b) => a - b),
        notes: note === null ? notes : { ...notes, [modelId]: note }
    };
}

function merged(stored: StoredPart | undefined, seen: SeenPart): StoredPart {
    const hasSamePicture = stored && thumbnailOf(stored.images[0] ?? null) === seen.thumbnailUrl;
    const hasEveryModel = seen.models !== undefined && seen.models.length === seen.modelCount;
    const fitment = hasEveryModel ? undefined : stored;
    const part: StoredPart = {
        id: Number(seen.id),
        makerId: Number(seen.manufacturer.id),
        number: seen.partNumber,
        name: seen.name,
        description: seen.description ?? stored?.description ?? null,
        category: seen.category,
        barcodes: seen.barcodes ?? stored?.barcodes ?? [],
        images: seen.imageUrls ?? (hasSamePicture ? stored.images : seen.thumbnailUrl ? [seen.thumbnailUrl] : []),
        spinSetId: seen.spinSetId === null ? null : Number(seen.spinSetId),
        active: seen.active,
        replaces: seen.replaces ?? stored?.replaces ?? [],
        models: fitment?.models ?? [],
        notes: fitment?.notes ?? null,
        stockCode: stored?.stockCode ?? null,
        modelCount: hasEveryModel ? null : (seen.modelCount ?? stored?.modelCount ?? null)
    };
    return (seen.models ?? []).reduce((fitted, { id, note }) => withFit(fitted, id, note), part);
}

async function keepParts(
    db: CatalogueDb,
    { model, stock = [] }: Answer,
    seen: SeenPart[],
    askedAt: number
): Promise<void> {
    const figures = [...seen.map(({ id, stock: figure }) => ({ partId: id, ...figure })), ...stock];
    const fitted = model ? await sql`select part_id as id from fitment where model_id = ${model.id}`.ids(db) : [];
    const ids = [...figures.map(({ partId }) => Number(partId)), ...fitted];
    if (ids.length === 0) return;

    const stored = new Map((await storedParts(db, ids)).map((part) => [part.id, part]));
    const parts = new Map(stored);
    function change(id: string | number, edit: (part: StoredPart) => StoredPart): void {
        const part = parts.get(Number(id));
        if (part) parts.set(part.id, edit(part));
    }
    for (const part of seen) parts.set(Number(part.id), merged(parts.get(Number(part.id)), part));
    for (const { partId, active } of stock) change(partId, (part) => ({ ...part, active }));
    if (model) {
        for (const id of fitted) change(id, (part) => withoutFit(part, model.id));
        for (const { id, note } of model.parts) change(id, (part) => withFit(part, model.id, note));
    }

    for (const id of await leftToFeed(db, 'stock', ids, askedAt))
        change(id, (part) => ({ ...part, ...stored.get(id), active: part.active }));

    // An answer that was overtaken by another still adds its details, but cannot bring a withdrawn part back.
    const fresher = await sql`
        select id, active from parts join stock on part_id = id, copy
        where id in ${anyOf(ids)}
            and (seen_at between ${askedAt + 1} and ${Date.now()} or (stock.pass is not null and applied_at > ${askedAt}))
    `.all<{ id: number; active: number }>(db);
    for (const { id, active } of fresher) change(id, (part) => ({ ...part, active: Boolean(active) }));
    await writeParts(db, [...parts.values()]);

    if (figures.length === 0) return;
    const rows = figures.map(({ partId, quantity, expectedDate, updatedAt }) => [
        Number(partId),
        quantity,
        expectedDate,
        updatedAt && Date.parse(updatedAt)
    ]);
    // The latest poll is right even if its figure is the older one, as it is after a restore.
    const polled = anyOf(stock.map(({ partId }) => Number(partId)));
    await sql`
        insert into stock (part_id, quantity, expected_date, updated_at)
        select * from (${selectRows(rows)}) where exists (select 1 from parts where id = c0)
        on conflict do update
        set quantity = excluded.quantity, expected_date = excluded.expected_date, updated_at = excluded.updated_at
        where excluded.updated_at > coalesce(updated_at, 0) or (
            (coalesce(excluded.updated_at = updated_at, true) or part_id in ${polled})
            and part_id not in ${anyOf(map(fresher, 'id'))}
        )`.run(db);
    await sql`update stock set seen_at = max(coalesce(seen_at, 0), ${askedAt}) where part_id in ${anyOf(ids)}`.run(db);
}

async function removeGone(db: CatalogueDb, { gone = {}, stock }: Answer, askedAt: number): Promise<void> {
    const [parts, models] = [map(gone.parts, Number), map(gone.models, Number)];
    await removeParts(db, stock ? parts : difference(parts, await leftToFeed(db, 'stock', parts, askedAt)));
    await removeModels(db, difference(models, await leftToFeed(db, 'models', models, askedAt)));
}

/**
 * Writes what the API answered into the copy, where the newest wins. `askedAt` is when the request began, by
 * this device's clock.
 */
export function keepAnswer(db: CatalogueDb, answer: Answer, askedAt: number): Promise<void> {
    return inTransaction(db, async () => {
        const parts = [...(answer.model?.parts ?? []), ...(answer.parts ?? [])];
        await keepNames(db, answer, parts, askedAt);
        await keepParts(db, answer, parts, askedAt);
        await removeGone(db, answer, askedAt);
        if (answer.model) await refreshPins(db, answer.model.id);
    });
}
