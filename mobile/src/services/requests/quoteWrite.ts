import { createQuoteRequest, type NewQuoteRequest, type QuoteRequest } from '@contract/requests.contract';
import type { QueryKey } from '@tanstack/react-query';

import { quotes } from '../../i18n/requests';
import { listLane } from '../lists/listWrite';
import type { WriteKind } from '../writes/write';
import type { WriteContext } from '../writes/writeContext';
import { rememberRequest } from './requestCache';

/** `lines` are what the user confirmed. A quote queued by version 1.1 has none, and takes the list as it stands. */
export interface QuoteSubmission extends Omit<NewQuoteRequest, 'id'> {
    listName: string;
    /** For My Requests to show while it waits. */
    itemCount: number;
}

export type LastQuote = Pick<QuoteRequest, 'id' | 'ref'>;

/** Where the cache holds the quote that this device last sent from a list. */
export function lastQuoteKey(accountId: string | undefined, listId: string): QueryKey {
    return [accountId, 'last quote', listId];
}

export const quoteWrite: WriteKind<QuoteSubmission, WriteContext> = {
    name: 'quote-request',
    laneOf: ({ listId }) => (listId ? listLane(listId) : 'quotes'),
    describe: ({ listName }) => quotes.yourRequest(listName),
    async send({ id: idempotencyKey, payload: { itemCount, ...confirmed } }, context) {
        const { listId, lines } = confirmed;
        const quote = await context.call(createQuoteRequest, { body: lines ? confirmed : { listId } }, idempotencyKey);
        rememberRequest(context, quote);
        const { id, ref } = quote;
        if (listId) context.queryClient.setQueryData<LastQuote>(lastQuoteKey(context.accountId, listId), { id, ref });
    }
};
