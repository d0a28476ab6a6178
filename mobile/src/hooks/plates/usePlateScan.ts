import { getPlateReader, type PlateReading, type ReaderFiles } from '@contract/plateReader.contract';
import { useCallback, useEffect, useRef, useState } from 'react';

import { type PlateFailure, plates as copy } from '../../i18n/plates';
import { photoFiles } from '../../platform/photoFiles';
import { callApi } from '../../services/api.service';
import { setbackOf } from '../../services/downloads/downloadFailure';
import { photoAsBase64 } from '../../services/photos.service';
import { fetchReader, keptReader, sizeOfReader } from '../../services/plates/readerFiles.service';
import { useConnectionStore } from '../../stores/connection.store';
import { askToConfirm } from '../../stores/overlays.store';
import { usePlatePhoto, usePlateReaderStore } from '../../stores/plateReader.store';
import { formatBytes } from '../../utils/format';
import { type ReaderFrame, useReaderPage } from './useReaderPage';

/** It has neither a reading nor a failure while it is being read. */
export interface PlateScan {
    photoUri: string;
    reading?: PlateReading;
    failure?: PlateFailure;
}

export interface PlateScanner {
    scan: PlateScan | undefined;
    frame: ReaderFrame | undefined;
    /** Starts the reader ahead of a photo, if it is on the device. */
    warmUp(): void;
    read(photoUri: string): void;
    close(): void;
}

/** Null when the engineer would rather not spend the mobile data. */
export async function fetchReaderIfWanted(): Promise<ReaderFiles | null> {
    if (!useConnectionStore.getState().isMetered) return fetchReader();
    const message = copy.offerHint(formatBytes(sizeOfReader(await callApi(getPlateReader, {}))));
    return (await askToConfirm({ title: copy.offer, message, confirmLabel: copy.download })) ? fetchReader() : null;
}

export function fetchFailureOf(error: unknown): PlateFailure {
    if (setbackOf(error) === 'noSpace') return 'noSpace';
    return useConnectionStore.getState().isOnline ? 'notFetched' : 'offline';
}

export function usePlateScan(): PlateScanner {
    const page = useReaderPage();
    const [scan, setScan] = useState<PlateScan>();
    const latest = useRef<PlateScan>(undefined);
    const photoUri = scan?.photoUri;

    // The photo is deleted with its scan, unless it has been handed to Parts ID.
    useEffect(
        () => () => void (photoUri && photoUri !== usePlatePhoto.getState().uri && photoFiles.drop(photoUri)),
        [photoUri]
    );
    useEffect(() => () => void (latest.current = undefined), []);

    const { warmUp: startPage } = page;
    const warmUp = useCallback(() => {
        const { files } = usePlateReaderStore.getState();
        if (files) startPage(files);
    }, [startPage]);

    function show(next: PlateScan | undefined): void {
        latest.current = next;
        setScan(next);
    }

    async function outcomeOf(started: PlateScan): Promise<PlateReading | PlateFailure> {
        const kept = await keptReader();
        warmUp();
        const photo = await photoAsBase64(started.photoUri).catch(() => undefined);
        if (!photo) return 'notPicture';
        const files = kept ?? (await fetchReaderIfWanted());
        if (!files || latest.current !== started) return 'declined';
        const reading = await page.read(files, photo).catch(() => undefined);
        if (!reading) return 'stopped';
        return reading.lines.length + reading.barcodes.length > 0 ? reading : 'noText';
    }

    async function read(started: PlateScan): Promise<void> {
        show(started);
        const outcome = await outcomeOf(started).catch(fetchFailureOf);
        if (latest.current !== started) return;
        show({ ...started, ...(typeof outcome === 'string' ? { failure: outcome } : { reading: outcome }) });
    }

    return {
        scan,
        frame: page.frame,
        warmUp,
        read: (uri) => void read({ photoUri: uri }),
        close: () => show(undefined)
    };
}
