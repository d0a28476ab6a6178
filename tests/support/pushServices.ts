import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { PushPlatform } from '../../contract/push.contract';
import { startFakeApns } from './fakeApns';
import { startFakeFcm } from './fakeFcm';
import type { TestAccount } from './testServer';

/** Both fakes, and the settings that point a server at them. */
export async function startPushServices() {
    const [fcm, apns] = await Promise.all([startFakeFcm(), startFakeApns()]);
    const folder = mkdtempSync(path.join(tmpdir(), 'spares-push-'));

    function fileOf(name: string, content: string | Buffer) {
        writeFileSync(path.join(folder, name), content);
        return path.join(folder, name);
    }

    return {
        fcm,
        apns,
        environment: {
            FCM_URL: fcm.url,
            FCM_KEY_FILE: fileOf('fcm.json', JSON.stringify(fcm.serviceAccount)),
            APNS_URL: apns.url,
            APNS_CA_FILE: fileOf('apns.crt', apns.certificate),
            APNS_KEY_FILE: fileOf('apns.p8', apns.key),
            APNS_KEY_ID: apns.keyId,
            APNS_TEAM_ID: apns.teamId,
            APNS_BUNDLE_ID: apns.bundleId
        },
        async close() {
            await Promise.all([fcm.close(), apns.close()]);
            rmSync(folder, { recursive: true });
        }
    };
}

export type PushServices = Awaited<ReturnType<typeof startPushServices>>;

/** Gives the device token. A session has one phone. */
export async function registerPhone(
    { api }: Pick<TestAccount, 'api'>,
    platform: PushPlatform = 'android',
    token = randomBytes(32).toString('hex')
) {
    await api.post('/devices').send({ token, platform }).expect(204);
    return token;
}
