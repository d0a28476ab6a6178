import type { FoundModel } from '@contract/catalogue.contract';

export const plates = {
    title: 'Plate or label',
    shutter: 'Read a plate or label',
    shutterCaption: 'Read plate',
    readInstead: 'Read the plate instead',
    reader: 'Plate reader',
    photo: 'Your photo',
    reading: 'Reading the plate…',
    staysHere: 'The photo stays on this phone.',
    offer: 'Download the plate reader?',
    offerHint: (size: string): string =>
        `It is ${size}, and you are on mobile data. You need it only once: plates are then read with no signal.`,
    download: 'Download',
    fetching: 'Getting the plate reader…',
    fetchingHint: 'This happens once. Plates are then read with no signal.',
    failures: {
        offline: 'The plate reader is not on this device yet, and needs signal to download.',
        notFetched: 'The plate reader could not be downloaded.',
        noSpace: 'There is no room on this device for the plate reader.',
        declined: 'The plate reader is not on this device.',
        notPicture: 'That picture could not be opened.',
        stopped: 'The plate reader stopped before it had finished.',
        noText: 'No code or text could be read. Wipe the plate, fill the frame with it, and avoid glare.'
    },
    typeInstead: 'Type what the plate says',
    retake: 'Take another photo',

    whichModel: (count: number): string => (count === 1 ? 'Is this the model?' : 'Which model is it?'),
    checkClosely: 'Check every character against the plate.',
    likeness: ({ manufacturer, match }: FoundModel): string =>
        `${manufacturer.name} · ${match === 'exact' ? 'Exactly as read' : 'Similar'}`,
    whichMachine: 'One of your machines?',
    whichPart: (count: number): string => (count === 1 ? 'Is this the part?' : 'Which part is it?'),
    noMatch: 'The catalogue has no match. Correct what was read, or send us the photo.',
    unchecked: 'Nothing on this device matches, and the rest of the catalogue needs signal.',
    whatWasRead: 'What was read',
    fields: { manufacturer: 'Manufacturer', model: 'Model', serial: 'Serial number', partNumber: 'Part number' },
    partsId: 'Send to Parts ID',
    takeUnlisted: 'Work on this machine anyway',

    kept: (size: string): string => `${size}. Plates are read with no signal.`,
    fetched: (share: number): string => `Downloading, ${Math.round(share * 100)}%`,
    notKept: 'Download it to read plates with no signal.',
    fetchReader: 'Download the plate reader',
    removeReader: 'Remove the plate reader'
};

export type PlateFailure = keyof typeof plates.failures;
