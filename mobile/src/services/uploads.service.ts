import { IDEMPOTENCY_HEADER } from '@contract/common.contract';
import { createUpload, uploadSchema } from '@contract/uploads.contract';
import attempt from 'lodash/attempt';
import debounce from 'lodash/debounce';

import { absoluteUrl } from '../config/server';
import { common } from '../i18n/common';
import { photos } from '../i18n/photos';
import { deviceFiles } from '../platform/files';
import { photoFiles } from '../platform/photoFiles';
import { failureOf, RequestFailure } from './apiClient';
import type { KeptPhoto } from './photos.service';
import { rememberUpload } from './seenPhotos.service';
import { expireSession } from './session.service';

// On one bar a photo may take minutes, so only a stall ends it.
const STALLED_AFTER_MS = 45_000;

export interface UploadTools {
    accountId: string;
    token: string;
    signal: AbortSignal;
    reportProgress(fraction: number): void;
}

async function post(uri: string, key: string, tools: UploadTools): Promise<{ status: number; body: string }> {
    const request = new AbortController();
    const abort = (): void => request.abort();
    const abortOnStall = debounce(abort, STALLED_AFTER_MS);
    tools.signal.addEventListener('abort', abort);
    if (tools.signal.aborted) abort();
    abortOnStall();
    try {
        return await photoFiles.post(uri, {
            url: absoluteUrl(createUpload.path),
            headers: { Authorization: `Bearer ${tools.token}`, [IDEMPOTENCY_HEADER]: key },
            signal: request.signal,
            onProgress(fraction) {
                abortOnStall();
                tools.reportProgress(fraction);
            }
        });
    } catch {
        throw new RequestFailure(0, 'unreachable', common.unreachable);
    } finally {
        abortOnStall.cancel();
        tools.signal.removeEventListener('abort', abort);
    }
}

/** Gives the photo's URL, the same one however often it is called. Throws a `RequestFailure`. */
export async function uploadPhoto(photo: KeptPhoto, tools: UploadTools): Promise<string> {
    const uri = await deviceFiles.uriOf(photo.path);
    if (!uri) throw new RequestFailure(410, 'photo_missing', photos.missing);

    const { status, body } = await post(uri, photo.path, tools);
    const answer: unknown = attempt(JSON.parse, body);
    const upload = uploadSchema.safeParse(answer).data;
    if (!upload) {
        const failure = failureOf(status, answer);
        if (failure.code === 'signed_out') await expireSession(tools.token);
        throw failure;
    }
    // Only spares a download, so a full disk must not fail the upload.
    await photoFiles
        .read(uri)
        .then((jpeg) => rememberUpload(tools.accountId, upload.url, jpeg))
        .catch(() => undefined);
    return upload.url;
}
