import { viewer } from '../i18n/viewer';
import { ManualScreen } from '../screens/viewer/ManualScreen';
import type { Feature } from './feature';

export type ViewerParams = {
    Manual: {
        id: string;
        page?: number;
        /** The SHA-256 of the revision that `page` is of. Left out, it is the latest. */
        revision?: string;
        /** The id of a part whose callouts to light on that page. */
        part?: string;
        find?: string;
        /** Which of the page's matches to select, from 0. */
        match?: number;
    };
};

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
