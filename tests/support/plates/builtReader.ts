import { readFileSync } from 'node:fs';

import { PLATE_READER_DIR } from '../../../src/config/paths';

export function builtReaderFile(part: string) {
    const files = JSON.parse(readFileSync(`${PLATE_READER_DIR}/files.json`, 'utf8'));
    return readFileSync(`${PLATE_READER_DIR}/files/${files[part].name}`);
}
