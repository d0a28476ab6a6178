import { pushDataSchema } from '@contract/push.contract';

import { type Notice, push } from '../platform/push';
import { currentSession } from '../stores/session.store';

const linksOnScreen: string[] = [];

/** The path that a push opens. Anything that is not a plain path inside the app is ignored. */
export function linkIn(data: unknown): string | undefined {
    return pushDataSchema.safeParse(data).data?.link;
}

/** Until the returned function is called, news of this link shows no banner. */
export function markOnScreen(link: string): () => void {
    linksOnScreen.push(link);
    push.dismiss(link);
    return () => void linksOnScreen.splice(linksOnScreen.indexOf(link), 1);
}

const wantsNotifications = (): boolean => currentSession()?.user.pushEnabled ?? false;

export function deservesBanner(link: string): boolean {
    return wantsNotifications() && !linksOnScreen.includes(link);
}

/** A phone is told by a push, so there this does nothing. */
export function notifyHiddenTab(notice: Notice): void {
    if (wantsNotifications()) push.showIfHidden(notice);
}

export const setAppBadge = push.setBadge;
