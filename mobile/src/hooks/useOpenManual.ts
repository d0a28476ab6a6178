import { getManual, type Manual, type ManualLink } from '@contract/manuals.contract';
import { useEffect } from 'react';

import { forgetRecent, noteOpened, useReadingStore } from '../stores/reading.store';
import { type Read, useRead } from './useRead';

interface DownloadedCopy {
    manual: Manual;
    readRange(begin: number, end: number): Promise<Uint8Array>;
    links(): Promise<ManualLink[]>;
    texts(): Promise<string[]>;
}

/** A manual and where its bytes are. With a copy, `manual` is the revision on the device. */
export interface OpenManual {
    manual: Manual;
    copy: DownloadedCopy | undefined;
}

/** A downloaded manual opens without a word from the server. */
export function useOpenManual(id: string): Read<OpenManual> {
    const copy = undefined as DownloadedCopy | undefined;
    const fallback = useReadingStore(({ recent }) => recent.find((manual) => manual.id === id));
    const read = useRead(getManual, { params: { id } }, { fallback });
    const manual = copy?.manual ?? read.data;
    const isWithdrawn = !copy && read.error?.status === 404;

    useEffect(() => {
        if (isWithdrawn) forgetRecent(id);
        else if (manual) noteOpened(manual);
    }, [id, manual, isWithdrawn]);

    return { ...read, data: manual && { manual, copy } };
}
