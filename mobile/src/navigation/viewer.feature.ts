import { viewer } from '../i18n/viewer';
import { ManualScreen } from '../screens/viewer/ManualScreen';
import type { Feature } from './feature';

export type ViewerParams = {
    Manual: { id: string; page?: number; find?: string };
};

export const viewerFeature: Feature = {
    screens: {
        Manual: {
            component: ManualScreen,
            path: 'manuals/:id',
            title: viewer.title,
            parse: { page: (text) => parseInt(text, 10) || undefined },
            // A swipe pans a zoomed page, so only one from the very edge goes back.
            options: { fullScreenGestureEnabled: false }
        }
    }
};
