// The real WebView component, bridge and file reading, over stand-ins for the native view and the network.
import { randomBytes } from 'node:crypto';
import { runInNewContext } from 'node:vm';

import type { Manual } from '@contract/manuals.contract';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Linking } from 'react-native';

import { useViewerPage, type ViewerPage } from '../src/hooks/viewer/useViewerPage';
import { deviceFiles } from '../src/platform/files';
import { ViewerFrame } from '../src/platform/ViewerFrame';
import { type DownloadedCopy, openCopy } from '../src/services/downloads/downloadedCopy';
import { RANGES_AT_ONCE } from '../src/services/viewer/viewerBridge';
import { type Answer, answerWith, answerWithJson, cutOff, installPhoneFetch } from './support/nativeFetch';

const mockPosted: any[] = [];
const mockLoadDecided = jest.fn();
jest.mock('react-native-webview/lib/RNCWebViewNativeComponent', () => ({
    __esModule: true,
    default: require('react-native').View,
    Commands: { postMessage: (_view: unknown, text: string) => mockPosted.push(JSON.parse(text)) }
}));
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({
    shouldStartLoadWithLockIdentifier: (isAllowed: boolean) => mockLoadDecided(isAllowed)
}));
jest.mock('expo-asset', () => ({
    Asset: {
        fromModule: () => ({
            downloadAsync: async () => ({ localUri: `${require('expo-file-system').Paths.cache.uri}asset.txt` })
        })
    }
}));

const PIECE = 32_768;
const BYTES = new Uint8Array(randomBytes(5 * PIECE + 123));
const PLACES = [
    ['start', { begin: 0, end: PIECE }],
    ['middle', { begin: 2 * PIECE, end: 3 * PIECE }],
    ['end', { begin: 5 * PIECE, end: BYTES.length }]
] as const;
type Range = { begin: number; end: number };

const manual = {
    ...{ id: '7', title: 'Combi oven', sha256: 'a'.repeat(64), pages: 40 },
    ...{ fileUrl: '/files/manuals/a.pdf', sizeBytes: BYTES.length }
} as Manual;

type Mishap = (bytes: Uint8Array) => Promise<Answer>;
const PDF = 'application/pdf';
const lost = () => Promise.reject(new Error('The network connection was lost'));
const silence: Mishap = () => new Promise(() => {});
const MISHAPS: Record<string, Mishap> = {
    'no answer': lost,
    'a connection that goes silent': silence,
    'a body that breaks off': async (bytes) => cutOff(answerWith(206, PDF, bytes), 100),
    'a body that ends early': async (bytes) => answerWith(206, PDF, bytes.subarray(1)),
    "a Wi-Fi sign-in page's answer": async (bytes) => answerWith(200, 'text/html', bytes),
    'a server that is restarting': async () => answerWith(503, 'text/plain', new Uint8Array())
};

let mishaps: Mishap[];
let viewerPage: ViewerPage;
let lastId = 0;
const onEvent = jest.fn();
const network = jest.fn(async (url: string, { headers }: any) => {
    if (url.includes('/pages/')) return answerWith(200, 'image/webp', BYTES.subarray(0, 9));
    const [begin, last] = headers.Range.match(/\d+/g).map(Number);
    const bytes = BYTES.subarray(begin, last + 1);
    return (await mishaps.shift()?.(bytes)) ?? answerWith(206, PDF, bytes);
});

function Host({ copy, page = 3 }: { copy?: DownloadedCopy; page?: number }) {
    viewerPage = useViewerPage({ manual, latest: manual, copy }, page, onEvent);
    return viewerPage.frame && <ViewerFrame key={viewerPage.frame.id} {...viewerPage.frame} />;
}

const nativeView = () => screen.UNSAFE_root.findAll((node: any) => node.props.newSource).at(-1)!.props;
const emit = (handler: string, nativeEvent = {}) => act(async () => nativeView()[handler]({ nativeEvent }));
const pageSays = (message: object) => emit('onMessage', { data: JSON.stringify(message) });
// Time is faked, and runs on while a condition is awaited.
const until = <T,>(assert: () => T) => waitFor(assert, { timeout: 120_000, interval: 100 });
const replyTo = (id: number) => mockPosted.find((message) => message.id === id);
const base64Of = ({ begin, end }: Range) => Buffer.from(BYTES.subarray(begin, end)).toString('base64');

async function request(resource: object) {
    await pageSays({ type: 'request', id: ++lastId, resource });
    return lastId;
}
const requestRange = (range: Range) => request({ kind: 'range', ...range });
const expectBytes = (id: number, range: Range) => until(() => expect(replyTo(id)?.data).toBe(base64Of(range)));

async function open(copy?: DownloadedCopy) {
    render(<Host copy={copy} />);
    await until(() => expect(nativeView().newSource.html).toContain('<script>the asset</script>'));
    await pageSays({ type: 'ready' });
}

async function downloadedCopy(bytes = BYTES) {
    await deviceFiles.write('manuals/7/oven.pdf', bytes);
    return openCopy({ manual, localPath: 'manuals/7/oven.pdf', state: 'done', downloadedAt: '' });
}

beforeEach(() => {
    jest.useFakeTimers();
    jest.clearAllMocks();
    mishaps = [];
    mockPosted.length = 0;
    installPhoneFetch(network);
    new File(Paths.cache, 'asset.txt').write('the asset');
});
afterEach(() => jest.useRealTimers());

describe.each(PLACES)('at the %s of the file', (_place, range) => {
    test.each(Object.keys(MISHAPS))('streaming outlasts %s', async (mishap) => {
        await open();
        await expectBytes(await requestRange({ begin: 0, end: 10 }), { begin: 0, end: 10 });
        mishaps = [MISHAPS[mishap], MISHAPS[mishap]];
        const id = await requestRange(range);
        await until(() => expect(viewerPage.status).toBe('waiting'));
        expect(replyTo(id)).toBeUndefined();
        await expectBytes(id, range);
        expect(viewerPage.status).toBe('reading');
    });

    test('a file that has gone from the server fails, and Try again starts a new page', async () => {
        await open();
        mishaps = [async () => answerWithJson(404, { error: { code: 'not_found' } })];
        await requestRange(range);
        await until(() => expect(viewerPage.status).toBe('failed'));
        await act(async () => viewerPage.restart());
        await pageSays({ type: 'ready' });
        await expectBytes(await requestRange(range), range);
    });

    test('a downloaded copy is read without the network', async () => {
        await open(await downloadedCopy());
        expect(mockPosted[0]).toMatchObject({ type: 'open', page: 3, streaming: false, sizeBytes: BYTES.length });
        await expectBytes(await requestRange(range), range);
        expect(network).not.toHaveBeenCalled();
    });

    test('a downloaded copy that is cut short fails, and gives the page no part of the range', async () => {
        await open(await downloadedCopy(BYTES.slice(0, range.end - 1)));
        const id = await requestRange(range);
        await until(() => expect(viewerPage.status).toBe('failed'));
        expect(replyTo(id)).toBeUndefined();
    });
});

test('with no signal a manual is unavailable, until a download that finishes takes over', async () => {
    const [, range] = PLACES[0];
    await open();
    mishaps = Array(100).fill(lost);
    const id = await requestRange(range);
    await until(() => expect(viewerPage.status).toBe('unavailable'));
    screen.rerender(<Host copy={await downloadedCopy()} />);
    await expectBytes(id, range);
    expect(viewerPage.status).toBe('reading');
});

test('pictures and bundles do not queue behind ranges, and leaving stops every request', async () => {
    await open();
    mishaps = Array(100).fill(silence);
    for (let begin = 0; begin < 10; begin++) await requestRange({ begin, end: PIECE });
    expect(network).toHaveBeenCalledTimes(RANGES_AT_ONCE);
    await expectBytes(await request({ kind: 'image', page: 2, size: 'small' }), { begin: 0, end: 9 });
    const bundle = await request({ kind: 'bundle', name: 'engine' });
    await until(() => expect(replyTo(bundle)?.data).toBe('the asset'));

    screen.unmount();
    expect(network.mock.calls.filter(([, { signal }]) => signal.aborted)).toHaveLength(RANGES_AT_ONCE);
    await jest.advanceTimersByTimeAsync(120_000);
    expect(network).toHaveBeenCalledTimes(RANGES_AT_ONCE + 1);
});

test('a picture that cannot be had is no failure', async () => {
    await open();
    network.mockImplementationOnce(lost);
    const id = await request({ kind: 'image', page: 2, size: 'small' });
    await until(() => expect(replyTo(id)?.data).toBeNull());
    expect(viewerPage.status).toBe('reading');
});

test('a page that the system ends comes back where it was, but not over and over', async () => {
    await open();
    screen.rerender(<Host page={17} />);
    await emit('onContentProcessDidTerminate');
    await pageSays({ type: 'ready' });
    expect(mockPosted.at(-1)).toMatchObject({ type: 'open', page: 17 });
    await emit('onContentProcessDidTerminate');
    expect(viewerPage.status).toBe('failed');
});

test('the page has no file access, cannot navigate, and is heard only when it makes sense', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL');
    await open();
    expect(nativeView().allowFileAccessFromFileURLs).toBeFalsy();
    for (const url of [nativeView().newSource.baseUrl, 'https://maker.example/', 'tel:123', 'file:///manuals']) {
        await emit('onShouldStartLoadWithRequest', { url });
    }
    expect(mockLoadDecided.mock.calls.flat()).toEqual([true, false, false, false]);
    expect(openUrl).not.toHaveBeenCalled();

    await emit('onMessage', { data: '{not JSON' });
    await pageSays({ type: 'linkPressed', url: 'javascript:alert(1)' });
    await pageSays({ type: 'position', page: -1 });
    await pageSays({ type: 'linkPressed', url: 'https://maker.example/' });
    expect(onEvent.mock.calls).toEqual([[{ type: 'linkPressed', url: 'https://maker.example/' }]]);

    await requestRange({ begin: 0, end: BYTES.length + 1 });
    await until(() => expect(viewerPage.status).toBe('failed'));
    expect(network).not.toHaveBeenCalled();
});

test.each([
    ['Linux; Android 9; wv) Version/4.0 Chrome/74.0.3729.186 Mobile Safari/537.36', 'outdatedWebView'],
    ['Linux; Android 13; wv) Version/4.0 Chrome/118.0.5993.65 Mobile Safari/537.36', 'reading'],
    ['iPhone; CPU iPhone OS 16_4 like Mac OS X) AppleWebKit/605.1.15 Mobile/15E148', 'reading']
])('in the WebView of %s, the viewer is %s', async (userAgent, status) => {
    await open();
    const [, check] = /<script>(.*?)<\/script>/s.exec(nativeView().newSource.html)!;
    const postMessage = jest.fn();
    runInNewContext(check, { navigator: { userAgent }, ReactNativeWebView: { postMessage } });
    for (const [data] of postMessage.mock.calls) await emit('onMessage', { data });
    expect(viewerPage.status).toBe(status);
});
