import { sql } from 'kysely';
import map from 'lodash/map';

import { applyPage, copyState, prepareCopy, readManufacturers, readModelSummaries, readPart } from '../../catalogue';
import { sql as copySql } from '../../catalogue/database';
import { manualsWhere } from '../../catalogue/read/manuals';
import { pathOf } from '../../contract/endpoint';
import { getFeedPage } from '../../contract/feed.contract';
import type { Db } from '../../src/database/schema';
import { openSqlite } from '../../src/database/sqlite';

/** A copy in memory that follows the feed over HTTP, as a phone's does. */
export async function followedCopy(url: string, token: string, makers?: string[]) {
    const db = openSqlite(':memory:');
    await prepareCopy(db);

    async function fetchPage() {
        const query = { cursor: (await copyState(db)).cursor, makers: makers?.join() };
        const response = await fetch(url + pathOf(getFeedPage, { query }), {
            headers: { Authorization: `Bearer ${token}` }
        });
        return getFeedPage.response.parse(await response.json());
    }

    async function step() {
        const page = await fetchPage();
        await applyPage(db, page, makers ?? 'all');
        return page;
    }

    async function catchUp() {
        const pages = [await step()];
        while (pages.at(-1)!.more) pages.push(await step());
        return pages;
    }

    return { db, makers, fetchPage, step, catchUp };
}

export type FollowedCopy = Awaited<ReturnType<typeof followedCopy>>;

const byId = <Row extends { id: string }>(rows: Row[]) => rows.toSorted((a, b) => Number(a.id) - Number(b.id));

/** All that a copy holds, through the reads that the app uses. */
export async function contentsOfCopy({ db }: FollowedCopy) {
    const parts = [];
    for (const id of await copySql`select id from parts order by id`.ids(db)) {
        const { replacedBy, modelCount, models, replaces, ...part } = (await readPart(db, String(id)))!;
        parts.push({ ...part, replaces: replaces.sort(), fits: byId(models).map(({ id, note }) => [id, note]) });
    }
    const synonyms = await copySql`select distinct id, terms from synonyms order by id`.all<{ terms: string }>(db);
    return {
        makers: byId(await readManufacturers(db)),
        models: await readModelSummaries(db, await copySql`select id from models order by id`.ids(db)),
        manuals: byId(await manualsWhere(db, copySql`true`)),
        synonyms: synonyms.map(({ terms }) => JSON.parse(terms)),
        parts
    };
}

/** The same from PostgreSQL, by none of the feed's code. */
export async function contentsOfDatabase(db: Db, makers?: string[]) {
    const rowsOf = async (query: ReturnType<typeof sql>) => (await query.execute(db)).rows;
    const chosen = sql`coalesce(${makers ?? null}, array(select id from manufacturers))`;
    return {
        makers: await rowsOf(
            sql`select id, name, logo_url, sector, model_count, manual_count from manufacturers order by id`
        ),
        models: await rowsOf(sql`
            select m.id, manufacturer_id, m.name, code, equipment_type, part_count, m.manual_count,
                json_build_object('id', k.id::text, 'name', k.name) as manufacturer
            from models m join manufacturers k on k.id = manufacturer_id order by m.id`),
        manuals: await rowsOf(sql`select * from manual_summaries order by id`),
        synonyms: map(await rowsOf(sql`select terms from synonyms order by id`), 'terms'),
        parts: await rowsOf(sql`
            select s.*, manufacturer_id, description, barcodes, image_urls,
                array(select old_number from part_replacements where part_id = id order by old_number collate "C") as replaces,
                array(select json_build_array(model_id::text, note) from part_models where part_id = id order by model_id) as fits
            from part_summaries s join parts p using (id)
            where manufacturer_id = any(${chosen}) or exists (
                select from part_models join models m on m.id = model_id
                where part_id = p.id and m.manufacturer_id = any(${chosen})
            )
            order by id`)
    };
}

export async function expectCopyToEqual(db: Db, copy: FollowedCopy) {
    expect(await contentsOfCopy(copy)).toEqual(await contentsOfDatabase(db, copy.makers));
}
