import { createWriteStream } from 'node:fs';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import JSZip from 'jszip';

const SHEET = 'xl/worksheets/sheet1.xml';

/** A workbook of one sheet from raw XML, for forms and sizes that no spreadsheet library would write. */
export async function writeRawWorkbook(file: string, parts: { sheet: Iterable<string>; texts?: Iterable<string> }) {
    const contents = {
        'xl/workbook.xml': ['<workbook><sheets><sheet name="Parts" rel:id="rId1"/></sheets></workbook>'],
        'xl/_rels/workbook.xml.rels': [`<Relationships><Relationship Id="rId1" Target="/${SHEET}"/></Relationships>`],
        'xl/sharedStrings.xml': parts.texts ?? ['<sst/>'],
        [SHEET]: parts.sheet
    };
    const zip = new JSZip();
    for (const [name, xml] of Object.entries(contents)) zip.file(name, Readable.from(xml, { objectMode: false }));
    const packing = { compression: 'DEFLATE', compressionOptions: { level: 1 }, streamFiles: true } as const;
    await pipeline(zip.generateNodeStream(packing), createWriteStream(file));
    return file;
}

/** `piece` over and over for about this many megabytes, inside an element. */
export function* repeatedXml(element: string, piece: string, megabytes: number) {
    const megabyte = piece.repeat(2 ** 20 / piece.length);
    yield `<${element}>`;
    for (let written = 0; written < megabytes; written++) yield megabyte;
    yield `</${element}>`;
}
