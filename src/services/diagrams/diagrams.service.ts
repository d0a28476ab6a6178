import { type RawBuilder, sql } from 'kysely';

import { type DrawingSummary, type getManualScans, MAX_DRAWINGS_LISTED } from '../../../contract/diagrams.contract';
import type { ParsedInputOf } from '../../../contract/endpoint';
import type { Db } from '../../database/schema';
import { JsonText } from '../../work/jsonText';
import { partSummaryOf } from '../catalogue/partSummary';
import { jsonWithRevision, withRevision } from '../manuals/manuals.service';
import { manualMentionsOf } from '../manuals/partLinks.service';

/** Over `diagrams d`. Numbers meet the catalogue only here, so a part that is added later is linked at once. */
const ROWS = sql`(
    select json_agg(json_build_object(
        'label', r.label,
        'printedNumber', r.printed_number,
        'description', r.description,
        'parts', array(
            select ${partSummaryOf(sql.ref('meant.part_id'))} from parts_in_cell(d.manual_id, r.printed_number) meant
            order by meant.replaces nulls first, meant.part_id
        ),
        'marks', array(
            select json_build_object('x', x, 'y', y, 'width', width, 'height', height) from diagram_marks mark
            where mark.diagram_id = d.id and mark.label = r.label and mark.active order by y, x
        )
    ) order by r.position)
    from diagram_rows r where r.diagram_id = d.id
)`;

export async function diagramsOfManual(db: Db, id: string): Promise<JsonText> {
    const answer = sql`json_build_object(
        'sha256', m.sha256,
        'pending', exists (select from manual_readings where manual_id = m.id and status in ('waiting', 'reading')),
        'scannedPages', array(select page from manual_scans where manual_id = m.id order by page),
        'items', array(
            select json_build_object(
                'page', page, 'title', d.title, 'thumbnailUrl', thumbnail_url, 'tablePages', table_pages,
                'rows', ${ROWS}
            )
            from diagrams d where d.manual_id = m.id and d.active order by page, d.id
        )
    )::text as json`;
    return new JsonText((await withRevision<{ json: string }>(db, id, answer)).json);
}

/** Changes with each page that is read, and with each correction. */
export function versionOfReading(db: Db, id: string): Promise<object> {
    const progress = sql`select concat(status, pages_read) from manual_readings where manual_id = m.id`;
    return withRevision(db, id, sql`m.content_version, (${progress}) as progress`);
}

export function scansOfManual(
    db: Db,
    id: string,
    { from, count }: ParsedInputOf<typeof getManualScans>['query']
): Promise<JsonText> {
    const scans = sql`array(
        select json_build_object('page', page, 'angle', angle, 'lines', lines) from manual_scans
        where manual_id = m.id and page >= ${from} and page < ${from + count} order by page
    )`;
    return jsonWithRevision(db, id, 'items', scans);
}

/** The condition is over `diagrams d`. */
async function drawingsWhere(db: Db, condition: RawBuilder<unknown>): Promise<{ items: DrawingSummary[] }> {
    const { rows } = await sql<DrawingSummary>`
        select d.manual_id, m.title as manual_title, m.sha256, d.page, d.title, d.thumbnail_url
        from diagrams d join manuals m on m.id = d.manual_id
        where m.listed and d.active and ${condition}
        order by m.type <> 'parts', m.id, d.page, d.id limit ${MAX_DRAWINGS_LISTED}`.execute(db);
    return { items: rows };
}

export function drawingsOfModel(db: Db, modelId: string): Promise<{ items: DrawingSummary[] }> {
    return drawingsWhere(db, sql`d.manual_id in (select manual_id from manual_models where model_id = ${modelId})`);
}

/** Only the tables on the pages that print the part's number are looked at. */
export async function drawingsOfPart(db: Db, partId: string): Promise<{ items: DrawingSummary[] }> {
    const mentions = await manualMentionsOf(db, partId);
    const places = mentions.map(({ manual, pages }) => sql`d.manual_id = ${manual.id} and d.table_pages && ${pages}`);
    return drawingsWhere(
        db,
        sql`(${sql.join([sql`false`, ...places], sql` or `)}) and exists (
            select from diagram_rows r, parts_in_cell(d.manual_id, r.printed_number) meant
            where r.diagram_id = d.id and meant.part_id = ${partId}
                and exists (select from diagram_marks where diagram_id = d.id and label = r.label and active)
        )`
    );
}
