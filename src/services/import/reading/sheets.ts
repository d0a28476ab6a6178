import { stat } from 'node:fs/promises';

import { UsageError } from '../../../errors';
import { delimitedSheets } from './delimited';
import type { Sheet } from './sheet';

export async function sheetsOf(file: string): Promise<Sheet[]> {
    const found = await stat(file).catch(() => undefined);
    if (!found?.isFile()) throw new UsageError(`There is no file at ${file}.`);
    return delimitedSheets(file, found.size);
}
