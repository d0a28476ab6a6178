import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync, readlinkSync } from 'node:fs';
import { get, type IncomingMessage, request } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

import range from 'lodash/range';
import supertest from 'supertest';

import { writeWholeFile } from '../../src/services/media/images.service';
import { eventually } from '../support/eventually';
import { type Nodes, startNodes } from '../support/nodes';
import { plainImage } from '../support/photos';
import { watchMemory } from '../support/processes';
import { createAccount } from '../support/testServer';

const STALLED_SECONDS = 4;
const OPENING = Buffer.from('--edge\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n');
const CLOSING = Buffer.from('\r\n--edge--\r\n');
const MANUAL = randomBytes(60_000_000);

let system: Nodes;
beforeAll(async () => {
    system = await startNodes(1, { STALLED_SECONDS: String(STALLED_SECONDS) });
    await writeWholeFile(`${system.runtime.publicDir}/long.pdf`, MANUAL);
});
afterAll(() => system.close());

function beginUpload(token: string, length: number) {
    const headers = {
        Authorization: `Bearer ${token}`,
        'Content-Type': 'multipart/form-data; boundary=edge',
        'Content-Length': length
    };
    return request(`${system.nodes[0].url}/uploads`, { method: 'POST', headers, agent: false }).on(
        'error',
        () => undefined
    );
}

async function beginDownload() {
    const [response] = await once(get(`${system.nodes[0].url}/files/long.pdf`, { agent: false }), 'response');
    return (response as IncomingMessage).on('error', () => undefined);
}

function openCopiesOfManual() {
    const folder = `/proc/${system.nodes[0].pid()}/fd`;
    return readdirSync(folder).filter((fd) => readlinkSync(`${folder}/${fd}`).endsWith('long.pdf')).length;
}

test('100 stalled uploads hold little memory, are closed, and leave nothing behind', async () => {
    const accounts = await Promise.all(range(10).map(() => createAccount(system.db)));
    const mostOfABody = Buffer.concat([OPENING, Buffer.alloc(7_900_000)]);
    const peakMegabytes = watchMemory(system.nodes[0].pid());
    const uploads = range(100).map((n) => beginUpload(accounts[n % 10].token, 8_000_000));
    uploads.forEach((upload) => upload.write(mostOfABody));

    await Promise.all(uploads.map((upload) => new Promise((resolve) => upload.once('close', resolve))));
    expect(peakMegabytes()).toBeLessThan(700);
    await eventually(() => expect(readdirSync(`${system.environment.DATA_DIR}/media/incoming`)).toEqual([]));
    const jpeg = await plainImage().jpeg().toBuffer();
    const api = supertest.agent(system.nodes[0].url).auth(accounts[0].token, { type: 'bearer' });
    await eventually(() => api.post('/uploads').attach('file', jpeg, 'a.jpg').expect(201));
});

test('downloads that nobody reads are closed', async () => {
    const downloads = await Promise.all(range(10).map(beginDownload));
    await eventually(() => expect(openCopiesOfManual()).toBe(10));
    await eventually(() => expect(openCopiesOfManual()).toBe(0));
    downloads.forEach((download) => download.destroy());
});

test('an upload and a download that are slow, but keep moving, both finish', async () => {
    const STEPS = 20;
    const pause = () => sleep((2.5 * STALLED_SECONDS * 1000) / STEPS);

    async function uploadSlowly() {
        const body = Buffer.concat([OPENING, await plainImage().jpeg().toBuffer(), CLOSING]);
        const upload = beginUpload((await createAccount(system.db)).token, body.length);
        const answered = once(upload, 'response');
        const size = Math.ceil(body.length / STEPS);
        for (const step of range(STEPS))
            await pause().then(() => upload.write(body.subarray(step * size, (step + 1) * size)));
        upload.end();
        return (await answered)[0].resume().statusCode;
    }

    async function downloadSlowly() {
        let [received, pauses] = [0, 0];
        for await (const chunk of await beginDownload()) {
            received += chunk.length;
            if (received > (pauses * MANUAL.length) / STEPS) await pause().then(() => pauses++);
        }
        return received;
    }

    expect(await Promise.all([uploadSlowly(), downloadSlowly()])).toEqual([201, MANUAL.length]);
});
