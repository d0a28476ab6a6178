// A worker process of uploads.service.ts. A small progressive JPEG can take hundreds of megabytes to decode.
import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

import { Refusal } from '../../errors';
import { serveTasks } from '../../work/serveTasks';
import { reencodePhoto } from './reencodePhoto';

export type PhotoOutcome =
    { jpeg: Buffer; sha256: string } | { refusal: [status: number, code: string, message: string] };

sharp.cache(false);
serveTasks(async ({ file }: { file: string }): Promise<PhotoOutcome> => {
    const source = await readFile(file);
    try {
        return { jpeg: await reencodePhoto(source), sha256: createHash('sha256').update(source).digest('hex') };
    } catch (error) {
        if (error instanceof Refusal) return { refusal: [error.status, error.code, error.message] };
        throw error;
    }
});
