import { gaxios, JWT } from 'google-auth-library';
import { z } from 'zod';

import { ANDROID_CHANNEL_ID, type PushData } from '../../../contract/push.contract';
import type { ServiceAccount } from '../../config/push.settings';
import type { Settings } from '../../config/settings';
import { type OutgoingPush, type PushSender, SEND_TIMEOUT_MS, type SendOutcome } from './pushSender';

const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const QUOTA_WAIT_SECONDS = 60;

const failureSchema = z.object({
    error: z.object({
        message: z.string(),
        details: z.array(z.object({ errorCode: z.string().optional() })).default([])
    })
});

/** A data message, in the fields that expo-notifications draws a notification from. */
function messageOf({ token, title, body, link, badge, expiresAt }: OutgoingPush): object {
    const secondsLeft = Math.max(0, Math.floor((Date.parse(expiresAt) - Date.now()) / 1000));
    return {
        token,
        android: { priority: 'high', ttl: `${secondsLeft}s` },
        data: {
            title,
            message: body,
            body: JSON.stringify({ link } satisfies PushData),
            channelId: ANDROID_CHANNEL_ID,
            tag: link,
            ...(badge !== null && { badge: String(badge) })
        }
    };
}

function outcomeOf(failure: Error): SendOutcome {
    const response = failure instanceof gaxios.GaxiosError ? failure.response : undefined;
    const { message = failure.message, details = [] } = failureSchema.safeParse(response?.data).data?.error ?? {};
    const code = details.find(({ errorCode }) => errorCode)?.errorCode;
    if (code === 'UNREGISTERED' || code === 'SENDER_ID_MISMATCH') return { result: 'dead_token' };
    if (code === 'INVALID_ARGUMENT') {
        return /registration token/i.test(message) ? { result: 'dead_token' } : { result: 'refused', reason: message };
    }
    const asked = Number(response?.headers.get('Retry-After')) || 0;
    const notBeforeSeconds = Math.max(asked, response?.status === 429 ? QUOTA_WAIT_SECONDS : 0);
    return { result: 'try_later', reason: message, notBeforeSeconds };
}

function signIn({ client_email, private_key, token_uri }: ServiceAccount): JWT {
    const transporterOptions = { timeout: SEND_TIMEOUT_MS };
    const client = new JWT({ email: client_email, key: private_key, scopes: [SCOPE], transporterOptions });
    // The library overlooks the token address in the key file.
    client.transporter.interceptors.request.add({
        resolved: async (request) =>
            request.url.pathname === '/token' ? { ...request, url: new URL(token_uri) } : request
    });
    return client;
}

/** Firebase Cloud Messaging's HTTP v1 API, or nothing without its key. */
export function openFcm({ FCM_KEY_FILE: account, FCM_URL }: Settings): PushSender | undefined {
    if (!account) return undefined;
    const client = signIn(account);
    const url = new URL(`/v1/projects/${account.project_id}/messages:send`, FCM_URL);
    return {
        send: (push) =>
            client
                .request({ url, method: 'POST', data: { message: messageOf(push) } })
                .then((): SendOutcome => ({ result: 'sent' }), outcomeOf)
    };
}
