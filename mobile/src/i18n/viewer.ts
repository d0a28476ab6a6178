import { formatCount } from './common';

export const viewer = {
    title: 'Manual',
    pagesOf: (title: string): string => `Pages of ${title}`,
    pageLabels: { page: 'Page', pageFailed: 'This page could not be drawn.' },
    page: (page: number): string => `Page ${page}`,
    pageOf: (page: number, pages: number): string => `Page ${page} of ${pages}`,
    scrubber: 'Position in the manual',
    goToPage: 'Go to page',
    pageNumber: 'Page number',
    pageRange: (pages: number): string => `Enter a page from 1 to ${pages}`,
    go: 'Go',

    contents: 'Contents',
    noContents: 'This manual has no contents list',
    noContentsHint: 'Drag the slider or go to a page, then bookmark the ones you need.',
    contentsNeedSignal: 'The contents need signal',
    contentsNeedSignalHint: 'They will show as soon as you have it. Download the manual to have them anywhere.',
    bookmarks: 'Bookmarks',
    bookmark: 'Bookmark',
    bookmarked: 'Bookmarked',
    removeBookmark: (page: number): string => `Remove the bookmark on page ${page}`,
    noBookmarks: 'No bookmarks yet',
    noBookmarksHint: 'Bookmark a page to come straight back to it.',
    formerPage: (page: number): string => `Page ${page} of another edition`,
    notInThisEdition: 'It could not be found in this one',
    notLookedFor: 'Open the manual with signal to find it in this one',

    newerThanDownload: 'This is the latest edition. Your download is older.',
    missedPage: {
        link: (page: number): string => `This link is to page ${page} of another edition, which could not be opened.`,
        reader: (page: number): string =>
            `You were on page ${page} of another edition. It could not be found in this one.`
    },
    update: 'Update',
    openDownload: 'Open mine',
    dismiss: 'OK',

    find: 'Find',
    findIn: 'Find in this manual',
    closeFind: 'Close find',
    nextMatch: 'Next match',
    previousMatch: 'Previous match',
    matchOf: (match: number, matches: number): string => `${formatCount(match)} of ${formatCount(matches)}`,
    findStates: {
        idle: 'Type a word, fault code or part number',
        loading: 'Searching…',
        unavailable: 'Find needs signal, or a downloaded copy',
        none: 'No matches',
        noneInText: 'No matches. Some pages have no text to search.'
    },
    scanned: 'This manual is a scan, and none of its text has been recognised.',
    stillBeingRead: 'This manual is a scan. It can be searched once we have read it, so try again later.',

    share: 'Share',
    shareFailed: 'The manual could not be shared.',

    leaveTitle: 'Leave the app?',
    leaveMessage: (url: string): string => `This link in the manual leads to:\n${url}`,
    leaveConfirm: 'Open link',
    linkFailed: 'Nothing on this device can open that link.',

    waiting: 'Waiting for signal to load more pages',
    unavailable: 'This manual is not on this device',
    unavailableHint: 'It will open as soon as you have signal. Download it to read it anywhere.',
    outdatedWebView: 'This phone needs an update to show manuals',
    outdatedWebViewHint: (version: number): string =>
        `Update Android System WebView and Chrome to version ${version} or later, then open the manual again.`,
    updateWebView: 'Open the Play Store',
    failed: 'The manual could not be read',
    failedHint: 'Check your signal and try again.',
    failedCopyHint: 'If this keeps happening, delete the download and download it again.'
};
