// Stores what recognition finds in a manual.
import path from 'node:path';

import uniq from 'lodash/uniq';

import type { Db } from '../../database/schema';
import type { Drawing } from '../diagrams/drawings';
import { sectionFrom } from '../diagrams/sections';
import { writeWholeFile } from '../media/images.service';
import type { ManualPages } from './manualPages';
import type { PageReading } from './pageReading';

/** All that a run of pages holds. */
export interface Findings {
    firstPage: number;
    lastPage: number;
    scans: NonNullable<PageReading['scan']>[];
    drawings: (Drawing & { thumbnailUrl: string })[];
}

export function thumbnailFolderOf(publicDir: string, sha256: string): string {
    return path.join(publicDir, 'drawings', sha256);
}

/** Reads the section that starts on a page, and stores its drawings' small pictures. */
export async function findFrom(
    pages: ManualPages,
    firstPage: number,
    publicDir: string,
    sha256: string
): Promise<Findings> {
    const { drawings, lastPage } = await sectionFrom(pages, firstPage);
    const findings: Findings = { firstPage, lastPage, scans: [], drawings: [] };
    for (const [index, drawing] of drawings.entries()) {
        const name = `${drawing.page}-${index}.webp`;
        const thumbnail = await pages.thumbnailOf(drawing);
        if (thumbnail) await writeWholeFile(path.join(thumbnailFolderOf(publicDir, sha256), name), thumbnail);
        findings.drawings.push({ ...drawing, thumbnailUrl: `/files/drawings/${sha256}/${name}` });
    }
    for (let page = firstPage; page <= lastPage; page++) {
        const scan = await pages.scanOf(page);
        if (scan) findings.scans.push(scan);
    }
    return findings;
}

/** Replaces what an earlier reading found on the same pages, except for the drawings that an editor has corrected. */
export async function storeFindings(db: Db, manualId: string, findings: Findings): Promise<void> {
    const { firstPage, lastPage, scans, drawings } = findings;
    for (const scan of scans) {
        const columns = { ...scan, lines: JSON.stringify(scan.lines) };
        await db
            .insertInto('manualScans')
            .values({ manualId, ...columns })
            .onConflict((conflict) => conflict.columns(['manualId', 'page']).doUpdateSet(columns))
            .execute();
    }

    const corrected = await db
        .selectFrom('diagrams')
        .select('page')
        .where((eb) => eb.and({ manualId, corrected: true }))
        .execute();
    const keptPages = corrected.map(({ page }) => page);
    await db
        .deleteFrom('diagrams')
        .where('manualId', '=', manualId)
        .where((eb) => eb.between('page', firstPage, lastPage))
        .where('page', 'not in', [0, ...keptPages])
        .execute();
    for (const { page, title, thumbnailUrl, rows, marks } of drawings) {
        if (keptPages.includes(page) || marks.length === 0) continue;
        const { id: diagramId } = await db
            .insertInto('diagrams')
            .values({ manualId, page, title, thumbnailUrl, tablePages: uniq(rows.map((row) => row.page)) })
            .returning('id')
            .executeTakeFirstOrThrow();
        const listed = rows.map(({ page: _, ...row }, position) => ({ ...row, diagramId, position }));
        await db.insertInto('diagramRows').values(listed).execute();
        await db
            .insertInto('diagramMarks')
            .values(marks.map((mark) => ({ ...mark, diagramId, addedByEditor: false })))
            .execute();
    }
}
