import { countOf } from './common';

export const manualsCopy = {
    title: 'Manuals',
    subtitle: 'Free to read and download',
    search: 'Search manuals',
    searchHint: 'Maker, model or fault code',
    types: { service: 'Service', parts: 'Parts', user: 'User' },
    downloaded: 'Downloaded',
    updateAvailable: 'Update available',
    withdrawn: 'Withdrawn',
    scanned: 'Scan, no searchable text',
    recentlyRead: 'Recently read',
    newlyAdded: 'Newly added',
    all: 'All manuals',
    onDevice: 'On this device',
    matching: 'Manuals',
    inside: 'Inside manuals',
    insideDownloads: 'Inside your downloads',
    showAll: 'Show all matching manuals',
    page: (page: number): string => `Page ${page}`,
    pageOf: (page: number, pages: number): string => `Page ${page} of ${pages}`,
    pageIn: (page: number, title: string): string => `Page ${page} of ${title}`,
    andMore: (count: number): string => `+${count} more`,
    printedAs: (number: string): string => `Printed as ${number}`,
    inManuals: 'In manuals',
    pick: 'Choose a manual',

    emptyLibrary: 'No manuals yet',
    emptyLibraryHint: 'New ones appear here as they are added.',
    noneOfType: 'No manuals of that type',
    showEverything: 'Show all manuals',
    nothingDownloaded: 'No manuals downloaded yet',
    nothingDownloadedHint: 'Download a manual while you have signal, and it opens anywhere.',
    nothingFound: (query: string): string => `Nothing found for “${query}”`,
    nothingFoundHint: 'Try the maker, the model or a fault code.',
    nothingInDownloadsHint: 'Only the manuals on this device were searched.',
    onlyScans: 'No searchable text',
    scansNotSearched: (titles: string[]): string =>
        titles.length === 1
            ? `“${titles[0]}” is a scan with no searchable text. Open it to look through its pages.`
            : `${titles.length} downloaded manuals are scans with no searchable text. Open them to look through their pages.`,
    insideFailed: 'The text inside manuals could not be searched just now.',

    download: 'Download',
    downloadOne: (title: string): string => `Download ${title}`,
    updateOne: (title: string): string => `Update ${title}`,
    pauseOne: (title: string): string => `Pause ${title}`,
    resumeOne: (title: string): string => `Resume ${title}`,
    retryOne: (title: string): string => `Retry ${title}`,
    cancelOne: (title: string): string => `Cancel the download of ${title}`,
    deleteOne: (title: string): string => `Delete ${title} from this device`,
    retry: 'Retry',
    useMobileData: 'Use mobile data',
    progressOf: (title: string): string => `Download of ${title}`,
    amountOf: (received: string, total: string): string => `${received} of ${total}`,
    transfer: {
        queued: 'Queued',
        downloading: 'Downloading',
        verifying: 'Checking the file',
        noSignal: 'Waiting for signal',
        noWifi: 'Waiting for Wi-Fi',
        paused: 'Paused'
    },
    faults: {
        noSpace: 'This device ran out of space. Free some, then retry.',
        damaged: 'The file arrived damaged.',
        withdrawn: 'The server no longer has this manual.',
        refused: 'The server could not send this manual.'
    },
    couldNotDownload: (title: string): string => `“${title}” could not be downloaded`,
    noStorage: 'Files cannot be kept here. In a browser, downloads need an https address.',
    lowSpace: 'Storage is low',
    lowSpaceHint: (size: string, free: string): string =>
        `This download takes ${size}, and the device has ${free} free. It may not finish.`,
    downloadAnyway: 'Download anyway',

    downloadAll: (size: string): string => `Download all (${size})`,
    downloadManuals: 'Download manuals',
    totalOf: (count: number, size: string): string => `${countOf(count, 'manual')}, ${size}`,
    worksOffline: 'Free, and readable with no signal',
    waitForWifi: 'Wait for Wi-Fi',
    waitForWifiHint: 'Use no mobile data',

    storage: 'Downloads',
    openStorage: 'Downloads and storage',
    underWay: (count: number): string => `${countOf(count, 'download')} to finish`,
    inProgress: 'In progress',
    used: (count: number): string => `used by ${countOf(count, 'manual')}`,
    free: (size: string): string => `${size} free on this device`,
    storageUse: 'Share of the available space in use',
    updateAll: (count: number): string => `Update ${countOf(count, 'manual')}`,
    browse: 'Browse manuals',
    delete: 'Delete',
    deleteAll: 'Delete all',
    deleteQuestion: 'Delete this download?',
    deleteHint: (title: string, size: string): string =>
        `This frees ${size}. You will need signal to open “${title}” again.`,
    deleteWithdrawnHint: (titles: string[]): string =>
        titles.length === 1
            ? `“${titles[0]}” has been withdrawn from the library, so it cannot be downloaded again.`
            : `${titles.length} of these have been withdrawn from the library, so they cannot be downloaded again.`,
    deleteAllQuestion: 'Delete all downloads?',
    deleteAllHint: (size: string): string => `This frees ${size}. You will need signal to open any manual.`
};
