import { NativeModules } from 'react-native';

// The real SDK runs; only its native half, which would store and send the envelope, is replaced.
const nativeSentry = {
    initNativeSdk: jest.fn(async () => true),
    captureEnvelope: jest.fn(async (_base64: string) => true),
    fetchNativeRelease: async () => ({ id: 'app', version: '1', build: '1' }),
    fetchNativeSdkInfo: async () => null,
    fetchNativeDeviceContexts: async () => ({ breadcrumbs: [{ message: 'GET /search?q=secret' }] }),
    fetchModules: async () => null,
    fetchNativePackageName: () => null,
    disableNativeFramesTracking: () => undefined,
    addListener: () => undefined,
    removeListeners: () => undefined
};

beforeAll(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));

test('without a DSN, Sentry is never loaded', () => {
    const load = jest.fn();
    jest.isolateModules(() => {
        jest.doMock('@sentry/react-native', load);
        require('../src/platform/crashReports').reportCrash(new Error('boom'));
    });
    jest.dontMock('@sentry/react-native');
    expect(load).not.toHaveBeenCalled();
});

test('with a DSN, a crash is reported with its type and stack, and nothing that the user typed', async () => {
    NativeModules.RNSentry = nativeSentry;
    process.env.EXPO_PUBLIC_SENTRY_DSN = 'http://key@127.0.0.1:9/1';
    jest.useFakeTimers({ doNotFake: ['setTimeout', 'nextTick', 'setImmediate', 'queueMicrotask'] });
    const sent = new Promise<string>((resolve) =>
        nativeSentry.captureEnvelope.mockImplementation(async (base64) => (resolve(base64), true))
    );

    require('../src/platform/crashReports').reportCrash(new RangeError('secret: ring 020 7946 0018'));

    const envelope = Buffer.from(await sent, 'base64').toString();
    const [thrown] = JSON.parse(envelope.split('\n')[2]).exception.values;
    expect(thrown.type).toBe('RangeError');
    expect(thrown.stacktrace.frames.length).toBeGreaterThan(0);
    expect(envelope).not.toMatch(/secret|7946/);
});
