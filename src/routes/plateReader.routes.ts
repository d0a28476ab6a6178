import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { getPlateReader, type ReaderFiles } from '../../contract/plateReader.contract';
import { PLATE_READER_DIR } from '../config/paths';
import { route, type Route } from './route';

const LISTING = path.join(PLATE_READER_DIR, 'files.json');

export const plateReaderRoutes: Route[] = [
    route(getPlateReader, async () => JSON.parse(await readFile(LISTING, 'utf8')) as ReaderFiles)
];
