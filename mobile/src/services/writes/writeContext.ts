import type { SendEvent } from '@contract/chat.contract';
import type { Endpoint, InputOf, ResponseOf } from '@contract/endpoint';
import type { QueryClient } from '@tanstack/react-query';

import type { KeptPhoto } from '../photos.service';

/**
 * What a write is sent with. All of it belongs to the account that queued the write, whoever is signed in by then.
 * Write kinds reach the device and the network only through this, so that tests can run them in Node.
 */
export interface WriteContext {
    accountId: string;
    queryClient: QueryClient;
    call<E extends Endpoint>(endpoint: E, input: InputOf<E>, idempotencyKey?: string): Promise<ResponseOf<E>>;
    sendMessage(event: SendEvent): Promise<void>;
    /** Gives the photo's URL. */
    uploadPhoto(photo: KeptPhoto, reportProgress: (fraction: number) => void): Promise<string>;
    discardPhoto(photo: KeptPhoto): Promise<void>;
    /** Tells the user something that they must not miss. */
    announce(message: string): void;
}
