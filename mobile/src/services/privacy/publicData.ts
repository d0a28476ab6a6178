/** The stored keys that may outlast a sign-out, since they say nothing of the account. Any other needs an eraser. */
export const PUBLIC_KEYS = [
    // The cache of reads, once the account's own have been taken out. A long one goes on in `reads.1` and so on.
    'reads',
    // The version of what is stored.
    'format',
    // A random secret, by which the server knows a device that has signed in before.
    'device-key',
    // How much of the catalogue is kept, and which models are saved.
    'catalogue-choice',
    'saved-models',
    // Whether this device has been asked to allow notifications.
    'notifications',
    // Which files of the plate reader are kept.
    'plate-reader',
    // Sign-outs that the server has yet to hear of.
    'tokens-to-revoke'
];

/** The same for the top folders of `deviceFiles`. */
export const PUBLIC_FOLDERS = ['catalogue', 'manuals', 'models', 'plate-reader'];
