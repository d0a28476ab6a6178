import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Runtime } from '../../runtime';
import type { ImportKind, ImportOptions, ImportSummary } from './import.types';
import { fitmentKind } from './kinds/fitment';
import type { Kind } from './kinds/kind';
import { manufacturersKind } from './kinds/manufacturers';
import { modelsKind } from './kinds/models';
import { partsKind } from './kinds/parts';
import { stockKind } from './kinds/stock';
import { findHeader } from './reading/header';
import { readBatches } from './reading/rows';
import { sheetsOf } from './reading/sheets';

const KINDS: Record<ImportKind, Kind> = {
    manufacturers: manufacturersKind,
    models: modelsKind,
    parts: partsKind,
    fitment: fitmentKind,
    stock: stockKind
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

/** Bad rows are refused one by one and the rest are taken. A file that cannot be read at all throws OperatorError. */
export async function importFile(
    runtime: Runtime,
    kind: ImportKind,
    file: string,
    options: ImportOptions = {}
): Promise<ImportSummary> {
    const { columns, apply } = KINDS[kind];
    const header = await findHeader(await sheetsOf(file), columns, options.map);
    const used = new Set(header.places.values());
    const ignoredHeadings = header.cells.filter((heading, place) => heading.trim() && !used.has(place));

    async function importWith(target: Runtime): Promise<ImportSummary> {
        let refused = 0;
        const counts = await apply({
            runtime: target,
            batches: readBatches(header, columns, options),
            given: new Set(header.places.keys()),
            folder: path.dirname(file),
            dryRun: options.dryRun ?? false,
            report(refusals, share) {
                refused += refusals.length;
                for (const refusal of refusals.toSorted((a, b) => a.line - b.line)) options.onRefusal?.(refusal);
                options.onProgress?.(share);
            }
        });
        return { ...counts, refused, ignoredHeadings };
    }

    return options.dryRun ? withScratchMedia(runtime, importWith) : importWith(runtime);
}
