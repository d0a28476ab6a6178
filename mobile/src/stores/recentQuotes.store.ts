import { QUOTE_INTERVAL_SECONDS } from '@contract/requests.contract';

import { createDeviceStore } from './deviceStore';

export interface RecentQuote {
    listId: string;
    id: string;
    ref: string;
    /** By this device's clock. */
    sentAt: number;
}

/** Lists that the server would refuse to quote again just yet. */
export const useRecentQuotesStore = createDeviceStore<{ quotes: RecentQuote[] }>('recent-quotes', { quotes: [] });

export function msUntilQuotable({ sentAt }: RecentQuote): number {
    const age = Date.now() - sentAt;
    // A clock that was put back must not lock the list for longer.
    return age < 0 ? 0 : Math.max(0, QUOTE_INTERVAL_SECONDS * 1000 - age);
}

export function noteQuote(quote: Omit<RecentQuote, 'sentAt'>): void {
    useRecentQuotesStore.setState(({ quotes }) => ({
        quotes: [{ ...quote, sentAt: Date.now() }, ...quotes.filter((each) => msUntilQuotable(each) > 0)]
    }));
}
