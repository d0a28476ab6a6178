import type { RequestSummary } from '@contract/requests.contract';
import sortBy from 'lodash/sortBy';

import { partIdLane, type PartIdSubmission, partIdWrite, type QueuedPhoto } from '../../services/requests/partIdWrite';
import { quoteWrite } from '../../services/requests/quoteWrite';
import { withdrawalWrite } from '../../services/writes/withdrawalWrite';
import { discardWrites, enqueueWrite, retryWrite } from '../../services/writes/writes.service';
import { showFailure } from '../../stores/overlays.store';
import { useIsOnline } from '../useIsOnline';
import { type QueuedWrite, useHasRefusal, useQueuedWrites } from '../useWrites';

export interface UnsentRequest extends Pick<
    RequestSummary,
    'kind' | 'subject' | 'equipment' | 'itemCount' | 'createdAt'
> {
    write: QueuedWrite;
    /** Of a Parts ID request. The server gives a quote its id. */
    id?: string;
}

/** Newest first. */
export function useUnsentRequests(): UnsentRequest[] {
    const common = (write: QueuedWrite): Pick<UnsentRequest, 'write' | 'createdAt'> => ({
        write,
        createdAt: new Date(write.queuedAt).toISOString()
    });
    const partIds = useQueuedWrites(partIdWrite).map((write): UnsentRequest => {
        const { description, manufacturer, model = '' } = write.payload.details;
        const equipment = `${manufacturer} ${model}`.trim();
        return {
            ...common(write),
            kind: 'part_id',
            id: write.payload.id,
            subject: description,
            equipment,
            itemCount: 0
        };
    });
    const quotes = useQueuedWrites(quoteWrite).map((write): UnsentRequest => {
        const { listName, itemCount } = write.payload;
        return { ...common(write), kind: 'quote', subject: listName, equipment: '', itemCount };
    });
    return sortBy([...partIds, ...quotes], ({ write }) => -write.queuedAt);
}

export interface PhotoUpload extends QueuedPhoto {
    state: 'uploaded' | 'uploading' | 'failed' | 'waiting';
}

export interface UnsentPartId {
    write: QueuedWrite;
    photos: PhotoUpload[];
    /** Photos that are already uploaded are not sent again. */
    retry(): void;
    /** Given when the server has refused a photo. */
    sendWithoutFailed?(): void;
}

async function dropFailedPhotos(write: QueuedWrite<PartIdSubmission>): Promise<void> {
    const { payload } = write;
    await enqueueWrite(partIdWrite, { ...payload, photos: payload.photos.filter(({ url }) => url) });
    await discardWrites([write]);
}

export function useUnsentPartId(requestId: string): UnsentPartId | undefined {
    const write = useQueuedWrites(partIdWrite).find(({ payload }) => payload.id === requestId);
    const isOnline = useIsOnline();
    if (!write) return undefined;

    const { photos } = write.payload;
    const current = write.state === 'sending' && isOnline && photos.find(({ url, hasFailed }) => !url && !hasFailed);
    function stateOf(photo: QueuedPhoto): PhotoUpload['state'] {
        if (photo.url) return 'uploaded';
        if (photo === current) return 'uploading';
        return photo.hasFailed && isOnline ? 'failed' : 'waiting';
    }

    const isPhotoRefused = write.refusal && photos.some(({ hasFailed }) => hasFailed);
    const sendWithoutFailed = (): void => void dropFailedPhotos(write).catch(showFailure);
    return {
        write,
        photos: photos.map((photo) => ({ ...photo, state: stateOf(photo) })),
        retry: () => void retryWrite(write.id),
        sendWithoutFailed: isPhotoRefused ? sendWithoutFailed : undefined
    };
}

/** It was discarded, and the server has yet to confirm that it never arrived. */
export function useIsPartIdWithdrawn(requestId: string): boolean {
    return useQueuedWrites(withdrawalWrite).some(({ lane }) => lane === partIdLane(requestId));
}

export function useRequestsNeedAttention(): boolean {
    return useHasRefusal(partIdWrite, quoteWrite);
}
