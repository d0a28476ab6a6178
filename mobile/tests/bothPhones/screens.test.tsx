// The whole app, with each phone's own modules, started by a link to each of its screens against a real server.
import {
    act,
    configure,
    fireEvent,
    isHiddenFromAccessibility,
    render,
    screen,
    waitFor
} from '@testing-library/react-native';
import { DeviceEventEmitter, Linking, StyleSheet } from 'react-native';

import { App } from '../../App';
import { common } from '../../src/i18n/common';
import { stackScreens, tabs } from '../../src/navigation/features';
import { useSessionStore } from '../../src/stores/session.store';
import { installPhoneFetch } from '../support/nativeFetch';
import { joinNetwork } from '../support/nativeNetInfo';
import { STATUS_BAR } from '../support/nativeSafeArea';
import { startRealServer } from '../support/realServer';

jest.unmock('react-native-safe-area-context');
jest.mock('react-native-safe-area-context/lib/commonjs/NativeSafeAreaProvider', () =>
    require('../support/nativeSafeArea')
);
jest.mock('expo-camera/build/ExpoCameraManager', () => ({
    getCameraPermissionsAsync: async () => ({ granted: true }),
    requestCameraPermissionsAsync: async () => ({ granted: true })
}));
jest.mock('expo-camera/build/ExpoCamera', () => require('react-native').View);
// Metro gives a phone the browser's transport.
jest.mock('../../../node_modules/engine.io-client/build/cjs/transports/websocket.node.js', () =>
    require('../../../node_modules/engine.io-client/build/cjs/transports/websocket.js')
);

let server: Awaited<ReturnType<typeof startRealServer>>;

interface Visit {
    as?: 'guest' | 'customer' | 'agent';
    /** Which of the server's records the path's parameter names. */
    of?: string;
    query?: string;
    /** From the server, wherever the screen shows anything of the server's. */
    shows: RegExp;
}

const VISITS: Record<string, Visit> = {
    Home: { shows: /Kitchen oven/ },
    Lists: { shows: /Van 1/ },
    Manuals: { shows: /Combi service manual/ },
    Chat: { as: 'agent', shows: /The door leaks/ },
    SignIn: { as: 'guest', shows: /Sign in/ },
    Register: { as: 'guest', shows: /account/ },
    ResetPassword: { as: 'guest', shows: /password/ },
    Account: { shows: /Test customer/ },
    Manufacturers: { shows: /Norvale/ },
    Models: { of: 'maker', shows: /Combi 61/ },
    Model: { of: 'model', shows: /AB-1234/ },
    Part: { of: 'part', shows: /Door gasket/ },
    SavedModels: { shows: /Saved/ },
    Ask: { shows: /The door leaks/ },
    Conversation: { as: 'agent', of: 'channel', shows: /The door leaks/ },
    List: { of: 'list', shows: /AB-1234/ },
    Machines: { shows: /Kitchen oven/ },
    Machine: { of: 'machine', shows: /E61-0042/ },
    Storage: { shows: /Download|Storage/ },
    PartsId: { shows: /Submit request/ },
    PartsIdReceipt: { of: 'request', shows: /ID-\d+/ },
    MyRequests: { shows: /Black door latch/ },
    Request: { of: 'request', shows: /Black door latch/ },
    RequestQueue: { as: 'agent', shows: /Black door latch/ },
    RequestHandling: { as: 'agent', of: 'request', shows: /Black door latch/ },
    Search: { query: '?q=gasket', shows: /AB-1234/ },
    Scanner: { shows: /Scan/ },
    ScanResults: { query: '?code=AB-1234', shows: /Door gasket/ },
    Spin: { of: 'spin', query: '?partNumber=AB-1234', shows: /AB-1234/ },
    Manual: { of: 'manual', shows: /Combi service manual/ }
};

const SCREENS = [...tabs, ...stackScreens.map(([name, { path }]) => ({ name, path }))];

// Jest loads the swipeable row's compiled form, in which Babel finds no worklets. Metro loads its source.
const ONLY_UNDER_JEST = /callbacks in the gesture are worklets and some are not/;
const complaints: string[] = [];
for (const level of ['error', 'warn'] as const) {
    jest.spyOn(console, level).mockImplementation((...words) => complaints.push(words.join(' ')));
}

function launch(link: string, as: Visit['as'] = 'customer', linkDelayMs = 0) {
    useSessionStore.setState({ session: server.sessions[as] ?? null });
    jest.mocked(Linking.getInitialURL).mockImplementation(
        () => new Promise((resolve) => setTimeout(resolve, linkDelayMs, `spareparts://${link}`))
    );
    render(<App />);
}

configure({ asyncUtilTimeout: 30_000 });

function installNotifications() {
    const nativeHalf = (name: string) => require(`expo-notifications/build/${name}`).default;
    nativeHalf('NotificationsEmitterModule').getLastNotificationResponse.mockReturnValue(null);
    nativeHalf('NotificationPermissionsModule').getPermissionsAsync.mockResolvedValue({ granted: true });
    nativeHalf('PushTokenManager').getDevicePushTokenAsync.mockResolvedValue('0123456789abcdef'.repeat(4));
    // Uncovers the working event emitter that the stand-in inherits.
    delete nativeHalf('PushTokenManager').addListener;
}

beforeAll(async () => {
    installNotifications();
    server = await startRealServer();
    installPhoneFetch(server.network);
    Object.assign(globalThis, { WebSocket: server.WebSocket });
}, 180_000);

afterAll(() => server.stop());

afterEach(() => expect(complaints.splice(0).filter((text) => !ONLY_UNDER_JEST.test(text))).toEqual([]));

test('every screen has a visit', () => {
    expect(Object.keys(VISITS).sort()).toEqual(SCREENS.map(({ name }) => name).sort());
});

test.each(SCREENS)('$name opens from its link', async ({ name, path }) => {
    const { as, of = '', query = '', shows } = VISITS[name];
    launch(path.replace(/:\w+/, server.ids[of]) + query, as);
    await screen.findAllByText(shows);
    expect(screen.queryByText(common.crashed)).toBeNull();
    expect(screen.queryByText(common.couldNotLoad)).toBeNull();
});

test('a link that a busy phone is slow to hand over still opens', async () => {
    launch(`lists/${server.ids.list}`, 'customer', 400);
    expect(await screen.findByRole('heading', { name: 'Van 1' })).toBeOnTheScreen();
});

test('a tap on a push closes the sheet that would hide its screen', async () => {
    launch('lists');
    fireEvent.press(await screen.findByRole('button', { name: /Options for Van 1/i }));
    await screen.findByTestId('modal');

    const content = { data: { link: `requests/${server.ids.request}` } };
    const notification = { date: 0, request: { identifier: 'request', content, trigger: {} } };
    act(() => DeviceEventEmitter.emit('onDidReceiveNotificationResponse', { notification }));
    await screen.findAllByText(/Black door latch/);
    expect(screen.queryByTestId('modal')).toBeNull();
});

test("offline, the status bar is cleared once, and a full-screen picture's Close button clears it too", async () => {
    const clearingIt = () =>
        screen.UNSAFE_root.findAll(
            ({ type, props }) => type === 'View' && StyleSheet.flatten(props.style)?.paddingTop >= STATUS_BAR
        )
            .filter((view) => !isHiddenFromAccessibility(view))
            .map(({ props }) => props.role ?? 'screen');
    launch(`parts/${server.ids.part}`);
    const picture = await screen.findByRole('button', { name: /enlarge/i });
    expect(clearingIt()).toEqual(['screen']);

    joinNetwork('none');
    await screen.findByText(common.offlineStrip);
    await waitFor(() => expect(clearingIt()).toEqual(['status']));

    fireEvent.press(picture);
    const close = await screen.findByRole('button', { name: common.close });
    expect(StyleSheet.flatten(close.props.style).top).toBeGreaterThan(STATUS_BAR);
});
