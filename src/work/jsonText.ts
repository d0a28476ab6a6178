/** An answer that the database or a worker has written as JSON already, so that the API's thread need not. */
export class JsonText {
    readonly pieces: string[];

    constructor(...pieces: string[]) {
        this.pieces = pieces;
    }
}

export function jsonPiecesOf(reply: unknown): string[] {
    return reply instanceof JsonText ? reply.pieces : [JSON.stringify(reply)];
}
