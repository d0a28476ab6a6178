import { getManualPageImage } from '../../contract/viewer.contract';
import { pageImage } from '../services/viewer/pageImages.service';
import { route, type Route } from './route';

export const viewerRoutes: Route[] = [
    route(
        getManualPageImage,
        async ({ db, context, params, query, asker }) => ({
            file: await pageImage(db, context.publicDir, { ...params, ...query }, asker.signal),
            cacheControl: 'public, max-age=31536000, immutable'
        }),
        { skipsQueue: true, rateRules: [{ name: 'page-images', limit: 600, windowMinutes: 1 }] }
    )
];
