import {
    getModel,
    getPart,
    listManufacturers,
    listModels,
    modelSummarySchema,
    type ModelSummary
} from '@contract/catalogue.contract';
import type { InputOf, ResponseOf } from '@contract/endpoint';
import type { NamedRef, PartSummary } from '@contract/parts.contract';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import { useRecentlyBrowsedStore } from '../../stores/catalogue.store';
import { queryClient } from '../queryCache.service';
import { type Pages, pagesKey, prefetchPages, prefetchRead, readKey, type ReadSettings } from '../reads.service';

const RECENT_MANUFACTURERS = 3;
const RECENT_MODELS = 8;
const MODEL_PAGES_KEPT = 4;
const MAX_PARTS_AHEAD = 500;

/** Every path to a saved model begins at this list, so the cache never drops it. */
export const MANUFACTURERS_SETTINGS: ReadSettings = { keep: 'pinned', staleTime: 5 * 60_000 };

/** The last row of each kind that was touched, for the screen that it opens to draw while its answer is on the way. */
export const touched: { manufacturer?: NamedRef; model?: ModelSummary; part?: PartSummary } = {};

export function allModelsOf(manufacturerId: string): InputOf<typeof listModels> {
    return { params: { id: manufacturerId }, query: {} };
}

export function prepareManufacturers(): void {
    prefetchRead(listManufacturers, {}, MANUFACTURERS_SETTINGS);
}

export function fetchManufacturerAhead({ id }: NamedRef): void {
    prefetchPages(listModels, allModelsOf(id));
}

/** On a guess, so not one whose answer would hold up a weak link. */
export function fetchModelAhead({ id, partCount }: ModelSummary): void {
    if (partCount <= MAX_PARTS_AHEAD) prefetchRead(getModel, { params: { id } });
}

export function prepareManufacturer(manufacturer: NamedRef): void {
    touched.manufacturer = manufacturer;
    fetchManufacturerAhead(manufacturer);
}

export function prepareModel(model: ModelSummary): void {
    const listed = queryClient.getQueryData<ResponseOf<typeof listManufacturers>>(readKey(listManufacturers, {}));
    const manufacturer = listed?.items.find(({ id }) => id === model.manufacturerId) ?? model.manufacturer;
    touched.model = { ...model, manufacturer };
    prefetchRead(getModel, { params: { id: model.id } });
}

export function preparePart(part: PartSummary): void {
    touched.part = part;
    prefetchRead(getPart, { params: { id: part.id } });
}

/** A cached list is confirmed page by page, so a long scroll would otherwise be fetched again at every visit. */
export function trimModelPages(manufacturerId: string): void {
    const key = pagesKey(listModels, allModelsOf(manufacturerId));
    const { data, dataUpdatedAt } = queryClient.getQueryState<Pages<typeof listModels>>(key) ?? {};
    const isShown = queryClient.getQueryCache().find({ queryKey: key })?.isActive();
    if (!data || data.pages.length <= MODEL_PAGES_KEPT || isShown) return;
    const first = {
        pages: data.pages.slice(0, MODEL_PAGES_KEPT),
        pageParams: data.pageParams.slice(0, MODEL_PAGES_KEPT)
    };
    queryClient.setQueryData(key, first, { updatedAt: dataUpdatedAt });
}

export function noteManufacturerUsed(id: string): void {
    useRecentlyBrowsedStore.setState(({ manufacturerIds }) => ({
        manufacturerIds: uniq([id, ...manufacturerIds]).slice(0, RECENT_MANUFACTURERS)
    }));
}

export function noteModelUsed(model: ModelSummary): void {
    // Parsing leaves its parts and manuals behind.
    const summary = modelSummarySchema.parse(model);
    useRecentlyBrowsedStore.setState(({ models }) => ({
        models: uniqBy([summary, ...models], 'id').slice(0, RECENT_MODELS)
    }));
}
