import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { request } from 'node:http';

import { sql } from 'kysely';
import sharp from 'sharp';

import { attachUpload, removeDeadUploads, stagePhoto } from '../../src/services/uploads/uploads.service';
import { eventually } from '../support/eventually';
import { noisyImage, plainImage, pngClaiming, uploadPhoto, uploadsOnDisk } from '../support/photos';
import { serverForFile } from '../support/serverForFile';
import type { TestAccount } from '../support/testServer';

const server = serverForFile();

const post = ({ api }: TestAccount, file: Buffer) => api.post('/uploads').attach('file', file, 'photo.jpg');
const attach = (sender: TestAccount, url: string, customer: TestAccount) =>
    server.runtime.database.asCaller(sender.user.id, (db) => attachUpload(db, url, customer.user.id));

async function storedCopyOf(file: Buffer): Promise<Buffer> {
    const customer = await server.account();
    const { body } = await post(customer, file).expect(201);
    return (await customer.api.get(body.url).expect(200).expect('Content-Type', 'image/jpeg')).body;
}

/** Sends the headers of an upload and none of its body. */
function beginUpload({ token }: TestAccount, length?: number) {
    const headers = {
        Authorization: `Bearer ${token}`,
        'Content-Type': 'multipart/form-data; boundary=x',
        ...(length && { 'Content-Length': length })
    };
    const upload = request(`${server.url}/uploads`, { method: 'POST', headers }).on('error', () => undefined);
    upload.flushHeaders();
    return upload;
}

test('a photo is turned upright, and loses its EXIF and anything appended to it', async () => {
    const original = await plainImage(400, 200)
        .withExif({ IFD0: { Copyright: 'Kitchen address' } })
        .withMetadata({ orientation: 6 })
        .jpeg()
        .toBuffer();
    expect(original.includes('Kitchen address')).toBe(true);

    const stored = await storedCopyOf(Buffer.concat([original, Buffer.from('<script>')]));
    const { width, height, exif } = await sharp(stored).metadata();
    expect({ width, height, exif }).toEqual({ width: 200, height: 400, exif: undefined });
    expect([stored.includes('Kitchen address'), stored.includes('<script>')]).toEqual([false, false]);
});

test('a large, noisy photo is brought within 1600 px and 1 MB', async () => {
    const stored = await storedCopyOf(await noisyImage(1700, 1700).jpeg({ quality: 90 }).toBuffer());
    expect((await sharp(stored).metadata()).width).toBe(1600);
    expect(stored.length).toBeLessThanOrEqual(1_000_000);
});

test.each(['png', 'webp'] as const)('a %s becomes a JPEG', async (format) => {
    const stored = await storedCopyOf(await plainImage().toFormat(format).toBuffer());
    expect((await sharp(stored).metadata()).format).toBe('jpeg');
});

test('what is not a photo is refused, and leaves no file', async () => {
    const customer = await server.account();
    const before = uploadsOnDisk(server);
    const jpeg = await noisyImage(200, 200).jpeg().toBuffer();
    const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
    for (const file of [Buffer.from('text'), Buffer.from(svg), jpeg.subarray(0, 30), jpeg.subarray(0, 5000)]) {
        expect((await post(customer, file).expect(415)).body.error.code).toBe('not_a_photo');
    }
    await customer.api.post('/uploads').send({ file: 'x' }).expect(400);
    await customer.api.post('/uploads').attach('picture', jpeg, 'a.jpg').expect(400);
    await customer.api.post('/uploads').type('multipart/form-data; boundary=x').send('--x\r\nbroken').expect(400);
    expect(uploadsOnDisk(server)).toEqual(before);
});

test('enormous dimensions are refused from the header alone', async () => {
    const png = await pngClaiming(60_000, 60_000);
    const { body } = await post(await server.account(), png).expect(413);
    expect(body.error.message).toMatch(/25 megapixels/);
});

test.each([8_100_000, 5_000_000_000])('a file of %i bytes is refused before any of it is sent', async (length) => {
    const upload = beginUpload(await server.account(), length);
    const [response] = await once(upload, 'response');
    expect(response.statusCode).toBe(413);
    upload.destroy();
});

test('a file of undeclared length is refused once it passes the limit, without waiting for its end', async () => {
    const upload = beginUpload(await server.account());
    upload.write('--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n');
    upload.write(Buffer.alloc(9_000_000));
    const [response] = await once(upload, 'response');
    expect(response.statusCode).toBe(413);
    upload.destroy();
});

test('an account holds only a few uploads open at once', async () => {
    const customer = await server.account();
    const stalled = Array.from({ length: 11 }, () => beginUpload(customer, 1000));
    const [refusal] = await Promise.race(stalled.map((upload) => once(upload, 'response').catch(() => [])));
    expect(refusal.statusCode).toBe(429);
    await uploadPhoto(await server.account());

    stalled.forEach((upload) => upload.destroy());
    await eventually(() => uploadPhoto(customer));
});

test('a repeated upload is stored once', async () => {
    const customer = await server.account();
    const before = uploadsOnDisk(server).length;
    const jpeg = await plainImage().jpeg().toBuffer();
    const send = (file: Buffer) => post(customer, file).set('Idempotency-Key', 'photo-1');

    const [first, second] = await Promise.all([send(jpeg).expect(201), send(jpeg).expect(201)]);
    expect(second.body).toEqual(first.body);
    expect(uploadsOnDisk(server)).toHaveLength(before + 1);
    await send(await plainImage(9, 9).jpeg().toBuffer()).expect(422);
});

test('a photo is served to its owner, to agents, and to the customer whom an agent sent it to', async () => {
    const [owner, other, agent] = [await server.account(), await server.account(), await server.account('agent')];
    const url = await uploadPhoto(owner);
    await agent.api.get(url).expect(200).expect('Cache-Control', 'no-store');
    await other.api.get(url).expect(404);
    await server.guest.get(url).expect(401);
    await server.guest.get(url).query({ token: owner.token }).expect(401);

    const agentsUrl = await uploadPhoto(agent);
    await owner.api.get(agentsUrl).expect(404);
    await attach(agent, agentsUrl, owner);
    await owner.api.get(agentsUrl).expect(200);
    await other.api.get(agentsUrl).expect(404);

    const { publicDir } = server.runtime;
    expect(existsSync(publicDir) ? readdirSync(publicDir) : []).toEqual([]);
});

test('only its owner attaches a photo, and a customer shows theirs to no other customer', async () => {
    const [owner, other, agent] = [await server.account(), await server.account(), await server.account('agent')];
    const url = await uploadPhoto(owner);
    const refused = { code: 'unknown_upload' };
    await expect(attach(other, url, other)).rejects.toMatchObject(refused);
    await expect(attach(agent, url, other)).rejects.toMatchObject(refused);
    await expect(attach(owner, url, other)).rejects.toMatchObject(refused);
    await expect(attach(owner, `https://elsewhere.example${url}`, owner)).rejects.toMatchObject(refused);
});

test('deleting an account removes its photos, and those sent to it alone', async () => {
    const [leaver, stayer, agent] = [await server.account(), await server.account(), await server.account('agent')];
    const [own, sent, shared] = [await uploadPhoto(leaver), await uploadPhoto(agent), await uploadPhoto(agent)];
    await attach(leaver, own, leaver);
    await attach(agent, sent, leaver);
    await attach(agent, shared, leaver);
    await attach(agent, shared, stayer);

    await server.db.deleteFrom('users').where('id', '=', leaver.user.id).execute();
    const left = () => uploadsOnDisk(server).filter((url) => [own, sent, shared].includes(url));
    await eventually(() => expect(left()).toEqual([shared]));
    await stayer.api.get(shared).expect(200);
});

test('in time, a photo that was never used goes, and so does the file of an upload that was cut short', async () => {
    const customer = await server.account();
    const [used, unused] = [await uploadPhoto(customer), await uploadPhoto(customer)];
    await attach(customer, used, customer);
    const received = `${server.environment.DATA_DIR}/received.jpg`;
    await plainImage().toFile(received);
    const cutShort = `/uploads/${(await stagePhoto(server.runtime, { owner: 'test' }, received)).id}`;
    await removeDeadUploads(server.runtime);
    expect(uploadsOnDisk(server)).toEqual(expect.arrayContaining([used, unused, cutShort]));

    await sql`update uploads set expires_at = expires_at - interval '31 days'`.execute(server.db);
    await sql`update stray_upload_files set remove_at = remove_at - interval '31 days'`.execute(server.db);
    await removeDeadUploads(server.runtime);
    expect(uploadsOnDisk(server).filter((url) => [used, unused, cutShort].includes(url))).toEqual([used]);
});
