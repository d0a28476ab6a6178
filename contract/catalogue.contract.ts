import { z } from 'zod';

import { catalogueId, catalogueIdParams, collectionOf, text } from './common.contract';
import { defineEndpoint } from './endpoint';
import { manualMentionSchema, manualSchema } from './manuals.contract';
import { namedRefSchema, partSummarySchema, SECTORS, stockSchema } from './parts.contract';

/** Room for all that a rating plate says. */
export const MAX_FILTER_LENGTH = 1000;
export const MAX_STOCK_BATCH = 100;

export const manufacturerSchema = z
    .object({
        id: catalogueId,
        name: z.string(),
        logoUrl: z.string().nullable(),
        sector: z.enum(SECTORS),
        modelCount: z.int(),
        manualCount: z.int()
    })
    .meta({ id: 'Manufacturer' });
export type Manufacturer = z.infer<typeof manufacturerSchema>;

export const modelSummarySchema = z
    .object({
        id: catalogueId,
        manufacturerId: catalogueId,
        manufacturer: namedRefSchema,
        name: z.string(),
        code: z.string().nullable(),
        equipmentType: z.string().nullable(),
        partCount: z.int(),
        manualCount: z.int()
    })
    .meta({ id: 'ModelSummary' });
export type ModelSummary = z.infer<typeof modelSummarySchema>;

/** How a model answers to a plate. `beginning`: the text begins its name. `partial`: they agree only in part. */
export const MODEL_MATCHES = ['exact', 'look_alike', 'beginning', 'slip', 'partial'] as const;
export type ModelMatch = (typeof MODEL_MATCHES)[number];

const foundModelSchema = modelSummarySchema.extend({
    match: z.enum(MODEL_MATCHES).optional().describe('How it matched, when the text was read as a rating plate')
});
export type FoundModel = z.infer<typeof foundModelSchema>;

const fitment = { note: z.string().nullable().describe('Limits the fit, such as "230 V only" or a serial range') };

const fittedPartSchema = partSummarySchema.extend(fitment);
export type FittedPart = z.infer<typeof fittedPartSchema>;

const fittedModelSchema = foundModelSchema.extend(fitment);
export type FittedModel = z.infer<typeof fittedModelSchema>;

const partRecordSchema = partSummarySchema.extend({
    manufacturerId: catalogueId,
    description: z.string(),
    barcodes: z.array(z.string()),
    imageUrls: z.array(z.string()),
    replaces: z.array(z.string()).describe('The old numbers that this part replaces'),
    replacedBy: z.array(partSummarySchema).describe('The supplied parts at the end of its chain of replacements')
});
/** A part's own facts, without the models and manuals that refer to it. */
export type PartRecord = z.infer<typeof partRecordSchema>;

const partDetailSchema = partRecordSchema.extend({
    modelCount: z.int(),
    models: z.array(fittedModelSchema).describe('The first page of /parts/{id}/models'),
    manualMentions: z.array(manualMentionSchema)
});
export type PartDetail = z.infer<typeof partDetailSchema>;

const modelDetailSchema = modelSummarySchema.extend({
    manufacturer: manufacturerSchema,
    parts: z.array(fittedPartSchema),
    manuals: z.array(manualSchema)
});
export type ModelDetail = z.infer<typeof modelDetailSchema>;

const modelCopySchema = modelDetailSchema.extend({ parts: z.array(partRecordSchema.extend(fitment)) });
export type ModelCopy = z.infer<typeof modelCopySchema>;

const modelPageSchema = collectionOf(foundModelSchema).extend({
    manufacturer: manufacturerSchema.optional().describe('Sent with the unfiltered first page'),
    equipmentTypes: z.array(z.string()).optional().describe('Sent with the unfiltered first page'),
    nearest: z.boolean().describe('True when no model contains `q`, and the items are the closest to it instead')
});
export type ModelPage = z.infer<typeof modelPageSchema>;

const partStockSchema = stockSchema.extend({
    partId: catalogueId,
    active: z.boolean().describe('False once the part is no longer supplied, whatever its quantity')
});
export type PartStock = z.infer<typeof partStockSchema>;

export const nameMatchesSchema = z.object({
    manufacturers: z.array(manufacturerSchema),
    models: z.array(foundModelSchema)
});
export type NameMatches = z.infer<typeof nameMatchesSchema>;

const modelFilter = text(MAX_FILTER_LENGTH)
    .default('')
    .describe('Any part of a name or code, or a whole rating plate. Case, accents and punctuation are ignored');

export const listManufacturers = defineEndpoint({
    method: 'get',
    path: '/manufacturers',
    summary: 'Every manufacturer, by name',
    access: 'public',
    response: collectionOf(manufacturerSchema)
});

export const listModels = defineEndpoint({
    method: 'get',
    path: '/manufacturers/:id/models',
    summary: "A manufacturer's models in natural order, 50 a page",
    access: 'public',
    params: catalogueIdParams,
    query: z.object({
        q: modelFilter,
        equipmentType: text(100).optional(),
        page: z
            .string()
            .regex(/^(1|after-[\w-]{1,1600})$/, 'Send the nextPage of the page before')
            .default('1')
    }),
    response: modelPageSchema
});

export const getModel = defineEndpoint({
    method: 'get',
    path: '/models/:id',
    summary: 'A model with all its parts, by category, and its manuals',
    access: 'public',
    params: catalogueIdParams,
    response: modelDetailSchema
});

export const getModelCopy = defineEndpoint({
    method: 'get',
    path: '/models/:id/copy',
    summary: 'A model with the full details of every part, to keep on a device',
    access: 'public',
    params: catalogueIdParams,
    response: modelCopySchema
});

export const getPart = defineEndpoint({
    method: 'get',
    path: '/parts/:id',
    summary: 'A part with its stock, replacements, compatible models and manual pages',
    access: 'public',
    params: catalogueIdParams,
    response: partDetailSchema
});

export const listCompatibleModels = defineEndpoint({
    method: 'get',
    path: '/parts/:id/models',
    summary: 'The models that a part fits, by manufacturer, 50 a page',
    access: 'public',
    params: catalogueIdParams,
    query: z.object({ q: modelFilter, page: z.coerce.number<number>().int().min(1).max(100_000).default(1) }),
    response: collectionOf(fittedModelSchema)
});

export const getPartStock = defineEndpoint({
    method: 'get',
    path: '/parts/:id/stock',
    summary: "A part's stock",
    access: 'public',
    params: catalogueIdParams,
    response: partStockSchema
});

export const listStock = defineEndpoint({
    method: 'get',
    path: '/stock',
    summary: `The stock of up to ${MAX_STOCK_BATCH} parts. Unknown ids are left out`,
    access: 'public',
    query: z.object({
        ids: z
            .string()
            .describe('Part ids, separated by commas')
            .transform((ids) => ids.split(','))
            .pipe(z.array(catalogueId).max(MAX_STOCK_BATCH, `Ask for ${MAX_STOCK_BATCH} parts or fewer`))
    }),
    response: collectionOf(partStockSchema)
});
