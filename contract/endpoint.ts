import type { z } from 'zod';

export type Access = 'public' | 'account' | 'agent';

/** One HTTP route. The server validates by it, the app calls by it, and /docs is drawn from it. */
export interface Endpoint {
    method: 'get' | 'post' | 'patch' | 'put' | 'delete';
    /** In Express form, such as `/parts/:id`. */
    path: string;
    summary: string;
    access: Access;
    params?: z.ZodObject;
    query?: z.ZodObject;
    body?: z.ZodType;
    /** The name of the file field, when the body is multipart. */
    fileField?: string;
    /** Left out when the answer is a file, or empty (204). */
    response?: z.ZodType;
    /** The media type, when the answer is a file. */
    produces?: string;
    status?: 201;
}

export function defineEndpoint<const E extends Endpoint>(endpoint: E): E {
    return endpoint;
}

type InputPart = 'params' | 'query' | 'body';

/** What a caller gives: only the parts that the endpoint declares. */
export type InputOf<E extends Endpoint> = { [Part in Extract<keyof E, InputPart>]: z.input<E[Part]> };

/** The same, after validation. */
export type ParsedInputOf<E extends Endpoint> = { [Part in Extract<keyof E, InputPart>]: z.output<E[Part]> };

export type ResponseOf<E extends Endpoint> = E extends { response: z.ZodType } ? z.output<E['response']> : void;

export interface EndpointInput {
    params?: Record<string, unknown>;
    query?: Record<string, unknown>;
    body?: unknown;
}

/** The path and query string that call an endpoint. */
export function pathOf(endpoint: Pick<Endpoint, 'path'>, { params = {}, query = {} }: EndpointInput = {}): string {
    const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
    const given = Object.entries(query).filter(([, value]) => value !== undefined && value !== null && value !== '');
    const search = new URLSearchParams(
        given.map(([name, value]): [string, string] => [name, String(value)])
    ).toString();
    return search ? `${path}?${search}` : path;
}
