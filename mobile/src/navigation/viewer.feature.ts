import { viewer } from '../i18n/viewer';
import { ManualScreen } from '../screens/viewer/ManualScreen';
import type { Feature } from './feature';

const wholeNumberIn = (text: string): number | undefined => parseInt(text, 10) || undefined;

export const viewerFeature: Feature = {
    screens: {
        Manual: {
            component: ManualScreen,
            path: 'manuals/:id',
            title: viewer.title,
            parse: { page: wholeNumberIn, match: wholeNumberIn },
            // A swipe pans a zoomed page, so only one from the very edge goes back.
            options: { fullScreenGestureEnabled: false }
        }
    }
};
