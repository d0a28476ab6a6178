import type { Stats } from 'node:fs';
import { type FileHandle, open, stat } from 'node:fs/promises';

import { OperatorError, UsageError } from '../../../errors';
import { quoted } from '../cells/column';
import { delimitedSheets } from './delimited';
import type { Sheet, SheetFile } from './sheet';
import { openWorkbook } from './workbook';

/** A file that is renamed over this one does no harm, since the one that was opened is read to its end. */
function refusingChange(sheet: Sheet, handle: FileHandle, before: Stats): Sheet {
    return {
        ...sheet,
        async *read() {
            try {
                yield* sheet.read();
            } finally {
                await checkUnchanged(handle, before);
            }
        }
    };
}

async function checkUnchanged(handle: FileHandle, before: Stats): Promise<void> {
    const { size, mtimeMs } = await handle.stat();
    if (size === before.size && mtimeMs === before.mtimeMs) return;
    throw new OperatorError(
        'The file changed while it was being read, so nothing was imported. ' +
            'Have the feed write under another name, and rename the file once it is whole.'
    );
}

export async function withSheetFile<T>(
    file: string,
    encoding: string | undefined,
    work: (opened: SheetFile) => Promise<T>
): Promise<T> {
    const found = await stat(file).catch(() => undefined);
    const handle = found?.isFile() && (await open(file).catch(() => undefined));
    if (!handle) throw new UsageError(`There is no file that can be read at ${file}.`);
    let opened: SheetFile | undefined;
    try {
        if (/\.(xls|xlsb|ods|numbers)$/i.test(file)) {
            throw new OperatorError('That kind of workbook cannot be read. Save it as .xlsx or "CSV UTF-8".');
        }
        const before = await handle.stat();
        opened = /\.xls[xm]$/i.test(file)
            ? await openWorkbook(file)
            : { sheets: delimitedSheets({ handle, size: before.size, encoding }) };
        return await work({ sheets: opened.sheets.map((sheet) => refusingChange(sheet, handle, before)) });
    } finally {
        opened?.close?.();
        await handle.close();
    }
}

/** The sheet that was asked for, or else all that a person would see. */
export function sheetsToTry({ sheets }: SheetFile, wanted?: string): Sheet[] {
    if (wanted === undefined) return sheets.filter(({ isHidden }) => !isHidden);
    const named = sheets.filter(({ name }) => name?.toLowerCase() === wanted.toLowerCase());
    if (named.length > 0) return named;
    const names = sheets.flatMap(({ name }) => (name ? quoted(name) : []));
    throw new UsageError(`There is no sheet ${quoted(wanted)}. The file has ${names.join(', ') || 'no sheets'}.`);
}
