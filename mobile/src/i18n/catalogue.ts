import type { Sector } from '@contract/parts.contract';

import { countOf } from './common';

export const catalogue = {
    manufacturers: 'Manufacturers',
    manufacturer: 'Manufacturer',
    filterManufacturers: 'Filter manufacturers',
    sectors: {
        catering: 'Catering',
        refrigeration: 'Refrigeration',
        laundry: 'Laundry',
        coffee: 'Coffee',
        bakery: 'Bakery'
    } satisfies Record<Sector, string>,
    recent: 'Recent',
    jumpToLetter: 'Jump to letter',
    noManufacturers: 'No manufacturers yet',
    noManufacturerMatch: 'No manufacturer matches',
    noManufacturerHint: 'Send us the details, and we will find the part for you.',
    askToIdentify: 'Ask us to identify it',

    models: 'Models',
    model: 'Model',
    filterModels: 'Model name or code',
    nearest: 'No exact match. These are the nearest models.',
    noModels: 'No models listed yet',
    noModelMatch: 'No model matches',
    noModelHint: 'Check the rating plate, or look for the part itself.',
    noneOfThese: 'None of these?',
    searchPartsOf: (manufacturer: string): string => `Search ${manufacturer} parts`,
    code: (code: string): string => `Code ${code}`,
    /** "12 parts · 2 manuals", leaving out what there is none of. */
    counts: (counts: Record<string, number>): string =>
        Object.entries(counts)
            .filter(([, count]) => count > 0)
            .map(([noun, count]) => countOf(count, noun))
            .join(' · '),

    filterParts: 'Filter this model’s parts',
    inStockOnly: 'In stock only',
    jumpTo: (section: string): string => `Jump to ${section}`,
    manuals: 'Manuals',
    noParts: 'No parts listed yet',
    noPartMatch: 'No part matches',
    noPartHint: 'We may still have what you need.',
    hiddenByStock: (count: number): string => `“In stock only” hides ${countOf(count, 'matching part')}.`,
    unlisted: 'This model is no longer listed. These are its parts as you saved them.',
    showAllParts: 'Show all parts',

    save: 'Save for offline',
    saving: 'Saving for offline',
    cancelSaving: 'Cancel saving',
    saved: 'Saved',
    savedOnDevice: 'Saved on this device',
    savedDetail: (size: string, age: string): string => `${size} · updated ${age}`,
    offerManuals: 'Saved. Take its manuals too?',
    renewing: 'Updating the saved copy',
    notSaved: (model: string, reason: string): string => `${model} was not saved. ${reason}`,
    storageFailed: 'This device could not store it. Check its free space.',
    remove: 'Remove',
    removeSaved: (model: string): string => `Remove ${model} from this device`,
    removeTitle: (model: string): string => `Remove ${model}?`,
    removeHint: 'Its pictures go, and so may its parts unless you keep the catalogue. Downloaded manuals stay.',
    notRemoved: 'That model could not be removed. Try again.',
    savedModels: 'Saved models',
    recentModels: 'Recent models',
    manageSaved: 'Manage',
    seeAll: (count: number): string => `See all ${count}`,
    noSavedModels: 'No saved models',
    noSavedModelsHint: 'Save a model before a visit, and its parts, pictures and manuals are there with no signal.',
    browse: 'Browse manufacturers'
};
