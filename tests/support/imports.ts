import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { sql } from 'kysely';
import sharp from 'sharp';

import type { Db } from '../../src/database/schema';
import type { Runtime } from '../../src/runtime';
import { importFile } from '../../src/services/import/import.service';
import type { ImportKind, ImportOptions } from '../../src/services/import/import.types';
import { serverForFile } from './serverForFile';

/** Writes a file under the test's data folder and gives its path. */
export function writeInput({ settings }: Runtime, name: string, content: string | Buffer) {
    const file = path.join(settings.DATA_DIR, name);
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, content);
    return file;
}

/** The summary, with the reason for each refused line and what was said of lines that were taken. */
export async function importPath(runtime: Runtime, kind: ImportKind, file: string, options: ImportOptions = {}) {
    const reasons: Record<number | string, string> = {};
    const warnings: Record<number, string> = {};
    const summary = await importFile(runtime, kind, file, {
        ...options,
        onRefusal: ({ line, filedAs, reason }) => (reasons[filedAs ?? line] = reason),
        onWarning: ({ line, reason }) => (warnings[line] = reason)
    });
    return { ...summary, reasons, warnings };
}

export function importLines(runtime: Runtime, kind: ImportKind, lines: string[], options?: ImportOptions) {
    return importPath(runtime, kind, writeInput(runtime, `${kind}.csv`, `${lines.join('\n')}\n`), options);
}

export function counts(added: number, changed: number, unchanged: number, refused = 0) {
    return { added, changed, unchanged, refused };
}

/** A server for the file, whose catalogue is emptied before each test. */
export function importsForFile() {
    const server = serverForFile();
    beforeEach(() => emptyCatalogue(server.db));
    return {
        server,
        run: (kind: ImportKind, lines: string[], options?: ImportOptions) =>
            importLines(server.runtime, kind, lines, options),
        rowsOf: async (query: string) => (await sql.raw<any>(query).execute(server.db)).rows
    };
}

export function plainPicture(width: number, height = width) {
    return sharp({ create: { width, height, channels: 3, background: 'teal' } })
        .png()
        .toBuffer();
}

export async function writeFrames(runtime: Runtime, folder: string, count: number) {
    for (let frame = 1; frame <= count; frame++)
        writeInput(runtime, `${folder}/${frame}.png`, await plainPicture(frame));
}

export async function emptyCatalogue(db: Db) {
    for (const table of ['manuals', 'parts', 'models', 'manufacturers'] as const) await db.deleteFrom(table).execute();
}

export function storedParts(db: Db) {
    return db
        .selectFrom('parts')
        .innerJoin('manufacturers as m', 'm.id', 'manufacturerId')
        .select(['m.name as maker', 'partNumber', 'parts.name', 'description', 'category', 'barcodes', 'active'])
        .orderBy('parts.numberKey')
        .orderBy('parts.id')
        .execute();
}
