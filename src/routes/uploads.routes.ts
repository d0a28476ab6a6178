import { createUpload, getUpload } from '../../contract/uploads.contract';
import { receivePhoto } from '../middleware/photo.middleware';
import { describeUpload, discardStagedPhoto, findUploadFile, saveUpload } from '../services/uploads/uploads.service';
import { route, type Route } from './route';

export const uploadsRoutes: Route[] = [
    route(createUpload, ({ db, caller, request }) => saveUpload(db, caller.id, request.photo), {
        rateRules: [{ name: 'uploads', limit: 120, windowMinutes: 60 }],
        prepare: (context) => receivePhoto(context, createUpload.fileField),
        fingerprint: ({ request }) => request.photo.sha256,
        async replay({ context, request }, id) {
            await discardStagedPhoto(context, request.photo);
            return describeUpload(id);
        }
    }),
    // Not stored, so that the next person at a shared desk cannot find it in the browser's cache.
    route(getUpload, async ({ context, db, params }) => ({
        file: await findUploadFile(context, db, params.id),
        cacheControl: 'no-store'
    }))
];
