import { rm } from 'node:fs/promises';
import path from 'node:path';

import type { RequestHandler } from 'express';
import get from 'lodash/get';
import multer from 'multer';

import { mediaDirOf } from '../config/paths';
import { Refusal, TooManyRequests } from '../errors';
import type { Runtime } from '../runtime';
import { temporaryPathIn } from '../services/media/temporaryFiles';
import { type StagedPhoto, stagePhoto } from '../services/uploads/uploads.service';
import { askerOf } from './asker';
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
const MAX_PHOTO_BYTES = MAX_MEGABYTES * 1_000_000;
const MAX_FRAMING_BYTES = 20_000;
const MAX_AT_ONCE_PER_ACCOUNT = 10;
const MAX_AT_ONCE = 200;

const TOO_LARGE = new Refusal(413, 'photo_too_large', `Send a photo of ${MAX_MEGABYTES} MB or less.`);
const TOO_MANY = new TooManyRequests(5, 'Let the other photos finish, then try again.');

/** Refuses before the body is read, since each body takes room on the disk. */
function admit(): RequestHandler {
    const underWay = new Set<{ accountId?: string }>();
    return (_request, response, next) => {
        const upload = { accountId: response.locals.caller?.id };
        const sameAccount = [...underWay].filter(({ accountId }) => accountId === upload.accountId);
        if (sameAccount.length >= MAX_AT_ONCE_PER_ACCOUNT || underWay.size >= MAX_AT_ONCE) throw TOO_MANY;
        if (response.closed) return;
        underWay.add(upload);
        response.on('close', () => underWay.delete(upload));
        next();
    };
}

/** Reads one photo from a multipart body, checks it, and leaves it on disk as `request.photo`. */
export function receivePhoto(runtime: Runtime, field: string): RequestHandler[] {
    const storage = multer.diskStorage({
        destination: path.join(mediaDirOf(runtime.settings.DATA_DIR), 'incoming'),
        filename: (_request, _file, name) => name(null, temporaryPathIn(''))
    });
    const parse = multer({ storage, limits: { files: 1, fields: 0, fileSize: MAX_PHOTO_BYTES } }).single(field);
    const readBody = withinSize(MAX_PHOTO_BYTES + MAX_FRAMING_BYTES, TOO_LARGE, parse);
    const malformed = new Refusal(400, 'invalid', `Send one photo, as the multipart field "${field}".`);

    const stage: RequestHandler = async (request, response, next) => {
        const failure = await new Promise<unknown>((resolve) => void readBody(request, response, resolve));
        if (failure === TOO_LARGE || get(failure, 'code') === 'LIMIT_FILE_SIZE') throw TOO_LARGE;
        // A full disk is our failure, and the phone should try again.
        if (get(failure, 'syscall')) throw failure;
        if (failure || !request.file) throw malformed;
        const received = request.file.path;
        request.photo = await stagePhoto(runtime, askerOf(request, response), received).finally(() => rm(received));
        next();
    };
    return [admit(), stage];
}
