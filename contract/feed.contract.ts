import { z } from 'zod';

import { catalogueId, timestamp } from './common.contract';
import { defineEndpoint } from './endpoint';
import { manualSchema } from './manuals.contract';
import { SECTORS } from './parts.contract';

export const MAX_CHOSEN_MAKERS = 500;

// Rows are arrays, and their ids numbers, so that a page is small and SQLite can read it with no work in JavaScript.
const id = z.int();
const optionalText = z.string().nullable();
const epochMs = z.int();

const makerRow = z
    .tuple([id, z.string(), z.enum(SECTORS), optionalText, z.int(), z.int()])
    .describe('id, name, sector, logoUrl, modelCount, manualCount');

const modelRow = z
    .tuple([id, id, z.string(), optionalText, optionalText, z.int(), z.int()])
    .describe('id, manufacturerId, name, code, equipmentType, partCount, manualCount');

const partRow = z
    .tuple([
        id,
        id,
        z.string(),
        z.string(),
        z.string(),
        z.string(),
        z.array(z.string()),
        z.array(z.string()),
        id.nullable(),
        z.boolean(),
        z.array(z.string()),
        z.array(id),
        z.record(catalogueId, z.string()).nullable(),
        optionalText
    ])
    .describe(
        'id, manufacturerId, partNumber, name, description, category, barcodes, imageUrls, spinSetId, active, ' +
            'the old numbers that it replaces, the ids of all the models that it fits, fitment notes by model id, stockCode'
    );

const stockRow = z
    .tuple([id, z.int(), z.iso.date().nullable(), epochMs.nullable()])
    .describe('partId, quantity, expectedDate, updatedAt in milliseconds (null if the supplier never gave a figure)');

const synonymRow = z.tuple([id, z.array(z.string())]).describe('id, words or phrases that mean the same');

const confirmationSchema = z.object({
    at: epochMs,
    steps: z
        .array(z.int())
        .describe('The first and last part id of each range in turn, each as its distance from the id before')
});
export type StockConfirmation = z.infer<typeof confirmationSchema>;

const feedRowsSchema = z.object({
    makers: z.array(makerRow),
    synonyms: z.array(synonymRow),
    models: z.array(modelRow),
    manuals: z.array(manualSchema.omit({ manufacturer: true, models: true })),
    parts: z.array(partRow)
});
export type FeedKind = keyof z.infer<typeof feedRowsSchema>;

/** In the order in which a full pass sends them. */
export const FEED_KINDS = feedRowsSchema.keyof().options;

/**
 * A row is a record's whole present state, so applying a page twice does no harm. Until `more` is false, a row may
 * name a maker or model that is still to come, or has gone.
 */
const feedPageSchema = feedRowsSchema.extend({
    cursor: z.string().describe('Store it in the same transaction as the rows, and send it for the next page'),
    more: z.boolean().describe('False when the copy now equals the catalogue as it was at `asOf`'),
    afresh: z
        .boolean()
        .describe(
            'This page begins a full pass. When `more` is next false, drop whatever the feed sent before this page ' +
                'and has not sent since'
        ),
    progress: z.number().nullable().describe('How far a full pass has come, from 0 to 1; null after it'),
    asOf: timestamp,
    stock: z.array(stockRow).describe('For every part in this page, and for any other whose figure changed'),
    deleted: z.record(z.enum(FEED_KINDS), z.array(id)),
    outside: z
        .array(id)
        .describe("Changed parts that are not the chosen makers', so the feed does not keep them fresh"),
    confirmed: z
        .array(confirmationSchema)
        .describe(
            'Unchanged figures that the supplier confirmed again. Apply it last, and only to parts that the feed ' +
                'keeps fresh and whose `updatedAt` is earlier and not null'
        )
});
export type FeedPage = z.infer<typeof feedPageSchema>;

export type ConfirmedRange = [firstPartId: number, lastPartId: number, at: number];

export function confirmedRanges(confirmed: StockConfirmation[]): ConfirmedRange[] {
    const ranges: ConfirmedRange[] = [];
    for (const { at, steps } of confirmed) {
        let last = 0;
        for (let place = 0; place < steps.length; place += 2) {
            const first = last + (steps[place] ?? 0);
            last = first + (steps[place + 1] ?? 0);
            ranges.push([first, last, at]);
        }
    }
    return ranges;
}

const makers = z
    .string()
    .describe(
        'Manufacturer ids, separated by commas. Only the parts that they make, or that fit their models, are sent. ' +
            'Makers, models, manuals and synonyms are always sent whole'
    )
    .transform((ids) => ids.split(','))
    .pipe(z.array(catalogueId).max(MAX_CHOSEN_MAKERS, `Choose ${MAX_CHOSEN_MAKERS} manufacturers or fewer`))
    .optional();

export const getFeedPage = defineEndpoint({
    method: 'get',
    path: '/catalogue/feed',
    summary: 'The next page of the catalogue, or of the changes to it, for keeping a copy',
    access: 'account',
    query: z.object({
        cursor: z
            .string()
            .max(500)
            .optional()
            .describe('A full pass begins if it is missing, too old, from before a restore or for other makers'),
        makers
    }),
    response: feedPageSchema
});

export const getCatalogueSize = defineEndpoint({
    method: 'get',
    path: '/catalogue/size',
    summary: 'About how large a first copy would be',
    access: 'account',
    query: z.object({ makers }),
    response: z.object({
        parts: z.int(),
        sentBytes: z.int().describe('Compressed, as it travels'),
        storedBytes: z.int().describe('On the device, with its indexes')
    })
});
export type CatalogueSize = z.infer<typeof getCatalogueSize.response>;
