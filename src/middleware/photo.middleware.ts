import type { RequestHandler } from 'express';
import multer from 'multer';

import { Refusal } from '../errors';
import type { Runtime } from '../runtime';
import { type StagedPhoto, stagePhoto } from '../services/uploads/uploads.service';
import { withinSize } from './bodyLimit.middleware';

declare global {
    namespace Express {
        interface Request {
            /** Set by `receivePhoto`. */
            photo: StagedPhoto;
        }
    }
}

const MAX_MEGABYTES = 8;
const MAX_BODY_BYTES = MAX_MEGABYTES * 1_000_000;
const MAX_AT_ONCE_PER_ACCOUNT = 10;

const TOO_LARGE = new Refusal(413, 'photo_too_large', `Send a photo of ${MAX_MEGABYTES} MB or less.`);
const TOO_MANY = new Refusal(429, 'too_many_requests', 'Let the other photos finish, then try again.');

/** Refuses before the body is read, since each body is held in memory. */
function admit(): RequestHandler {
    const underWay = new Set<{ accountId?: string }>();
    return (_request, response, next) => {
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
    const parse = multer({ limits: { files: 1, fields: 0 } }).single(field);
    const readBody = withinSize(MAX_BODY_BYTES, TOO_LARGE, parse);
    const malformed = new Refusal(400, 'invalid', `Send one photo, as the multipart field "${field}".`);

    const stage: RequestHandler = async (request, response, next) => {
        const failure = await new Promise<unknown>((resolve) => void readBody(request, response, resolve));
        if (failure === TOO_LARGE) throw TOO_LARGE;
        if (failure || !request.file) throw malformed;
        request.photo = await stagePhoto(runtime, request.file.buffer);
        next();
    };
    return [admit(), stage];
}
