import type { Manual } from '@contract/manuals.contract';

import { deviceFiles } from '../src/platform/files';
import { fetchFrom } from '../src/services/downloads/fileTransfer';
import { fetchBytes } from '../src/services/fetchBytes';
import { pathOfUpload } from '../src/services/seenPhotos.service';
import { fetchRange } from '../src/services/viewer/manualStream';
import { useSessionStore } from '../src/stores/session.store';
import { type Answer, answerWith, answerWithJson, cutOff, installPhoneFetch } from './support/nativeFetch';

jest.mock('../src/services/connection.service');

const BYTES = Uint8Array.from({ length: 5_000 }, (_, index) => index);
const PICTURE = answerWith(200, 'image/jpeg', BYTES);
const { signal } = new AbortController();

function fetchPicture(answer: Answer) {
    installPhoneFetch(async () => answer);
    return fetchBytes('/files/a.jpg', { type: 'image/' });
}

afterEach(() => jest.useRealTimers());

test("the phone's own fetch passes off a broken body as whole", async () => {
    installPhoneFetch(async () => cutOff(PICTURE, 900));
    expect((await (await fetch('http://127.0.0.1:9/files/a.jpg')).arrayBuffer()).byteLength).toBe(900);
});

test.each([
    ['a connection that breaks', cutOff(PICTURE, 900)],
    ['a body shorter than it was said to be', { ...PICTURE, body: [BYTES.subarray(1)] }],
    ['a Wi-Fi sign-in page', answerWith(200, 'text/html', BYTES)],
    ['a Wi-Fi sign-in page that says what it is', answerWith(511, 'text/html', BYTES)]
])('%s counts as lost signal', async (_, answer) => {
    jest.useFakeTimers();
    const outcome = fetchPicture(answer).catch((error) => error);
    await jest.advanceTimersByTimeAsync(20_000);
    expect(await outcome).toMatchObject({ status: 0 });
});

test("the server's refusal keeps its status and code", async () => {
    const answer = answerWithJson(404, { error: { code: 'not_found' } });
    await expect(fetchPicture(answer)).rejects.toMatchObject({ status: 404, code: 'not_found' });
});

test('a compressed body is longer than its stated length', async () => {
    const headers = { 'Content-Encoding': 'gzip', 'Content-Length': '40' };
    expect(await fetchPicture(answerWith(200, 'image/svg+xml', BYTES, headers))).toEqual(BYTES);
});

test('a slow link is waited for as long as bytes come, and a silent one is not', async () => {
    async function* trickle(gapMs: number) {
        for (let at = 0; at < BYTES.length; at += 1_000) {
            await new Promise((resolve) => setTimeout(resolve, gapMs));
            yield BYTES.subarray(at, at + 1_000);
        }
    }
    jest.useFakeTimers();
    for (const [gapMs, expected] of [
        [15_000, BYTES],
        [25_000, 'lost']
    ] as const) {
        const outcome = fetchPicture({ ...PICTURE, body: trickle(gapMs) }).catch(() => 'lost');
        await jest.advanceTimersByTimeAsync(200_000);
        expect(await outcome).toEqual(expected);
    }
});

test('a photo that is cut off is not kept, and comes whole the next time', async () => {
    const session = { token: 'token', user: { id: 'engineer' } } as any;
    const url = '/uploads/6f1c1b0e-0d5c-4a55-9a51-1f4f6b1f0a01';
    const network = jest.fn().mockResolvedValueOnce(cutOff(PICTURE, 900)).mockResolvedValue(PICTURE);
    useSessionStore.setState({ session });
    installPhoneFetch(network);
    jest.useFakeTimers();
    const first = pathOfUpload(session, url, signal).catch(() => 'lost');
    await jest.advanceTimersByTimeAsync(20_000);
    expect(await first).toBe('lost');
    expect(await pathOfUpload(session, url, signal)).toBe(await pathOfUpload(session, url, signal));
    expect(network).toHaveBeenCalledTimes(2);
});

describe("Android's HTTP cache", () => {
    const manual = { fileUrl: '/files/manuals/a.pdf' } as Manual;

    beforeEach(() =>
        installPhoneFetch(async (_url, { headers }) => {
            const [status, bytes] = headers.Range ? [206, BYTES.subarray(10, 20)] : [200, BYTES];
            return answerWith(status, 'application/pdf', bytes, { 'Cache-Control': 'public, max-age=31536000' });
        })
    );

    test('does not stop a manual from streaming after its download is deleted', async () => {
        await fetchFrom(0, {
            url: manual.fileUrl,
            type: 'application/pdf',
            path: 'manuals/a.pdf',
            signal,
            onProgress() {}
        });
        await deviceFiles.remove('manuals/a.pdf');
        expect(await fetchRange(manual, 10, 20, signal)).toEqual(BYTES.subarray(10, 20));
    });

    test('does not stop it when an earlier version of the app left the file there', async () => {
        await fetch(`http://127.0.0.1:9${manual.fileUrl}`, { cache: 'no-store' });
        expect(await fetchRange(manual, 10, 20, signal)).toEqual(BYTES.subarray(10, 20));
    });
});
