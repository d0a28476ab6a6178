// What the app and the viewer page say to each other, as JSON. The page has no network or files of its own.
import { z } from 'zod';

import type { Mark } from './diagrams.contract';

const pageNumber = z.int().min(1);

const resourceSchema = z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('range'), begin: z.int().min(0), end: z.int().min(1) }),
    z.object({ kind: z.literal('image'), page: pageNumber, size: z.enum(['small', 'large']) }),
    z.object({ kind: z.literal('scan'), page: pageNumber }),
    z.object({ kind: z.literal('bundle'), name: z.enum(['engine', 'decoders', 'fonts', 'cmaps']) })
]);
export type Resource = z.infer<typeof resourceSchema>;
export type BundleName = Extract<Resource, { kind: 'bundle' }>['name'];

const outlineEntrySchema = z.object({ title: z.string(), depth: z.int().min(0), page: pageNumber });
export type OutlineEntry = z.infer<typeof outlineEntrySchema>;

/** The page handles files from anywhere, so the app checks all that it says. */
export const pageMessageSchema = z.discriminatedUnion('type', [
    z.object({ type: z.literal('ready') }),
    z.object({ type: z.literal('request'), id: z.int(), resource: resourceSchema }),
    z.object({ type: z.literal('position'), page: pageNumber }),
    z.object({ type: z.literal('outline'), entries: z.array(outlineEntrySchema) }),
    // The printed numbers and callouts that a tap may have meant, the nearest first.
    z.object({ type: z.literal('partPressed'), keys: z.array(z.string()).min(1) }),
    z.object({ type: z.literal('linkPressed'), url: z.string().regex(/^(https?|mailto|tel):/i) }),
    z.object({ type: z.literal('unreadable') }),
    z.object({ type: z.literal('outdatedWebView') })
]);
export type PageMessage = z.infer<typeof pageMessageSchema>;

export interface ManualToOpen {
    sizeBytes: number;
    pages: number;
    page: number;
    /** Whether to show the server's pictures of pages until the PDF's own are drawn. */
    streaming: boolean;
    labels: { page: string; pageFailed: string };
}

/** The `index`th match on a page, from 0. */
export interface MatchPlace {
    page: number;
    index: number;
}

/** Where one item of a drawing is called out. `name` is for screen readers. */
export interface PageCallout {
    page: number;
    key: string;
    name: string;
    marks: Mark[];
}

/** The printed numbers and callouts to light up. */
export interface LitParts {
    page: number;
    keys: string[];
}

export type AppMessage =
    | ({ type: 'open' } & ManualToOpen)
    /** `data` is a bundle's text, a scan's JSON, or else base64. It is null for what is not to be had. */
    | { type: 'reply'; id: number; data: string | null }
    | { type: 'goTo'; page: number }
    | { type: 'find'; query: string; current: MatchPlace | null }
    | { type: 'partKeys'; keys: string[] }
    | { type: 'recognised'; callouts: PageCallout[]; scannedPages: number[] }
    | { type: 'light'; lit: LitParts | null }
    | { type: 'readOutline' };
