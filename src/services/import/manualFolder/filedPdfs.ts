import type { Stats } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';

import { OperatorError } from '../../../errors';
import { checksumsOf } from '../../manuals/manualFiles';
import type { ImportRun } from '../kinds/kind';

const MAX_FOLDER_NAME_LENGTH = 120;
// What file servers and archivers leave among people's files.
const SYSTEM_ENTRY = /^(\.|__MACOSX$|@eaDir$|\$RECYCLE\.BIN$|#recycle$|Thumbs\.db$|desktop\.ini$)/i;
const LAYOUT = 'File PDFs as Maker/Model/name.pdf or Maker/name.pdf.';
const byName = new Intl.Collator('en', { numeric: true }).compare;

/** A PDF as an import found it. */
export interface SeenPdf {
    /** Its path inside the folder, with forward slashes. */
    filedAs: string;
    /** Its size and times. While they stay the same, it is not read again. */
    stamp: string;
    sha256: string;
}

export interface Filing {
    manufacturer: string;
    model?: string;
    fileName: string;
}

export type FiledPdf = SeenPdf & Filing & { line: number };

export function filingOf(filedAs: string): Filing {
    const names = filedAs.split('/').map((name) =>
        name
            .normalize()
            .replace(/[\s\p{Cc}]+/gu, ' ')
            .trim()
    );
    const fileName = names.pop() ?? '';
    return { manufacturer: names[0] ?? '', model: names[1], fileName };
}

/** Every PDF that is filed under a maker, in the order of their names. Others are refused. */
export async function findFiledPdfs(run: ImportRun, seenBefore: Map<string, SeenPdf>): Promise<FiledPdf[]> {
    const pdfs: FiledPdf[] = [];
    let line = 0;

    async function addPdf(filedAs: string, { size, mtimeMs, ctimeMs }: Stats): Promise<void> {
        if (!filedAs.includes('/')) throw new OperatorError(`It is under no maker. ${LAYOUT}`);
        const stamp = [size, mtimeMs, ctimeMs].join();
        const before = seenBefore.get(filedAs);
        const { sha256 } = before?.stamp === stamp ? before : await checksumsOf(path.join(run.folder, filedAs));
        pdfs.push({ line, filedAs, stamp, sha256, ...filingOf(filedAs) });
    }

    async function addFolder(names: string[]): Promise<void> {
        if (names.length > 2) throw new OperatorError(`A model's folder cannot hold another folder. ${LAYOUT}`);
        if (names.some((name) => name.length > MAX_FOLDER_NAME_LENGTH || !/[\p{L}\p{N}]/u.test(name))) {
            throw new OperatorError(
                `Name the folder as its maker or model, in up to ${MAX_FOLDER_NAME_LENGTH} characters.`
            );
        }
        const inside = await readdir(path.join(run.folder, ...names)).catch(refuseUnreadable);
        for (const name of inside.sort(byName)) if (!SYSTEM_ENTRY.test(name)) await addEntry([...names, name]);
    }

    async function addEntry(names: string[]): Promise<void> {
        const filedAs = names.join('/');
        line++;
        try {
            const found = await stat(path.join(run.folder, filedAs)).catch(refuseUnreadable);
            if (found.isDirectory()) await addFolder(names);
            else if (/\.pdf$/i.test(filedAs)) await addPdf(filedAs, found);
            else run.tally('notPdf');
        } catch (error) {
            if (!(error instanceof OperatorError) || run.options.signal?.aborted) throw error;
            run.refuse([{ line, filedAs, reason: error.message }]);
        }
        run.options.signal?.throwIfAborted();
    }

    await addFolder([]);
    if (pdfs.length === 0) throw new OperatorError(`${run.folder} holds no manuals. ${LAYOUT}`);
    return pdfs;
}

function refuseUnreadable({ code }: NodeJS.ErrnoException): never {
    throw new OperatorError(`It cannot be read (${code}).`);
}
