import { appendFileSync, renameSync } from 'node:fs';

import { Workbook } from 'exceljs';
import fc from 'fast-check';
import once from 'lodash/once';

import type { ImportKind, ImportOptions } from '../../src/services/import/import.types';
import { emptyCatalogue, importLines, importPath, storedParts, writeInput } from '../support/imports';
import { serverForFile } from '../support/serverForFile';
import { repeatedXml, writeRawWorkbook } from '../support/workbooks';

const server = serverForFile();
beforeEach(() => emptyCatalogue(server.db));

const importParts = (content: string | Buffer, options?: ImportOptions, name = 'parts.csv') =>
    importPath(server.runtime, 'parts', writeInput(server.runtime, name, content), options);

const HEADER = 'manufacturer,part_number,name';
const EXPECTED = [
    { maker: 'Frostwächter', partNumber: '00456', name: 'Türgriff, 300 mm', barcodes: ['5012345678900'] },
    { maker: 'Frostwächter', partNumber: '34E12', name: 'Hose 12" long', barcodes: [] }
];

describe('text files', () => {
    test.each(
        Object.entries({
            plain: [
                `${HEADER},barcodes`,
                'Frostwächter,00456,"Türgriff, 300 mm",5012345678900',
                'Frostwächter,34E12,"Hose 12"" long",'
            ].join('\n'),
            'from German Excel':
                '\ufeffManufacturer;Part Number;Name;Barcodes\r\nFrostwächter;00456;Türgriff, 300 mm;5012345678900\r\nFrostwächter;34E12;Hose 12" long;\r\n;;;\r\n',
            'with a title and gaps':
                'Parts, January,,\n\n MANUFACTURER , Part No. ,Name,Barcode\nFrostwächter, 00456, "Türgriff, 300 mm" ,5012345678900\n\nFrostwächter,34E12,Hose 12" long\n',
            'with tabs, in another order':
                'EAN\tPart name\tBrand\tPart #\r5012345678900.0\tTürgriff, 300\u00a0mm\tFrostwa\u0308chter\t="00456"\r\tHose 12" long\tFrostwächter\t34E12\u200b',
            'with bars and a repeated header':
                'sep=|\nMake|SKU|Title|GTIN\n---|---\nFrostwächter|00456|Türgriff, 300 mm|5012345678900\nMake|SKU|Title|GTIN\nFrostwächter|34E12|Hose 12" long|n/a'
        })
    )('a file %s gives the same catalogue', async (_form, content) => {
        expect(await importParts(content)).toMatchObject({ added: 2, refused: 0, ignoredHeadings: [] });
        expect(await storedParts(server.db)).toMatchObject(EXPECTED);
    });

    test('bad rows are named by their line in the file, and the rest are taken', async () => {
        const { added, reasons } = await importLines(server.runtime, 'parts', [
            'Price list',
            `${HEADER},barcodes,description`,
            'Norvale,A1,Latch,,"Two\r\nlines"',
            'Norvale,A2,Hinge,5.01235E+12,',
            '',
            'Norvale,,Clip,,',
            'Norvale,3.4E+13,Fan,,',
            'Norvale,A3,Seal, large,,blue',
            'Norvale,A4,#N/A,,',
            `Norvale,A5,${'x'.repeat(301)},,`,
            'Norvale,A6,Valve,,'
        ]);
        expect(added).toBe(2);
        expect(reasons).toEqual({
            5: expect.stringContaining('exponent'),
            7: 'part_number is empty.',
            8: expect.stringContaining('exponent'),
            9: expect.stringContaining('more cells than the header'),
            10: expect.stringContaining('#N/A'),
            11: 'name is longer than 300 characters.'
        });
    });

    test('a stray quotation mark never swallows rows unnoticed', async () => {
        const { reasons } = await importParts(`${HEADER}\nN,A1,"Hose\nN,A2,Fan\nN,A3,"Seal, big"\nN,A4,Clip`);
        expect(reasons).toEqual({ 2: expect.stringContaining('quotation mark') });
        await expect(importParts(`${HEADER}\nN,B1,Fan\nN,B2,"Hose\nN,B3,Seal`)).rejects.toThrow(
            'Line 3 has a quotation'
        );
    });

    test('a file that is not UTF-8 is refused whole, however late the bad byte comes', async () => {
        const rows = Array.from({ length: 12_000 }, (_, index) => `Norvale,A${index},Door gasket`);
        const content = Buffer.from([HEADER, ...rows, 'Norvale,B1,Türgriff'].join('\n'), 'latin1');
        await expect(importParts(content)).rejects.toThrow('not UTF-8 text. Save it as "CSV UTF-8"');
        expect(await storedParts(server.db)).toEqual([]);
    });

    test.each([
        ['windows-1252', Buffer.from(`${HEADER}\r\nNorvale,A1,Stat 30\x9690\xb0C\r\n`, 'latin1')],
        ['utf-16le', Buffer.from('\ufeffMake\tSKU\tName\r\nNorvale\tA1\tStat 30–90°C\r\n', 'utf16le')]
    ])('%s is read once it is named', async (encoding, content) => {
        await expect(importParts(content)).rejects.toThrow(`--encoding ${encoding}`);
        await expect(importParts(content, { encoding: 'ansi' })).rejects.toMatchObject({ exitCode: 2 });
        await importParts(content, { encoding });
        expect(await storedParts(server.db)).toMatchObject([{ name: 'Stat 30–90°C' }]);
    });

    test('a file that changes while it is read is refused, but one renamed over it does no harm', async () => {
        const content = [HEADER, ...Array(60_000).fill('Norvale,A1,Door gasket')].join('\n');
        const file = writeInput(server.runtime, 'parts.csv', '');
        const appending = { onProgress: once(() => appendFileSync(file, '\nNorvale,A2,Fan')) };
        await expect(importParts(content, appending)).rejects.toThrow('changed while it was being read');
        expect(await storedParts(server.db)).toEqual([]);
        const replacing = { onProgress: once(() => renameSync(writeInput(server.runtime, 'next.csv', HEADER), file)) };
        expect(await importParts(content, replacing)).toMatchObject({ added: 1, unchanged: 59_999 });
    });

    test('--set gives every row a value, which is checked as a cell is', async () => {
        await importParts('SKU,Name,Category\nA1,Latch,Doors', { set: { manufacturer: 'Norvale', category: 'Kits' } });
        expect(await storedParts(server.db)).toMatchObject([{ maker: 'Norvale', category: 'Kits' }]);
        for (const set of [{ active: 'maybe' }, { colour: 'red' }, { name: '' }] as Record<string, string>[]) {
            await expect(importParts(HEADER, { set })).rejects.toMatchObject({ exitCode: 2 });
        }
    });

    test("a shop's HTML becomes plain text, and its statuses are understood", async () => {
        const { reasons } = await importLines(server.runtime, 'parts', [
            'Brand,SKU,Name,Description,Status',
            'N,A1,Nuts &amp; bolts,<p>Fits <b>all</b>&nbsp;doors</p>\\n<ul><li>M5</li></ul><script>x()</script>,Live',
            'N,A2,Knob <black> R&D,Gap <3 mm and >1 mm,Discontinued',
            'N,A3,Stat 90&deg;C <new>,&lt;p&gt;Boxed&lt;/p&gt;,OBSOLETE',
            'N,A4,Fan,,Pending'
        ]);
        expect(Object.keys(reasons)).toEqual(['5']);
        expect(await storedParts(server.db)).toMatchObject([
            { name: 'Nuts & bolts', description: 'Fits all doors\n\n• M5', active: true },
            { name: 'Knob <black> R&D', description: 'Gap <3 mm and >1 mm', active: false },
            { name: 'Stat 90°C <new>', description: 'Boxed', active: false }
        ]);
    });

    test('headings that are unknown or could be either need --map', async () => {
        const content = 'Brand,Ref,EAN,UPC,Name\nNorvale,A1,5012345678900,712345678904,Latch';
        await expect(importParts(content)).rejects.toThrow('No column was found for part_number');
        await expect(importParts(content, { map: { ref: 'part_number' } })).rejects.toThrow(
            '"EAN", "UPC" could be barcodes'
        );
        const summary = await importParts(content, { map: { ref: 'part_number', UPC: 'barcodes' } });
        expect(summary).toMatchObject({ added: 1, ignoredHeadings: ['EAN'] });
        expect(await storedParts(server.db)).toMatchObject([{ partNumber: 'A1', barcodes: ['712345678904'] }]);
    });

    test('any text survives any separator', async () => {
        const word = fc.string({ unit: fc.constantFrom(...'ab1é😀,;|"\'\\%{}'), minLength: 1, maxLength: 8 });
        const names = fc.array(word, { minLength: 1, maxLength: 6 });
        const property = fc.asyncProperty(names, fc.constantFrom(',', ';', '\t', '|'), async (given, separator) => {
            await emptyCatalogue(server.db);
            const rows = given.map((name, index) => ['N', `A${index}`, `"${name.replaceAll('"', '""')}"`]);
            await importParts([HEADER.split(','), ...rows].map((cells) => cells.join(separator)).join('\n'));
            expect((await storedParts(server.db)).map(({ name }) => name)).toEqual(given);
        });
        await fc.assert(property, { seed: 8, numRuns: 25 });
    });
});

describe('workbooks', () => {
    async function importBook(kind: ImportKind, book: Workbook, options?: ImportOptions) {
        const file = writeInput(server.runtime, 'book.xlsx', Buffer.from(await book.xlsx.writeBuffer()));
        return importPath(server.runtime, kind, file, options);
    }

    test('codes keep the zeros that they show, and damaged ones are refused by row', async () => {
        const book = new Workbook();
        book.addWorksheet('Cover').addRow(['Our catalogue']);
        const sheet = book.addWorksheet('Parts');
        sheet.addRows([
            ['Stock list'],
            [],
            ['Manufacturer', 'Part No.', 'Name', 'Barcode'],
            ['Frostwächter', 456, { richText: [{ text: 'Türgriff, ' }, { text: '300 mm' }] }, 5012345678900],
            [{ formula: 'A4', result: 'Frostwächter' }, '34E12', 'Hose 12" long'],
            ['Frostwächter', 3.4e20, 'Fan'],
            ['Frostwächter', new Date('2027-02-01'), 'Clip']
        ]);
        sheet.getCell('B4').numFmt = '00000';
        const { reasons } = await importBook('parts', book);
        expect(reasons).toEqual({ 6: expect.stringContaining('an exponent'), 7: expect.stringContaining('a date') });
        expect(await storedParts(server.db)).toMatchObject(EXPECTED);
    });

    test.each([
        [4000091, '00\\.00\\.000', '40.00.091'],
        [3014.1, '0.0000', '3014.1000'],
        [5501, '"NV-"0000', 'NV-5501'],
        [1234, '00\\/000', '01/234'],
        [3014.125, '0.0', '3014.125'],
        [12345678, '#,##0', '12345678']
    ])('the code %d with the format %s is %s', async (value, format, partNumber) => {
        const book = new Workbook();
        book.addWorksheet('Parts').addRows([HEADER.split(','), ['N', value, 'Fan']]);
        book.worksheets[0].getCell('B2').numFmt = format;
        await importBook('parts', book);
        expect(await storedParts(server.db)).toMatchObject([{ partNumber }]);
    });

    test('a merged cell gives its value to every row that it spans, and a merged heading makes no part', async () => {
        const book = new Workbook();
        const sheet = book.addWorksheet('Parts');
        sheet.addRows([
            [...HEADER.split(','), 'category'],
            ['N', 'A1', 'Latch', 'Doors'],
            [null, 'A2', 'Hinge'],
            [null, 'A3', 'Fan'],
            ['Pumps']
        ]);
        for (const range of ['A2:A4', 'D2:D3', 'A5:D5']) sheet.mergeCells(range);
        await importBook('parts', book);
        expect(await storedParts(server.db)).toMatchObject(
            ['Doors', 'Doors', 'Other'].map((category) => ({ maker: 'N', category }))
        );
    });

    test('an inline text is read once, and any prefix may name the relationships', async () => {
        const cell = (text: string) => `<c t="inlineStr"><v>${text}</v><is><t>${text}</t></is></c>`;
        const rows = [HEADER, 'N,932,Fan'].map((line) => `<row>${line.split(',').map(cell).join('')}</row>`);
        const parts = { sheet: ['<sheetData>', ...rows, '</sheetData>'] };
        await importPath(
            server.runtime,
            'parts',
            await writeRawWorkbook(writeInput(server.runtime, 'raw.xlsx', ''), parts)
        );
        expect(await storedParts(server.db)).toMatchObject([{ partNumber: '932' }]);
    });

    test.each([false, true])('a date cell is never ambiguous (1904 calendar: %s)', async (date1904) => {
        await importParts(`${HEADER}\nNorvale,A1,Latch`);
        const book = new Workbook();
        book.properties.date1904 = date1904;
        book.addWorksheet('Stock').addRows([
            ['Make', 'SKU', 'Qty', 'ETA'],
            ['Norvale', 'A1', 1200, new Date('2027-02-01')]
        ]);
        book.worksheets[0].getCell('C2').numFmt = '0.000';
        await importBook('stock', book);
        const stock = await server.db.selectFrom('stock').selectAll().execute();
        expect(stock).toMatchObject([{ quantity: 1200, expectedDate: '2027-02-01' }]);
    });

    test('of several sheets that fit, one must be chosen', async () => {
        const book = new Workbook();
        for (const name of ['Old', 'New']) book.addWorksheet(name).addRows([HEADER.split(','), ['N', name, 'Latch']]);
        await expect(importBook('parts', book)).rejects.toThrow('"Old", "New" all fit');
        await importBook('parts', book, { sheet: 'new' });
        expect(await storedParts(server.db)).toMatchObject([{ partNumber: 'New' }]);
    });

    test.each([
        ['too much text', { sheet: ['<a/>'], texts: repeatedXml('sst', ' ', 101) }, 'too large'],
        ['an endless cell', { sheet: repeatedXml('v', 'x', 2) }, 'a cell is too long'],
        ['endless nesting', { sheet: repeatedXml('row', '<row>', 1) }, 'nested too deeply']
    ])('one with %s is refused', async (_fault, parts, message) => {
        const file = await writeRawWorkbook(writeInput(server.runtime, 'huge.xlsx', ''), parts);
        await expect(importPath(server.runtime, 'parts', file)).rejects.toThrow(message);
    });

    test('a file that only has the name of one is refused', async () => {
        await expect(importParts(HEADER, {}, 'parts.xlsx')).rejects.toThrow('not an .xlsx workbook');
        await expect(importParts(HEADER, {}, 'parts.xls')).rejects.toThrow('Save it as .xlsx');
    });
});
