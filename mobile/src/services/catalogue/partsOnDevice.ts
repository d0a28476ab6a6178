import type { PartRecord } from '@contract/catalogue.contract';
import type { NamedRef, PartSummary } from '@contract/parts.contract';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';

import { useSavedModelsStore } from '../../stores/catalogue.store';
import { queryClient } from '../queryCache.service';
import { loadSavedModels } from './savedModels.service';

/** One that was only ever seen in a list has no details. `modelNames` are those that the device knows it to fit. */
export type PartOnDevice = PartSummary & Partial<PartRecord> & { modelNames: string[] };

const PART_FIELDS = [
    ...['id', 'partNumber', 'name', 'category', 'manufacturer', 'thumbnailUrl', 'spinSetId', 'active', 'stock'],
    ...['manufacturerId', 'description', 'barcodes', 'imageUrls', 'replaces', 'replacedBy']
] as const satisfies (keyof PartRecord)[];

const isPart = (value: object): value is PartSummary & { models?: NamedRef[] } =>
    'partNumber' in value && 'stock' in value && 'manufacturer' in value;

const isModel = (value: object): value is NamedRef & { parts: unknown[] } => 'partCount' in value && 'parts' in value;

/** Every answer shows a part in one shape, so this finds them in searches, lists and manuals alike. */
function collectParts(value: unknown, found: PartOnDevice[], modelNames: string[] = []): void {
    if (typeof value !== 'object' || value === null) return;
    if (isModel(value)) return value.parts.forEach((part) => collectParts(part, found, [value.name]));
    if (!isPart(value)) return Object.values(value).forEach((child) => collectParts(child, found));

    const part = pick(value as PartOnDevice, PART_FIELDS);
    found.push({ ...part, modelNames: value.models?.map(({ name }) => name) ?? modelNames });
    collectParts(part.replacedBy, found);
}

const partsByAnswer = new WeakMap<object, PartOnDevice[]>();

function partsIn(answer: object): PartOnDevice[] {
    let found = partsByAnswer.get(answer);
    if (!found) {
        found = [];
        collectParts(answer, found);
        partsByAnswer.set(answer, found);
    }
    return found;
}

function partsBySource(): PartOnDevice[][] {
    const saved = Object.values(useSavedModelsStore.getState().saved).map(({ model, savedAt }) => ({
        data: model,
        dataUpdatedAt: savedAt
    }));
    const cached = queryClient.getQueryCache().getAll();
    return sortBy([...saved, ...cached.map(({ state }) => state)], 'dataUpdatedAt')
        .map(({ data }) => (data instanceof Object ? partsIn(data) : []))
        .filter((parts) => parts.length > 0);
}

let last = { sources: [] as PartOnDevice[][], parts: [] as PartOnDevice[] };

/** Every part in a saved model or a cached answer, once, with its newest facts. The same array until one changes. */
export async function partsOnDevice(): Promise<PartOnDevice[]> {
    await loadSavedModels();
    const sources = partsBySource();
    if (sources.length === last.sources.length && sources.every((parts, index) => parts === last.sources[index])) {
        return last.parts;
    }
    const byId = new Map<string, PartOnDevice>();
    for (const part of sources.flat()) {
        const older = byId.get(part.id);
        byId.set(part.id, older ? { ...older, ...part, modelNames: union(older.modelNames, part.modelNames) } : part);
    }
    last = { sources, parts: [...byId.values()] };
    return last.parts;
}
