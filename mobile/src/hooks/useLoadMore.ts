import { hashKey, type InfiniteData, type QueryKey, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/**
 * A list says only once that it has reached its end, so the wish for a page is kept until the page is there. Its fetch
 * may be cancelled when the data changes, or the device's copy may take over from the server.
 */
export function useLoadMore(
    listKey: QueryKey,
    query: UseInfiniteQueryResult<InfiniteData<unknown>, unknown>,
    hasMore: boolean
): () => void {
    const { data, fetchStatus, isError, isFetchingNextPage, fetchNextPage } = query;
    const [list, pages] = [hashKey(listKey), data?.pages.length ?? 0];
    const [wantedIn, setWantedIn] = useState(list);
    const [wantedPages, setWantedPages] = useState(0);
    const isOwed = hasMore && wantedIn === list && pages < wantedPages && fetchStatus === 'idle' && !isError;
    useEffect(() => void (isOwed && fetchNextPage({ cancelRefetch: false })), [isOwed, pages, fetchNextPage]);

    return () => {
        if (!hasMore || isFetchingNextPage) return;
        setWantedIn(list);
        setWantedPages(pages + 1);
        void fetchNextPage();
    };
}
