// The plate reader is a page that the app fetches once, keeps, and runs in a WebView with no network of its own.
import { z } from 'zod';

import { defineEndpoint } from './endpoint';

export const PLATE_READER_FOLDER = '/plate-reader/files';

/** What the page needs, in the order that it needs them. */
export const READER_PARTS = ['runtime', 'finder', 'turner', 'alphabet', 'lineReader', 'barcodeReader'] as const;
export type ReaderPart = (typeof READER_PARTS)[number];

const readerFileSchema = z.object({
    name: z
        .string()
        .regex(/^[0-9a-f]{64}$/)
        .describe(`Its SHA-256, and its name under ${PLATE_READER_FOLDER}/`),
    sizeBytes: z.int(),
    checksums: z.array(z.string()).describe('The SHA-256 of each MiB')
});
export type ReaderFile = z.infer<typeof readerFileSchema>;

export const getPlateReader = defineEndpoint({
    method: 'get',
    path: '/plate-reader',
    summary: 'The files with which a phone reads rating plates',
    access: 'public',
    response: z.record(z.enum(['page', ...READER_PARTS]), readerFileSchema)
});
export type ReaderFiles = z.infer<typeof getPlateReader.response>;

/** Each is empty when the plate did not give it. */
const plateFieldsSchema = z.object({
    manufacturer: z.string(),
    model: z.string(),
    serial: z.string(),
    partNumber: z.string()
});
export type PlateFields = z.infer<typeof plateFieldsSchema>;

const plateReadingSchema = z.object({
    fields: plateFieldsSchema,
    /** Largest print first. A label shares its line with its value. */
    lines: z.array(z.string()),
    barcodes: z.array(z.string())
});
export type PlateReading = z.infer<typeof plateReadingSchema>;

/**
 * From the app: part of a file, in base64. A whole photo starts a reading. Installed apps run whichever page the server
 * has, so these messages may gain fields but never lose them.
 */
export interface FilePiece {
    file: ReaderPart | 'photo';
    data: string;
    isLast: boolean;
}

export const readerMessageSchema = z.discriminatedUnion('type', [
    z.object({ type: z.literal('ready') }),
    z.object({ type: z.literal('read'), reading: plateReadingSchema }),
    z.object({ type: z.literal('failed'), reason: z.string() })
]);
export type ReaderMessage = z.infer<typeof readerMessageSchema>;
