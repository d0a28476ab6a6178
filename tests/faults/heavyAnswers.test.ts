import { once } from 'node:events';
import { get } from 'node:http';

import { sql } from 'kysely';
import range from 'lodash/range';
import supertest from 'supertest';

import { download } from '../../bench/support/timing';
import { seedModel } from '../support/catalogue';
import { connectChat } from '../support/chatSockets';
import { eventually } from '../support/eventually';
import { seedManual } from '../support/manuals';
import { type Nodes, startNodes } from '../support/nodes';
import { watchMemory } from '../support/processes';
import { createAccount } from '../support/testServer';

let system: Nodes;
const paths = { model: '', text: '', links: '' };
const api = () => supertest(system.nodes[0].url);

beforeAll(async () => {
    system = await startNodes(1);
    const model = await seedModel(system.db, 'Norvale', 'Flight 9000');
    const manual = await seedManual(system.runtime, { title: 'Flight 9000' });
    await sql
        .raw(
            `
        insert into parts (manufacturer_id, part_number, name)
        select ${model.manufacturerId}, 'NV-' || 100000 + n, 'Conveyor link ' || n from generate_series(1, 20000) n;
        insert into stock (part_id, quantity) select id, 7 from parts;
        insert into part_models (model_id, part_id) select ${model.id}, id from parts;
        insert into manual_numbers (manual_id, key, pages) select ${manual.id}, number_key, '{1}' from parts;
        insert into manual_pages (manual_id, page, text)
        select ${manual.id}, n, repeat(md5(n::text) || ' ', 60) from generate_series(2, 10000) n;
        analyze`
        )
        .execute(system.db);
    Object.assign(paths, {
        model: `/models/${model.id}`,
        text: `/manuals/${manual.id}/text`,
        links: `/manuals/${manual.id}/links`
    });
    await eventually(async () => expect((await api().get('/search?q=NV-120000')).body.items).not.toEqual([]));
});
afterAll(() => system.close());

test.each([
    ['model', 'parts', 20_000],
    ['text', 'pages', 10_000],
    ['links', 'items', 20_000]
] as const)('40 calls at once for a huge %s leave chat, health and memory alone', async (name, field, count) => {
    const chat = await connectChat(system.nodes[0].url, (await createAccount(system.db)).token);
    const peakMegabytes = watchMemory(system.nodes[0].pid());
    let answered = 0;
    const calls = range(40).map((n) =>
        download(`${system.nodes[0].url}${paths[name]}?n=${n}`, { 'Accept-Encoding': 'gzip' }).then(() => answered++)
    );
    await Promise.all([chat.send({ text: 'Still there?' }), api().get('/health').expect(204)]);
    expect(answered).toBe(0);
    await Promise.all(calls);
    chat.close();
    expect(peakMegabytes()).toBeLessThan(800);
    expect((await api().get(paths[name]).set('Accept-Encoding', 'identity')).body[field]).toHaveLength(count);
});

test.each(['model', 'links'] as const)('a kept %s answer is replaced when stock changes', async (name) => {
    const { headers } = await api().get(paths[name]);
    await api().get(paths[name]).set('If-None-Match', headers.etag).expect(304);
    const quantity = 4000 + paths[name].length;
    await system.db.updateTable('stock').set({ quantity }).where('partId', '=', '1').execute();
    await eventually(async () => {
        const { text } = await api().get(paths[name]).set('If-None-Match', headers.etag).expect(200);
        expect(text.includes(String(quantity))).toBe(true);
    });
});

test('a 304 and an abandoned call do not read the text', async () => {
    const { headers } = await api().get(paths.text);
    const [first, second] = [
        await seedManual(system.runtime, { title: 'One' }),
        await seedManual(system.runtime, { title: 'Two' })
    ];

    const pending = await system.db.transaction().execute(async (db) => {
        await sql`lock table manual_pages`.execute(db);
        await api().get(paths.text).set('If-None-Match', headers.etag).expect(304);

        const held = api()
            .get(`/manuals/${first.id}/text`)
            .then(({ status }) => status);
        const waiters = sql`select from pg_locks where relation = 'manual_pages'::regclass and not granted`;
        await eventually(async () => expect((await waiters.execute(db)).rows).toHaveLength(1));
        const abandoned = get(`${system.nodes[0].url}/manuals/${second.id}/text`).on('error', () => undefined);
        await once(abandoned, 'finish');
        abandoned.destroy();
        await api().get('/health').expect(204);
        return { held };
    });
    expect(await pending.held).toBe(200);

    // Had the abandoned call been answered, its text would be kept and this edit behind the server's back not seen.
    await api().get(paths.links).expect(200);
    await system.db
        .updateTable('manualPages')
        .set({ text: 'Unread so far' })
        .where('manualId', '=', second.id)
        .execute();
    expect((await api().get(`/manuals/${second.id}/text`)).body.pages).toEqual(['Unread so far']);
});
