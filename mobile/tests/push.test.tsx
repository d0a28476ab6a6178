import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { notifyManager, QueryClientProvider } from '@tanstack/react-query';
import { act, configure, fireEvent, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { DeviceEventEmitter, Linking, View } from 'react-native';

import { NotificationHint } from '../src/components/notifications/NotificationHint';
import { usePushes } from '../src/hooks/usePushes';
import { offerPush } from '../src/hooks/usePushPermission';
import { callApi } from '../src/services/api.service';
import { markOnScreen } from '../src/services/notifications.service';
import { queryClient } from '../src/services/queryCache.service';
import { useSessionStore } from '../src/stores/session.store';

// expo-notifications is the real one, over jest-expo's stand-in for its native half.
let mockIsExpoGo = false;
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => mockIsExpoGo }));
jest.mock('../src/services/api.service');

const nativeHalf = (name: string) => require(`expo-notifications/build/${name}`).default;
const emitter = nativeHalf('NotificationsEmitterModule');
const handler = nativeHalf('NotificationsHandlerModule');
const tokens = nativeHalf('PushTokenManager');
const permissions = nativeHalf('NotificationPermissionsModule');
// Uncovers the working event emitter that the stand-in inherits.
delete tokens.addListener;

const emit = (native: any, event: string, payload: object) => act(async () => void native.emit(event, payload));
const notificationOf = (content: object) => ({ date: 0, request: { identifier: 'chat', content, trigger: {} } });
const signInAs = (id: string, pushEnabled = true) =>
    act(() => useSessionStore.setState({ session: { token: `${id}-token`, user: { id, pushEnabled } as any } }));
const registrations = () => jest.mocked(callApi).mock.calls.map(([, input, options]) => [options?.token, input]);

const Stack = createNativeStackNavigator();
const navigation = createNavigationContainerRef<any>();
const linking = { prefixes: [], getInitialURL: () => null, config: { screens: { Home: '', Chat: 'chat' } } };
const openScreen = () => navigation.getCurrentRoute()?.name;

function Providers({ children }: { children: ReactNode }) {
    return (
        <QueryClientProvider client={queryClient}>
            <NavigationContainer ref={navigation} linking={linking}>
                <Stack.Navigator>
                    <Stack.Screen name="Home" component={View} />
                    <Stack.Screen name="Chat" component={View} />
                </Stack.Navigator>
                {children}
            </NavigationContainer>
        </QueryClientProvider>
    );
}

const onNews = jest.fn();
async function startApp() {
    renderHook(() => usePushes(onNews), { wrapper: Providers });
    await act(async () => undefined);
}

/** As on a phone, asking for the token also announces it. */
function giveToken(devicePushToken: string) {
    tokens.getDevicePushTokenAsync.mockImplementation(async () => {
        tokens.emit('onDevicePushToken', { devicePushToken });
        return devicePushToken;
    });
}

configure({ asyncUtilTimeout: 30_000 });
notifyManager.setNotifyFunction((notify) => void act(notify));

beforeEach(() => {
    jest.clearAllMocks();
    queryClient.clear();
    mockIsExpoGo = false;
    emitter.getLastNotificationResponse.mockReturnValue(null);
    giveToken('first');
    signInAs('engineer');
});

// Android hands over the push's `body` as text, and iOS as an object.
describe.each([
    ['FCM', { dataString: '{"link":"chat"}' }],
    ['APNs', { data: { link: 'chat' } }]
])('a tap on a push from %s', (_, content) => {
    const response = { actionIdentifier: 'default', notification: notificationOf(content) };

    test('opens its link from the background', async () => {
        await startApp();
        await emit(DeviceEventEmitter, 'onDidReceiveNotificationResponse', response);
        expect(openScreen()).toBe('Chat');
    });

    test('opens its link at a cold start, and is then forgotten', async () => {
        emitter.getLastNotificationResponse.mockReturnValue(response);
        await startApp();
        expect(openScreen()).toBe('Chat');
        expect(emitter.clearLastNotificationResponse).toHaveBeenCalled();
    });
});

test('a link that leads out of the app is not opened', async () => {
    await startApp();
    const notification = notificationOf({ data: { link: 'https://elsewhere.example' } });
    await emit(DeviceEventEmitter, 'onDidReceiveNotificationResponse', { notification });
    expect(openScreen()).toBe('Home');
});

test('no banner shows for what is on screen', async () => {
    async function showsBanner(link: string) {
        await emit(DeviceEventEmitter, 'onHandleNotification', {
            id: link,
            notification: notificationOf({ data: { link } })
        });
        return handler.handleNotificationAsync.mock.lastCall[1].shouldShowBanner;
    }
    await startApp();
    const leave = markOnScreen('chat');
    expect([await showsBanner('chat'), await showsBanner('requests/1')]).toEqual([false, true]);
    leave();
    expect(await showsBanner('chat')).toBe(true);
    expect(onNews).toHaveBeenCalledWith('requests/1');
});

test('the token is registered once for each sign-in, and again when it changes', async () => {
    const body = (token: string) => ({ body: { token, platform: 'ios' } });
    await startApp();
    await waitFor(() => expect(queryClient.getQueryData(['engineer', 'push-token'])).toBe('first'));

    giveToken('second');
    await waitFor(async () => {
        await emit(tokens, 'onDevicePushToken', { devicePushToken: 'second' });
        expect(registrations().at(-1)).toEqual(['engineer-token', body('second')]);
    });
    signInAs('colleague');
    await waitFor(() => expect(registrations().at(-1)).toEqual(['colleague-token', body('second')]));
    expect(registrations().filter(([, input]) => JSON.stringify(input).includes('first'))).toHaveLength(1);
});

test('in Expo Go no token is asked for', async () => {
    mockIsExpoGo = true;
    await startApp();
    await waitFor(() => expect(queryClient.getQueryData(['engineer', 'push-token'])).toBeNull());
    expect(tokens.getDevicePushTokenAsync).not.toHaveBeenCalled();
});

test('permission is asked once, and a refusal brings the hint with its link to settings', async () => {
    // Android 13 answers this both before the question and after one refusal.
    const refused = { status: 'denied', granted: false, canAskAgain: true };
    permissions.getPermissionsAsync.mockResolvedValue(refused);
    permissions.requestPermissionsAsync.mockResolvedValue(refused);
    render(<NotificationHint />, { wrapper: Providers });
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    expect(screen.queryByText(/Notifications are off/)).toBeNull();

    offerPush();
    fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));
    offerPush();
    expect(Linking.openSettings).toHaveBeenCalled();
    expect(permissions.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});
