import { once } from 'node:events';
import { promisify } from 'node:util';

import { SaxesParser } from 'saxes';
import { type Entry, open, type Options, type ZipFile } from 'yauzl';

import { OperatorError } from '../../../errors';

const MAX_ENTRIES = 10_000;
const MAX_DEPTH = 50;
const MAX_ELEMENT_CHARACTERS = 1_000_000;
const CELL_TOO_LONG = 'a cell is too long';

type Attributes = Record<string, string | undefined>;

/** Element names come without their namespace prefix. Attributes keep theirs. */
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
    /** The file's text, unparsed, in chunks that never end inside a tag. */
    textOf(name: string): AsyncGenerator<string>;
    close(): void;
}

function unreadable(error: unknown): Error {
    if (error instanceof OperatorError) return error;
    return new OperatorError(
        'The file is damaged, locked with a password or not an .xlsx workbook. ' +
            `Save it again as .xlsx or "CSV UTF-8". (${(error as Error).message})`
    );
}

async function* textOfEntry(zip: ZipFile, entry: Entry): AsyncGenerator<string> {
    const stream = await promisify<Entry, NodeJS.ReadableStream>(zip.openReadStream.bind(zip))(entry);
    const decoder = new TextDecoder('utf-8', { fatal: true });
    let rest = '';
    for await (const chunk of stream as AsyncIterable<Buffer>) {
        const text = rest + decoder.decode(chunk, { stream: true });
        const end = text.lastIndexOf('>') + 1;
        rest = text.slice(end);
        if (rest.length > MAX_ELEMENT_CHARACTERS) throw new Error(CELL_TOO_LONG);
        yield text.slice(0, end);
    }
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

    let characters = 0;
    for await (const text of textOfEntry(zip, entry)) {
        parser.write(text);
        characters += text.length;
        if (characters - lastClosedAt > MAX_ELEMENT_CHARACTERS) throw new Error(CELL_TOO_LONG);
        yield characters / entry.uncompressedSize;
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

    async function* reading<T>(name: string, read: (entry: Entry) => AsyncGenerator<T>): AsyncGenerator<T> {
        const entry = entries.get(name);
        try {
            if (entry) yield* read(entry);
        } catch (error) {
            throw unreadable(error);
        }
    }

    return {
        sizeOf: (name) => entries.get(name)?.uncompressedSize ?? 0,
        totalSize: [...entries.values()].reduce((total, entry) => total + entry.uncompressedSize, 0),
        scan: (name, handlers) => reading(name, (entry) => scanEntry(zip, entry, handlers)),
        textOf: (name) => reading(name, (entry) => textOfEntry(zip, entry)),
        close: () => zip.close()
    };
}
