import type { MatchKind } from '@contract/search.contract';

import { countOf } from './common';

/** Null where the highlighting says enough. */
const reasons: Record<MatchKind, ((detail: string | null) => string) | null> = {
    number: null,
    old_number: (oldNumber) => `Replaces ${oldNumber}`,
    stock_code: (code) => `Stock code ${code}`,
    number_prefix: null,
    barcode: () => 'Barcode match',
    name: null,
    name_prefix: null,
    fragment: () => 'Matches part of the number',
    maker: () => 'Matches the manufacturer',
    model: (model) => `Fits ${model}`,
    spelling: (words) => (words ? `Matches “${words}”` : 'Similar spelling'),
    synonym: (words) => `Matches “${words}”`,
    description: (words) => `Matches “${words}” in its details`,
    look_alike: () => 'Near match: look-alike characters',
    near_number: () => 'Near match: one character differs'
};

export const search = {
    title: 'Search',
    field: 'Search parts',
    placeholder: 'Part number or name',
    inStock: 'In stock',
    manufacturer: 'Manufacturer',
    introTitle: 'Type what you can read',
    introHint: 'A part number, an old one, any four characters from a worn label, or a name and model.',
    recentSearches: 'Recent searches',
    recentParts: 'Recent parts',
    clearSearches: 'Clear recent searches',
    clearParts: 'Clear recent parts',
    reasons,
    replacedBy: (partNumbers: string[]): string => `Replaced by ${partNumbers.join(', ')}`,
    corrected: (words: string): string => `Showing results for “${words}”`,
    related: {
        manufacturer: 'Manufacturer',
        model: (maker: string): string => `${maker} model`,
        manual: (maker: string): string => `${maker} manual`
    },
    fromDevice: 'Offline: parts on this device only',
    nothingFor: (query: string): string => `No parts match “${query}”`,
    nothingHint: 'Try fewer words, or just the characters that you are sure of.',
    nothingFilteredHint: 'Your filters may be hiding it.',
    nothingOffline: 'Not among the parts on this device',
    nothingOfflineHint: 'The whole catalogue will be searched as soon as you have signal.',
    clearFilters: 'Clear filters',
    askToIdentify: 'Ask us to identify it',
    endOfResults: (count: number): string =>
        `Only the best ${countOf(count, 'result')} are shown. Add a word to narrow them.`,
    pickerTitle: 'Choose a part'
};
