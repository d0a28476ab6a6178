import { z } from 'zod';

import { catalogueId, timestamp } from './common.contract';

export const SECTORS = ['catering', 'refrigeration', 'laundry', 'coffee', 'bakery'] as const;
export type Sector = (typeof SECTORS)[number];

export const STOCK_STATES = ['in_stock', 'low', 'out_of_stock', 'on_order'] as const;
export type StockState = (typeof STOCK_STATES)[number];

export const stockSchema = z
    .object({
        quantity: z.int(),
        state: z.enum(STOCK_STATES),
        expectedDate: z.iso.date().nullable(),
        updatedAt: timestamp.nullable().describe('When the supplier last confirmed the figure; null if it never has')
    })
    .meta({ id: 'Stock' });
export type Stock = z.infer<typeof stockSchema>;

const STOCK_FRESH_MS = 15 * 60_000;

export function isStockStale({ updatedAt }: Stock, now: number): boolean {
    return updatedAt !== null && now - Date.parse(updatedAt) > STOCK_FRESH_MS;
}

export const namedRefSchema = z.object({ id: catalogueId, name: z.string() });
export type NamedRef = z.infer<typeof namedRefSchema>;

/** A part as every collection shows it. */
export const partSummarySchema = z
    .object({
        id: catalogueId,
        partNumber: z.string(),
        name: z.string(),
        category: z.string(),
        manufacturer: namedRefSchema,
        thumbnailUrl: z.string().nullable(),
        spinSetId: catalogueId.nullable(),
        active: z.boolean(),
        stock: stockSchema
    })
    .meta({ id: 'PartSummary' });
export type PartSummary = z.infer<typeof partSummarySchema>;
