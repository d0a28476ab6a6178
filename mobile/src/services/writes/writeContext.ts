import type { Endpoint, InputOf, ResponseOf } from '@contract/endpoint';
import type { QueryClient } from '@tanstack/react-query';

/** What a write is sent with. All of it belongs to the account that queued the write, whoever is signed in by then. */
export interface WriteContext {
    accountId: string;
    token: string;
    queryClient: QueryClient;
    call<E extends Endpoint>(endpoint: E, input: InputOf<E>, idempotencyKey?: string): Promise<ResponseOf<E>>;
}
