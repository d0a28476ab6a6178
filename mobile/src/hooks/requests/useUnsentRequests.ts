import type { RequestSummary } from '@contract/requests.contract';
import sortBy from 'lodash/sortBy';

import { type PartIdSubmission, partIdWrite, type QueuedPhoto } from '../../services/requests/partIdWrite';
import { quoteWrite } from '../../services/requests/quoteWrite';
import { discardWrite, enqueueWrite, retryWrite } from '../../services/writes/writes.service';
import { showToast } from '../../stores/overlays.store';
import { useIsOnline } from '../useIsOnline';
import { type QueuedWrite, useQueuedWrites } from '../useWrites';

export interface UnsentRequest extends Pick<
    RequestSummary,
    'kind' | 'subject' | 'equipment' | 'itemCount' | 'createdAt'
> {
    write: QueuedWrite;
    /** Of the request to be, or of a quote's list. */
    id: string;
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
        const { listId, listName, itemCount } = write.payload;
        return { ...common(write), kind: 'quote', id: listId, subject: listName, equipment: '', itemCount };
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

async function dropFailedPhotos({ id, payload }: QueuedWrite<PartIdSubmission>): Promise<void> {
    await enqueueWrite(partIdWrite, { ...payload, photos: payload.photos.filter(({ url }) => url) });
    await discardWrite(id);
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
    const sendWithoutFailed = (): void =>
        void dropFailedPhotos(write).catch(({ message }: Error) => showToast({ tone: 'danger', message }));
    return {
        write,
        photos: photos.map((photo) => ({ ...photo, state: stateOf(photo) })),
        retry: () => void retryWrite(write.id),
        sendWithoutFailed: isPhotoRefused ? sendWithoutFailed : undefined
    };
}
