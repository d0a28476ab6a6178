// A download's drawings and scanned words, in files small enough to read one at a time.
import {
    type DrawingSummary,
    getManualScans,
    type ManualDiagrams,
    MAX_SCANS_PER_CALL,
    type Scan
} from '@contract/diagrams.contract';
import type { Manual } from '@contract/manuals.contract';
import chunk from 'lodash/chunk';
import uniq from 'lodash/uniq';

import { deviceFiles } from '../../platform/files';
import { callApi } from '../api.service';
import { RequestFailure, type SendOptions } from '../apiClient';
import { fetchBytes } from '../fetchBytes';
import { folderOf, readJson } from './manualFolder';

const THUMBNAILS_AT_ONCE = 4;

/** A drawing, with the parts that it calls out. */
export interface HeldDrawing extends DrawingSummary {
    partIds: string[];
}

const batchStartOf = (page: number): number => page - ((page - 1) % MAX_SCANS_PER_CALL);
const scansPathOf = (manual: Manual, page: number): string => `${folderOf(manual)}/scans-${batchStartOf(page)}.json`;
const listPathOf = (manual: Manual): string => `${folderOf(manual)}/drawings.json`;

export function thumbnailPathOf(manual: Manual, url: string): string {
    return `${folderOf(manual)}/drawing-${url.split('/').at(-1)}`;
}

export async function readHeldScan(manual: Manual, page: number): Promise<Scan | undefined> {
    return (await readJson<Scan[]>(scansPathOf(manual, page)))?.find((scan) => scan.page === page);
}

export async function readHeldDrawings(manual: Manual): Promise<HeldDrawing[]> {
    return (await readJson<HeldDrawing[]>(listPathOf(manual))) ?? [];
}

/** The Model and Part screens look through every download's drawings, so they get a list without the rows. */
export function listHeldDrawings(manual: Manual, { items }: ManualDiagrams): Promise<void> {
    const source = { manualId: manual.id, manualTitle: manual.title, sha256: manual.sha256 };
    const drawings = items.map(({ page, title, thumbnailUrl, rows }): HeldDrawing => {
        const partIds = rows.flatMap(({ parts, marks }) => (marks.length > 0 ? parts.map(({ id }) => id) : []));
        return { ...source, page, title, thumbnailUrl, partIds };
    });
    return deviceFiles.write(listPathOf(manual), JSON.stringify(drawings));
}

async function fetchThumbnail(manual: Manual, url: string, signal?: AbortSignal): Promise<void> {
    try {
        await deviceFiles.write(thumbnailPathOf(manual, url), await fetchBytes(url, { type: 'image/', signal }));
    } catch (error) {
        // A drawing is still worth having when the server has no small picture of it.
        if (!(error instanceof RequestFailure) || error.isTransient) throw error;
    }
}

/** False when the server has a newer revision. */
export async function fetchScansAndThumbnails(
    manual: Manual,
    diagrams: ManualDiagrams,
    options: SendOptions
): Promise<boolean> {
    for (const from of uniq(diagrams.scannedPages.map(batchStartOf))) {
        const input = { params: { id: manual.id }, query: { from, count: MAX_SCANS_PER_CALL } };
        const { sha256, items } = await callApi(getManualScans, input, options);
        if (sha256 !== manual.sha256) return false;
        await deviceFiles.write(scansPathOf(manual, from), JSON.stringify(items));
    }
    for (const some of chunk(diagrams.items, THUMBNAILS_AT_ONCE)) {
        await allEnded(some.map(({ thumbnailUrl }) => fetchThumbnail(manual, thumbnailUrl, options.signal)));
    }
    return true;
}

/** All must end before a failure is thrown, or a late write could follow the clean-up. */
export async function allEnded<Result>(fetches: Promise<Result>[]): Promise<Result[]> {
    await Promise.allSettled(fetches);
    return Promise.all(fetches);
}
