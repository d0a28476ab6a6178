import { generateKeyPairSync, randomUUID, verify } from 'node:crypto';
import { once } from 'node:events';
import { createSecureServer, type Http2ServerRequest, type Http2Session, type IncomingHttpHeaders } from 'node:http2';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import forge from 'node-forge';

// Written from developer.apple.com/documentation/usernotifications/handling-notification-responses-from-apns.

const STATUS_BY_REASON = {
    BadCollapseId: 400,
    BadDeviceToken: 400,
    InvalidPushType: 400,
    TopicDisallowed: 400,
    InvalidProviderToken: 403,
    BadPath: 404,
    Unregistered: 410,
    PayloadTooLarge: 413,
    TooManyRequests: 429,
    ServiceUnavailable: 503
};
type Reason = keyof typeof STATUS_BY_REASON;

const APP = { keyId: 'KEY1234567', teamId: 'TEAM123456', bundleId: 'example.spares' };

export interface ApnsPush {
    token: string;
    headers: IncomingHttpHeaders;
    payload: { aps: { alert: { title: string; body: string }; badge?: number }; body?: unknown };
}

function loopbackCertificate() {
    const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
    const key = privateKey.export({ type: 'pkcs1', format: 'pem' });
    const signer = forge.pki.privateKeyFromPem(key);
    const certificate = forge.pki.createCertificate();
    const name = [{ name: 'commonName', value: 'Fake APNs' }];
    certificate.publicKey = forge.pki.setRsaPublicKey(signer.n, signer.e);
    certificate.serialNumber = '01';
    certificate.validity.notAfter = new Date(Date.now() + 86_400_000);
    certificate.setSubject(name);
    certificate.setIssuer(name);
    certificate.setExtensions([{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }]);
    certificate.sign(signer, forge.md.sha256.create());
    return { key, cert: forge.pki.certificateToPem(certificate) as string };
}

/** APNs' HTTP/2 provider API, on loopback. */
export async function startFakeApns() {
    const keys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    const tls = loopbackCertificate();
    const received: ApnsPush[] = [];
    /** What to answer for a device token, until it is taken out again. */
    const failing = new Map<string, Reason>();

    function isSignedByTeam(authorization = '') {
        const [header, claims, signature] = authorization.replace('bearer ', '').split('.');
        if (!signature) return false;
        const read = (part: string) => JSON.parse(Buffer.from(part, 'base64url').toString());
        const key = { key: keys.publicKey, dsaEncoding: 'ieee-p1363' } as const;
        return (
            verify('sha256', Buffer.from(`${header}.${claims}`), key, Buffer.from(signature, 'base64url')) &&
            read(header).kid === APP.keyId &&
            read(claims).iss === APP.teamId
        );
    }

    async function accept(request: Http2ServerRequest): Promise<Reason | undefined> {
        const { headers, url } = request;
        const body = await text(request);
        const token = /^\/3\/device\/(.+)$/.exec(url)?.[1];
        if (!token) return 'BadPath';
        if (!isSignedByTeam(headers.authorization)) return 'InvalidProviderToken';
        if (!/^[0-9a-f]+$/.test(token)) return 'BadDeviceToken';
        if (headers['apns-topic'] !== APP.bundleId) return 'TopicDisallowed';
        if (headers['apns-push-type'] !== 'alert') return 'InvalidPushType';
        if (Buffer.byteLength(String(headers['apns-collapse-id'] ?? '')) > 64) return 'BadCollapseId';
        if (Buffer.byteLength(body) > 4096) return 'PayloadTooLarge';
        if (failing.has(token)) return failing.get(token);
        received.push({ token, headers, payload: JSON.parse(body) });
        return undefined;
    }

    const server = createSecureServer(tls, async (request, response) => {
        const reason = await accept(request);
        response.writeHead(reason ? STATUS_BY_REASON[reason] : 200, { 'apns-id': randomUUID() });
        response.end(reason ? JSON.stringify({ reason }) : '');
    });
    const sessions: Http2Session[] = [];
    server.on('session', (session) => sessions.push(session));
    await once(server.listen(0, '127.0.0.1'), 'listening');

    return {
        ...APP,
        url: `https://127.0.0.1:${(server.address() as AddressInfo).port}`,
        key: keys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
        certificate: tls.cert,
        failing,
        sentTo: (token: string) => received.filter((push) => push.token === token),
        async close() {
            sessions.forEach((session) => session.destroy());
            await new Promise((resolve) => server.close(resolve));
        }
    };
}
