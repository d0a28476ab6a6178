import type { ModelSummary } from '@contract/catalogue.contract';
import { matchesFilter, nearestModels } from '@contract/modelMatching';
import uniqBy from 'lodash/uniqBy';

import { byName } from './naturalOrder';

export interface ModelFilter {
    text: string;
    equipmentType?: string;
}

export interface ModelMatches {
    items: ModelSummary[];
    /** None contains the text, and these are the closest. */
    nearest: boolean;
}

/** What the server would answer, for models that are on the device. */
export function filterModels(models: ModelSummary[], { text, equipmentType }: ModelFilter): ModelMatches {
    const ofType = equipmentType ? models.filter((model) => model.equipmentType === equipmentType) : models;
    const items = ofType.filter(({ name, code }) => matchesFilter(text, [name, code]));
    const closest = items.length === 0 ? nearestModels(text, ofType) : [];
    return closest.length > 0 ? { items: closest, nearest: true } : { items, nearest: false };
}

export function mergeModels(...lists: ModelSummary[][]): ModelSummary[] {
    return uniqBy(lists.flat(), 'id').sort(byName);
}
