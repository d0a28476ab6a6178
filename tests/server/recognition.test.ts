import { readFileSync, rmSync } from 'node:fs';

import { sql } from 'kysely';
import supertest from 'supertest';

import type { Scan } from '../../contract/diagrams.contract';
import { joinPageText } from '../../contract/pageText';
import { runsOfScan } from '../../contract/scanText';
import { startConsole } from '../../src/console/console.server';
import type { RunningServer } from '../../src/server';
import { manualFileOf } from '../../src/services/manuals/manualFiles';
import { recogniseWaitingManuals } from '../../src/services/recognition/recognition.service';
import { seedPart } from '../support/catalogue';
import { eventually } from '../support/eventually';
import { seedManual } from '../support/manuals';
import {
    asPicture,
    countTo,
    figure,
    judgeMarks,
    page,
    print,
    rowsFor,
    smallPage,
    table
} from '../support/partsManuals';
import { makePdf } from '../support/pdfs';
import { serverForFile } from '../support/serverForFile';

let adminConsole: RunningServer;
afterAll(() => adminConsole.stop());
// The job is off, and each test runs it when it chooses.
const server = serverForFile();
beforeAll(async () => void (adminConsole = await startConsole(server.runtime)));

const DRAWN = { labels: countTo(12) };
const FIVE = countTo(5);
const drawing = () =>
    smallPage(
        'Wash tank',
        figure({ labels: FIVE, centre: [220, 170], radius: 80 }),
        table(rowsFor(FIVE), { top: 270 })
    );
const prose = (code: string) =>
    smallPage(
        `Fault ${code}: drain blocked`,
        print('Isolate the supply, remove the lower panel and clean the filter.', 72, 140, 12)
    );

const readAll = (signal = new AbortController().signal) => recogniseWaitingManuals(server.runtime, signal);
const shown = async (route: string) => (await server.guest.get(route).expect(200)).body;
const pagesFound = async (q: string) => (await shown(`/manual-pages?q=${q}`)).items.map(({ page }: any) => page);

async function edit(text: string, ...parameters: unknown[]) {
    const request = { procedure: 'query', query: { sql: text, parameters } };
    const [error, rows] = (await supertest(adminConsole.url).post('query').send(request)).body;
    if (error) throw new Error(error.message);
    return rows;
}
const progressOf = async (id: string) => (await edit('select * from manual_readings where manual_id = $1', id))[0];

test('scans are read whichever way up they are, under a stamp too, and the PDF is left as it was', async () => {
    const stamp = print('Copy supplied by a dealer', 60, 420, 8);
    const pictures = await Promise.all(
        [1, 90, 180, 270].map((degrees, index) => asPicture(prose(`E7${index}`), degrees))
    );
    const pdf = await makePdf([
        ...pictures.map((picture) => smallPage('', picture, stamp)),
        prose('E99'),
        smallPage('')
    ]);
    const { id, sha256 } = await seedManual(server.runtime, { title: 'Old service manual', pages: pdf });
    expect(await shown(`/manuals/${id}/diagrams`)).toMatchObject({ pending: true, items: [] });
    expect(await progressOf(id)).toMatchObject({ status: 'waiting', pages_read: 0, pages: 6 });

    await readAll();
    expect(await shown(`/manuals/${id}/diagrams`)).toMatchObject({ pending: false, scannedPages: [1, 2, 3, 4] });
    expect(await progressOf(id)).toMatchObject({ status: 'done', pages_read: 6, problem: null });
    expect(await Promise.all(['E70', 'E71', 'E72', 'E73', 'E99'].map(pagesFound))).toEqual([[1], [2], [3], [4], [5]]);
    expect(readFileSync(manualFileOf(server.runtime.publicDir, sha256)).equals(pdf)).toBe(true);

    const [upright, , upsideDown]: Scan[] = (await shown(`/manuals/${id}/scans?count=3`)).items;
    expect((await shown(`/manuals/${id}/text`)).pages[0]).toBe(
        `${joinPageText(runsOfScan(upright))}Copy supplied by a dealer`
    );
    expect(upright.lines.flat().map(([word]) => word)).not.toContain('dealer');
    // "Fault" starts 72 points from the right and the bottom, and places are thousandths of the page's 440 points.
    expect(upsideDown.lines[0][0].slice(0, 3)).toEqual(['Fault', expect.closeTo(835, -1), expect.closeTo(836, -1)]);
});

test('a crooked scan of a parts page gets its links and marks, and phones are told', async () => {
    const part = await seedPart(server.db, { partNumber: 'NV-5213' });
    const list = table(rowsFor(DRAWN.labels, 'NV-52'), { isRuled: true });
    const pages = [{ draw: await asPicture(page('Wash tank', figure(DRAWN), list), 0.5) }];
    const before = await seedManual(server.runtime, { title: 'Old parts manual', pages });
    expect(before.hasText).toBe(false);
    await readAll();

    const after = await shown(`/manuals/${before.id}`);
    expect(after).toMatchObject({ hasText: true, sha256: before.sha256, updatedAt: before.updatedAt });
    expect(after.contentVersion).toBeGreaterThan(before.contentVersion);
    expect((await shown(`/manuals/${before.id}/links`)).items).toMatchObject([
        { pages: [1], parts: [{ part: { id: part.id } }] }
    ]);
    const [diagram] = (await shown(`/manuals/${before.id}/diagrams`)).items;
    expect(diagram.rows.map((row: any) => [row.label, row.printedNumber, row.description])).toEqual(
        rowsFor(DRAWN.labels, 'NV-52')
    );
    expect(judgeMarks(diagram, DRAWN)).toEqual({ right: DRAWN.labels, wrong: [] });
});

test('a reading that is stopped, or whose node dies, goes on from its page on one other node', async () => {
    const { id } = await seedManual(server.runtime, { title: 'Long', pages: countTo(6).map(() => drawing()) });
    const diagramIds = async () =>
        (await edit('select id from diagrams where manual_id = $1 order by page', id)).map((row: any) => row.id);
    const stopping = new AbortController();
    const reading = readAll(stopping.signal);
    await eventually(async () => expect((await progressOf(id)).pages_read).toBeGreaterThan(0));
    stopping.abort();
    await reading;
    expect(await progressOf(id)).toMatchObject({ status: 'reading', claimed_until: null });
    const readSoFar = await diagramIds();

    const claimFor = (time: string) =>
        sql`update manual_readings set claimed_until = now() + ${time}::interval where manual_id = ${id}`.execute(
            server.db
        );
    await claimFor('1 minute');
    await readAll();
    expect(await diagramIds()).toEqual(readSoFar);

    await claimFor('-1 second');
    await Promise.all([readAll(), readAll()]);
    expect(await diagramIds()).toHaveLength(6);
    expect(await diagramIds()).toEqual(expect.arrayContaining(readSoFar));
});

test('an editor switches off, corrects and adds marks, which outlive a second reading but not a new file', async () => {
    const { id } = await seedManual(server.runtime, { title: 'Corrected', pages: [drawing()] });
    await readAll();
    const { contentVersion } = await shown(`/manuals/${id}`);
    const [{ id: diagram }] = await edit('select id from diagrams where manual_id = $1', id);
    const change = (set: string, label: string) =>
        edit(`update diagram_marks set ${set} where diagram_id = $1 and label = $2`, diagram, label);
    const markCounts = async () =>
        (await shown(`/manuals/${id}/diagrams`)).items.flatMap(({ rows }: any) =>
            rows.slice(0, 4).map(({ marks }: any) => marks.length)
        );

    await change('active = false', '1');
    await change(`label = '3'`, '2');
    await edit(`insert into diagram_marks (diagram_id, label, x, y) values ($1, '4', 0.5, 0.5)`, diagram);
    await expect(change('x = 40', '5')).rejects.toThrow('mark_lies_on_its_page');
    await expect(change(`label = '99'`, '5')).rejects.toThrow('no item "99"');
    expect(await markCounts()).toEqual([0, 0, 2, 2]);
    expect((await shown(`/manuals/${id}`)).contentVersion).toBeGreaterThan(contentVersion);

    await edit(`update manual_readings set status = 'waiting' where manual_id = $1`, id);
    await readAll();
    expect(await markCounts()).toEqual([0, 0, 2, 2]);

    await seedManual(server.runtime, { title: 'Corrected', pages: ['A new cover', drawing()] });
    expect(await shown(`/manuals/${id}/diagrams`)).toMatchObject({ pending: true, items: [] });
    await readAll();
    expect(await markCounts()).toEqual([1, 1, 1, 1]);
});

test('a manual whose file has gone fails with the reason, and holds up no other', async () => {
    const lost = await seedManual(server.runtime, { title: 'Lost' });
    const next = await seedManual(server.runtime, { title: 'Next', pages: [drawing()] });
    rmSync(manualFileOf(server.runtime.publicDir, lost.sha256));
    await readAll();
    expect(await progressOf(lost.id)).toMatchObject({ status: 'failed', problem: expect.stringContaining('missing') });
    expect((await shown(`/manuals/${lost.id}/diagrams`)).pending).toBe(false);
    expect((await progressOf(next.id)).status).toBe('done');
});
