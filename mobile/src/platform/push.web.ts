import type { PushData } from '@contract/push.contract';
import attempt from 'lodash/attempt';
import noop from 'lodash/noop';

import type { NotificationPermission, PushPlatform } from './push';

const shown = new Map<string, Notification>();
const tapHandlers = new Set<(data: unknown) => void>();

/** Safari on an iPhone has no `Notification`. */
function permission(): NotificationPermission {
    const state = globalThis.Notification?.permission;
    return { granted: state === 'granted', canAskAgain: state === 'default' };
}

export const push: PushPlatform = {
    permission: async () => permission(),
    async askPermission() {
        await globalThis.Notification?.requestPermission();
        return permission();
    },
    registration: async () => null,
    watchToken: () => noop,
    watchArrivals: () => noop,
    watchTaps(onTap) {
        tapHandlers.add(onTap);
        return () => void tapHandlers.delete(onTap);
    },
    showIfHidden({ title, body, link }) {
        if (!document.hidden || !permission().granted) return;
        // Closed first, since one that only replaces another makes no sound.
        push.dismiss(link);
        // Chrome on Android refuses notifications from a page.
        const notification = attempt(
            () => new Notification(title, { body, tag: link, data: { link } satisfies PushData })
        );
        if (notification instanceof Error) return;
        shown.set(link, notification);
        notification.onclick = () => {
            window.focus();
            push.dismiss(link);
            tapHandlers.forEach((onTap) => onTap(notification.data));
        };
    },
    dismiss(link) {
        shown.get(link)?.close();
        shown.delete(link);
    },
    setBadge: (count) => void navigator.setAppBadge?.(count).catch(noop),
    leave() {
        shown.forEach((_, link) => push.dismiss(link));
        push.setBadge(0);
    }
};
