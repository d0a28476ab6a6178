import type { Manual } from '@contract/manuals.contract';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { checkDownloads } from '../../services/downloads/downloadCheck';
import { queryClient } from '../../services/queryCache.service';
import { type LocalManual, useDownloadsStore } from '../../stores/downloads.store';
import { byName } from '../../utils/naturalOrder';

const CHECK_KEY = ['device', 'check downloads'];
const CHECK_EVERY_MS = 10 * 60_000;

function byMakerAndTitle({ manual: a }: LocalManual, { manual: b }: LocalManual): number {
    return byName(a.manufacturer, b.manufacturer) || byName({ name: a.title }, { name: b.title });
}

export interface DownloadedManuals {
    /** The revisions on the device, by maker and title. */
    held: Manual[];
    /** The same manuals as the server last described them, which is how a row learns of an update. */
    latest: Manual[];
    /** Those that the library no longer has. */
    withdrawn: Manual[];
}

export function recheckDownloads(): Promise<void> {
    return queryClient.invalidateQueries({ queryKey: CHECK_KEY }, { cancelRefetch: false });
}

/** Also checks them against the server: on mounting, when signal or the app comes back, and now and then. */
export function useDownloadedManuals(): DownloadedManuals {
    const copies = useDownloadsStore((state) => state.copies);
    useQuery({
        queryKey: [...CHECK_KEY, Object.values(copies).map(({ localPath }) => localPath)],
        queryFn: ({ signal }) => checkDownloads(signal).then(() => null),
        networkMode: 'online',
        staleTime: 0,
        gcTime: 0,
        refetchInterval: CHECK_EVERY_MS,
        meta: { keep: 'never' }
    });
    return useMemo(() => {
        const sorted = Object.values(copies).sort(byMakerAndTitle);
        return {
            held: sorted.map(({ manual }) => manual),
            latest: sorted.map(({ manual, newer }) => newer ?? manual),
            withdrawn: sorted.flatMap(({ manual, isWithdrawn }) => (isWithdrawn ? [manual] : []))
        };
    }, [copies]);
}
