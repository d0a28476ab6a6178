import { generateKeyPairSync, randomUUID, verify } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import express from 'express';
import { z } from 'zod';

// Written from firebase.google.com/docs/reference/fcm/rest/v1/ErrorCode and /docs/cloud-messaging/error-codes.

const FAILURES = {
    INVALID_ARGUMENT: [400, 'INVALID_ARGUMENT', 'The registration token is not a valid FCM registration token'],
    SENDER_ID_MISMATCH: [403, 'PERMISSION_DENIED', 'SenderId mismatch'],
    UNREGISTERED: [404, 'NOT_FOUND', 'Requested entity was not found.'],
    QUOTA_EXCEEDED: [429, 'RESOURCE_EXHAUSTED', 'Quota exceeded.'],
    UNAVAILABLE: [503, 'UNAVAILABLE', 'The service is currently unavailable.']
} as const;

const MAX_DATA_BYTES = 4096;
const dataKey = z.string().refine((key) => !/^(from$|message_type$|gcm|google)/.test(key));
const sendSchema = z.strictObject({
    message: z.strictObject({
        token: z.string(),
        android: z.strictObject({ priority: z.enum(['normal', 'high']), ttl: z.string().regex(/^\d+s$/) }),
        data: z.record(dataKey, z.string()).refine((data) => Buffer.byteLength(JSON.stringify(data)) <= MAX_DATA_BYTES)
    })
});
export type FcmMessage = z.infer<typeof sendSchema>['message'];

/** Google's token endpoint and FCM HTTP v1, on loopback. */
export async function startFakeFcm() {
    const keys = generateKeyPairSync('rsa', { modulusLength: 2048 });
    const accessToken = randomUUID();
    const received: FcmMessage[] = [];
    /** What to answer for a device token, until it is taken out again. */
    const failing = new Map<string, { code: keyof typeof FAILURES; retryAfter?: number }>();
    const app = express();

    app.post('/token', express.urlencoded(), ({ body }, response) => {
        const [header, claims, signature] = String(body.assertion).split('.');
        const isValid =
            body.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
            verify('sha256', Buffer.from(`${header}.${claims}`), keys.publicKey, Buffer.from(signature, 'base64url')) &&
            JSON.parse(Buffer.from(claims, 'base64url').toString()).scope.endsWith('/auth/firebase.messaging');
        if (isValid) response.json({ access_token: accessToken, token_type: 'Bearer', expires_in: 3600 });
        else response.status(400).json({ error: 'invalid_grant', error_description: 'Invalid JWT Signature.' });
    });

    app.post('/v1/projects/spares-test/messages\\:send', express.json(), (request, response) => {
        const refuse = (code: number, status: string, message: string, details: object[] = []) =>
            void response.status(code).json({ error: { code, status, message, details } });
        if (request.get('Authorization') !== `Bearer ${accessToken}`) {
            return refuse(401, 'UNAUTHENTICATED', 'Request had invalid authentication credentials.');
        }
        const { data, error } = sendSchema.safeParse(request.body);
        if (!data) {
            const detail = { '@type': 'type.googleapis.com/google.rpc.BadRequest' };
            return refuse(400, 'INVALID_ARGUMENT', error.message, [detail]);
        }
        const failure = failing.get(data.message.token);
        if (failure) {
            if (failure.retryAfter) response.set('Retry-After', String(failure.retryAfter));
            const [code, status, message] = FAILURES[failure.code];
            const detail = { '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode: failure.code };
            return refuse(code, status, message, [detail]);
        }
        received.push(data.message);
        response.json({ name: `projects/spares-test/messages/${received.length}` });
    });

    const server = app.listen(0, '127.0.0.1');
    await once(server, 'listening');
    const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    return {
        url,
        serviceAccount: {
            type: 'service_account',
            project_id: 'spares-test',
            client_email: 'push@spares-test.example',
            private_key: keys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
            token_uri: `${url}/token`
        },
        failing,
        sentTo: (token: string) => received.filter((message) => message.token === token),
        async close() {
            server.closeAllConnections();
            await once(server.close(), 'close');
        }
    };
}
