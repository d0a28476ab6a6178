import { once } from 'node:events';
import { request } from 'node:http';
import { pipeline } from 'node:stream/promises';

import range from 'lodash/range';
import supertest from 'supertest';

import { peakResidentMegabytes } from '../../bench/support/timing';
import { type Nodes, startNodes } from '../support/nodes';
import { plainImage } from '../support/photos';
import { createAccount } from '../support/testServer';

const MEGABYTE = Buffer.alloc(1 << 20, 'a');

let system: Nodes;
let token: string;
beforeAll(async () => {
    system = await startNodes(1, { RATE_LIMIT_FACTOR: '100' });
    ({ token } = await createAccount(system.db));
});
afterAll(() => system.close());
afterEach(() => expect(peakResidentMegabytes(system.nodes[0].pid())).toBeLessThan(512));

/** Offers a gigabyte. Gives the status, and how many megabytes had gone when it came. */
async function postGigabyte(path: string, contentType: string, opening: string, headers = {}) {
    const call = request(system.nodes[0].url + path, {
        method: 'POST',
        headers: { Authorization: `Bearer ${token}`, 'Content-Type': contentType, ...headers }
    });
    let sent = 0;
    function* body() {
        yield opening;
        for (; sent < 1024; sent++) yield MEGABYTE;
    }
    pipeline(body(), call).catch(() => undefined);
    const [response] = await once(call, 'response');
    call.destroy();
    return { status: response.statusCode, sent };
}

const lengths = [
    ['declared', { 'Content-Length': 2 ** 30 + 200 }],
    ['undeclared', {}]
] as const;

test.each(lengths)('huge JSON of %s length is refused before it has all been sent', async (_name, headers) => {
    const { status, sent } = await postGigabyte('/lists', 'application/json', '{"name":"', headers);
    expect(status).toBe(413);
    expect(sent).toBeLessThan(200);
});

test.each(lengths)('a huge photo of %s length is refused before it has all been sent', async (_name, headers) => {
    const opening = '--edge\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';
    const { status, sent } = await postGigabyte('/uploads', 'multipart/form-data; boundary=edge', opening, headers);
    expect(status).toBe(413);
    expect(sent).toBeLessThan(200);
});

test('images of enormous dimensions are refused, many at once', async () => {
    const enormous = await plainImage(16_000, 16_000).png({ compressionLevel: 3, colours: 2, effort: 1 }).toBuffer();
    const upload = () =>
        supertest(system.nodes[0].url)
            .post('/uploads')
            .auth(token, { type: 'bearer' })
            .attach('file', enormous, 'a.png');
    for (const { status, body } of await Promise.all(range(8).map(upload))) {
        expect([status, body.error.message]).toEqual([413, expect.stringMatching(/pixels/)]);
    }
});
