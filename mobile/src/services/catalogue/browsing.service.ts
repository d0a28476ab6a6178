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
import { fetchAtOnce, screenPages, screenRead, type ScreenRead } from '../fetchAhead.service';
import { queryClient } from '../queryCache.service';
import { type Pages, pagesKey, readKey, type ReadSettings } from '../reads.service';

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
    fetchAtOnce(screenRead(listManufacturers, {}), MANUFACTURERS_SETTINGS);
}

export function modelsReadOf({ id }: NamedRef): ScreenRead {
    return screenPages(listModels, allModelsOf(id));
}

/** For a guess, so not one whose answer would hold up a weak link. */
export function smallModelReadOf({ id, partCount }: ModelSummary): ScreenRead | undefined {
    return partCount <= MAX_PARTS_AHEAD ? screenRead(getModel, { params: { id } }) : undefined;
}

export function prepareManufacturer(manufacturer: NamedRef): void {
    touched.manufacturer = manufacturer;
    fetchAtOnce(modelsReadOf(manufacturer));
}

export function prepareModel(model: ModelSummary): void {
    const listed = queryClient.getQueryData<ResponseOf<typeof listManufacturers>>(readKey(listManufacturers, {}));
    const manufacturer = listed?.items.find(({ id }) => id === model.manufacturerId) ?? model.manufacturer;
    touched.model = { ...model, manufacturer };
    fetchAtOnce(screenRead(getModel, { params: { id: model.id } }));
}

export function preparePart(part: PartSummary): void {
    touched.part = part;
    fetchAtOnce(screenRead(getPart, { params: { id: part.id } }));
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
