import { getManual, type Manual } from '@contract/manuals.contract';
import { useEffect, useState } from 'react';

import type { StackParams } from '../../navigation/params';
import type { DownloadedCopy } from '../../services/downloads/downloadedCopy';
import { isOutdatedBy } from '../../services/downloads/downloadStatus';
import { useDownloadsStore } from '../../stores/downloads.store';
import { forgetRecent, noteOpened, useReadingStore } from '../../stores/reading.store';
import { recheckDownloads } from '../manuals/useDownloadedManuals';
import { useDownloadedCopy } from '../manuals/useDownloadedCopy';
import { type Read, useRead } from '../useRead';

export interface OpenManual {
    /** The revision to show. */
    manual: Manual;
    /** The server's revision, as far as the device knows. */
    latest: Manual;
    /** Of the revision shown. */
    copy: DownloadedCopy | undefined;
    /** Set while a link has the latest revision streamed, although the device has an older one. */
    openOlderCopy?(): void;
}

/** A downloaded manual opens without a word from the server, unless a link means a page of a newer revision. */
export function useOpenManual({ id, page, revision }: StackParams['Manual']): Read<OpenManual> {
    const { copy, isLoaded } = useDownloadedCopy(id);
    const newer = useDownloadsStore(({ copies }) => copies[id]?.newer);
    const fallback = useReadingStore(({ recent }) => recent.find((manual) => manual.id === id));
    const read = useRead(getManual, { params: { id } }, { fallback, staleTime: 0 });
    const known = newer ?? copy?.manual;
    const latest = read.data && !(known && isOutdatedBy(read.data, known)) ? read.data : known;
    const isGone = read.error?.status === 404;
    const isWithdrawn = isLoaded && !copy && isGone;
    const hasCopyAged = copy !== undefined && (isGone || copy.manual.contentVersion !== latest?.contentVersion);

    // Chosen once, so that signal coming or going does not swap the pages under the reader.
    const [streams, setStreams] = useState<boolean>();
    const meansNewer = page && copy && latest && isOutdatedBy(copy.manual, latest) && revision !== copy.manual.sha256;
    if (meansNewer && streams === undefined) setStreams(!read.isOutOfReach);

    useEffect(() => {
        if (isWithdrawn) forgetRecent(id);
        else if (latest) noteOpened(latest);
    }, [id, latest, isWithdrawn]);
    useEffect(() => {
        if (hasCopyAged) void recheckDownloads();
    }, [hasCopyAged]);

    if (!isLoaded) return { ...read, data: undefined, status: 'loading' };
    if (meansNewer && streams) {
        return { ...read, data: { manual: latest, latest, copy: undefined, openOlderCopy: () => setStreams(false) } };
    }
    return { ...read, data: latest && { manual: copy?.manual ?? latest, latest, copy } };
}
