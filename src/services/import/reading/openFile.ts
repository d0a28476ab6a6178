import { access, constants, stat } from 'node:fs/promises';

import { OperatorError, UsageError } from '../../../errors';
import { quoted } from '../cells/column';
import { delimitedSheets } from './delimited';
import type { Sheet, SheetFile } from './sheet';
import { openWorkbook } from './workbook';

export async function openSheetFile(file: string): Promise<SheetFile> {
    const found = await access(file, constants.R_OK).then(
        () => stat(file),
        () => undefined
    );
    if (!found?.isFile()) throw new UsageError(`There is no file that can be read at ${file}.`);
    if (/\.(xls|xlsb|ods|numbers)$/i.test(file)) {
        throw new OperatorError('That kind of workbook cannot be read. Save it as .xlsx or "CSV UTF-8".');
    }
    if (/\.xls[xm]$/i.test(file)) return openWorkbook(file);
    return { sheets: delimitedSheets(file, found.size), close: () => undefined };
}

/** The sheet that was asked for, or else all that a person would see. */
export function sheetsToTry({ sheets }: SheetFile, wanted?: string): Sheet[] {
    if (wanted === undefined) return sheets.filter(({ isHidden }) => !isHidden);
    const named = sheets.filter(({ name }) => name?.toLowerCase() === wanted.toLowerCase());
    if (named.length > 0) return named;
    const names = sheets.flatMap(({ name }) => (name ? quoted(name) : []));
    throw new UsageError(`There is no sheet ${quoted(wanted)}. The file has ${names.join(', ') || 'no sheets'}.`);
}
