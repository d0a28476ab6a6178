import { createQuoteRequest } from '@contract/requests.contract';

import { noteQuote, useRecentQuotesStore } from '../../stores/recentQuotes.store';
import { onAccountLeaving } from '../account.service';
import { listLane } from '../lists/listWrite';
import type { WriteKind } from '../writes/write';
import type { WriteContext } from '../writes/writeContext';
import { rememberRequest } from './requestCache';

export interface QuoteSubmission {
    listId: string;
    /** For My Requests to show while it waits. */
    listName: string;
    itemCount: number;
}

onAccountLeaving(() => void useRecentQuotesStore.setState({ quotes: [] }));

export const quoteWrite: WriteKind<QuoteSubmission, WriteContext> = {
    name: 'quote-request',
    // The list's own lane, so that the snapshot has the edits made before it and none made after.
    laneOf: ({ listId }) => listLane(listId),
    async send({ id: idempotencyKey, payload: { listId } }, { accountId, call }) {
        const quote = await call(createQuoteRequest, { body: { listId } }, idempotencyKey);
        rememberRequest(accountId, quote);
        noteQuote({ listId, id: quote.id, ref: quote.ref });
    }
};
