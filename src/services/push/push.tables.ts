import type { Generated } from 'kysely';

import type { PushPlatform } from '../../../contract/push.contract';

export interface PushTables {
    devices: { id: Generated<string>; token: string; platform: PushPlatform; userId: string; sessionId: string };
    pushOutbox: {
        id: Generated<string>;
        deviceId: string;
        customerId: string;
        title: string;
        body: string;
        link: string;
        badge: number | null;
        attempts: Generated<number>;
        dueAt: Generated<string>;
        expiresAt: Generated<string>;
    };
}
