/** An answer that the database or a worker has written as JSON already, so that the API's thread need not. */
export class JsonText {
    constructor(readonly text: string) {}
}

export function jsonOf(reply: unknown): string {
    return reply instanceof JsonText ? reply.text : JSON.stringify(reply);
}
