import { createPartIdRequest, type PartIdDetails } from '@contract/requests.contract';
import compact from 'lodash/compact';

import { partsId } from '../../i18n/requests';
import type { KeptPhoto } from '../photos.service';
import type { SendTools, WriteKind } from '../writes/write';
import type { WriteContext } from '../writes/writeContext';
import { rememberRequest } from './requestCache';

export interface QueuedPhoto {
    kept: KeptPhoto;
    url?: string;
    hasFailed?: boolean;
}

export interface PartIdSubmission {
    id: string;
    details: PartIdDetails;
    photos: QueuedPhoto[];
}

export const partIdLane = (requestId: string): string => `request:${requestId}`;

/** Tries each photo that is not yet uploaded, so that one bad photo does not hold back the others. */
async function uploadPhotos(
    submission: PartIdSubmission,
    tools: SendTools<PartIdSubmission> & WriteContext
): Promise<string[]> {
    const photos = submission.photos.map(({ kept, url }): QueuedPhoto => ({ kept, url }));
    const failures: unknown[] = [];
    const save = (): Promise<void> => tools.checkpoint({ ...submission, photos: [...photos] });

    if (submission.photos.some(({ hasFailed }) => hasFailed)) await save();
    for (const [index, { kept, url }] of photos.entries()) {
        if (url) continue;
        tools.reportProgress(0);
        try {
            photos[index] = { kept, url: await tools.uploadPhoto(kept, tools.reportProgress) };
        } catch (failure) {
            photos[index] = { kept, hasFailed: true };
            failures.push(failure);
        }
        await save();
    }
    if (failures.length > 0) throw failures[0];
    return compact(photos.map(({ url }) => url));
}

export const partIdWrite: WriteKind<PartIdSubmission, WriteContext> = {
    name: 'part-id-request',
    laneOf: ({ id }) => partIdLane(id),
    describe: () => partsId.yourRequest,
    async send({ id: idempotencyKey, payload }, tools) {
        const body = { ...payload.details, id: payload.id, photoUrls: await uploadPhotos(payload, tools) };
        rememberRequest(tools, await tools.call(createPartIdRequest, { body }, idempotencyKey));
    },
    async release({ photos }, { discardPhoto }) {
        await Promise.all(photos.map(({ kept }) => discardPhoto(kept)));
    }
};
