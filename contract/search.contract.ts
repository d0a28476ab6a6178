import { z } from 'zod';

import { MAX_FILTER_LENGTH, nameMatchesSchema } from './catalogue.contract';
import { catalogueId, catalogueIdParams, text } from './common.contract';
import { defineEndpoint } from './endpoint';
import { partSummarySchema } from './parts.contract';
import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH } from './searchQuery';

export const SEARCH_PAGE_SIZE = 20;
export const MAX_SEARCH_PAGES = 50;
export const MAX_SCAN_LENGTH = 1000;

/** Why a part is among the results, best first. */
export const MATCH_KINDS = [
    'number',
    'old_number',
    'stock_code',
    'number_prefix',
    'barcode',
    'name',
    'spelling',
    'synonym',
    'name_prefix',
    'fragment',
    'maker',
    'model',
    'description',
    'look_alike',
    'near_number'
] as const;
export type MatchKind = (typeof MATCH_KINDS)[number];

export const foundPartSchema = partSummarySchema
    .extend({
        match: z.object({
            kind: z.enum(MATCH_KINDS),
            detail: z
                .string()
                .nullable()
                .describe(
                    'For a match on a number, the old number or stock code, if that is what matched. For `model`, the model. ' +
                        'For `spelling` and `synonym`, the words as this part has them. For `description`, the words found outside its name'
                )
        }),
        fits: z.boolean().optional().describe('With `modelId`: whether the part is listed for that model'),
        replacedBy: z
            .array(z.object({ id: catalogueId, partNumber: z.string() }))
            .describe('What is sold in its place, when it is no longer supplied')
    })
    .meta({ id: 'FoundPart' });
export type FoundPart = z.infer<typeof foundPartSchema>;

const foundPartsSchema = z.object({ items: z.array(foundPartSchema), nextPage: z.int().nullable() });
export type FoundParts = z.infer<typeof foundPartsSchema>;

const q = text(MAX_QUERY_LENGTH).describe(`Fewer than ${MIN_QUERY_LENGTH} characters find nothing`);

const page = z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(MAX_SEARCH_PAGES, `Results end at page ${MAX_SEARCH_PAGES}. Narrow the search instead`)
    .default(1);

export const searchParts = defineEndpoint({
    method: 'get',
    path: '/search',
    summary: 'Parts by number, old number, barcode or words, best match first',
    access: 'public',
    query: z.object({
        q,
        page,
        manufacturerId: catalogueId.optional().describe('Only parts that it makes, or that fit its models'),
        modelId: catalogueId.optional().describe('Among equal matches, those that fit this model come first'),
        inStock: z.stringbool().optional()
    }),
    response: foundPartsSchema.extend({
        correctedQuery: z.string().nullable().describe('The words that were found, when those typed were not'),
        ignoredWords: z.array(z.string()).optional().describe('Words left out, because no part has every word'),
        hiddenByFilters: z
            .array(foundPartSchema)
            .optional()
            .describe('Parts with exactly that number, which `manufacturerId` or `inStock` leaves out')
    })
});
export type SearchRequest = z.output<typeof searchParts.query>;
export type SearchResults = z.infer<typeof searchParts.response>;

export const searchModelParts = defineEndpoint({
    method: 'get',
    path: '/models/:id/search',
    summary: "The ids of all of a model's parts that match, withdrawn ones included, best first",
    access: 'public',
    params: catalogueIdParams,
    query: z.object({ q: text(MAX_QUERY_LENGTH) }),
    response: searchParts.response
        .pick({ correctedQuery: true, ignoredWords: true })
        .extend({ partIds: z.array(catalogueId) })
});
export type ModelPartMatches = z.infer<typeof searchModelParts.response>;

export const searchNames = defineEndpoint({
    method: 'get',
    path: '/search/names',
    summary: 'The few manufacturers and models whose names best match',
    access: 'public',
    query: z.object({ q: text(MAX_FILTER_LENGTH).describe('A name, its beginning, or all that a rating plate says') }),
    response: nameMatchesSchema
});

export const scannedCode = text(MAX_SCAN_LENGTH).min(1, 'Enter the code');

export const findPartsByCode = defineEndpoint({
    method: 'get',
    path: '/parts',
    summary: 'Parts with a barcode; failing that, those whose number or old number it is',
    access: 'public',
    query: z.object({ barcode: scannedCode.describe('Whatever a scanner read'), page }),
    response: foundPartsSchema
});
