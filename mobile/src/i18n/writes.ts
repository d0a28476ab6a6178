export const writes = {
    waiting: 'Waiting to send',
    sending: 'Sending',
    refused: (reason: string): string => `Not sent. ${reason}`,
    retry: 'Retry',
    discard: 'Discard',
    discardTitle: 'Discard this?',
    discardHint: 'It has not been sent, and will be removed from this device.',
    notStored: 'That could not be saved on this device. Free some space and try again.',
    signedOut: 'Sign in to carry on.'
};
