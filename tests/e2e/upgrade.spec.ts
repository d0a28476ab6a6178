// The fixture is all that release 1.1.0 stored in a browser, taken after using it and losing signal.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { coldStartOffline, rowOf, searchFor, seedPicture } from '../support/browsing';
import { seedPart } from '../support/catalogue';
import { connectChat } from '../support/chatSockets';
import { expect, test } from '../support/journey';

interface StoredDevice {
    storage: Record<string, string>;
    /** In base64, by path. */
    files: Record<string, string>;
}

const device: StoredDevice = JSON.parse(readFileSync(path.join(__dirname, '../fixtures/device-1.1.0.json'), 'utf8'));
const LIST_ID = '6d5b9655-fd62-4728-b8fe-f4a3c60db00f';

async function restoreDevice({ storage, files }: StoredDevice) {
    localStorage.clear();
    Object.assign(localStorage, storage);
    for (const [file, content] of Object.entries(files)) {
        const names = file.split('/');
        let folder = await navigator.storage.getDirectory();
        for (const name of names.slice(0, -1)) folder = await folder.getDirectoryHandle(name, { create: true });
        const stream = await (await folder.getFileHandle(names.at(-1)!, { create: true })).createWritable();
        await stream.write(Uint8Array.from(atob(content), (byte) => byte.charCodeAt(0)));
        await stream.close();
    }
}

test('all that release 1.1.0 stored opens with no server, and its queued writes then go', async ({
    server,
    launchApp
}) => {
    const { db } = server;
    const app = await launchApp({ serviceWorkers: 'allow' });
    await app.open();
    await app.page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));
    await app.page.goto(`${server.url}/app/metadata.json`);

    await seedPicture(server.runtime, 40);
    for (const partNumber of ['AB-1234', 'CD-77', 'EF-5', 'OLD-1', 'GH-9', 'JK-3'])
        await seedPart(db, { partNumber, fits: ['Steamer 61'] });
    const engineer = await server.account('customer', { id: JSON.parse(device.storage.user).id });
    await engineer.api.post('/lists').send({ id: LIST_ID, name: 'Van 1' }).expect(201);
    await engineer.api.post(`/lists/${LIST_ID}/items`).send({ partId: '3' }).expect(201);
    const chat = await connectChat(server.url, engineer.token);
    await chat.send({ text: 'Is this the hinge?', partId: '6' });
    chat.close();
    await app.page.evaluate(restoreDevice, { ...device, storage: { ...device.storage, token: engineer.token } });

    await coldStartOffline(app, server, 'saved-models');
    await rowOf(app, 'Steamer 61').click();
    const picture = rowOf(app, 'AB-1234').locator('img');
    await expect.poll(() => picture.evaluate((image: HTMLImageElement) => image.naturalWidth)).toBe(192);
    await rowOf(app, 'AB-1234').click();
    for (const fact of ['Warm it before fitting', '5012345678900', 'OLD-1', '12 in stock'])
        await expect(app.text(fact)).toBeVisible();

    await app.open('models/2');
    await expect(rowOf(app, 'GH-9')).toContainText('20 in stock');
    await app.open('search');
    await expect(app.button('nozzle')).toBeVisible();
    await expect(rowOf(app, 'EF-5')).toBeVisible();
    await searchFor(app, 'pump');
    await expect(rowOf(app, 'CD-77')).toBeVisible();

    await app.open('manuals/1');
    await expect(app.button('Bookmarked')).toBeVisible();
    await expect(app.page.frameLocator('iframe').getByText('Fit gasket')).toBeAttached();
    await app.open('parts-id');
    await expect(app.field('Part description')).toHaveValue('Grey knob, cracked');
    await app.open('chat');
    for (const text of ['Is this the hinge?', 'Hinge pin', 'Sent from the basement'])
        await expect(app.text(text)).toBeVisible();
    await expect(app.field('Message')).toHaveValue('Half a thought');
    await app.open(`lists/${LIST_ID}`);
    for (const name of ['Rinse nozzle', 'Drain pump']) await expect(app.text(name)).toBeVisible();
    expect(await app.page.evaluate(() => localStorage.format)).toBe('2');

    await server.resume();
    await expect(async () => {
        expect(await db.selectFrom('listItems').select('partId').orderBy('partId').execute()).toEqual([
            { partId: '2' },
            { partId: '3' }
        ]);
        expect((await engineer.api.get('/chat/messages')).body.items.at(-1).text).toBe('Sent from the basement');
        const [{ id }] = (await engineer.api.get('/part-id-requests')).body.items;
        expect((await engineer.api.get(`/part-id-requests/${id}`)).body.photoUrls).toHaveLength(1);
    }).toPass({ timeout: 60_000 });
});
