import { z } from 'zod';

import { defineEndpoint } from './endpoint';

export const PUSH_PLATFORMS = ['android', 'ios'] as const;
export type PushPlatform = (typeof PUSH_PLATFORMS)[number];

export const ANDROID_CHANNEL_ID = 'messages';

/** What a push carries for the app: the path that a tap opens, such as `chat`. */
export const pushDataSchema = z.object({ link: z.string().regex(/^[\w-]+(\/[\w-]+)*$/) });
export type PushData = z.infer<typeof pushDataSchema>;

export const registerDevice = defineEndpoint({
    method: 'post',
    path: '/devices',
    summary: "Send this account's pushes to a phone, until this session ends",
    access: 'account',
    body: z.object({
        token: z.string().regex(/^[\w:-]{16,1024}$/, 'Give the native FCM or APNs device token'),
        platform: z.enum(PUSH_PLATFORMS)
    })
});
export type DeviceRegistration = z.infer<typeof registerDevice.body>;
