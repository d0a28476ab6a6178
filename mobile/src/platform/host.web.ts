import noop from 'lodash/noop';

import type * as Native from './host';

export const host: typeof Native.host = {
    // react-native-web sizes text in pixels, which would ignore the browser's font size setting.
    textScale: parseFloat(getComputedStyle(document.documentElement).fontSize) / 16,
    canPullToRefresh: false,
    linkBase: 'app',
    prepare: noop
};
