import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { sql } from 'kysely';

import type { Db } from '../../database/schema';
import type { Runtime } from '../../runtime';
import type { ImportCounts, ImportKind, ImportOptions, ImportSummary } from './import.types';
import { fitmentKind } from './kinds/fitment';
import type { Kind } from './kinds/kind';
import { manualsKind } from './kinds/manuals';
import { manufacturersKind } from './kinds/manufacturers';
import { modelsKind } from './kinds/models';
import { partsKind } from './kinds/parts';
import { spinsKind } from './kinds/spins';
import { stockKind } from './kinds/stock';
import { findHeader, type Header } from './reading/header';
import { openSheetFile, sheetsToTry } from './reading/openFile';
import { readBatches } from './reading/rows';

const VACUUM_AFTER_ROWS = 500;
const VACUUM_AFTER_MANUALS = 20;

const KINDS: Record<ImportKind, Kind> = {
    manufacturers: manufacturersKind,
    models: modelsKind,
    parts: partsKind,
    fitment: fitmentKind,
    stock: stockKind,
    manuals: manualsKind,
    spins: spinsKind
};

/** A dry run does all the work on media too, in a folder that is then thrown away. */
async function withScratchMedia<T>(runtime: Runtime, work: (runtime: Runtime) => Promise<T>): Promise<T> {
    const publicDir = await mkdtemp(path.join(tmpdir(), 'spares-dry-run-'));
    try {
        return await work({ ...runtime, publicDir });
    } finally {
        await rm(publicDir, { recursive: true, force: true });
    }
}

/** Queries plan well, and read only their indexes, once this has run. The embedded database has no autovacuum. */
async function vacuumAfter(db: Db, kind: ImportKind, { added, changed }: ImportCounts): Promise<void> {
    const written = kind === 'stock' ? added : added + changed;
    if (written >= (kind === 'manuals' ? VACUUM_AFTER_MANUALS : VACUUM_AFTER_ROWS)) {
        await sql`vacuum (analyze, skip_locked)`.execute(db);
    }
}

async function importRows(
    runtime: Runtime,
    kind: ImportKind,
    { header, folder }: { header: Header; folder: string },
    options: ImportOptions
): Promise<ImportSummary> {
    const { columns, apply } = KINDS[kind];
    let refused = 0;
    const counts = await apply({
        runtime,
        folder,
        batches: readBatches(header, columns, options),
        given: new Set(header.places.keys()),
        dryRun: options.dryRun ?? false,
        report(refusals, share) {
            refused += refusals.length;
            for (const refusal of refusals.toSorted((a, b) => a.line - b.line)) options.onRefusal?.(refusal);
            options.onProgress?.(share);
        }
    });
    await vacuumAfter(runtime.database.system, kind, counts);
    const used = new Set(header.places.values());
    const ignoredHeadings = header.cells.filter((heading, place) => heading.trim() && !used.has(place));
    return { ...counts, refused, ignoredHeadings };
}

/** Bad rows are refused one by one and the rest are taken. A file that cannot be read at all throws OperatorError. */
export async function importFile(
    runtime: Runtime,
    kind: ImportKind,
    file: string,
    options: ImportOptions = {}
): Promise<ImportSummary> {
    const opened = await openSheetFile(file);
    try {
        const header = await findHeader(sheetsToTry(opened, options.sheet), KINDS[kind].columns, options.map);
        const importWith = (target: Runtime): Promise<ImportSummary> =>
            importRows(target, kind, { header, folder: path.dirname(file) }, options);
        return await (options.dryRun ? withScratchMedia(runtime, importWith) : importWith(runtime));
    } finally {
        opened.close();
    }
}
