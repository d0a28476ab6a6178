import { cpSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import supertest from 'supertest';

import { recogniseWaitingManuals } from '../../src/services/recognition/recognition.service';
import { connectChat } from '../support/chatSockets';
import { eventually } from '../support/eventually';
import { expectCopyToEqual, followedCopy } from '../support/followedCopy';
import { importLines } from '../support/imports';
import { submitPartId } from '../support/requests';
import { createTestDatabase } from '../support/testDatabase';
import { startTestServer, TEST_PASSWORD, type TestAccount, type TestServer } from '../support/testServer';

const FIXTURE = path.join(__dirname, '..', 'fixtures', 'server-1.1.0');
const before: {
    emails: Record<string, string>;
    files: string[];
    answers: { who: string; path: string; body: object }[];
} = JSON.parse(readFileSync(path.join(FIXTURE, 'answers.json'), 'utf8'), (key, value) =>
    // It wrote a stock figure's time with +00:00 in place of Z.
    key === 'updatedAt' && value ? new Date(value).toISOString() : value
);

let server: TestServer;
const accounts: Record<string, TestAccount> = {};

beforeAll(async () => {
    const dump = gunzipSync(readFileSync(path.join(FIXTURE, 'database.sql.gz'))).toString();
    const store = await createTestDatabase(process.env.TEST_POSTGRES_URL, dump);
    cpSync(path.join(FIXTURE, 'media'), path.join(store.environment.DATA_DIR, 'media'), { recursive: true });
    server = await startTestServer({}, store);
    for (const [who, email] of Object.entries(before.emails)) {
        const { body } = await server.guest.post('/auth/login').send({ email, password: TEST_PASSWORD }).expect(200);
        accounts[who] = { ...body, api: supertest.agent(server.url).auth(body.token, { type: 'bearer' }) };
    }
});

afterAll(() => server.close());

// Manuals may be indexed again in the background.
test.each(before.answers)('$path still tells the $who all that version 1.1.0 did', ({ who, path, body }) =>
    eventually(
        async () => expect((await (accounts[who]?.api ?? server.guest).get(path)).body).toMatchObject(body),
        10_000
    )
);

test('manuals, covers and photos are still served', async () => {
    for (const file of before.files) await accounts.customer.api.get(file).expect(200);
});

test('its manual is queued to be read for drawings and scans, and is still found afterwards', async () => {
    const readings = server.db.selectFrom('manualReadings').select(['status', 'pagesRead', 'problem']);
    expect(await readings.execute()).toEqual([{ status: 'waiting', pagesRead: 0, problem: null }]);
    await recogniseWaitingManuals(server.runtime, new AbortController().signal);
    expect(await readings.execute()).toEqual([{ status: 'done', pagesRead: 2, problem: null }]);
    expect((await server.guest.get('/manual-pages?q=impeller')).body.items).toMatchObject([{ page: 1 }]);
});

test('its messages are found by the inbox search, and its answered requests keep their outcome', async () => {
    const { api } = accounts.agent;
    const [q, text] = ['service dw4000', 'DW 4000 service manual, page 2'];
    expect((await api.get('/chat/channels').query({ q })).body.items).toMatchObject([{ preview: { text } }]);
    const { items } = (await api.get('/request-queue')).body;
    expect(items).toContainEqual(expect.objectContaining({ status: 'identified', outcome: 'identified' }));
});

test('the conversation and the numbering of requests carry on', async () => {
    const chat = await connectChat(server.url, accounts.customer.token);
    expect(await chat.send({ text: 'Thank you' }).finally(chat.close)).toMatchObject({ message: { seq: 4 } });
    expect(await submitPartId(accounts.customer)).toMatchObject({ ref: 'ID-10003' });
});

test('the feed carries the old catalogue, and later changes to it', async () => {
    const copy = await followedCopy(server.url, accounts.customer.token);
    expect((await copy.catchUp())[0].parts).toHaveLength(4);
    await importLines(server.runtime, 'stock', ['manufacturer,part_number,quantity', 'Norvale,400100-27,9']);
    await copy.catchUp();
    await expectCopyToEqual(server.db, copy);
});
