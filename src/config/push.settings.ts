import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { z } from 'zod';

/** A setting that names a file, read at start-up so that a wrong one is reported at once. */
function fileSetting<Content>(expected: string, parse: (text: string) => Content): z.ZodType<Content | undefined> {
    return z
        .string()
        .transform((file, context) => {
            try {
                return parse(readFileSync(file, 'utf8'));
            } catch {
                context.addIssue(`${file} cannot be read as ${expected}`);
                return z.NEVER;
            }
        })
        .optional();
}

const serviceAccountSchema = z.object({
    project_id: z.string(),
    client_email: z.string(),
    private_key: z.string(),
    token_uri: z.url()
});
export type ServiceAccount = z.infer<typeof serviceAccountSchema>;

export const pushSettings = {
    FCM_KEY_FILE: fileSetting('a service account key', (text) => serviceAccountSchema.parse(JSON.parse(text))),
    FCM_URL: z.url().default('https://fcm.googleapis.com'),
    APNS_KEY_FILE: fileSetting('a .p8 key', (text) => createPrivateKey(text).export({ type: 'pkcs8', format: 'pem' })),
    APNS_KEY_ID: z.string().optional(),
    APNS_TEAM_ID: z.string().optional(),
    APNS_BUNDLE_ID: z.string().optional(),
    APNS_URL: z.url().default('https://api.push.apple.com'),
    APNS_CA_FILE: fileSetting('a certificate', String)
};
