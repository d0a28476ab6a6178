import type { RequestHandler } from 'express';
import multer, { MulterError } from 'multer';

import { Refusal } from '../errors';
import type { Runtime } from '../runtime';
import { type StagedPhoto, stagePhoto } from '../services/uploads/uploads.service';

declare global {
    namespace Express {
        interface Request {
            /** Set by `receivePhoto`. */
            photo: StagedPhoto;
        }
    }
}

const MAX_MEGABYTES = 8;
const MAX_BYTES = MAX_MEGABYTES * 1_000_000;
const MULTIPART_OVERHEAD_BYTES = 10_000;
const MAX_AT_ONCE_PER_ACCOUNT = 6;

const TOO_LARGE = new Refusal(413, 'photo_too_large', `Send a photo of ${MAX_MEGABYTES} MB or less.`);
const TOO_MANY = new Refusal(429, 'too_many_requests', 'Let the other photos finish, then try again.');

/** Refuses before the body is read, since each body is held in memory. */
function admit(): RequestHandler {
    const underWay = new Set<{ accountId?: string }>();
    return (request, response, next) => {
        if (Number(request.get('Content-Length')) > MAX_BYTES + MULTIPART_OVERHEAD_BYTES) throw TOO_LARGE;
        const upload = { accountId: response.locals.caller?.id };
        const sameAccount = [...underWay].filter(({ accountId }) => accountId === upload.accountId);
        if (sameAccount.length >= MAX_AT_ONCE_PER_ACCOUNT) throw TOO_MANY;
        if (response.closed) return;
        underWay.add(upload);
        response.on('close', () => underWay.delete(upload));
        next();
    };
}

/** Reads one photo from a multipart body, checks it, and leaves it on disk as `request.photo`. */
export function receivePhoto(runtime: Runtime, field: string): RequestHandler[] {
    const readBody = multer({ limits: { fileSize: MAX_BYTES, files: 1, fields: 0 } }).single(field);
    const malformed = new Refusal(400, 'invalid', `Send one photo, as the multipart field "${field}".`);

    const stage: RequestHandler = async (request, response, next) => {
        const failure = await new Promise<unknown>((resolve) => void readBody(request, response, resolve));
        if (failure instanceof MulterError && failure.code === 'LIMIT_FILE_SIZE') throw TOO_LARGE;
        if (failure || !request.file) throw malformed;
        request.photo = await stagePhoto(runtime, request.file.buffer);
        next();
    };
    return [admit(), stage];
}
