import compact from 'lodash/compact';

const MOST_NAMED = 6;

function inWords(names: string[]): string {
    const rest = names.length - MOST_NAMED;
    return names.slice(0, MOST_NAMED).join(', ') + (rest > 0 ? ` and ${rest} more` : '');
}

export const photos = {
    photo: 'Photo',
    addTitle: 'Add a photo',
    camera: 'Take a photo',
    cameraHint: 'Show any label or number',
    gallery: 'Choose from gallery',
    galleryHint: 'Use one that you have',
    shutter: 'Take photo',
    torchOn: 'Turn torch on',
    torchOff: 'Turn torch off',
    preparing: 'Preparing photo',
    cameraDenied: 'The app is not allowed to use the camera. Choose from your gallery, or allow it in settings.',
    cameraFailed: 'The camera did not start. Choose from your gallery instead.',
    openSettings: 'Open settings',
    unreadable: 'That photo could not be used. Try another.',
    numbered: (number: number): string => `photo ${number}`,
    leftOut: (unreadable: string[], surplus: string[], room: number): string =>
        compact([
            unreadable.length > 0 && `Could not read ${inWords(unreadable)}.`,
            surplus.length > 0 && `There was room for only ${room}. Left out: ${inWords(surplus)}.`
        ]).join(' '),
    missing: 'This photo is no longer on the device.',
    unavailable: 'Photo not available'
};
