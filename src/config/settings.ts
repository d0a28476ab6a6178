import path from 'node:path';

import pickBy from 'lodash/pickBy';
import { z } from 'zod';

import { UsageError } from '../errors';
import { chatSettings } from './chat.settings';
import { consoleSettings } from './console.settings';
import { pushSettings } from './push.settings';
import { supplierSettings } from './supplier.settings';

const settingsSchema = z.object({
    PORT: z.coerce.number().int().min(0).max(65535).default(4000),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z
        .string()
        .default('data')
        .transform((folder) => path.resolve(folder)),
    CATALOGUE_DIR: z.string().optional(),
    DATABASE_URL: z.string().optional(),
    RATE_LIMIT_FACTOR: z.coerce.number().positive().default(1),
    TRUSTED_PROXIES: z.coerce.number().int().min(0).default(0),
    // Whether this node reads manuals for scanned text and drawings.
    RECOGNITION: z.stringbool().default(true),
    STALLED_SECONDS: z.coerce.number().positive().default(60),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    METRICS_TOKEN: z.string().optional(),
    IMPORT_TIMEOUT_SECONDS: z.coerce.number().int().min(1).max(86_400).default(60),
    // The web app was built with it; the server only lets that page reach it.
    EXPO_PUBLIC_SENTRY_DSN: z.url().optional(),
    ...chatSettings,
    ...consoleSettings,
    ...pushSettings,
    ...supplierSettings
});

export type Settings = z.output<typeof settingsSchema>;

/** An empty variable counts as unset. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
    const parsed = settingsSchema.safeParse(pickBy(environment));
    if (!parsed.success) throw new UsageError(`A setting is wrong:\n${z.prettifyError(parsed.error)}`);
    return parsed.data;
}
