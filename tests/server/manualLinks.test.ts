import { getManualLinks } from '../../contract/manuals.contract';
import { indexOf, replaceIndex } from '../../src/services/manuals/manualIndex';
import { manualMentionsOf } from '../../src/services/manuals/partLinks.service';
import oldIndex from '../fixtures/manual-index-1.1.0.json';
import { seedPart } from '../support/catalogue';
import { eventually } from '../support/eventually';
import { seedManual } from '../support/manuals';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();

async function linksOf(manual: { id: string }) {
    const { body } = await server.guest.get(`/manuals/${manual.id}/links`).expect(200);
    const { items } = getManualLinks.response.parse(body);
    return Object.fromEntries(
        items.map(({ key, pages, parts }) => [
            `${key} on ${pages.join()}`,
            parts.map(({ part, replaces }) => part.partNumber + (replaces ? ` for ${replaces}` : ''))
        ])
    );
}

async function mentionsOf(part: { id: string }) {
    const mentions = await manualMentionsOf(server.runtime.database.guest, part.id);
    return mentions.map(({ manual, pages, printedNumber }) => [manual.title, pages, printedNumber]);
}

it('links the numbers on each page, also to parts added later', async () => {
    const gasket = await seedPart(server.db, { partNumber: 'AB-1234', quantity: 3 });
    const manual = await seedManual(server.runtime, {
        title: 'Oven',
        pages: ['Fit AB1234.', 'Nothing here', 'AB-1234 and 40.00.091P, not AB-12345']
    });
    expect(await linksOf(manual)).toEqual({ 'ab1234 on 1,3': ['AB-1234'] });
    const { body } = await server.guest.get(`/manuals/${manual.id}/links`);
    expect(body.items[0].parts[0].part.stock).toMatchObject({ quantity: 3, state: 'low' });

    const later = await seedPart(server.db, { partNumber: '40.00.091P' });
    expect(await linksOf(manual)).toEqual({ 'ab1234 on 1,3': ['AB-1234'], '4000091p on 3': ['40.00.091P'] });
    expect(await mentionsOf(gasket)).toEqual([['Oven', [1, 3], 'AB-1234']]);
    expect(await mentionsOf(later)).toEqual([['Oven', [3], '40.00.091P']]);
});

it('leads an old number to its successors, and ends a loop', async () => {
    await seedPart(server.db, { partNumber: 'MID-2', replaces: ['OLD-1', 'NEW-3'] });
    const newest = await seedPart(server.db, { partNumber: 'NEW-3', replaces: ['MID-2', 'NEW-3'] });
    const manual = await seedManual(server.runtime, { title: 'Fryer', pages: ['Cover', 'Order OLD-1'] });
    expect(await linksOf(manual)).toEqual({ 'old1 on 2': ['MID-2 for OLD-1', 'NEW-3 for OLD-1'] });
    expect(await mentionsOf(newest)).toEqual([['Fryer', [2], 'OLD-1']]);
});

it('takes no page number, year or rating for a part', async () => {
    for (const partNumber of ['2', '2019', '230V', '5060HZ', '3000', '123456', '3102 455']) {
        await seedPart(server.db, { partNumber });
    }
    const manual = await seedManual(server.runtime, {
        title: 'Grill',
        pages: ['Printed 2019. 230V 50/60Hz, 3000 W. Item 12 3456', 'Page 2\nElement 3102 455 1']
    });
    expect(await linksOf(manual)).toEqual({ '3102 455 on 2': ['3102 455'] });
});

it("prefers the manual's own maker and models, and links another's part only by a distinctive number", async () => {
    const stranger = await seedPart(server.db, { partNumber: '77120', manufacturer: 'Other' });
    const twin = await seedPart(server.db, { partNumber: 'zz-99881', manufacturer: 'Other' });
    await seedPart(server.db, { partNumber: 'ZZ-99881' });
    await seedPart(server.db, { partNumber: 'W10316760', manufacturer: 'Other' });
    const fitting = await seedPart(server.db, { partNumber: '88230', manufacturer: 'Other' });
    const manual = await seedManual(server.runtime, {
        title: 'Chiller',
        models: ['C1'],
        pages: ['77120, ZZ-99881, W10316760, 88230']
    });
    await server.db.insertInto('partModels').values({ partId: fitting.id, modelId: manual.modelIds[0] }).execute();

    expect(await linksOf(manual)).toEqual({
        'zz99881 on 1': ['ZZ-99881'],
        'w10316760 on 1': ['W10316760'],
        '88230 on 1': ['88230']
    });
    expect([await mentionsOf(stranger), await mentionsOf(twin)]).toEqual([[], []]);
});

it('links a suffixed number however it is printed, and never the number without its suffix', async () => {
    const plain = await seedPart(server.db, { partNumber: '400100' });
    const suffixed = await seedPart(server.db, { partNumber: '400100-27' });
    const pages = ['400100-27', '400100--27', '400100–27', '400100- 27', '400100-\n27 for the cabinet', '400100 - 27'];
    const manual = await seedManual(server.runtime, { title: 'Dashes', pages });
    expect(await linksOf(manual)).toEqual({ '40010027 on 1,2,3,4,5,6': ['400100-27'] });
    expect(await mentionsOf(suffixed)).toEqual([['Dashes', [1, 2, 3, 4, 5, 6], '400100-27']]);
    expect(await mentionsOf(plain)).toEqual([]);
});

it('says which of its numbers each page prints a part by', async () => {
    const part = await seedPart(server.db, { partNumber: 'NW-5500', replaces: ['OL-4400'] });
    await seedManual(server.runtime, { title: 'Mixer', pages: ['OL-4400', 'NW 5500', 'OL-4400 is now NW-5500'] });
    expect(await manualMentionsOf(server.runtime.database.guest, part.id)).toMatchObject([
        { pages: [1, 2, 3], printedNumbers: ['OL-4400', 'NW-5500', 'NW-5500'] }
    ]);
});

it('tells apart numbers that differ only in letters of another alphabet', async () => {
    for (const partNumber of ['ТЭН-10055', 'КЭН-10055']) await seedPart(server.db, { partNumber });
    const manual = await seedManual(server.runtime, { title: 'Boiler' });
    await replaceIndex(server.db, manual.id, await indexOf(['Замените ТЭН-10055']));
    expect(await linksOf(manual)).toEqual({ 'тэн10055 on 1': ['ТЭН-10055'] });
});

it('a manual that release 1.1.0 indexed is searched by that index until it gets the new one', async () => {
    for (const partNumber of ['053481', '053481-27']) await seedPart(server.db, { partNumber });
    const { texts, terms, numbers } = oldIndex;
    const manual = await seedManual(server.runtime, { title: 'Freezer', pages: texts });
    const manualId = manual.id;
    for (const [table, rows] of [
        ['manualTerms', terms],
        ['manualNumbers', numbers]
    ] as const) {
        await server.db.deleteFrom(table).where('manualId', '=', manualId).execute();
        await server.db
            .insertInto(table)
            .values(rows.map((row) => ({ ...row, manualId })))
            .execute();
    }
    await server.db.updateTable('manuals').set({ indexVersion: 1 }).where('id', '=', manualId).execute();
    const hitsOf = async (q: string) => (await server.guest.get('/manual-pages').query({ q })).body.items.length;
    expect(await linksOf(manual)).toEqual({ '053481 on 1': ['053481'] });
    expect([await hitsOf('compressor'), await hitsOf('E7')]).toEqual([1, 0]);

    await server.stop();
    await server.resume();
    await eventually(async () => expect(await linksOf(manual)).toEqual({ '05348127 on 1': ['053481-27'] }));
    expect([await hitsOf('compressor'), await hitsOf('E7')]).toEqual([1, 1]);
    expect((await server.guest.get(`/manuals/${manualId}`)).body.contentVersion).toBeGreaterThan(
        manual.contentVersion!
    );
});
