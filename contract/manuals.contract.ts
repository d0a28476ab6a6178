import { z } from 'zod';

import { catalogueId, catalogueIdParams, collectionOf, text, timestamp } from './common.contract';
import { defineEndpoint } from './endpoint';
import { namedRefSchema, partSummarySchema } from './parts.contract';

export const MANUAL_TYPES = ['service', 'parts', 'user'] as const;
export type ManualType = (typeof MANUAL_TYPES)[number];

export const MANUALS_PER_PAGE = 20;
export const MAX_MANUAL_QUERY_LENGTH = 100;
export const MAX_REVISION_IDS = 100;
export const MAX_FOLLOWED_PAGES = 100;

/** A file is checked block by block, so that a phone never holds all of it in memory. */
export const CHECKSUM_BLOCK_BYTES = 1024 * 1024;

export const manualSchema = z
    .object({
        id: catalogueId,
        title: z.string(),
        type: z.enum(MANUAL_TYPES),
        manufacturerId: catalogueId,
        manufacturer: namedRefSchema,
        modelIds: z.array(catalogueId),
        models: z.array(namedRefSchema.extend({ code: z.string().nullish() })),
        fileUrl: z.string().describe('Answers Range requests. Each revision has its own, whose content never changes'),
        coverUrl: z.string(),
        pages: z.int(),
        sizeBytes: z.int(),
        sha256: z.string(),
        hasText: z.boolean().describe('False for a scan, until its text has been recognised'),
        contentVersion: z.int().optional().describe('Changes whenever its text, links or drawings are read again'),
        createdAt: timestamp,
        updatedAt: timestamp.describe('When the file last changed')
    })
    .meta({ id: 'Manual' });
export type Manual = z.infer<typeof manualSchema>;

export const manualLinkSchema = z
    .object({
        key: z.string().describe('The printed number, in lower case and without punctuation'),
        pages: z.array(z.int()),
        parts: z.array(
            z.object({
                part: partSummarySchema,
                replaces: z.string().nullable().describe('The printed number, when this part is its successor')
            })
        )
    })
    .meta({ id: 'ManualLink' });
export type ManualLink = z.infer<typeof manualLinkSchema>;

export const manualMentionSchema = z.object({
    manual: manualSchema,
    pages: z.array(z.int()),
    printedNumber: z.string().describe("The part's number, or the old one, that the first of those pages uses"),
    printedNumbers: z.array(z.string()).optional().describe('The same for each of the pages')
});
export type ManualMention = z.infer<typeof manualMentionSchema>;

export const manualPageHitSchema = z.object({
    manual: manualSchema,
    page: z.int(),
    snippet: z.string(),
    match: z.string().describe('The matching word as the page prints it'),
    matchIndex: z.int().describe('How many times the page prints that word before the one quoted')
});
export type ManualPageHit = z.infer<typeof manualPageHitSchema>;

const manualFilter = {
    type: z.enum(MANUAL_TYPES).optional(),
    manufacturerId: catalogueId.optional(),
    page: z.coerce.number<number | string>().int().min(1).max(10_000).default(1)
};

export const listManuals = defineEndpoint({
    method: 'get',
    path: '/manuals',
    summary: 'The library, searched by manufacturer, model or title',
    access: 'public',
    query: z.object({
        q: text(MAX_MANUAL_QUERY_LENGTH).default(''),
        sort: z.enum(['name', 'newest']).default('name'),
        ...manualFilter
    }),
    response: collectionOf(manualSchema)
});

export const searchManualPages = defineEndpoint({
    method: 'get',
    path: '/manual-pages',
    summary: 'Searches the text inside manuals, the best page first',
    access: 'public',
    query: z.object({ q: text(MAX_MANUAL_QUERY_LENGTH).min(2, 'Type at least 2 characters'), ...manualFilter }),
    response: collectionOf(manualPageHitSchema)
});

export const listManualRevisions = defineEndpoint({
    method: 'get',
    path: '/manual-revisions',
    summary: 'The current record of each manual named; withdrawn ones are left out',
    access: 'public',
    query: z.object({
        ids: z
            .string()
            .describe('Separated by commas')
            .transform((ids) => ids.split(','))
            .pipe(z.array(catalogueId).max(MAX_REVISION_IDS))
    }),
    response: collectionOf(manualSchema)
});

export const getManual = defineEndpoint({
    method: 'get',
    path: '/manuals/:id',
    summary: 'One manual',
    access: 'public',
    params: catalogueIdParams,
    response: manualSchema
});

const revisionHash = z.string().regex(/^[0-9a-f]{64}$/, "Give a revision's sha256");

export const getManualPageMoves = defineEndpoint({
    method: 'get',
    path: '/manuals/:id/page-moves',
    summary: 'Where pages of one revision are in another, for bookmarks and links',
    access: 'public',
    params: catalogueIdParams,
    query: z.object({
        from: revisionHash,
        to: revisionHash,
        pages: z
            .string()
            .describe('Separated by commas')
            .transform((pages) => pages.split(',').map(Number))
            .pipe(z.array(z.int().min(1)).max(MAX_FOLLOWED_PAGES))
    }),
    response: z.object({ pages: z.array(z.int().nullable()).describe('Null for a page that could not be found') })
});

export const getManualLinks = defineEndpoint({
    method: 'get',
    path: '/manuals/:id/links',
    summary: 'The catalogue numbers that a manual prints, with their pages, parts and stock',
    access: 'public',
    params: catalogueIdParams,
    response: z.object({ sha256: z.string(), items: z.array(manualLinkSchema) })
});

export const getManualText = defineEndpoint({
    method: 'get',
    path: '/manuals/:id/text',
    summary: 'The text of every page, for searching offline',
    access: 'public',
    params: catalogueIdParams,
    response: z.object({ sha256: z.string(), pages: z.array(z.string()) })
});

export const getManualChecksums = defineEndpoint({
    method: 'get',
    path: '/manuals/:id/checksums',
    summary: 'The SHA-256 of each mebibyte of the file, for verifying a download',
    access: 'public',
    params: catalogueIdParams,
    response: z.object({ sha256: z.string(), blocks: z.array(z.string()) })
});
