import path from 'node:path';
import { deflateSync } from 'node:zlib';

import range from 'lodash/range';
import supertest from 'supertest';

import { pathOf } from '../../contract/endpoint';
import type { Manual } from '../../contract/manuals.contract';
import { getManualPageImage } from '../../contract/viewer.contract';
import { dropFolderOf } from '../../src/services/editor/dropFolder';
import { writeWholeFile } from '../../src/services/media/images.service';
import { seedManufacturer } from '../support/catalogue';
import { eventually } from '../support/eventually';
import { inkShareOf } from '../support/ink';
import { seedManual } from '../support/manuals';
import { type Nodes, startNodes } from '../support/nodes';
import { makePdf, type TestPage } from '../support/pdfs';
import { plainImage } from '../support/photos';
import { watchMemory } from '../support/processes';
import { createAccount } from '../support/testServer';

let system: Nodes;
beforeAll(async () => void (system = await startNodes(1)));
afterAll(() => system.close());

const api = () => supertest(system.nodes[0].url);

async function upload(photo: Buffer) {
    const { token } = await createAccount(system.db);
    return (await api().post('/uploads').auth(token, { type: 'bearer' }).attach('file', photo, 'a.jpg')).status;
}

/** An A0 sheet scanned at 300 dpi in black and white, whose top quarter is inked. */
function hugeScan(coding: object): TestPage {
    const [width, height] = [9_933, 14_043];
    const bits = Buffer.alloc(Math.ceil(width / 8) * height, 0xff);
    bits.fill(0, 0, Math.floor(bits.length / 4));
    return {
        draw(pdf) {
            const size = { Width: width, Height: height, BitsPerComponent: 1 };
            const image = pdf.ref({ Type: 'XObject', Subtype: 'Image', Filter: 'FlateDecode', ...size, ...coding });
            image.end(deflateSync(bits));
            pdf.page.xobjects.Scan = image;
            pdf.transform(pdf.page.width, 0, 0, -pdf.page.height, 0, pdf.page.height).addContent('/Scan Do');
        }
    };
}

/** Small as a file, since its pages share one long text, but many minutes of work to read. */
function endlessPdf(pages: number) {
    let words: PDFKit.PDFKitReference | undefined;
    function draw(pdf: PDFKit.PDFDocument) {
        if (!words) {
            const Resources = { Font: { F: { Type: 'Font', Subtype: 'Type1', BaseFont: 'Helvetica' } } };
            words = pdf.ref({ Type: 'XObject', Subtype: 'Form', BBox: [0, 0, 600, 850], Resources });
            words.end(Buffer.from(`BT /F 9 Tf 9 9 Td (gasket) Tj ${'0 0 Td '.repeat(500_000)} ET`));
        }
        pdf.page.xobjects.Words = words;
        pdf.addContent('/Words Do');
    }
    return makePdf(range(pages).map(() => ({ draw })));
}

test('large progressive JPEGs from many accounts are all stored within one cap on memory', async () => {
    const photo = await plainImage(5_000, 5_000).jpeg({ progressive: true, chromaSubsampling: '4:4:4' }).toBuffer();
    const peakMegabytes = watchMemory(system.nodes[0].pid());
    expect(await Promise.all(range(10).map(() => upload(photo)))).toEqual(Array(10).fill(201));
    expect(peakMegabytes()).toBeLessThan(800);
});

test('a photo of exactly the stated limit is taken, and one byte more is not', async () => {
    const jpeg = await plainImage().jpeg().toBuffer();
    expect(await upload(Buffer.concat([jpeg], 8_000_000))).toBe(201);
    expect(await upload(Buffer.concat([jpeg], 8_000_001))).toBe(413);
});

test("pages of an A0 scan are drawn in bounded memory, and another manual's page does not wait for them", async () => {
    const codings = [hugeScan({ ColorSpace: 'DeviceGray' }), hugeScan({ ImageMask: true })];
    const poster = await seedManual(system.runtime, { title: 'Wiring', pages: range(12).map((n) => codings[n % 2]) });
    const other = await seedManual(system.runtime, { title: 'Fryer', pages: ['One', 'Two'] });
    const getPage = ({ id, sha256 }: Manual, page: number) =>
        api()
            .get(pathOf(getManualPageImage, { params: { id, sha256, page }, query: { size: 'large' } }))
            .expect(200);

    const peakMegabytes = watchMemory(system.nodes[0].pid());
    const drawn: Buffer[] = [];
    const sheets = range(1, 13).map((page) => getPage(poster, page).then(({ body }) => drawn.push(body)));
    await Promise.race(sheets);
    await getPage(other, 2);
    expect(drawn.length).toBeLessThan(12);
    await Promise.all(sheets);
    expect(peakMegabytes()).toBeLessThan(1200);
    for (const picture of drawn) expect(await inkShareOf(picture)).toBeCloseTo(0.25, 1);
});

test('a PDF of 10,001 pages is refused without being read', async () => {
    const reading = seedManual(system.runtime, { title: 'Too long', pages: await endlessPdf(10_001) });
    await expect(reading).rejects.toThrow(/over 10000 pages/);
});

test('a node that is stopped while it reads a dropped PDF exits, and the next node takes the manual over', async () => {
    const file = path.join(dropFolderOf(system.runtime.settings), 'oven.pdf');
    await writeWholeFile(file, await endlessPdf(5_000));
    const { id: manufacturerId } = await seedManufacturer(system.db, 'Norvale');
    await system.db
        .insertInto('manuals')
        .values({ manufacturerId, title: 'Oven', type: 'service', sourceFile: 'oven.pdf' })
        .execute();
    const row = () => system.db.selectFrom('manuals').select('status').where('title', '=', 'Oven').executeTakeFirst();
    await eventually(async () => expect(await row()).toEqual({ status: 'reading' }));

    expect(await system.nodes[0].stop()).toBe(0);
    expect(await row()).toEqual({ status: 'waiting' });
    await writeWholeFile(file, await makePdf(['Short enough to finish']));
    await system.nodes[0].restart();
    await eventually(async () => expect(await row()).toEqual({ status: 'ready' }));
});
