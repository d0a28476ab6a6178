import {
    type FilePiece,
    type PlateReading,
    READER_PARTS,
    type ReaderMessage,
    readerMessageSchema,
    type ReaderPart
} from '@contract/plateReader.contract';
import attempt from 'lodash/attempt';
import noop from 'lodash/noop';

/** A multiple of four, so that each piece is base64 by itself. */
const PIECE_LENGTH = 1024 * 1024;
/** Far more than a slow phone needs. A page that runs out of memory may never answer. */
const SILENCE_LIMIT_MS = 60_000;

export interface ReaderEnds {
    base64Of(part: ReaderPart): Promise<string>;
    post(text: string): void;
}

/** The app's side of the bridge to one reader page. Once anything has failed, every reading fails. */
export class ReaderLink {
    isClosed = false;
    private hear: (message: ReaderMessage) => void = noop;
    /** The page takes one thing at a time. */
    private lastTurn: Promise<unknown>;

    constructor(private readonly ends: ReaderEnds) {
        this.lastTurn = this.load();
        this.lastTurn.catch(() => this.close());
    }

    /** Takes a JPEG in base64. */
    read(photo: string): Promise<PlateReading> {
        const turn = this.lastTurn.then(async () => {
            const [{ reading }] = await Promise.all([this.next('read'), this.send('photo', photo)]);
            return reading;
        });
        this.lastTurn = turn;
        return turn;
    }

    receive(text: string): void {
        const message = readerMessageSchema.safeParse(attempt(JSON.parse, text)).data;
        if (message?.type === 'failed') this.close(message.reason);
        else if (message) this.hear(message);
    }

    close(reason = 'it was closed'): void {
        this.isClosed = true;
        this.hear({ type: 'failed', reason });
    }

    private async load(): Promise<void> {
        await this.next('ready');
        for (const part of READER_PARTS) await this.send(part, await this.ends.base64Of(part));
    }

    private next<Type extends ReaderMessage['type']>(type: Type): Promise<ReaderMessage & { type: Type }> {
        const silence = setTimeout(() => this.close('it did not answer'), SILENCE_LIMIT_MS);
        return new Promise<ReaderMessage & { type: Type }>((resolve, reject) => {
            this.hear = (message) => {
                if (message.type === 'failed') reject(new Error(`The plate reader stopped: ${message.reason}`));
                else if (message.type === type) resolve(message as ReaderMessage & { type: Type });
            };
        }).finally(() => clearTimeout(silence));
    }

    private async send(file: FilePiece['file'], base64: string): Promise<void> {
        for (let start = 0; start < base64.length; start += PIECE_LENGTH) {
            if (this.isClosed) throw new Error('The plate reader has stopped');
            const end = start + PIECE_LENGTH;
            const piece: FilePiece = { file, data: base64.slice(start, end), isLast: end >= base64.length };
            this.ends.post(JSON.stringify(piece));
            // Taps need a turn between the pieces.
            await new Promise((resolve) => setTimeout(resolve));
        }
    }
}
