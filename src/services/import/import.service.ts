import { rm, stat } from 'node:fs/promises';
import path from 'node:path';

import { sql } from 'kysely';
import get from 'lodash/get';

import { mediaDirOf } from '../../config/paths';
import type { Db } from '../../database/schema';
import { OperatorError, UsageError } from '../../errors';
import type { Runtime } from '../../runtime';
import { temporaryPathIn } from '../media/temporaryFiles';
import type { ImportCounts, ImportKind, ImportOptions, ImportSummary } from './import.types';
import { fitmentKind } from './kinds/fitment';
import type { ImportRun, Kind } from './kinds/kind';
import { manualsKind } from './kinds/manuals';
import { manufacturersKind } from './kinds/manufacturers';
import { modelsKind } from './kinds/models';
import { partsKind } from './kinds/parts';
import { spinsKind } from './kinds/spins';
import { stockKind } from './kinds/stock';
import { synonymsKind } from './kinds/synonyms';
import { importManualFolder } from './manualFolder/manualFolder';
import { findHeader } from './reading/header';
import { sheetsToTry, withSheetFile } from './reading/openFile';
import { readBatches, readConstants } from './reading/rows';

const VACUUM_AFTER_ROWS = 500;
const VACUUM_AFTER_MANUALS = 20;

const KINDS: Record<ImportKind, Kind> = {
    manufacturers: manufacturersKind,
    models: modelsKind,
    parts: partsKind,
    fitment: fitmentKind,
    stock: stockKind,
    manuals: manualsKind,
    spins: spinsKind,
    synonyms: synonymsKind
};

/** A dry run does all the work on media too, in a folder that is then thrown away. */
async function withScratchMedia<T>(runtime: Runtime, work: (runtime: Runtime) => Promise<T>): Promise<T> {
    const publicDir = temporaryPathIn(mediaDirOf(runtime.settings.DATA_DIR));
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

/** What is known of a run before its file is opened. */
type RunStart = Omit<ImportRun, 'given' | 'folder'>;
type Outcome = ImportCounts & { ignoredHeadings?: string[] };

async function importPath(kind: ImportKind, file: string, start: RunStart): Promise<Outcome> {
    const { columns, apply } = KINDS[kind];
    const { options, tally } = start;
    const constants = readConstants(columns, options);
    if (kind === 'manuals' && (await stat(file).catch(() => undefined))?.isDirectory()) {
        return importManualFolder({ ...start, folder: path.resolve(file), given: new Set(['models']) }, constants);
    }
    return withSheetFile(file, options.encoding, async (opened) => {
        const header = await findHeader(sheetsToTry(opened, options.sheet), columns, options);
        const batches = readBatches({ header, columns, constants }, { ...options, tally });
        const counts = await apply(batches, {
            ...start,
            folder: path.dirname(file),
            given: new Set(header.places.keys())
        });
        const used = new Set([...header.places.values()].flat());
        return {
            ...counts,
            ignoredHeadings: header.cells.filter((heading, place) => heading.trim() && !used.has(place))
        };
    });
}

/**
 * Imports a file, or a folder of manuals. Bad rows are refused one by one and the rest are taken. A file that cannot be
 * read at all throws OperatorError.
 */
export async function importFile(
    runtime: Runtime,
    kind: ImportKind,
    file: string,
    options: ImportOptions = {}
): Promise<ImportSummary> {
    if (options.complete && !KINDS[kind].canBeComplete) throw new UsageError('--complete is for stock and parts.');
    if (options.force && !options.complete) throw new UsageError('--force goes with --complete.');
    const summary: Omit<ImportSummary, keyof ImportCounts> = { refused: 0, tallies: {}, ignoredHeadings: [] };
    const importWith = (target: Runtime): Promise<Outcome> =>
        importPath(kind, file, {
            runtime: target,
            options,
            refuse(refusals) {
                summary.refused += refusals.length;
                for (const refusal of refusals.toSorted((a, b) => a.line - b.line)) options.onRefusal?.(refusal);
            },
            tally(what, count = 1) {
                if (count > 0) summary.tallies[what] = (summary.tallies[what] ?? 0) + count;
            }
        });
    try {
        const outcome = await (options.dryRun ? withScratchMedia(runtime, importWith) : importWith(runtime));
        await vacuumAfter(runtime.database.system, kind, outcome);
        return { ...summary, ...outcome };
    } catch (error) {
        if (get(error, 'code') !== 'ENOSPC') throw error;
        throw new OperatorError(`The disk of ${runtime.settings.DATA_DIR} is full. Make room, then run this again.`);
    }
}
