export const writes = {
    waiting: 'Waiting to send',
    sending: 'Sending',
    refused: (reason: string): string => `Not sent. ${reason}`,
    retry: 'Retry',
    discard: 'Discard',
    discardTitle: 'Discard this?',
    discardHint: 'It will not be sent. If it has already reached us, you will be told.',
    hadArrived: (subject: string): string => `${subject} had already arrived, so it could not be discarded.`,
    needsAttention: 'something was not sent',
    notStored: 'That could not be saved on this device. Free some space and try again.',
    signedOut: 'Sign in to carry on.'
};
