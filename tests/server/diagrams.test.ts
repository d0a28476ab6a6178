import type { Diagram } from '../../contract/diagrams.contract';
import { seedPart } from '../support/catalogue';
import { seedManual } from '../support/manuals';
import {
    asPicture,
    countTo,
    diagramsWhenRead,
    type Figure,
    figure,
    judgeMarks,
    page,
    print,
    rowsFor,
    SMALL,
    smallPage,
    table
} from '../support/partsManuals';
import type { TestPage } from '../support/pdfs';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile({ RECOGNITION: 'on' });
const SIX: Figure = { labels: countTo(6), centre: [220, 170], radius: 80, pageSize: SMALL };
const ON_SMALL_PAGE: Partial<Figure> = { centre: [220, 235], pageSize: SMALL };
const UNDER_SIX = { top: 270 };
const listOfSix = (series?: string) => table(rowsFor(SIX.labels, series), UNDER_SIX);

async function diagramsOf(...pages: TestPage[]) {
    const { id } = await seedManual(server.runtime, { title: expect.getState().currentTestName as string, pages });
    return (await diagramsWhenRead(server.guest, id)).items;
}

function expectAllMarked(diagram: Diagram, drawn: Figure) {
    expect(judgeMarks(diagram, drawn)).toEqual({ right: drawn.labels, wrong: [] });
}

const pairings = (diagrams: Diagram[]) => diagrams.map(({ page, rows }) => `${page}: ${rows[0].printedNumber}`);

test('a drawing has its title, rows, marks and parts, also those catalogued later, and its model lists it', async () => {
    const pump = await seedPart(server.db, { partNumber: 'NV-4111' });
    const pages = ['Cover', smallPage('4.2 Wash tank', figure(SIX), listOfSix())];
    const { id, sha256, modelIds } = await seedManual(server.runtime, { title: 'Tank', models: ['DW4000'], pages });
    await diagramsWhenRead(server.guest, id);
    const successor = await seedPart(server.db, { partNumber: 'NV-9000', replaces: ['NV 4112'] });

    const answer = await diagramsWhenRead(server.guest, id);
    expect(answer).toMatchObject({
        sha256,
        scannedPages: [],
        items: [{ page: 2, title: 'Wash tank', tablePages: [2] }]
    });
    expect(answer.items[0].rows.slice(0, 3)).toMatchObject([
        { label: '1', printedNumber: 'NV-4110', description: 'Door gasket', parts: [] },
        { label: '2', parts: [{ id: pump.id, stock: { state: expect.any(String) } }] },
        { label: '3', parts: [{ id: successor.id }] }
    ]);
    expectAllMarked(answer.items[0], SIX);

    const { items } = (await server.guest.get(`/models/${modelIds[0]}/drawings`).expect(200)).body;
    expect(items).toMatchObject([{ manualId: id, sha256, page: 2, title: 'Wash tank' }]);
    await server.guest.get(items[0].thumbnailUrl).expect(200).expect('Content-Type', 'image/webp');
    await server.guest.get(`/parts/${pump.id}/drawings`).expect(200, { items });
    await server.guest
        .get(`/parts/${(await seedPart(server.db, { partNumber: 'NV-1' })).id}/drawings`)
        .expect(200, { items: [] });
});

test('a withdrawn manual takes its drawings with it, and brings them back without another reading', async () => {
    const part = await seedPart(server.db, { partNumber: 'NV-7711' });
    const pages = [smallPage('Boiler', figure(SIX), listOfSix('NV-77'))];
    const { id, modelIds } = await seedManual(server.runtime, { title: 'Boiler', models: ['CM50'], pages });
    const answer = await diagramsWhenRead(server.guest, id);
    const lists = [`/models/${modelIds[0]}/drawings`, `/parts/${part.id}/drawings`];
    const setActive = (active: boolean) =>
        server.db.updateTable('manuals').set({ active }).where('id', '=', id).execute();

    await setActive(false);
    for (const kind of ['diagrams', 'scans']) await server.guest.get(`/manuals/${id}/${kind}`).expect(404);
    for (const list of lists) await server.guest.get(list).expect(200, { items: [] });

    await setActive(true);
    await server.guest.get(`/manuals/${id}/diagrams`).expect(200, answer);
    for (const list of lists) expect((await server.guest.get(list)).body.items).toMatchObject([{ title: 'Boiler' }]);
});

test.each<Figure>([
    { style: 'balloon', font: 'Helvetica', labels: ['1', '1a', '1b', ...countTo(12, 2)] },
    { style: 'bare', font: 'Times-Roman', labels: countTo(12), ...ON_SMALL_PAGE },
    { style: 'shelf', font: 'Courier-Bold', labels: countTo(110, 101), ...ON_SMALL_PAGE },
    { style: 'disc', font: 'Helvetica-Bold', labels: countTo(11), ...ON_SMALL_PAGE }
])('callouts in a picture are marked: $style, in $font', async (drawn) => {
    const size = drawn.pageSize;
    const diagrams = await diagramsOf(
        { ...page('Door', await asPicture({ size, draw: figure(drawn) })), size },
        smallPage('Door parts', table(rowsFor(drawn.labels), { top: 100 }))
    );
    expect(diagrams).toMatchObject([{ page: 1, title: 'Door', tablePages: [2] }]);
    expectAllMarked(diagrams[0], drawn);
});

test.each(['text', 'a picture'])('dimensions, page numbers, captions and notes in %s get no marks', async (kind) => {
    const drawn: Figure = { labels: countTo(12), style: 'bare' };
    const decoys = page(
        '',
        figure(drawn),
        (pdf) => void pdf.path('M60 150 h70 M60 144 v12 M130 144 v12 M470 400 h28 m24 0 h28').stroke(),
        print('12', 90, 140),
        print('10', 504.5, 396.5),
        print('5 mm', 480, 150),
        print('Figure 3', 280, 445),
        print('7', 295, 810)
    );
    const draw = kind === 'text' ? decoys.draw! : await asPicture(decoys);
    const [diagram] = await diagramsOf(page('Pump', draw, table(rowsFor(drawn.labels))));
    expectAllMarked(diagram, drawn);
});

test('a numbered figure does not borrow the table on the next page', async () => {
    const key = table(
        SIX.labels.map((label) => [label, 'Control switch']),
        { ...UNDER_SIX, headings: ['Item', 'Description'] }
    );
    const diagrams = await diagramsOf(
        smallPage('Controls', figure(SIX)),
        smallPage('Door', figure(SIX), listOfSix()),
        smallPage('Controls', figure(SIX), key),
        smallPage('Consumables', listOfSix('NV-52'))
    );
    expect(pairings(diagrams)).toEqual(['2: NV-4110']);
});

test('each drawing gets its own table, whether tables come after their drawings or before', async () => {
    const [drawing, first, second] = [
        smallPage('View', figure(SIX)),
        ...['NV-41', 'NV-52'].map((series) => smallPage('List', listOfSix(series)))
    ];
    expect(pairings(await diagramsOf(drawing, first, drawing, second))).toEqual(['1: NV-4110', '3: NV-5210']);
    expect(pairings(await diagramsOf(first, drawing, second, drawing))).toEqual(['2: NV-4110', '4: NV-5210']);
});

test('a table may run on to the next page, and items may count on into the next drawing', async () => {
    const [long, later] = [{ labels: countTo(12) }, { labels: countTo(18, 13) }];
    const diagrams = await diagramsOf(
        page('Tank', figure(long), table(rowsFor(long.labels).slice(0, 5))),
        page('', table(rowsFor(long.labels).slice(5), { top: 110, headings: [] })),
        page('Door', figure(later), table(rowsFor(later.labels, 'NV-52')))
    );
    expect(diagrams.map(({ page, tablePages, rows }) => [page, tablePages, rows.length])).toEqual([
        [1, [1, 2], 12],
        [3, [3], 6]
    ]);
    expectAllMarked(diagrams[0], long);
    expectAllMarked(diagrams[1], later);
});

test('two drawings on a page, each beside its table, keep their own items', async () => {
    const [upper, lower] = [220, 560].map((y): Figure => ({ labels: SIX.labels, centre: [440, y], radius: 90 }));
    const diagrams = await diagramsOf(
        page(
            'Valves',
            figure(upper),
            figure(lower),
            table(rowsFor(SIX.labels), { top: 150 }),
            table(rowsFor(SIX.labels, 'NV-52'), { top: 490 })
        )
    );
    expect(pairings(diagrams)).toEqual(['1: NV-4110', '1: NV-5210']);
    expectAllMarked(diagrams[0], upper);
    expectAllMarked(diagrams[1], lower);
});

test('a drawing may call out the part numbers themselves', async () => {
    const rows = rowsFor(SIX.labels).map(([, number, name], index) => [number, name, '121141'[index]]);
    const drawn: Figure = { labels: rows.map(([number]) => number), style: 'bare' };
    const list = table(rows, { columns: [72, 150, 300], headings: ['Part', 'Description', 'Quantity'] });
    expectAllMarked((await diagramsOf(page('Auger', figure(drawn), list)))[0], drawn);
});
