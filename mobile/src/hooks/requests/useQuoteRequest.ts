import type { PartsList } from '@contract/lists.contract';
import { useEffect, useReducer } from 'react';

import { quotes } from '../../i18n/requests';
import { type QuoteSubmission, quoteWrite } from '../../services/requests/quoteWrite';
import type { QueuedWrite } from '../../services/writes/write';
import { enqueueWrite } from '../../services/writes/writes.service';
import { askToConfirm, showToast } from '../../stores/overlays.store';
import { msUntilQuotable, type RecentQuote, useRecentQuotesStore } from '../../stores/recentQuotes.store';
import { offerPush } from '../usePushPermission';
import { useQueuedWrites } from '../useWrites';

export interface QuoteRequesting {
    unsent: QueuedWrite<QuoteSubmission> | undefined;
    recent: RecentQuote | undefined;
    request(): void;
}

function useRecentQuote(listId: string): RecentQuote | undefined {
    const quote = useRecentQuotesStore((state) => state.quotes.find((each) => each.listId === listId));
    const [, redraw] = useReducer((count: number) => count + 1, 0);
    const waitMs = quote ? msUntilQuotable(quote) : 0;
    useEffect(() => {
        if (waitMs === 0) return undefined;
        const timer = setTimeout(redraw, waitMs);
        return () => clearTimeout(timer);
    });
    return waitMs > 0 ? quote : undefined;
}

export function useQuoteRequest({ id: listId, name, items }: PartsList): QuoteRequesting {
    const unsent = useQueuedWrites(quoteWrite).find(({ payload }) => payload.listId === listId);
    const recent = useRecentQuote(listId);

    async function request(): Promise<void> {
        const message = quotes.confirmMessage(name, items.length);
        if (!(await askToConfirm({ title: quotes.confirmTitle, message, confirmLabel: quotes.confirm }))) return;
        await enqueueWrite(quoteWrite, { listId, listName: name, itemCount: items.length });
        offerPush();
    }

    return {
        unsent,
        recent,
        request: () => void request().catch(({ message }: Error) => showToast({ tone: 'danger', message }))
    };
}
