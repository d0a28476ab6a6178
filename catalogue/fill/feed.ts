import { confirmedRanges, FEED_KINDS, type FeedKind, type FeedPage } from '../../contract/feed.contract';
import { anyOf, type CatalogueDb, inTransaction, selectRows, Sql, sql } from '../database';
import { TEXT_INDEXES } from '../schema';
import { type StoredPart, storedParts } from '../storedPart';
import {
    removeMakers,
    removeManuals,
    removeModels,
    removeSynonyms,
    writeMakers,
    writeManuals,
    writeModels,
    writeSynonyms
} from './names';
import { removeParts, writeParts } from './parts';
import { PINNED_PARTS, refreshPins } from './pins';

/** Whose parts the feed is asked for: every maker's, or those of the makers with these ids. */
export type Holding = 'all' | string[];

export interface CopyState {
    /** To send for the next page. */
    cursor: string | null;
    /** What the last finished pass brought. Null until one has finished. */
    holds: Holding | null;
    /** From 0 to 1 while a full pass is unfinished. */
    progress: number | null;
    /** When the copy last equalled the catalogue, by the server's clock. */
    asOf: string | null;
}

const REMOVERS: Record<FeedKind, (db: CatalogueDb, ids: number[]) => Promise<void>> = {
    makers: removeMakers,
    synonyms: removeSynonyms,
    models: removeModels,
    manuals: removeManuals,
    parts: removeParts
};

// Over `stock`: the parts that a device keeps even when the feed does not send them.
const IS_WANTED = sql`(seen_at is not null or part_id in ${PINNED_PARTS})`;

export async function copyState(db: CatalogueDb): Promise<CopyState> {
    const row = await sql`
        select json_object('cursor', cursor, 'holds', json(holds), 'progress', progress, 'asOf', as_of) as state
        from copy`.first<{ state: string }>(db);
    return JSON.parse(row?.state ?? '') as CopyState;
}

function partOf(row: FeedPage['parts'][number]): StoredPart {
    const [
        id,
        makerId,
        number,
        name,
        description,
        category,
        barcodes,
        images,
        spinSetId,
        active,
        replaces,
        models,
        notes,
        stockCode
    ] = row;
    const facts = { id, makerId, number, name, description, category, barcodes, images, spinSetId, active };
    return Object.assign(facts, { replaces, models, notes, stockCode, modelCount: null });
}

async function writeStock(db: CatalogueDb, page: FeedPage, pass: number): Promise<void> {
    const { stock, outside, confirmed, asOf } = page;
    if (stock.length > 0) {
        // An answer brought a later figure while this page was on its way. The feed has yet to send that one.
        const isOvertaken = sql`seen_at > (select applied_at from copy)
            and updated_at > max(${Date.parse(asOf)}, coalesce(excluded.updated_at, 0))`;
        await sql`
            insert into stock (part_id, quantity, expected_date, updated_at, pass)
            select *, ${pass} from (${selectRows(stock)}) where exists (select 1 from parts where id = c0)
            on conflict do update set pass = excluded.pass,
                quantity = iif(${isOvertaken}, quantity, excluded.quantity),
                expected_date = iif(${isOvertaken}, expected_date, excluded.expected_date),
                updated_at = iif(${isOvertaken}, updated_at, excluded.updated_at)`.run(db);
    }
    if (outside.length > 0) await sql`update stock set pass = null where part_id in ${anyOf(outside)}`.run(db);
    const ranges = confirmedRanges(confirmed);
    if (ranges.length === 0) return;
    await sql`
        with ranges as materialized (${selectRows(ranges)})
        insert or replace into stock
        select part_id, quantity, expected_date, c2, pass, seen_at
        from ranges cross join stock on part_id between c0 and c1 where pass = ${pass} and updated_at < c2`.run(db);
}

/** Drops what a full pass did not send. A copy of chosen makers keeps the other parts that were seen or saved. */
async function finishPass(db: CatalogueDb, pass: number, holding: Holding): Promise<void> {
    for (const kind of FEED_KINDS.filter((other) => other !== 'parts')) {
        await REMOVERS[kind](db, await sql`select id from ${new Sql(kind)} where pass is not ${pass}`.ids(db));
    }
    await refreshPins(db);
    const isKept = holding === 'all' ? sql`false` : IS_WANTED;
    await removeParts(
        db,
        await sql`select part_id as id from stock where pass is not ${pass} and not ${isKept}`.ids(db)
    );
    await sql`update stock set pass = null where pass <> ${pass}`.run(db);
    for (const index of TEXT_INDEXES) await new Sql(`insert into ${index} (${index}) values ('optimize')`).run(db);
    await sql`update copy set holds = ${JSON.stringify(holding)}, progress = null`.run(db);
}

/** Stores a page of the feed and its cursor, all or nothing. `holding` is what the page was asked for. */
export function applyPage(db: CatalogueDb, page: FeedPage, holding: Holding = 'all'): Promise<void> {
    return inTransaction(db, async () => {
        const [{ pass, progress } = { pass: 0, progress: null }] = await sql`
            update copy set cursor = ${page.cursor}, pass = pass + ${Number(page.afresh)},
                progress = iif(${Number(page.afresh)} or progress is not null, ${page.progress ?? 1}, null),
                as_of = coalesce(${page.more ? null : page.asOf}, as_of)
            returning pass, progress`.all<{ pass: number; progress: number | null }>(db);
        await writeMakers(db, page.makers, pass);
        await writeSynonyms(db, page.synonyms, pass);
        await writeModels(db, page.models, pass);
        await writeManuals(db, page.manuals, pass);
        await writeParts(db, page.parts.map(partOf));
        for (const kind of FEED_KINDS) if (page.deleted[kind].length > 0) await REMOVERS[kind](db, page.deleted[kind]);
        await writeStock(db, page, pass);
        await sql`update copy set applied_at = ${Date.now()}`.run(db);
        // Until a full pass ends, the copy must go on holding all that `holds` says.
        if (progress !== null) return page.more ? undefined : finishPass(db, pass, holding);
        const unwanted = sql`select part_id as id from stock where part_id in ${anyOf(page.outside)} and not ${IS_WANTED}`;
        await removeParts(db, await unwanted.ids(db));
        if (!page.more) await refreshPins(db);
    });
}

/** Stops keeping the catalogue. Parts that were seen or saved stay. */
export function forgetCopy(db: CatalogueDb): Promise<void> {
    return inTransaction(db, async () => {
        await sql`delete from stock where not ${IS_WANTED}`.run(db);
        const kept = await storedParts(db, await sql`select part_id as id from stock`.ids(db));
        for (const table of ['parts', 'codes', 'fitment', 'vocabulary']) await new Sql(`delete from ${table}`).run(db);
        for (const index of ['part_words', 'part_fragments']) {
            await new Sql(`insert into ${index} (${index}) values ('delete-all')`).run(db);
        }
        await writeParts(db, kept);
        for (const table of ['stock', 'makers', 'models', 'manuals'])
            await new Sql(`update ${table} set pass = null`).run(db);
        await sql`update copy set cursor = null, progress = null, holds = null, as_of = null`.run(db);
    });
}
