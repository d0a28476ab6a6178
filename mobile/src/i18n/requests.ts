import type { ContactPref } from '@contract/requests.contract';
import type { Outcome, RequestKind, RequestStatus } from '@contract/requestStatus';

import { countOf } from './common';

export const requests = {
    kinds: { part_id: 'Parts ID', quote: 'Quote' } satisfies Record<RequestKind, string>,
    statuses: {
        submitted: 'Submitted',
        in_progress: 'In progress',
        identified: 'Identified',
        not_found: 'Not found',
        quoted: 'Quoted',
        closed: 'Closed'
    } satisfies Record<RequestStatus, string>,
    statusHints: {
        submitted: 'We have your request, and will start on it soon.',
        in_progress: 'Our team is working on it.',
        identified: 'We have found your part, and will be in touch.',
        not_found: 'We could not identify this part. Chat with us if you can tell us more.',
        quoted: 'Your quote is ready, and we will be in touch.',
        closed: 'This request is closed.'
    } satisfies Record<RequestStatus, string>,
    closedHints: {
        identified: 'We found your part. This request is closed.',
        not_found: 'We could not identify this part. This request is closed.',
        quoted: 'We quoted for these parts. This request is closed.'
    } satisfies Record<Outcome, string>,
    contactPrefs: { phone: 'Phone', email: 'E-mail' } satisfies Record<ContactPref, string>,

    mine: 'My Requests',
    mineSignInHint: 'Follow your Parts ID and quote requests.',
    noneYet: 'No requests yet',
    noneYetHint: 'Ask us to identify a part, or send one of your lists for a quote.',
    identifyAPart: 'Identify a part',
    request: 'Request',
    sentOn: (day: string, time: string): string => `Sent ${day}, ${time}`,
    teamNote: 'Note from our team',
    identifiedPart: 'Identified part',
    details: 'Details',
    contactBy: 'Contact by',
    times: (quantity: number): string => `× ${quantity}`,
    notSupplied: 'No longer supplied',
    forMachine: (machine: string, serial: string | null): string =>
        `For ${machine}${serial ? `, serial ${serial}` : ''}`,
    deletedAccount: 'Deleted account',
    waiting: 'Waiting to send',
    sending: 'Sending',
    notSent: 'Not sent'
};

export const partsId = {
    title: 'Parts ID',
    lead: 'Our team will identify it for you',
    signInHint: 'Send us photos of a part, and our team will identify it.',
    equipment: 'The equipment',
    manufacturer: 'Manufacturer',
    manufacturerHint: 'Type or pick',
    pickManufacturer: 'Pick a manufacturer',
    model: 'Model',
    serial: 'Serial number',
    optional: (label: string): string => `${label} (optional)`,
    part: 'The part',
    description: 'Part description',
    descriptionHint: 'What it does, where it sits, and any markings',
    quantity: 'Quantity',
    photos: 'Photos',
    photoCount: (count: number, most: number): string => `${count} of ${most}`,
    photosHint: 'The part and the rating plate help most.',
    addPhoto: 'Add photo',
    photo: (number: number): string => `Photo ${number}`,
    removePhoto: (number: number): string => `Remove photo ${number}`,
    contact: 'How shall we reply?',
    phone: 'Phone number',
    willEmail: (address: string): string => `We will write to ${address}.`,
    submit: 'Submit request',
    restored: 'This is the request that you had not finished.',
    startAgain: 'Discard it and start again',
    leave: {
        title: 'Discard this request?',
        message: 'It has not been sent.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing'
    },

    sent: 'Request sent',
    reference: 'Your reference',
    willReply: (pref: ContactPref | null): string =>
        `We will ${pref === 'phone' ? 'ring' : 'e-mail'} you once we have looked at it.`,
    waitingHint: 'It is saved on this device, and will go as soon as you have signal.',
    sendingHint: 'You can leave this screen. Your reference will be in My Requests.',
    yourRequest: 'Your Parts ID request',
    discarded: 'Request discarded',
    photoSent: 'Uploaded',
    photoWaiting: 'Waiting',
    photoFailed: 'Upload failed',
    uploading: (number: number): string => `Uploading photo ${number}`,
    retryPhoto: (number: number): string => `Retry photo ${number}`,
    withoutFailed: 'Send without the failed photos'
};

const LINES_CONFIRMED = 8;

export const quotes = {
    request: 'Request quote',
    confirmTitle: 'Request a quote?',
    confirmMessage: (name: string, lines: string[]): string =>
        [
            `We will price ${countOf(lines.length, 'part')} from “${name}”:`,
            ...lines.slice(0, LINES_CONFIRMED),
            ...(lines.length > LINES_CONFIRMED ? [`and ${lines.length - LINES_CONFIRMED} more`] : [])
        ].join('\n'),
    line: (quantity: number, part: string, isSupplied: boolean): string =>
        `${quantity} × ${part}${isSupplied ? '' : ' (no longer supplied)'}`,
    yourRequest: (name: string): string => `Your quote request for ${name}`,
    confirm: 'Send request',
    waiting: 'Quote request waiting to send',
    thisPart: 'Quote this part',
    share: 'Share quote as text',
    copied: 'Quote copied',
    sentAs: (ref: string): string => `Quote requested: ${ref}`
};

export const queue = {
    title: 'Request Queue',
    oldestFirst: 'Oldest first',
    newestFirst: 'Newest first',
    search: 'Search reference, customer or part',
    noMatch: { title: 'No request matches', hint: 'Try a reference, a name, a company or a part number.' },
    allKinds: 'All types',
    open: 'Open',
    anyStatus: 'Any status',
    empty: 'No requests here',
    emptyHint: 'New ones appear as customers send them.',
    customer: 'Customer',
    prefers: { phone: 'Prefers a call', email: 'Prefers e-mail' } satisfies Record<ContactPref, string>,
    deletedHint: 'The customer deleted their account, so only the reference remains.',
    messageCustomer: 'Message customer',
    take: 'Take this request',
    giveUp: 'Give it back to the team',
    overtaken: (status: string, part: string | undefined, note: string | null): string =>
        `A colleague saved this request while you were working on it. It is now ${status}` +
        `${part ? `, with ${part} linked` : ''}${note ? `, and its note reads “${note}”` : ''}. ` +
        'Yours was not saved. What you typed is still here, and saving again replaces theirs.',
    handling: 'Request Handling',
    handle: 'Our answer',
    status: 'Status',
    statusHint: 'The customer is notified of a new status. It cannot be moved back.',
    linkPart: 'Link a part',
    partsOf: (model: string): string => `Parts of ${model}`,
    changePart: 'Change part',
    unlinkPart: 'Unlink',
    note: 'Note for the customer',
    saved: 'Request updated'
};
