import type { z } from 'zod';

/** A request that the server will not carry out, with the reason in words that the app can show. */
export class Refusal extends Error {
    constructor(
        readonly status: number,
        readonly code: string,
        message: string,
        readonly fields?: Record<string, string>
    ) {
        super(message);
    }
}

export class TooManyRequests extends Refusal {
    constructor(
        readonly retryAfterSeconds: number,
        message = 'Too many attempts. Wait a little, then try again.'
    ) {
        super(429, 'too_many_requests', message);
    }
}

export const SIGNED_OUT = new Refusal(401, 'signed_out', 'Sign in to carry on.');
export const DATABASE_DOWN = new Refusal(503, 'database_down', 'The database is not answering. Try again shortly.');

export function notFound(thing: string): Refusal {
    return new Refusal(404, 'not_found', `That ${thing} was not found.`);
}

export function invalidField(field: string, message: string): Refusal {
    return new Refusal(400, 'invalid', message, { [field]: message });
}

export function parseOrRefuse<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
    const parsed = schema.safeParse(value);
    if (parsed.success) return parsed.data;
    const fields: Record<string, string> = {};
    for (const issue of parsed.error.issues) fields[issue.path.join('.') || 'body'] ??= issue.message;
    const reasons = Object.entries(fields).map(([field, reason]) => `${field}: ${reason}`);
    throw new Refusal(400, 'invalid', reasons.slice(0, 3).join('; '), fields);
}

/** Something that whoever ran the command can put right. It is printed without a stack trace. */
export class OperatorError extends Error {
    readonly exitCode: number = 1;
}

export class UsageError extends OperatorError {
    override readonly exitCode = 2;
}
