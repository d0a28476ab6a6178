import type * as Native from './host';

// The navigator hides a covered screen with `display: none`. FlashList then measures every row as empty and loses its
// place. This hides the screen just as well, from eyes, keys and screen readers, but leaves its sizes as they were.
const COVERED_SCREENS =
    'div[aria-hidden="true"][style*="display: none"] { display: flex !important; content-visibility: hidden; }';

export const host: typeof Native.host = {
    // react-native-web sizes text in pixels, which would ignore the browser's font size setting.
    textScale: parseFloat(getComputedStyle(document.documentElement).fontSize) / 16,
    canPullToRefresh: false,
    keepsListPlace: false,
    pressAtOnce: { delayPressIn: 0 },
    outOfReach: { inert: true },
    linkBase: 'app',
    savesData: () => (navigator as { connection?: { saveData: boolean } }).connection?.saveData ?? false,
    showTabIcon: (url) => document.querySelector('link[rel~="icon"]')?.setAttribute('href', url),
    prepare: () =>
        document.head.append(Object.assign(document.createElement('style'), { textContent: COVERED_SCREENS }))
};
