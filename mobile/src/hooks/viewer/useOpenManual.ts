import { getManual, type Manual } from '@contract/manuals.contract';
import { useEffect } from 'react';

import type { DownloadedCopy } from '../../services/downloads/downloadedCopy';
import { forgetRecent, noteOpened, useReadingStore } from '../../stores/reading.store';
import { useDownloadedCopy } from '../manuals/useDownloadedCopy';
import { type Read, useRead } from '../useRead';

export interface OpenManual {
    /** The revision to show, which is the copy's when there is one. */
    manual: Manual;
    /** The server's revision, as far as the device knows. */
    latest: Manual;
    copy: DownloadedCopy | undefined;
}

/** A downloaded manual opens without a word from the server. */
export function useOpenManual(id: string): Read<OpenManual> {
    const { copy, isLoaded } = useDownloadedCopy(id);
    const fallback = useReadingStore(({ recent }) => recent.find((manual) => manual.id === id));
    const read = useRead(getManual, { params: { id } }, { fallback });
    const latest = read.data ?? copy?.manual;
    const isWithdrawn = isLoaded && !copy && read.error?.status === 404;

    useEffect(() => {
        if (isWithdrawn) forgetRecent(id);
        else if (latest) noteOpened(latest);
    }, [id, latest, isWithdrawn]);

    if (!isLoaded) return { ...read, data: undefined, status: 'loading' };
    return { ...read, data: latest && { manual: copy?.manual ?? latest, latest, copy } };
}
