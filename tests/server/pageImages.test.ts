import sharp from 'sharp';

import { pathOf } from '../../contract/endpoint';
import type { Manual } from '../../contract/manuals.contract';
import { getManualPageImage } from '../../contract/viewer.contract';
import { MAX_PAGES_WAITING } from '../../src/services/manuals/pdfEngine';
import { pageImage } from '../../src/services/viewer/pageImages.service';
import { inkShareOf } from '../support/ink';
import { seedManual } from '../support/manuals';
import { SCAN_INK_SHARE, scannedPage } from '../support/scans';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
let manual: Manual;

const getPage = ({ id, sha256 }: Manual, page: number, size?: string) =>
    server.guest.get(pathOf(getManualPageImage, { params: { id, sha256, page }, query: { size } }));

beforeAll(async () => {
    const pages = [{ heading: 'Wiring' }, scannedPage('jbig2'), scannedPage('ccitt')];
    manual = await seedManual(server.runtime, { title: 'Combi oven', pages });
});

test('a guest gets a picture of a page at either size, to keep for good', async () => {
    const small = await getPage(manual, 1).expect(200).expect('Content-Type', 'image/webp');
    expect(small.headers['cache-control']).toContain('immutable');
    expect(await sharp(small.body).metadata()).toMatchObject({ width: 800, height: 1131 });
    expect(await inkShareOf(small.body)).toBeGreaterThan(0);

    const large = await getPage(manual, 1, 'large').expect(200);
    expect((await sharp(large.body).metadata()).width).toBe(1600);
});

test.each([
    ['JBIG2', 2],
    ['CCITT', 3]
])('a page scanned as %s is not blank', async (_coding, page) => {
    const { body } = await getPage(manual, page).expect(200);
    expect(await inkShareOf(body)).toBeCloseTo(SCAN_INK_SHARE, 1);
});

test('a JPEG keeps its colour, also one that has lost its end', async () => {
    const whole = await sharp({ create: { width: 600, height: 850, channels: 3, background: '#c81e3c' } })
        .jpeg()
        .toBuffer();
    const pages = [whole, whole.subarray(0, -40)].map((jpeg) => ({
        draw: (pdf: PDFKit.PDFDocument) => void pdf.image(jpeg, 0, 0)
    }));
    const photographs = await seedManual(server.runtime, { title: 'Photographs', pages });
    for (const page of [1, 2]) {
        const { channels } = await sharp((await getPage(photographs, page).expect(200)).body).stats();
        expect(channels.slice(0, 3).map(({ mean }) => mean)).toEqual(
            [200, 30, 60].map((shade) => expect.closeTo(shade, -1))
        );
    }
});

test('there is no picture of a page or size that does not exist', async () => {
    await getPage(manual, 0).expect(404);
    await getPage(manual, 4).expect(404);
    await getPage({ ...manual, sha256: '../../secret' }, 1).expect(404);
    await getPage(manual, 1, 'huge').expect(400);
});

test('a revised manual never answers with the old pages, and a withdrawn one has none', async () => {
    const old = await seedManual(server.runtime, { title: 'Fryer', pages: ['First edition'] });
    await getPage(old, 1).expect(200);
    const revised = await seedManual(server.runtime, { title: 'Fryer', pages: [scannedPage('ccitt')] });
    await getPage(old, 1).expect(404);
    expect(await inkShareOf((await getPage(revised, 1)).body)).toBeCloseTo(SCAN_INK_SHARE, 1);

    await server.db.updateTable('manuals').set({ active: false }).where('id', '=', old.id).execute();
    await getPage(revised, 1).expect(404);
});

test('readers of one page share its drawing, and a flood of pages is refused rather than queued', async () => {
    const pages = Array.from({ length: 200 }, (_, index) => `Sheet ${index}`);
    const { id, sha256 } = await seedManual(server.runtime, { title: 'Long', pages });
    const draw = (page: number) => pageImage(server.db, server.runtime.publicDir, { id, sha256, page, size: 'large' });

    const shared = await Promise.all(Array.from({ length: MAX_PAGES_WAITING * 2 }, () => draw(1)));
    expect(new Set(shared).size).toBe(1);

    const flood = await Promise.allSettled(pages.map((_, index) => draw(index + 1)));
    const refusals = flood.flatMap((outcome) => (outcome.status === 'rejected' ? [outcome.reason.status] : []));
    expect(new Set(refusals)).toEqual(new Set([429]));
    expect(flood.length - refusals.length).toBeGreaterThanOrEqual(MAX_PAGES_WAITING);
});
