export const common = {
    appName: 'Spare Parts',
    back: 'Back',
    cancel: 'Cancel',
    clear: 'Clear',
    close: 'Close',
    loading: 'Loading',
    ok: 'OK',
    refresh: 'Refresh',
    retry: 'Try again',
    save: 'Save',
    justNow: 'just now',
    minutesAgo: (minutes: number): string => `${minutes} min ago`,
    hoursAgo: (hours: number): string => `${hours} h ago`,
    daysAgo: (days: number): string => `${days} ${days === 1 ? 'day' : 'days'} ago`,
    offlineStrip: 'Offline. Showing what is on this device.',
    offlineLabel: 'Offline copy',
    offlineLabelFrom: (age: string): string => `Offline copy, saved ${age}`,
    serverFailedLabel: 'Our server failed. Trying again.',
    searching: 'Searching…',
    notOnDevice: 'Not on this device',
    notOnDeviceHint: 'This will load as soon as you have signal.',
    restNotOnDevice: 'The rest is not on this device.',
    couldNotLoad: 'That did not load',
    unreachable: 'No connection. Check your signal and try again.',
    serverError: 'Something went wrong on our side. Try again.',
    notShared: 'That could not be shared.',
    crashed: 'This screen hit a problem',
    crashedHint: 'Nothing that you saved has been lost.',
    discardChanges: { title: 'Discard your changes?', confirmLabel: 'Discard', cancelLabel: 'Keep editing' },
    showMore: 'Show more',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
    tabs: { Home: 'Home', Lists: 'Lists', Manuals: 'Manuals', Chat: 'Chat' },
    unread: (count: number): string => `${count} unread`
};

// Made once: `toLocaleString` builds a formatter at every call.
export const formatCount = new Intl.NumberFormat('en-GB').format;

/** "1 part", "3,000 parts". */
export function countOf(count: number, noun: string): string {
    return `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
}
