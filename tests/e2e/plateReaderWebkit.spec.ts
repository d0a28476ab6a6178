// The plate reader as an iPhone runs it: in WebKit, under the page's own policy, fed by the app's own code.
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { expect, test } from '@playwright/test';

import { viewerHtml } from '../../mobile/src/platform/viewerHtml';
import { ReaderLink } from '../../mobile/src/services/plates/readerLink';
import { drawLabel } from '../support/fakeCamera';
import { builtReaderFile } from '../support/plates/builtReader';
import { photographPlate } from '../support/plates/photograph';
import { launchWebKit } from '../support/webkit';

const AS_WEB_VIEW = `{
    const { readable, writable } = new TransformStream();
    const writer = writable.getWriter();
    window.ReactNativeWebView = { postMessage: (text) => writer.write(text) };
    window.outbox = readable.getReader();
}`;

test('WebKit reads a turned plate, and a barcode that iOS cannot read from a picture', async () => {
    const html = viewerHtml(AS_WEB_VIEW, builtReaderFile('page').toString());
    const host = createServer((_, response) => response.setHeader('Content-Type', 'text/html').end(html));
    await once(host.listen(0, '127.0.0.1').unref(), 'listening');
    const webkit = await launchWebKit();
    let posting: Promise<unknown> = Promise.resolve();
    const hear = async () => link.receive(await webkit.run<string>('return outbox.read().then(({ value }) => value)'));
    const link = new ReaderLink({
        base64Of: async (part) => builtReaderFile(part).toString('base64'),
        post(text) {
            // The driver does one thing at a time.
            posting = posting
                .then(() => webkit.run("dispatchEvent(new MessageEvent('message', { data: arguments[0] }))", text))
                .then(() => JSON.parse(text).file === 'photo' && hear());
        }
    });

    try {
        await webkit.open(`http://127.0.0.1:${(host.address() as AddressInfo).port}/`);
        await hear();
        const facts = { manufacturer: 'NORVALE', model: 'CM472-UK3', serial: '88213467' };
        const plate = await photographPlate(facts, 3, { hardship: 0.3, quarterTurns: 3 });
        const { lines } = await link.read(plate.toString('base64'));
        for (const fact of Object.values(facts)) expect(lines.join()).toContain(fact);

        const label = await drawLabel('ean13', '5012345678900');
        expect((await link.read(label.toString('base64'))).barcodes).toEqual(['5012345678900']);
    } finally {
        link.close();
        await webkit.close();
        host.close();
    }
});
