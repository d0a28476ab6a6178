import { z } from 'zod';

import { recordId, recordIdParams } from './common.contract';
import { defineEndpoint } from './endpoint';

/** A photo is brought within these on the device, and again by the server. */
export const PHOTO_LONG_SIDE = 1600;
export const PHOTO_MAX_BYTES = 1_000_000;

/** JPEG qualities out of 100, tried in turn until the photo is small enough. */
export const PHOTO_QUALITIES = [80, 60, 40, 20, 10];

export const uploadUrl = z
    .string()
    .regex(/^\/uploads\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'Give a URL that POST /uploads answered');

export const uploadSchema = z.object({ id: recordId, url: uploadUrl }).meta({ id: 'Upload' });
export type Upload = z.infer<typeof uploadSchema>;

export const createUpload = defineEndpoint({
    method: 'post',
    path: '/uploads',
    summary: 'Store a JPEG, PNG or WebP photo for a chat message or a Parts ID request',
    access: 'account',
    fileField: 'file',
    response: uploadSchema,
    status: 201
});

export const getUpload = defineEndpoint({
    method: 'get',
    path: '/uploads/:id',
    summary: 'A photo, for its owner, agents, and a customer whom an agent sent it to',
    access: 'account',
    params: recordIdParams,
    produces: 'image/jpeg'
});
