import type * as native from './coveredScreens';

// The navigator hides a covered screen with `display: none`. FlashList then measures every row as empty and loses its
// place. This hides the screen just as well, from eyes, keys and screen readers, but leaves its sizes as they were.
const RULE =
    'div[aria-hidden="true"][style*="display: none"] { display: flex !important; content-visibility: hidden; }';

export const keepCoveredScreensLaidOut: typeof native.keepCoveredScreensLaidOut = () =>
    document.head.append(Object.assign(document.createElement('style'), { textContent: RULE }));
