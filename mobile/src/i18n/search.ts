import type { MatchKind } from '@contract/search.contract';

import { countOf } from './common';

/** A likeness may be to one of the part's old numbers, which the row does not otherwise show. */
const ofNumber = (oldNumber: string | null): string => (oldNumber ? ` of old number ${oldNumber}` : '');

/** Null where the highlighting says enough. */
const reasons: Record<MatchKind, ((detail: string | null) => string | null) | null> = {
    number: null,
    old_number: (oldNumber) => `Replaces ${oldNumber}`,
    stock_code: (code) => `Stock code ${code}`,
    number_prefix: (oldNumber) => oldNumber && `Replaces ${oldNumber}`,
    barcode: () => 'Barcode match',
    name: null,
    name_prefix: null,
    fragment: (oldNumber) => `Matches part${ofNumber(oldNumber) || ' of the number'}`,
    maker: () => 'Matches the manufacturer',
    model: (model) => `Fits ${model}`,
    spelling: (words) => (words ? `Matches “${words}”` : 'Similar spelling'),
    synonym: (words) => `Matches “${words}”`,
    description: (words) => `Matches “${words}” in its details`,
    look_alike: (oldNumber) => `Near match${ofNumber(oldNumber)}: look-alike characters`,
    near_number: (oldNumber) => `Near match${ofNumber(oldNumber)}: one character differs`
};

export const search = {
    title: 'Search',
    field: 'Search parts',
    placeholder: 'Part, model or fault',
    inStock: 'In stock',
    manufacturer: 'Manufacturer',
    introTitle: 'Type what you can read',
    introHint:
        'A part number, an old one, any four characters from a worn label, a name and size, a rating plate or a fault code.',
    recentSearches: 'Recent searches',
    recentParts: 'Recent parts',
    clearSearches: 'Clear recent searches',
    clearParts: 'Clear recent parts',
    reasons,
    replacedBy: (partNumbers: string[]): string => `Replaced by ${partNumbers.join(', ')}`,
    corrected: (words: string): string => `Showing results for “${words}”`,
    ignored: (words: string[]): string => `No part has every word, so “${words.join(' ')}” is left out`,
    hiddenByFilters: (partNumbers: string[]): string => `Your filters hide ${partNumbers.join(', ')}.`,
    showHidden: 'Show anyway',
    parts: 'Parts',
    moreParts: 'More parts',
    nearestModels: 'Nearest models',
    moreModels: 'Show more models',
    inManuals: 'In manuals',
    moreInManuals: 'Show more from manuals',
    related: {
        manufacturer: 'Manufacturer',
        model: (maker: string): string => `${maker} model`,
        manual: (maker: string): string => `${maker} manual`
    },
    fromDevice: 'Only the parts on this device',
    nothingFor: (query: string): string => `No parts match “${query}”`,
    nothingHint: 'Try fewer words, or just the characters that you are sure of.',
    nothingFilteredHint: 'Your filters may be hiding it.',
    nothingOffline: 'Not among the parts on this device',
    nothingOfflineHint: 'The whole catalogue will be searched as soon as our server can be reached.',
    clearFilters: 'Clear filters',
    askToIdentify: 'Ask us to identify it',
    endOfResults: (count: number): string =>
        `Only the best ${countOf(count, 'result')} are shown. Add a word to narrow them.`,
    pickerTitle: 'Choose a part'
};
