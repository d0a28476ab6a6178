import { Notification, Provider, type ResponseFailure } from '@parse/node-apn';

import type { PushData } from '../../../contract/push.contract';
import type { Settings } from '../../config/settings';
import { type OutgoingPush, type PushSender, SEND_TIMEOUT_MS, type SendOutcome } from './pushSender';

const DEAD_TOKEN_REASONS = ['Unregistered', 'ExpiredToken', 'BadDeviceToken', 'DeviceTokenNotForTopic'];

function notificationOf({ title, body, link, badge, expiresAt }: OutgoingPush, topic: string): Notification {
    return new Notification({
        topic,
        pushType: 'alert',
        collapseId: link,
        expiry: Math.floor(Date.parse(expiresAt) / 1000),
        alert: { title, body },
        sound: 'default',
        badge: badge ?? undefined,
        // expo-notifications reads custom data only from a top-level `body`.
        payload: { body: { link } satisfies PushData }
    });
}

function outcomeOf({ status, response, error }: ResponseFailure): SendOutcome {
    const reason = response?.reason ?? String(error?.message);
    if (DEAD_TOKEN_REASONS.includes(reason)) return { result: 'dead_token' };
    const isOurFault = (status === 400 || status === 413) && reason !== 'IdleTimeout';
    return { result: isOurFault ? 'refused' : 'try_later', reason };
}

/** The Apple Push Notification service, or nothing unless all four of its settings are given. */
export function openApns(settings: Settings): PushSender | undefined {
    const { APNS_KEY_FILE: key, APNS_KEY_ID: keyId, APNS_TEAM_ID: teamId, APNS_BUNDLE_ID: topic } = settings;
    if (!key || !keyId || !teamId || !topic) return undefined;
    const { hostname, port } = new URL(settings.APNS_URL);
    const provider = new Provider({
        token: { key, keyId, teamId },
        address: hostname,
        port: Number(port || 443),
        ca: settings.APNS_CA_FILE ? [settings.APNS_CA_FILE] : [],
        requestTimeout: SEND_TIMEOUT_MS,
        // The library would retry at once. The outbox backs off.
        connectionRetryLimit: 0
    });
    return {
        async send(push) {
            const { failed } = await provider.send(notificationOf(push, topic), push.token);
            return failed[0] ? outcomeOf(failed[0]) : { result: 'sent' };
        },
        close: () => provider.shutdown()
    };
}
