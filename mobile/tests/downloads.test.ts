import type { Manual } from '@contract/manuals.contract';
import { waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { AppState } from 'react-native';

import oldDevice from '../../tests/fixtures/device-1.1.0.json';
import { deviceFiles } from '../src/platform/files';
import { checkDownloads } from '../src/services/downloads/downloadCheck';
import { openCopy } from '../src/services/downloads/downloadedCopy';
import {
    cancelDownload,
    deleteDownloads,
    pauseDownload,
    queueDownloads,
    startDownloadQueue
} from '../src/services/downloads/downloadQueue';
import { manualsNamed, searchDownloads } from '../src/services/downloads/downloadSearch';
import { downloadStatusOf, isShortOfSpace } from '../src/services/downloads/downloadStatus';
import { upgradePlaces } from '../src/services/viewer/places';
import { useConnectionStore } from '../src/stores/connection.store';
import { useDownloadsStore } from '../src/stores/downloads.store';
import { useReadingStore } from '../src/stores/reading.store';
import { ManualServer, sha256Of } from './support/manualServer';
import { answerWith, installPhoneFetch } from './support/nativeFetch';
import { installPhoneDisk, type PhoneDisk } from './support/nativeFiles';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    digest: async (_: string, bytes: Uint8Array) =>
        Uint8Array.from(require('node:crypto').createHash('sha256').update(bytes).digest()).buffer
}));

const SIZE = 2_500_000;
const PLACES = [
    ['start', 0],
    ['middle', 1_234_567],
    ['end', SIZE - 1]
] as const;

let server: ManualServer;
let disk: PhoneDisk;
let manual: Manual;
let stopQueue: () => void;
const spies: jest.SpyInstance[] = [];

const state = useDownloadsStore.getState;
const statusOf = (of = manual) => downloadStatusOf(of, state(), useConnectionStore.getState());
// Time is faked, and runs on while a condition is awaited.
const until = (assert: () => void) => waitFor(assert, { timeout: 300_000, interval: 50 });
const becomes = (status: string, of = manual) => until(() => expect(statusOf(of)).toBe(status));
const holds = (bytes: number) => until(() => expect(state().receivedBytes[manual.id] ?? 0).toBe(bytes));

function filesIn(folder = Paths.document): File[] {
    return folder.list().flatMap((entry) => (entry instanceof Directory ? filesIn(entry) : [entry]));
}
const pdfSizes = () => filesIn().flatMap((file) => (file.extension === '.pdf' ? [file.size] : []));

async function expectReadable(expected = manual) {
    const bytes = await openCopy(state().copies[expected.id]).readRange(0, Infinity);
    expect(sha256Of(bytes)).toBe(expected.sha256);
}

async function download(of = manual) {
    await queueDownloads([of]);
    await becomes('downloaded', of);
}

async function restartApp(whileClosed = () => {}) {
    stopQueue();
    await until(() => expect(state().activeId).toBeUndefined());
    useDownloadsStore.setState(useDownloadsStore.getInitialState(), true);
    whileClosed();
    stopQueue = startDownloadQueue();
    await until(() => expect(state().isLoaded).toBe(true));
}

beforeEach(async () => {
    jest.useFakeTimers();
    server = new ManualServer();
    manual = server.publish('1', SIZE);
    installPhoneFetch(server.network);
    disk = installPhoneDisk();
    useConnectionStore.setState({ isOnline: true, isMetered: false });
    stopQueue = () => {};
    await restartApp(() => Paths.document.list().forEach((entry) => entry.delete()));
});

afterEach(async () => {
    stopQueue();
    await until(() => expect(state().activeId).toBeUndefined());
    disk.restore();
    spies.splice(0).forEach((spy) => spy.mockRestore());
});

describe.each(PLACES)('at the %s of the file', (_place, byte) => {
    it.each(['breakAt', 'stallAt', 'endAt'])('a lost connection (%s) resumes from the same byte', async (mishap) => {
        server.mishaps.push({ [mishap]: byte });
        await queueDownloads([manual]);
        await becomes('noSignal');
        expect(state().copies).toEqual({});
        await becomes('downloaded');
        expect(server.offsets).toEqual([0, byte]);
        await expectReadable();
    });

    it('a restart resumes unprompted from the same byte', async () => {
        server.mishaps.push({ stallAt: byte });
        await queueDownloads([manual]);
        await until(() => expect(server.offsets).toEqual([0]));
        await holds(byte);
        await restartApp();
        await becomes('downloaded');
        expect(server.offsets).toEqual([0, byte]);
        await expectReadable();
    });

    it('a damaged byte deletes the file, and Retry fetches it afresh', async () => {
        server.mishaps.push({ corruptAt: byte });
        await queueDownloads([manual]);
        await becomes('failed');
        await restartApp();
        expect([state().downloads[1].fault, state().copies, pdfSizes()]).toEqual(['damaged', {}, []]);
        await download();
        await expectReadable();
    });

    it('a full disk deletes the partial file and says why', async () => {
        disk.fullAt = byte;
        await queueDownloads([manual]);
        await becomes('failed');
        expect([state().downloads[1].fault, pdfSizes()]).toEqual(['noSpace', []]);
    });
});

describe('the queue', () => {
    async function beginAndStall() {
        server.mishaps.push({ stallAt: 700_001 });
        await queueDownloads([manual]);
        await holds(700_001);
    }

    it('stays paused through a restart, lets the next go on, and resumes from the same byte', async () => {
        const next = server.publish('2', 1_000);
        await beginAndStall();
        await queueDownloads([next]);
        expect([statusOf(), statusOf(next)]).toEqual(['downloading', 'queued']);
        await pauseDownload('1');
        await becomes('downloaded', next);
        await restartApp();
        expect([statusOf(), state().receivedBytes[1]]).toEqual(['paused', 700_001]);
        await download();
        expect(server.offsets).toEqual([0, 0, 700_001]);
        await expectReadable();
    });

    it('leaves nothing behind after cancelling or deleting', async () => {
        await beginAndStall();
        await cancelDownload('1');
        expect([statusOf(), filesIn()]).toEqual(['none', []]);
        await download();
        await deleteDownloads(['1']);
        expect([statusOf(), filesIn()]).toEqual(['none', []]);
    });

    it('waits for signal, and for Wi-Fi when asked', async () => {
        await beginAndStall();
        useConnectionStore.setState({ isOnline: false });
        await until(() => expect(pdfSizes()).toEqual([700_001]));
        expect(statusOf()).toBe('noSignal');
        await queueDownloads([manual], { wifiOnly: true });
        useConnectionStore.setState({ isOnline: true, isMetered: true });
        await jest.advanceTimersByTimeAsync(60_000);
        expect([statusOf(), server.offsets]).toEqual(['noWifi', [0]]);
        useConnectionStore.setState({ isMetered: false });
        await becomes('downloaded');
        expect(server.offsets).toEqual([0, 700_001]);
    });

    it('carries on at once when the phone is unlocked', async () => {
        server.mishaps.push({ breakAt: 500 });
        await queueDownloads([manual]);
        await becomes('noSignal');
        jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');
        await jest.advanceTimersByTimeAsync(0);
        expect(server.offsets).toEqual([0, 500]);
    });

    it('outlasts a busy server, a Wi-Fi sign-in page and a proxy that ignores ranges', async () => {
        const signInPage = { contentType: 'text/html', status: 403 };
        server.mishaps.push({ breakAt: 900 }, { status: 503 }, signInPage, { ignoresRange: true });
        await download();
        expect(server.offsets).toEqual([0, 900, 900, 900]);
        await expectReadable();
    });

    it.each(['/checksums', '/text', '.pdf'])('waits while a Wi-Fi sign-in page answers 511 for %s', async (ending) => {
        const signInPage = answerWith(511, 'text/html', Buffer.from('<h1>Sign in</h1>'));
        installPhoneFetch(async (url, sent) => (url.endsWith(ending) ? signInPage : server.network(url, sent)));
        await queueDownloads([manual]);
        await becomes('noSignal');
        installPhoneFetch(server.network);
        await becomes('downloaded');
    });

    it('fails on a refusal, deletes the partial file and goes on to the next', async () => {
        const [withdrawn, last] = [server.publish('2', 1_000), server.publish('3', 1_000)];
        server.withdrawn.add('2');
        server.mishaps.push({ breakAt: 900 }, { status: 403 });
        await queueDownloads([manual, withdrawn, last]);
        await becomes('downloaded', last);
        expect(state().downloads).toMatchObject({ 1: { fault: 'refused' }, 2: { fault: 'withdrawn' } });
        expect(pdfSizes()).toEqual([1_000]);
    });

    it('warns below the size plus 50 MB, counting what is already queued', async () => {
        const spare = 50 * 1024 * 1024;
        const other = server.publish('2', 1_000);
        expect(isShortOfSpace([manual], SIZE + spare, state())).toBe(false);
        expect(isShortOfSpace([manual], SIZE + spare - 1, state())).toBe(true);
        useConnectionStore.setState({ isOnline: false });
        await queueDownloads([manual]);
        expect(isShortOfSpace([other], SIZE + spare, state())).toBe(true);
    });
});

describe('a revised manual', () => {
    it('keeps the old copy readable until the new one is verified', async () => {
        await download();
        const revised = server.publish('1', 5_000);
        expect(statusOf(revised)).toBe('outdated');
        server.mishaps.push({ corruptAt: 10 });
        await queueDownloads([revised]);
        await becomes('failed');
        await restartApp();
        await expectReadable(manual);

        await download(revised);
        await expectReadable(revised);
        expect([pdfSizes(), statusOf(manual)]).toEqual([[5_000], 'downloaded']);
    });

    it.each([
        ['by itself', () => checkDownloads()],
        ['on Resume', (current: Manual) => queueDownloads([current])]
    ])('drops a paused update %s when the earlier file is put back', async (_, notice) => {
        await download();
        server.mishaps.push({ stallAt: 512_000 });
        await queueDownloads([server.publish('1', SIZE)]);
        await holds(512_000);
        await pauseDownload('1');
        const putBack = server.republish(manual);
        await notice(putBack);
        expect([statusOf(putBack), pdfSizes()]).toEqual(['downloaded', [SIZE]]);
    });

    it('is fetched in place of the revision that an old list named', async () => {
        const revised = server.publish('1', 5_000);
        await download(manual);
        await expectReadable(revised);
    });
});

describe('a downloaded manual', () => {
    it('still opens after the document folder moves', async () => {
        await download();
        await restartApp(() => {
            const moved = new Directory(Paths.cache, 'new container');
            moved.create();
            new Directory(Paths.document, 'manuals').moveSync(moved);
            spies.push(jest.spyOn(Paths, 'document', 'get').mockReturnValue(moved));
        });
        await expectReadable();
        await Promise.all([openCopy(state().copies[1]).share(), jest.advanceTimersByTimeAsync(5_000)]);
        expect(Sharing.shareAsync).toHaveBeenCalledWith(
            expect.stringMatching(/container\/manuals\/.*\/norvale-oven-1\.pdf$/),
            expect.objectContaining({ mimeType: 'application/pdf' })
        );
    });

    it('keeps its links for use offline, and gains new ones when online', async () => {
        await download();
        const copy = openCopy(state().copies[1]);
        const downloaded = server.links;
        server.links = [...downloaded, { key: 'cd5678', pages: [1], parts: [] }];
        for (const [isOnline, expected] of [
            [false, downloaded],
            [true, server.links],
            [false, server.links]
        ] as const) {
            useConnectionStore.setState({ isOnline });
            expect(await copy.links()).toEqual(expected);
        }
    });

    it('remembers through a restart that it was withdrawn, until it is listed again', async () => {
        await download();
        server.withdrawn.add('1');
        await checkDownloads();
        await restartApp();
        expect(state().copies[1].isWithdrawn).toBe(true);
        server.withdrawn.clear();
        await checkDownloads();
        expect(state().copies[1].isWithdrawn).toBeUndefined();
    });

    it('gets the text and links that the server reads anew, and a miss reads no text', async () => {
        await download();
        expect(await searchDownloads([manual], 'e42', 20)).toEqual([]);
        server.links = [];
        server.republish(manual, ['E42 No water']);
        await checkDownloads();
        useConnectionStore.setState({ isOnline: false });
        expect(await openCopy(state().copies[1]).links()).toEqual([]);
        expect(await searchDownloads([manual], 'error 42', 20)).toMatchObject([{ page: 1, match: 'E42' }]);

        const reading = jest.spyOn(deviceFiles, 'readText');
        spies.push(reading);
        expect(await searchDownloads([manual], 'e43', 20)).toEqual([]);
        expect(reading.mock.calls).toEqual([[expect.stringContaining('/index/')]]);
    });

    it('is renewed although the one before it fails, which the next round tries again', async () => {
        const next = server.publish('2', 1_000);
        const renewed = async () => (await searchDownloads([manual, next], 'e42', 20)).map((hit) => hit.manual.id);
        for (const each of [manual, next]) {
            await download(each);
            server.republish(each, ['E42 No water']);
        }
        const fault = answerWith(500, 'text/plain', Buffer.from('Fault'));
        installPhoneFetch(async (url, sent) => (url.endsWith('/1/text') ? fault : server.network(url, sent)));
        await checkDownloads();
        expect(await renewed()).toEqual(['2']);
        installPhoneFetch(server.network);
        await checkDownloads();
        expect((await renewed()).sort()).toEqual(['1', '2']);
    });

    it('that release 1.1.0 stored is indexed with no signal, keeps its bookmarks, and then gets new links', async () => {
        for (const [path, base64] of Object.entries(oldDevice.files)) {
            await deviceFiles.write(path.replace('.pdf/0', '.pdf'), new Uint8Array(Buffer.from(base64, 'base64')));
        }
        useReadingStore.setState(JSON.parse(oldDevice.storage.reading).state);
        useConnectionStore.setState({ isOnline: false });
        await upgradePlaces();
        await upgradePlaces();
        await restartApp();
        const old = state().copies[1].manual;
        expect(useReadingStore.getState().bookmarks).toEqual({ 1: [{ [old.sha256]: 2 }] });
        expect(await searchDownloads([old], 'ab1234', 20)).toMatchObject([{ page: 2 }]);

        server.republish(old);
        await checkDownloads();
        expect(await openCopy(state().copies[1]).links()).toEqual(server.links);
        await expectReadable(old);
    });

    it('is found by name and by its text', async () => {
        const combi = server.publish('2', 10, ['Contents', 'E421 Fan', 'Fault E-42: check the thermostats'], {
            models: [{ id: '1', name: 'SCC 61' }]
        });
        const ice = server.publish('3', 10, ['E42 no water'], { title: 'Ice maker' });
        await download(combi);
        await download(ice);
        const places = async (query: string, limit = 20) =>
            (await searchDownloads([combi, ice], query, limit)).map(
                (hit) => `${hit.manual.id}:${hit.page} ${hit.match}`
            );

        expect(await places('e42')).toEqual(['3:1 E42', '2:3 E-42']);
        expect(await places('e42', 1)).toEqual(['3:1 E42']);
        expect(await places('scc61 thermo')).toEqual(['2:3 thermostats']);
        expect(await places('%')).toEqual([]);
        expect(manualsNamed([combi, ice], 'ice')).toEqual([ice]);
        expect(manualsNamed([combi, ice], 'norv scc61')).toEqual([combi]);
    });
});
