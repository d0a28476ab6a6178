import { z } from 'zod';

import { text } from './common.contract';
import { defineEndpoint } from './endpoint';

export const MISS_KINDS = ['code', 'search', 'plate'] as const;
export const MAX_MISS_LENGTH = 200;
export const MAX_MISSES_PER_REPORT = 50;

const missSchema = z.object({ kind: z.enum(MISS_KINDS), text: text(MAX_MISS_LENGTH).min(1, 'Say what was sought') });
export type Miss = z.infer<typeof missSchema>;

export const reportMisses = defineEndpoint({
    method: 'post',
    path: '/misses',
    summary: "Counts searches, codes and plates that found nothing in a device's copy. No account or address is kept",
    access: 'public',
    body: z.object({ items: z.array(missSchema).max(MAX_MISSES_PER_REPORT) })
});
