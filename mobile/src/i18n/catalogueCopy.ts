import { countOf } from './common';

export const catalogueCopy = {
    title: 'Offline catalogue',
    whole: 'The whole catalogue',
    ofMakers: (count: number): string => `Parts for ${countOf(count, 'manufacturer')}`,
    sizeAndAge: (size: string, age: string): string => `${size} · updated ${age}`,
    downloading: 'Downloading the catalogue',
    progress: (share: number): string => `${Math.floor(share * 100)}%. You can carry on meanwhile.`,
    waiting: 'Waiting for signal',
    waitingHint: 'The catalogue carries on downloading from where it stopped.',
    offer: 'Keep the catalogue on this device?',
    offerHint: (size: string): string =>
        `Find any part with no signal. It is ${size} of mobile data, or waits for Wi-Fi.`,
    accept: (size: string): string => `Download ${size}`,
    noSpace: 'No room for the catalogue',
    noSpaceHint: (size: string): string => `It needs ${size} free. Make room, or keep fewer manufacturers.`,
    failed: 'The catalogue could not be updated',
    failedHint: 'We will keep trying.',
    none: 'Not kept on this device',
    noneHint: 'With no signal, you have your saved models and the parts that you have seen.',
    guestHint: 'Sign in to keep the catalogue here and up to date.',
    guest: 'You are not signed in',
    notDurable: 'Not kept in this tab',
    notDurableHint: 'Another tab has the catalogue, or this browser cannot store it.',
    change: 'Choose what to keep',
    choices: {
        all: { title: 'Everything', detail: 'Any part for any machine, with no signal' },
        makers: { title: 'Chosen manufacturers', detail: 'Their parts, and all that fit their models' },
        none: { title: 'Nothing', detail: 'Only saved models and what you have seen' }
    },
    addMaker: 'Add a manufacturer',
    removeMaker: (name: string): string => `Remove ${name}`,
    size: (parts: number, sent: string, stored: string): string =>
        `${countOf(parts, 'part')}: about ${sent} to download, and ${stored} on this device.`,
    sizing: 'Working out the size…',
    sizeUnknown: 'Its size is not known yet. A large download will wait for Wi-Fi.'
};
