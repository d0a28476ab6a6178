import { IDEMPOTENCY_HEADER, type Problem } from '@contract/common.contract';
import { type Endpoint, type EndpointInput, type InputOf, pathOf, type ResponseOf } from '@contract/endpoint';

import { common } from '../i18n/common';

const DEFAULT_TIMEOUT_MS = 15_000;
const NETWORK_SIGN_IN_REQUIRED = 511;

export class RequestFailure extends Error {
    constructor(
        /** 0 when no answer came. */
        readonly status: number,
        readonly code: string,
        message: string,
        readonly fields?: Record<string, string>
    ) {
        super(message);
    }

    /** Trying again later may work. Any other failure is the server's refusal. */
    get isTransient(): boolean {
        return [0, 408, 429].includes(this.status) || this.status >= 500;
    }
}

export interface SendOptions {
    token?: string;
    signal?: AbortSignal;
    idempotencyKey?: string;
    timeoutMs?: number;
}

const unreachable = (): RequestFailure => new RequestFailure(0, 'unreachable', common.unreachable);

/** A proxy or a kitchen's Wi-Fi sign-in page may answer in our place, which is as good as no answer. */
export function failureOf(status: number, body: unknown): RequestFailure {
    const problem = (body as { error?: Problem } | undefined)?.error;
    if (problem?.code) return new RequestFailure(status, problem.code, problem.message, problem.fields);
    const isOurs = status >= 500 && status !== NETWORK_SIGN_IN_REQUIRED;
    return isOurs ? new RequestFailure(status, 'server_error', common.serverError) : unreachable();
}

/** One call by the contract. It knows nothing of the app's state, so it also runs in Node. */
export async function sendRequest<E extends Endpoint>(
    baseUrl: string,
    endpoint: E,
    input: InputOf<E>,
    { token, signal, idempotencyKey, timeoutMs = DEFAULT_TIMEOUT_MS }: SendOptions = {}
): Promise<ResponseOf<E>> {
    const { body } = input as EndpointInput;
    const request = new AbortController();
    const abort = (): void => request.abort();
    const timer = setTimeout(abort, timeoutMs);
    signal?.addEventListener('abort', abort);
    if (signal?.aborted) abort();
    try {
        const response = await fetch(baseUrl + pathOf(endpoint, input as EndpointInput), {
            method: endpoint.method.toUpperCase(),
            headers: {
                ...(token && { Authorization: `Bearer ${token}` }),
                ...(idempotencyKey && { [IDEMPOTENCY_HEADER]: idempotencyKey }),
                ...(body !== undefined && { 'Content-Type': 'application/json' })
            },
            body: body === undefined ? undefined : JSON.stringify(body),
            signal: request.signal
        });
        if (!response.ok) throw failureOf(response.status, await response.json().catch(() => undefined));
        return (response.status === 204 ? undefined : await response.json()) as ResponseOf<E>;
    } catch (error) {
        throw error instanceof RequestFailure ? error : unreachable();
    } finally {
        clearTimeout(timer);
        signal?.removeEventListener('abort', abort);
    }
}
