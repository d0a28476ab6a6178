import { z } from 'zod';

import { catalogueId, catalogueIdParams, timestamp } from './common.contract';
import { defineEndpoint } from './endpoint';

export const MIN_SPIN_FRAMES = 24;
export const MAX_SPIN_FRAMES = 72;

export const spinSetSchema = z
    .object({
        id: catalogueId,
        frameCount: z.int(),
        frameUrlPattern: z.string().describe('Put a number from 1 to frameCount in place of {frame}'),
        createdAt: timestamp
    })
    .meta({ id: 'SpinSet' });
export type SpinSet = z.infer<typeof spinSetSchema>;

export function frameUrlsOf({
    frameCount,
    frameUrlPattern
}: Pick<SpinSet, 'frameCount' | 'frameUrlPattern'>): string[] {
    return Array.from({ length: frameCount }, (_, index) => frameUrlPattern.replace('{frame}', String(index + 1)));
}

export const getSpinSet = defineEndpoint({
    method: 'get',
    path: '/spin-sets/:id',
    summary: "The frames of a part's 360° view",
    access: 'public',
    params: catalogueIdParams,
    response: spinSetSchema
});
