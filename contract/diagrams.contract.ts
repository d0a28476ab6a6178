import { z } from 'zod';

import { catalogueId, catalogueIdParams } from './common.contract';
import { defineEndpoint, type ResponseOf } from './endpoint';
import { partSummarySchema } from './parts.contract';

export const MAX_SCANS_PER_CALL = 50;
export const MAX_DRAWINGS_LISTED = 200;

export const markSchema = z
    .object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() })
    .describe('In fractions of the upright page, from its top left');
export type Mark = z.infer<typeof markSchema>;

export const diagramRowSchema = z.object({
    label: z.string().describe('The item. It is the number in a table without items, and empty for a part not drawn'),
    printedNumber: z.string(),
    description: z.string(),
    parts: z.array(partSummarySchema).describe('The parts that have the number, or that replace it'),
    marks: z.array(markSchema)
});
export type DiagramRow = z.infer<typeof diagramRowSchema>;

export const diagramSchema = z
    .object({
        page: z.int().describe("The drawing's page, from 1"),
        title: z.string().describe('Empty when the page has no heading'),
        thumbnailUrl: z.string(),
        tablePages: z.array(z.int()),
        rows: z.array(diagramRowSchema)
    })
    .meta({ id: 'Diagram' });
export type Diagram = z.infer<typeof diagramSchema>;

export const drawingSchema = diagramSchema
    .pick({ page: true, title: true, thumbnailUrl: true })
    .extend({ manualId: catalogueId, manualTitle: z.string(), sha256: z.string() });
export type DrawingSummary = z.infer<typeof drawingSchema>;

const scannedWordSchema = z
    .tuple([z.string(), z.number(), z.number(), z.number(), z.number()])
    .describe("A word, the x and y at which its baseline starts, its length and its type's size");

export const scanSchema = z.object({
    page: z.int(),
    angle: z.number().describe('The way that its text runs, in radians clockwise from the right'),
    lines: z.array(z.array(scannedWordSchema)).describe("In thousandths of the page's width")
});
export type Scan = z.infer<typeof scanSchema>;

export const getManualDiagrams = defineEndpoint({
    method: 'get',
    path: '/manuals/:id/diagrams',
    summary: "A manual's drawings, with the rows of their parts tables and where each is called out",
    access: 'public',
    params: catalogueIdParams,
    response: z.object({
        sha256: z.string(),
        pending: z.boolean().describe('True while drawings or scanned pages are still to be read'),
        scannedPages: z.array(z.int()).describe('The pages whose text was recognised'),
        items: z.array(diagramSchema)
    })
});

export type ManualDiagrams = ResponseOf<typeof getManualDiagrams>;

export const getManualScans = defineEndpoint({
    method: 'get',
    path: '/manuals/:id/scans',
    summary: 'Where the recognised words lie on the scanned pages in a run of pages',
    access: 'public',
    params: catalogueIdParams,
    query: z.object({
        from: z.coerce.number<number | string>().int().min(1).max(100_000).default(1),
        count: z.coerce.number<number | string>().int().min(1).max(MAX_SCANS_PER_CALL).default(1)
    }),
    response: z.object({ sha256: z.string(), items: z.array(scanSchema) })
});

export const listModelDrawings = defineEndpoint({
    method: 'get',
    path: '/models/:id/drawings',
    summary: `The first ${MAX_DRAWINGS_LISTED} drawings in a model's manuals, those of its parts manuals first`,
    access: 'public',
    params: catalogueIdParams,
    response: z.object({ items: z.array(drawingSchema) })
});

export const listPartDrawings = defineEndpoint({
    method: 'get',
    path: '/parts/:id/drawings',
    summary: 'The drawings that call out a part, or a number that it replaces',
    access: 'public',
    params: catalogueIdParams,
    response: z.object({ items: z.array(drawingSchema) })
});
