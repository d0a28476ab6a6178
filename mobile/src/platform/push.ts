import { ANDROID_CHANNEL_ID, type DeviceRegistration } from '@contract/push.contract';
import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import noop from 'lodash/noop';
import { Platform } from 'react-native';

import { notifications } from '../i18n/notifications';

export interface NotificationPermission {
    granted: boolean;
    canAskAgain: boolean;
}

export interface Notice {
    title: string;
    body: string;
    /** The path in the app that a tap opens. */
    link: string;
}

type Unsubscribe = () => void;

export interface PushPlatform {
    permission(): Promise<NotificationPermission>;
    askPermission(): Promise<NotificationPermission>;
    /** Null where remote pushes cannot arrive. */
    registration(): Promise<DeviceRegistration | null>;
    watchToken(onToken: (token: string) => void): Unsubscribe;
    /** Tells of each push that arrives while the app is open, and shows it if the answer is true. */
    watchArrivals(onArrival: (data: unknown) => boolean): Unsubscribe;
    /** Includes the tap that started the app. */
    watchTaps(onTap: (data: unknown) => void): Unsubscribe;
    /** For a browser, which gets no pushes: news from its socket, shown only while its tab is hidden. */
    showIfHidden(notice: Notice): void;
    dismiss(link: string): void;
    setBadge(count: number): void;
    /** Clears what is shown and gives up the token, so that nothing arrives even if the server was not told. */
    leave(): void;
}

// Expo Go has another app's token, and on Android it throws when asked for one.
const hasRemotePush = (): boolean => !isRunningInExpoGo();

/** Android 13 asks for no permission until a channel exists. */
async function makeChannel(): Promise<void> {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
        name: notifications.channel,
        importance: Notifications.AndroidImportance.HIGH
    });
}

export const push: PushPlatform = {
    permission: () => Notifications.getPermissionsAsync(),
    async askPermission() {
        await makeChannel();
        return Notifications.requestPermissionsAsync();
    },
    async registration() {
        if (!hasRemotePush()) return null;
        await makeChannel();
        const { data } = await Notifications.getDevicePushTokenAsync();
        return { token: String(data), platform: Platform.OS === 'ios' ? 'ios' : 'android' };
    },
    watchToken(onToken) {
        if (!hasRemotePush()) return noop;
        const subscription = Notifications.addPushTokenListener(({ data }) => onToken(String(data)));
        return () => subscription.remove();
    },
    watchArrivals(onArrival) {
        Notifications.setNotificationHandler({
            async handleNotification({ request }) {
                const show = onArrival(request.content.data);
                return { shouldShowBanner: show, shouldShowList: show, shouldPlaySound: show, shouldSetBadge: false };
            }
        });
        return () => Notifications.setNotificationHandler(null);
    },
    watchTaps(onTap) {
        function take(response: Notifications.NotificationResponse | null): void {
            if (!response) return;
            Notifications.clearLastNotificationResponse();
            onTap(response.notification.request.content.data);
        }
        const subscription = Notifications.addNotificationResponseReceivedListener(take);
        take(Notifications.getLastNotificationResponse());
        return () => subscription.remove();
    },
    showIfHidden: noop,
    // The server names each notification by its link.
    dismiss: (link) => void Notifications.dismissNotificationAsync(link).catch(noop),
    setBadge: (count) => void Notifications.setBadgeCountAsync(count).catch(noop),
    leave() {
        void Notifications.dismissAllNotificationsAsync().catch(noop);
        push.setBadge(0);
        if (hasRemotePush()) void Notifications.unregisterForNotificationsAsync().catch(noop);
    }
};
