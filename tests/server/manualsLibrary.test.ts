import { listManuals, searchManualPages } from '../../contract/manuals.contract';
import { manualsOfModel } from '../../src/services/manuals/manuals.service';
import { seedManual } from '../support/manuals';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();

async function titles(query: object) {
    const { body } = await server.guest.get('/manuals').query(query).expect(200);
    return listManuals.response.parse(body).items.map(({ title }) => title);
}

async function search(q: string, more = {}) {
    const { body } = await server.guest
        .get('/manual-pages')
        .query({ q, ...more })
        .expect(200);
    return searchManualPages.response.parse(body);
}

async function places(q: string, more = {}) {
    return (await search(q, more)).items.map(({ manual, page }) => `${manual.title} ${page}`);
}

beforeAll(async () => {
    await seedManual(server.runtime, {
        title: 'Combi',
        models: ['SCC 101', 'SCC 61'],
        pages: [
            'Contents',
            'Fault codes\nE42 Boiler sensor open circuit. Check the thermostat.\nE421 Fan stalled.',
            'Replace the door gaskets with AB-1234. Größe 2.'
        ]
    });
    await seedManual(server.runtime, {
        title: 'Ice maker',
        manufacturer: 'Brême',
        type: 'user',
        models: ['IM45'],
        pages: ['Code E 42 means no water.', 'E421 only', 'The thermo-\nstat is behind the door.']
    });
    await seedManual(server.runtime, {
        title: 'Washer',
        type: 'parts',
        pages: Array.from({ length: 45 }, (_, index) => `Isolate the supply. Step ${index}`)
    });
});

describe('the library', () => {
    it('lists by maker then title, or the newest first', async () => {
        expect(await titles({})).toEqual(['Ice maker', 'Combi', 'Washer']);
        expect(await titles({ sort: 'newest' })).toEqual(['Washer', 'Ice maker', 'Combi']);
        expect(await titles({ type: 'parts' })).toEqual(['Washer']);
    });

    it.each([
        ['norv', ['Combi', 'Washer']],
        ['breme', ['Ice maker']],
        ['scc61', ['Combi']],
        ['SCC-61 norvale', ['Combi']],
        ['im 45', ['Ice maker']],
        ['ice', ['Ice maker']],
        ['norvale service manuals', ['Combi']],
        ['breme combi', []],
        ['%', []],
        ['.*', []],
        ["'; --", []],
        ['🔧', []]
    ])('finds %s', async (q, expected) => {
        expect(await titles({ q })).toEqual(expected);
    });

    it("lists a model's manuals, with their models in natural order", async () => {
        const [combi] = (await server.guest.get('/manuals?q=combi')).body.items;
        expect(combi.models.map(({ name }: { name: string }) => name)).toEqual(['SCC 61', 'SCC 101']);
        expect(await manualsOfModel(server.runtime.database.guest, combi.modelIds[0])).toEqual([combi]);
        const revisions = await server.guest.get(`/manual-revisions?ids=${combi.id},999`).expect(200);
        expect(revisions.body.items).toEqual([combi]);
    });

    it('refuses bad input', async () => {
        for (const path of ['/manuals?page=0', '/manuals?type=x', '/manual-pages?q=e', '/manual-revisions?ids=1,x']) {
            await server.guest.get(path).expect(400);
        }
        for (const part of ['', '/links', '/text', '/checksums']) {
            await server.guest.get(`/manuals/999${part}`).expect(404);
        }
    });
});

describe('search inside manuals', () => {
    it('gives the manual, the page and a snippet', async () => {
        expect((await search('e42')).items).toMatchObject([
            {
                manual: { title: 'Combi' },
                page: 2,
                match: 'E42',
                snippet: expect.stringContaining('E42 Boiler sensor')
            },
            { manual: { title: 'Ice maker' }, page: 1, match: 'E 42', snippet: 'Code E 42 means no water.' }
        ]);
    });

    it.each([
        ['E-42', ['Combi 2', 'Ice maker 1']],
        ['E 42', ['Combi 2', 'Ice maker 1']],
        ['ab1234', ['Combi 3']],
        ['door gasket', ['Combi 3']],
        ['grosse', ['Combi 3']],
        ['thermostats', ['Ice maker 3', 'Combi 2']],
        ['boiler thermos', ['Combi 2']],
        ['boiler gasket', []],
        ['norvale e42', ['Combi 2']],
        ['e42 im45', ['Ice maker 1']],
        ['norvale', []],
        ['%%', []],
        ["'; --", []]
    ])('finds %s', async (q, expected) => {
        expect(await places(q)).toEqual(expected);
    });

    it('filters by type', async () => {
        expect(await places('e42', { type: 'service' })).toEqual(['Combi 2']);
    });

    it('pages through a common word, giving each page once', async () => {
        const pages: number[] = [];
        for (let page: unknown = 1; page;) {
            const { items, nextPage } = await search('isolate', { page });
            pages.push(...items.map((hit) => hit.page));
            page = nextPage;
        }
        expect(pages).toEqual(Array.from({ length: 45 }, (_, index) => index + 1));
    });
});
