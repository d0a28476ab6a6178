import { useInfiniteQuery } from '@tanstack/react-query';
import uniqBy from 'lodash/uniqBy';
import { useEffect, useMemo, useRef } from 'react';

import { type CatalogueRead, copyOptions, isFed, serverOptions } from '../../services/catalogue/catalogueRead';
import { followFeed } from '../../services/catalogue/feed.service';
import { refreshWatchedStock } from '../../services/catalogue/liveStock.service';
import { useCopyStore } from '../../stores/catalogueCopy.store';
import { useDebounced } from '../useDebounced';
import { useIsOnline } from '../useIsOnline';
import { useLoadMore } from '../useLoadMore';
import { briefly, type PagedRead, type Read, useIsSearching, useReadState } from '../useRead';
import { useUser } from '../useUser';

const TYPING_PAUSE_MS = 150;

/** What a filter box holds, once typing has paused. */
export const useFilterText = (text: string): string => useDebounced(text.trim(), TYPING_PAUSE_MS);

export interface CatalogueReadOptions {
    enabled?: boolean;
    /** For the server's answer. The copy's is read again whenever the copy changes. */
    refetchInterval?: number;
    /** Keeps the last input's answer on screen until this one has its own, or the server has proved slow. */
    keepPrevious?: boolean;
}

interface Sourced {
    isFromDevice: boolean;
    /** The device answered from a copy that may lack matches, so finding none proves nothing. */
    isPartial: boolean;
}

export interface CatalogueView<Answer> extends Read<Answer>, Sourced, Pick<PagedRead<unknown>, 'more' | 'loadMore'> {
    /** `data` is the first of them. */
    pages: Answer[] | undefined;
    /** Whatever the device has, even if it is too little to be `data`: enough for a title, say. */
    held: Answer | undefined;
}

/** The device's answer when it has a whole one. Otherwise the server's, and the device's again when that does not come. */
export function useCatalogueRead<Answer>(
    read: CatalogueRead<Answer>,
    { enabled = true, refetchInterval, keepPrevious }: CatalogueReadOptions = {}
): CatalogueView<Answer> {
    const isOnline = useIsOnline();
    const isSignedIn = useUser() !== undefined;
    const isKeptFresh = useCopyStore(isFed) && isSignedIn;

    const device = useInfiniteQuery({ ...copyOptions(read), enabled });
    const { answer: held, coverage = 'partial' } = device.data?.pages[0] ?? {};
    const heldPages = useMemo(
        () => held && device.data?.pages.flatMap(({ answer }) => (answer ? [answer] : [])),
        [held, device.data]
    );

    const asksServer = !isKeptFresh || (!device.isPending && coverage !== 'whole');
    const server = useInfiniteQuery({
        ...serverOptions(read),
        ...(refetchInterval !== undefined && { refetchInterval }),
        enabled: enabled && asksServer
    });
    const { status, error, isOutOfReach } = useReadState(server, undefined, undefined);
    const isGone = error?.status === 404;

    // Offline, the device knows all that the server's last answer said, and perhaps more.
    const showsServer = asksServer && server.data !== undefined && !isGone && (isOnline || !held);
    const own = showsServer ? server.data.pages : coverage !== 'partial' || isOutOfReach ? heldPages : undefined;
    const isAwaited = !own && enabled && (device.isPending || (status === 'loading' && !isOutOfReach));
    const previous = useRef(own);
    useEffect(() => void (isAwaited || (previous.current = own)));
    const pages = own ?? (keepPrevious && isAwaited ? previous.current : undefined);

    const source = showsServer ? server : device;
    const isFromDevice = own !== undefined && !showsServer;
    const isPartial = isFromDevice && coverage !== 'whole';
    const hasMore = own !== undefined && source.hasNextPage;
    const loadMore = useLoadMore(read.key, source, hasMore);
    const asOf = useCopyStore.getState().status?.asOf;
    const isStuck = source.isFetchNextPageError || (showsServer && !isOnline);

    return {
        data: pages?.[0],
        pages,
        held,
        status: pages ? 'ready' : device.isPending ? 'loading' : status,
        error,
        isFromDevice,
        isPartial,
        isOutOfReach,
        isStandIn: pages !== own,
        isSearching: useIsSearching(pages !== own),
        isUnconfirmed: own !== undefined && isOutOfReach,
        fetchedAt: showsServer ? server.dataUpdatedAt : asOf && !isPartial ? Date.parse(asOf) : undefined,
        more: !hasMore ? 'none' : isStuck ? 'unavailable' : 'available',
        loadMore,
        refresh() {
            refreshWatchedStock();
            return briefly(Promise.all([followFeed(), asksServer && server.refetch()]));
        }
    };
}

export interface CatalogueList<Item> extends PagedRead<Item>, Sourced {}

/** The same for a collection, as one list. */
export function useCatalogueList<Page extends { items: { id: string }[] }>(
    read: CatalogueRead<Page>,
    options?: CatalogueReadOptions
): CatalogueList<Page['items'][number]> & { firstPage: Page | undefined; held: Page | undefined } {
    const { pages, ...view } = useCatalogueRead(read, options);
    // A row added to the catalogue between two pages pushes another onto both.
    const data = useMemo(
        () =>
            pages &&
            uniqBy(
                pages.flatMap(({ items }) => items),
                'id'
            ),
        [pages]
    );
    return { ...view, data, firstPage: view.data };
}

/** Marks a list as only some of what there is, so that its end says so. With nothing to show, it is not on this device. */
export function asPartOfList<Item>(read: CatalogueList<Item>, isEmpty: boolean): CatalogueList<Item> {
    if (isEmpty) return { ...read, data: undefined, status: 'unavailable' };
    return read.more === 'none' ? { ...read, more: 'unavailable', loadMore: () => void read.refresh() } : read;
}
