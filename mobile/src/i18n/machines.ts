import type { Machine } from '@contract/machines.contract';

import { countOf } from './common';

const NUMBERS_NAMED = 2;

function someOf(numbers: string[]): string {
    const rest = numbers.length - NUMBERS_NAMED;
    return numbers.slice(0, NUMBERS_NAMED).join(', ') + (rest > 0 ? ` and ${rest} more` : '');
}

type Identity = Pick<Machine, 'manufacturer' | 'model' | 'serial'>;

function describe({ manufacturer, model, serial }: Identity): string {
    return `${manufacturer} ${model}${serial && `, serial ${serial}`}`;
}

export const fit = {
    fits: (model: string): string => `Fits ${model}`,
    notListed: (model: string): string => `Not listed for ${model}`,
    listedInstead: (numbers: string[]): string => `Listed for it: ${someOf(numbers)}`,
    listedFor: (model: string): string => `Similar parts listed for ${model}`,
    question: (numbers: string[]): string => `The catalogue does not list ${someOf(numbers)} for the machine in hand.`,
    addAnyway: 'Add anyway',
    quoteAnyway: 'Quote anyway'
};

export const machines = {
    title: 'My machines',
    machine: 'Machine',
    signInHint: 'Sign in to keep the machines that you look after.',
    count: (count: number): string => countOf(count, 'machine'),
    seeAll: 'See all',
    seeAllLabel: 'See all my machines',
    add: 'Add a machine from its plate',
    filter: 'Name, site, model or serial',
    none: 'No machines yet',
    noneHint: 'Photograph a rating plate or open a model, then keep it here with its site and serial number.',
    noMatch: 'No machine matches',
    gone: 'This machine is no longer kept',
    describe,

    inHand: 'Machine in hand',
    inHandTag: 'In hand',
    change: (model: string): string => `Machine in hand: ${model}. Change`,
    clear: 'Clear the machine in hand',
    offer: 'Working on this model?',
    offerInstead: (model: string): string => `In hand now: ${model}`,
    offerHint: 'See what fits it everywhere',
    take: 'Use it',
    takeLabel: (model: string): string => `Make ${model} the machine in hand`,
    another: 'Change machine',
    photograph: 'Photograph a plate',
    browse: 'Browse manufacturers',
    partsAndManuals: 'Parts and manuals',
    identifyPart: 'Ask us to identify a part',
    askInChat: 'Ask in chat',
    quoteIsFor: (machine: Identity): string => `For ${describe(machine)}`,

    keep: 'Keep in My machines',
    kept: (name: string): string => `${name} is in My machines`,
    edit: 'Edit machine',
    name: 'Name or site',
    namePlaceholder: 'Grand Hotel, left fryer',
    serial: 'Serial number',
    noSerial: 'Not recorded',
    note: 'Note',
    noteHint: 'Our team can see your machines, and these notes.',
    remove: 'Remove machine',
    removeTitle: (name: string): string => `Remove ${name}?`,
    removeHint: 'It goes from all your devices. Its pictures and manuals stay until you delete them.',
    removeConfirm: 'Remove',
    changeTo: (name: string): string => `Your change to ${name}`,
    waiting: 'Waiting to send',
    unlisted: 'The catalogue does not list this model, so we cannot say what fits it. Our team can identify its parts.',
    picturesKept: (isSaved: boolean): string => (isSaved ? 'Parts and pictures saved' : 'Pictures not saved yet'),
    manualsKept: (kept: number, all: number): string =>
        all === 0 ? 'No manuals' : `${kept} of ${countOf(all, 'manual')} on this device`
};
