import compact from 'lodash/compact';

import { PUSH_PLATFORMS } from '../../contract/push.contract';
import { openApns } from '../services/push/apns.sender';
import { openFcm } from '../services/push/fcm.sender';
import { dropExpiredPushes, sendDuePushes } from '../services/push/outbox.service';
import type { Job } from './job';

const SERVICES = {
    android: { open: openFcm, offNotice: 'Android (set FCM_KEY_FILE)' },
    ios: { open: openApns, offNotice: 'iOS (set APNS_KEY_FILE, APNS_KEY_ID, APNS_TEAM_ID and APNS_BUNDLE_ID)' }
};

const sendPushes: Job = {
    name: 'send-pushes',
    everyMs: 5_000,
    wakeOn: 'push_enqueued',
    start(runtime) {
        const services = PUSH_PLATFORMS.map((platform) => ({
            platform,
            sender: SERVICES[platform].open(runtime.settings)
        }));
        const off = services.filter(({ sender }) => !sender).map(({ platform }) => SERVICES[platform].offNotice);
        if (off.length > 0) runtime.logger.warn(`Push is off for ${off.join(' and ')}`);

        const working = compact(services.map(({ platform, sender }) => sender && { platform, sender }));
        return {
            async run(stopping) {
                await Promise.all(
                    working.map(({ platform, sender }) => sendDuePushes(runtime, platform, sender, stopping))
                );
            },
            async close() {
                await Promise.all(working.map(({ sender }) => sender.close?.()));
            }
        };
    }
};

const expirePushes: Job = {
    name: 'expire-pushes',
    everyMs: 60 * 60_000,
    start: ({ database }) => ({ run: () => dropExpiredPushes(database.system) })
};

export const pushJobs: Job[] = [sendPushes, expirePushes];
