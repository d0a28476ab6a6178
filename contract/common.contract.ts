import { z } from 'zod';

import { defineEndpoint } from './endpoint';

/** Catalogue rows are numbered by the database; records that people make have UUIDs, so that a device can mint them. */
export const catalogueId = z.string().regex(/^[1-9]\d{0,17}$/, 'Not a catalogue id');
export const recordId = z.uuid();
export const catalogueIdParams = z.object({ id: catalogueId });
export const recordIdParams = z.object({ id: recordId });

export const timestamp = z.iso.datetime({ offset: true });

/** Trimmed text that PostgreSQL can store. */
export function text(maxLength: number): z.ZodString {
    return z
        .string()
        .trim()
        .max(maxLength, `Use ${maxLength} characters or fewer`)
        .refine((value) => !value.includes('\0'), 'Remove the null character');
}

export interface Collection<Item> {
    items: Item[];
    /** The value to send as `page=` for more, or null at the end. */
    nextPage: number | string | null;
}

const nextPage = z.union([z.number(), z.string()]).nullable();

export function collectionOf<Item extends z.ZodType>(
    item: Item
): z.ZodObject<{ items: z.ZodArray<Item>; nextPage: typeof nextPage }> {
    return z.object({ items: z.array(item), nextPage });
}

export const problemSchema = z
    .object({
        code: z.string(),
        message: z.string(),
        fields: z.record(z.string(), z.string()).optional(),
        traceId: z.string()
    })
    .meta({ id: 'Problem' });
export type Problem = z.infer<typeof problemSchema>;

export const IDEMPOTENCY_HEADER = 'Idempotency-Key';

/** The error code for a repeat that comes too late to be given the first answer. The write did happen. */
export const ALREADY_APPLIED = 'already_applied';

export const withdrawWrite = defineEndpoint({
    method: 'post',
    path: '/withdrawals',
    summary: 'Call back a write that may be on its way. Unless it has already arrived, it will be refused when it does',
    access: 'account',
    body: z.object({ key: text(200).min(1).describe("The write's Idempotency-Key, or a chat message's id") }),
    response: z.object({ hadArrived: z.boolean() })
});

export const getHealth = defineEndpoint({
    method: 'get',
    path: '/health',
    summary: 'Answers 204 when the database does, and this node has caught up with the catalogue',
    access: 'public'
});
