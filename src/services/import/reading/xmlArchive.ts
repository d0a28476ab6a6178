import { once } from 'node:events';
import { promisify } from 'node:util';

import { SaxesParser } from 'saxes';
import { type Entry, open, type Options, type ZipFile } from 'yauzl';

import { OperatorError } from '../../../errors';

const MAX_ENTRIES = 10_000;
const MAX_DEPTH = 50;
const MAX_ELEMENT_CHARACTERS = 1_000_000;

type Attributes = Record<string, string | undefined>;

/** Element names come without their namespace prefix. */
export interface XmlHandlers {
    open?(name: string, attributes: Attributes): void;
    text?(text: string): void;
    close?(name: string): void;
}

/** A zip of XML files, read as streams. */
export interface XmlArchive {
    /** Sizes are unpacked bytes. The zip reader holds each file to the size that it declares. */
    sizeOf(name: string): number;
    totalSize: number;
    /** Pauses after each chunk with the share read so far. A missing file is empty. */
    scan(name: string, handlers: XmlHandlers): AsyncGenerator<number>;
    close(): void;
}

function unreadable(error: unknown): Error {
    if (error instanceof OperatorError) return error;
    return new OperatorError(
        'The file is damaged, locked with a password or not an .xlsx workbook. ' +
            `Save it again as .xlsx or "CSV UTF-8". (${(error as Error).message})`
    );
}

async function* scanEntry(zip: ZipFile, entry: Entry, handlers: XmlHandlers): AsyncGenerator<number> {
    const parser = new SaxesParser();
    const localName = (name: string): string => name.slice(name.indexOf(':') + 1);
    let depth = 0;
    let lastClosedAt = 0;
    parser.on('opentag', ({ name, attributes }) => {
        if (++depth > MAX_DEPTH) throw new Error('it is nested too deeply');
        handlers.open?.(localName(name), attributes);
    });
    parser.on('closetag', ({ name }) => {
        depth--;
        lastClosedAt = parser.position;
        handlers.close?.(localName(name));
    });
    for (const event of ['text', 'cdata'] as const) parser.on(event, (text: string) => handlers.text?.(text));

    const stream = await promisify<Entry, NodeJS.ReadableStream>(zip.openReadStream.bind(zip))(entry);
    const decoder = new TextDecoder('utf-8', { fatal: true });
    let bytes = 0;
    let characters = 0;
    for await (const chunk of stream as AsyncIterable<Buffer>) {
        const text = decoder.decode(chunk, { stream: true });
        parser.write(text);
        characters += text.length;
        if (characters - lastClosedAt > MAX_ELEMENT_CHARACTERS) throw new Error('a cell is too long');
        yield (bytes += chunk.length) / entry.uncompressedSize;
    }
    parser.close();
}

async function listEntries(zip: ZipFile): Promise<Map<string, Entry>> {
    if (zip.entryCount > MAX_ENTRIES) throw new Error(`it holds over ${MAX_ENTRIES} files`);
    const entries = new Map<string, Entry>();
    zip.on('entry', (entry: Entry) => {
        if (/\.(xml|rels)$/.test(entry.fileName)) entries.set(entry.fileName, entry);
        zip.readEntry();
    });
    const ended = once(zip, 'end');
    zip.readEntry();
    await ended;
    return entries;
}

export async function openXmlArchive(file: string): Promise<XmlArchive> {
    const opening = promisify<string, Options, ZipFile>(open)(file, { lazyEntries: true, autoClose: false });
    const zip = await opening.catch((error: unknown) => Promise.reject(unreadable(error)));
    const entries = await listEntries(zip).catch((error: unknown) => {
        zip.close();
        throw unreadable(error);
    });
    return {
        sizeOf: (name) => entries.get(name)?.uncompressedSize ?? 0,
        totalSize: [...entries.values()].reduce((total, entry) => total + entry.uncompressedSize, 0),
        async *scan(name, handlers) {
            const entry = entries.get(name);
            try {
                if (entry) yield* scanEntry(zip, entry, handlers);
            } catch (error) {
                throw unreadable(error);
            }
        },
        close: () => zip.close()
    };
}
