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
    missing: 'This photo is no longer on the device.',
    unavailable: 'Photo not available'
};
