import { AppState } from 'react-native';

import { recheckConnection, watchConnection } from '../../src/services/connection.service';
import { useConnectionStore } from '../../src/stores/connection.store';
import { type Answer, installPhoneFetch } from '../support/nativeFetch';
import { joinNetwork } from '../support/nativeNetInfo';

const answering =
    (status: number, afterMs = 50) =>
    () =>
        new Promise<Answer>((resolve) => setTimeout(resolve, afterMs, { status, headers: {}, body: [] }));
const hanging = () => new Promise<Answer>(() => undefined);

const network = jest.fn<Promise<Answer>, [url: string]>();
const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);
let verdicts: boolean[] = [];

beforeAll(() => {
    jest.useFakeTimers();
    installPhoneFetch(network);
    network.mockImplementation(answering(204));
    watchConnection();
    useConnectionStore.subscribe(({ isOnline }, before) => isOnline === before.isOnline || verdicts.push(isOnline));
});

beforeEach(async () => {
    network.mockImplementation(answering(204));
    joinNetwork('wifi');
    await pass(20_000);
    verdicts = [];
});

test('with one bar and no answers it goes offline once, however often the signal changes', async () => {
    network.mockImplementation(hanging);
    for (let change = 0; change < 40; change++) {
        joinNetwork('cellular');
        recheckConnection();
        await pass(3_000);
    }
    expect(verdicts).toEqual([false]);

    network.mockImplementation(answering(204, 5_000));
    await pass(15_000);
    expect(verdicts).toEqual([false, true]);
});

test('a Wi-Fi that the system doubts is online if our server answers', async () => {
    joinNetwork('none');
    joinNetwork('wifi', { isValidated: false });
    await pass(100);
    joinNetwork('wifi', { isValidated: false });
    await pass(120_000);
    expect(verdicts).toEqual([false, true]);
});

test("a Wi-Fi's sign-in page is not our server", async () => {
    network.mockImplementation(answering(200));
    await pass(61_000);
    expect(verdicts).toEqual([false]);
});

test('one dropped connection is not an outage', async () => {
    network.mockRejectedValueOnce(new Error('Connection reset'));
    recheckConnection();
    await pass(10_000);
    expect(verdicts).toEqual([]);
});

test('a probe over the last network does not judge the next', async () => {
    network.mockImplementationOnce(hanging);
    recheckConnection();
    await pass(1_000);
    joinNetwork('cellular');
    await pass(20_000);
    expect(verdicts).toEqual([]);
});

test('an app that wakes on mobile data knows it', async () => {
    joinNetwork('cellular', { isTold: false });
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener('active');
    await pass(100);
    expect(useConnectionStore.getState()).toEqual({ isOnline: true, isMetered: true });
});

test('only our own server is asked, and nothing at all without a network', async () => {
    expect(new Set(network.mock.calls.map(([url]) => url))).toEqual(new Set(['http://127.0.0.1:9/health']));
    joinNetwork('none');
    network.mockClear();
    await pass(120_000);
    expect(network).not.toHaveBeenCalled();
    expect(verdicts).toEqual([false]);
});
