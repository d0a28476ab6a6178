// The viewer's page as an iPhone runs it: in WebKit, with its own policy, and with only what Safari 16.4 has.
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { expect, test } from '@playwright/test';

import type { AppMessage, PageMessage, Resource } from '../../contract/viewerMessages';
import { viewerHtml, WEB_VIEW_CHECK } from '../../mobile/src/platform/viewerHtml';
import { inkShareOf } from '../support/ink';
import { makePdf } from '../support/pdfs';
import { SCAN_INK_SHARE, scannedPage } from '../support/scans';
import { launchWebKit } from '../support/webkit';

const NEWER_THAN_SAFARI_16_4 = `
    Promise.withResolvers Promise.try Object.groupBy Map.groupBy Map.prototype.getOrInsert Math.sumPrecise
    Map.prototype.getOrInsertComputed Set.prototype.union Set.prototype.intersection Set.prototype.difference
    ArrayBuffer.prototype.transfer ArrayBuffer.prototype.transferToFixedLength Uint8Array.fromBase64 RegExp.escape
    Uint8Array.prototype.toBase64 Uint8Array.prototype.toHex URL.parse URL.canParse AbortSignal.any
    Response.prototype.bytes Blob.prototype.bytes self.Float16Array self.Iterator self.requestIdleCallback`;
const AS_SAFARI_16_4 = NEWER_THAN_SAFARI_16_4.replace(/\S+/g, 'delete $&;');
const AS_WEB_VIEW = 'window.outbox = []; window.ReactNativeWebView = { postMessage: (text) => outbox.push(text) };';

function assetOf(name: string) {
    const text = readFileSync(`mobile/generated/${name}.txt`, 'utf8');
    if (name !== 'engine') return text;
    const engine = JSON.parse(text);
    return JSON.stringify({ ...engine, worker: AS_SAFARI_16_4 + engine.worker });
}

test('WebKit draws text and scans, marks matches and part numbers, and reads the contents', async () => {
    const pdf = await makePdf([
        { heading: 'Fault codes', text: 'E421 Probe open\nE42 Fan stalled. Fit AB-1234.' },
        scannedPage('jbig2'),
        scannedPage('ccitt')
    ]);
    const html = viewerHtml(AS_SAFARI_16_4 + AS_WEB_VIEW, WEB_VIEW_CHECK, assetOf('page'));
    const host = createServer((_, response) => response.setHeader('Content-Type', 'text/html').end(html));
    await once(host.listen(0, '127.0.0.1').unref(), 'listening');
    const webkit = await launchWebKit();
    const heard: PageMessage[] = [];

    const send = (message: AppMessage) =>
        webkit.run("dispatchEvent(new MessageEvent('message', { data: arguments[0] }))", JSON.stringify(message));

    function dataOf(resource: Resource) {
        if (resource.kind === 'range') return pdf.subarray(resource.begin, resource.end).toString('base64');
        return resource.kind === 'bundle' ? assetOf(resource.name) : null;
    }

    /** Answers the page as the app would, and then looks at it. */
    async function look(expression: string) {
        for (const text of await webkit.run<string[]>('return outbox.splice(0)')) {
            const message: PageMessage = JSON.parse(text);
            if (message.type !== 'request') heard.push(message);
            else await send({ type: 'reply', id: message.id, data: dataOf(message.resource) });
        }
        return webkit.run(`return ${expression}`);
    }

    const onPage = (page: number, selector: string) =>
        `document.querySelectorAll('section[aria-label="Page ${page}"] ${selector}')`;
    const expectCount = (elements: string, count: number) => expect.poll(() => look(`${elements}.length`)).toBe(count);

    async function inkOn(page: number) {
        await send({ type: 'goTo', page });
        await expectCount(onPage(page, '.text'), 1);
        const picture: string = await look(`${onPage(page, 'canvas')}[0].toDataURL()`);
        return inkShareOf(Buffer.from(picture.split(',')[1], 'base64'));
    }

    try {
        await webkit.open(`http://127.0.0.1:${(host.address() as AddressInfo).port}/`);
        const labels = { page: 'Page', pageFailed: 'Failed' };
        await send({ type: 'open', sizeBytes: pdf.length, pages: 3, page: 1, streaming: false, labels });
        expect(await inkOn(1)).toBeGreaterThan(0.001);

        await send({ type: 'partKeys', keys: ['ab1234'] });
        await send({ type: 'find', query: 'stalled', current: { page: 1, index: 0 } });
        await send({ type: 'readOutline' });
        await expectCount(onPage(1, 'button[aria-label="AB-1234"]'), 1);
        await expectCount(onPage(1, 'mark.current'), 1);
        // The word starts 129 points from the left of a page that is 595 wide.
        expect(parseFloat(await look(`${onPage(1, 'mark')}[0].style.left`))).toBeCloseTo(21.6, 0);

        for (const page of [2, 3]) expect(await inkOn(page)).toBeCloseTo(SCAN_INK_SHARE, 1);
        expect(heard.filter(({ type }) => type !== 'position')).toEqual([
            { type: 'ready' },
            { type: 'outline', entries: [{ title: 'Fault codes', depth: 0, page: 1 }] }
        ]);
    } finally {
        await webkit.close();
        host.close();
    }
});
