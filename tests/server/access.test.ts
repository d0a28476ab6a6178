import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { allRoutes } from '../../src/routes';
import { seedPart } from '../support/catalogue';
import { makeCustomerRecords } from '../support/customerRecords';
import { plainImage } from '../support/photos';
import { PART_ID_DETAILS } from '../support/requests';
import { serverForFile } from '../support/serverForFile';
import { TEST_PASSWORD, type TestAccount } from '../support/testServer';

const server = serverForFile();
const SECRET = 'ownersecret';
const LEAK = new RegExp(SECRET, 'i');
let owner: TestAccount;
let records: Awaited<ReturnType<typeof makeCustomerRecords>>;
let partId: string;

beforeAll(async () => {
    partId = (await seedPart(server.db, { partNumber: 'AB-1234' })).id;
    owner = await server.account('customer', { displayName: SECRET });
    records = await makeCustomerRecords(server.url, owner, partId, SECRET);
    records.chat.close();
});

/** A valid call, aimed at the owner's records where the route names any; then the status for another customer, and for an agent. */
type Attempt = [call: () => { path?: string; body?: object }, customer: number, agent: number];

const list = (rest = '') => `/lists/${records.list.id}${rest}`;
const item = () => list(`/items/${records.list.items[0].id}`);
const channel = (rest = '') => `/chat/channels/${owner.user.id}${rest}`;
const plain = () => ({});

const attempts: Record<string, Attempt> = {
    'post /auth/logout': [plain, 204, 204],
    'get /account': [plain, 200, 200],
    'patch /account': [() => ({ body: { id: owner.user.id, companyName: 'Other' } }), 200, 200],
    'delete /account': [plain, 204, 403],
    'post /account/password': [
        () => ({ body: { currentPassword: TEST_PASSWORD, password: 'a new password' } }),
        204,
        204
    ],
    'post /reset-codes': [() => ({ body: { email: owner.user.email } }), 403, 201],
    'get /reset-codes': [plain, 403, 200],
    'post /devices': [() => ({ body: { token: randomUUID(), platform: 'android' } }), 204, 204],
    'post /withdrawals': [() => ({ body: { key: SECRET } }), 200, 200],
    'post /uploads': [plain, 201, 201],
    'get /uploads/:id': [() => ({ path: records.photos[0] }), 404, 200],

    'get /catalogue/feed': [plain, 200, 200],
    'get /catalogue/size': [plain, 200, 200],

    'get /chat/messages': [() => ({ path: `/chat/messages?channelId=${owner.user.id}` }), 404, 200],
    'get /chat/channels': [plain, 403, 200],
    'get /chat/counts': [plain, 403, 200],
    'get /chat/agents': [plain, 403, 200],
    'put /chat/presence': [() => ({ body: { isAway: true } }), 403, 204],
    'get /chat/labels': [plain, 403, 200],
    'get /chat/notices': [plain, 403, 200],
    'delete /chat/notices/:id': [() => ({ path: `/chat/notices/${owner.user.id}` }), 403, 204],
    'put /chat/channels/:id': [() => ({ path: channel() }), 403, 200],
    'get /chat/channels/:id': [() => ({ path: channel() }), 403, 200],
    'patch /chat/channels/:id': [() => ({ path: channel(), body: { resolved: true } }), 403, 200],
    'get /chat/channels/:id/notes': [() => ({ path: channel('/notes') }), 403, 200],
    'post /chat/channels/:id/notes': [() => ({ path: channel('/notes'), body: { text: 'Note' } }), 403, 201],
    'get /chat/saved-replies': [plain, 403, 200],
    'post /chat/saved-replies': [() => ({ body: { title: 'Hello', text: 'Hello' } }), 403, 201],
    'delete /chat/saved-replies/:id': [() => ({ path: `/chat/saved-replies/${randomUUID()}` }), 403, 204],

    'get /lists': [plain, 200, 200],
    'post /lists': [() => ({ body: { name: 'Mine' } }), 201, 201],
    'get /lists/:id': [() => ({ path: list() }), 404, 404],
    'patch /lists/:id': [() => ({ path: list(), body: { name: 'Taken' } }), 404, 404],
    'delete /lists/:id': [() => ({ path: list() }), 404, 404],
    'post /lists/:id/items': [() => ({ path: list('/items'), body: { partId } }), 404, 404],
    'patch /lists/:id/items/:itemId': [() => ({ path: item(), body: { quantity: 9 } }), 404, 404],
    'delete /lists/:id/items/:itemId': [() => ({ path: item() }), 404, 404],

    'get /machines': [() => ({ path: `/machines?ownerId=${owner.user.id}` }), 404, 200],
    'post /machines': [() => ({ body: { manufacturer: 'Norvale', model: 'Fry 20', name: 'Mine' } }), 201, 201],
    'patch /machines/:id': [() => ({ path: `/machines/${records.machine.id}`, body: { name: 'Taken' } }), 404, 404],
    'delete /machines/:id': [() => ({ path: `/machines/${records.machine.id}` }), 404, 404],

    'get /requests': [plain, 200, 200],
    'get /requests/:id': [() => ({ path: `/requests/${records.quote.id}` }), 404, 200],
    'get /request-queue': [plain, 403, 200],
    'get /part-id-requests': [plain, 200, 200],
    'post /part-id-requests': [() => ({ body: PART_ID_DETAILS }), 201, 201],
    'get /part-id-requests/:id': [() => ({ path: `/part-id-requests/${records.partIdRequest.id}` }), 404, 200],
    'patch /part-id-requests/:id': [
        () => ({ path: `/part-id-requests/${records.partIdRequest.id}`, body: { agentNote: 'Seen' } }),
        403,
        200
    ],
    'get /quote-requests': [plain, 200, 200],
    'post /quote-requests': [() => ({ body: { listId: records.list.id } }), 404, 404],
    'get /quote-requests/:id': [() => ({ path: `/quote-requests/${records.quote.id}` }), 404, 200],
    'patch /quote-requests/:id': [
        () => ({ path: `/quote-requests/${records.quote.id}`, body: { agentNote: 'Seen' } }),
        403,
        200
    ]
};

const privateRoutes = allRoutes
    .map(({ endpoint }) => ({ name: `${endpoint.method} ${endpoint.path}`, endpoint }))
    .filter(({ endpoint }) => endpoint.access !== 'public');

test('every private route is tried here', () => {
    expect(Object.keys(attempts).sort()).toEqual(privateRoutes.map(({ name }) => name).sort());
});

test.each(privateRoutes)('$name, as a guest, another customer and an agent', async ({ name, endpoint }) => {
    const [call, customerStatus, agentStatus] = attempts[name];
    const { path = endpoint.path, body } = call();
    const photo = await plainImage(8, 8).jpeg().toBuffer();
    const send = (api: typeof server.guest | TestAccount['api']) =>
        endpoint.fileField
            ? api.post(path).attach(endpoint.fileField, photo, 'a.jpg')
            : api[endpoint.method](path).send(body);

    const guest = await send(server.guest);
    const customer = await send((await server.account()).api);
    const agent = await send((await server.account('agent')).api);

    expect([guest.status, customer.status, agent.status]).toEqual([401, customerStatus, agentStatus]);
    expect(`${guest.text} ${customer.text}`).not.toMatch(LEAK);
    expect((await owner.api.get(list())).body).toEqual(
        expect.objectContaining({ name: records.list.name, itemCount: 1 })
    );
});

test("by raw SQL, no table shows the owner's rows to another customer, or anything to the catalogue editor's grants", async () => {
    const { user } = await server.account();
    const { rows: tables } = await sql<{ name: string; forRequests: boolean; forEditor: boolean }>`
        select oid::regclass::text as name,
            has_table_privilege('spares_app', oid, 'select') as for_requests,
            has_any_column_privilege('catalogue_editor', oid, 'select') as for_editor
        from pg_class where relnamespace = 'public'::regnamespace and relkind in ('r', 'v')`.execute(server.db);
    const privateText = new RegExp(`${SECRET}|${owner.user.id}`, 'i');

    for (const { name, forRequests, forEditor } of tables) {
        const everyRow = sql`select t::text from ${sql.raw(name)} t`;
        const asStranger =
            forRequests && (await server.runtime.database.asCaller(user.id, (db) => everyRow.execute(db)));
        const asEditor = forEditor && (await everyRow.execute(server.db));
        expect(`${name}: ${JSON.stringify([asStranger, asEditor])}`).not.toMatch(privateText);
    }
    expect(tables.map(({ name }) => name)).toEqual(expect.arrayContaining(['lists', 'chat_messages']));
});
