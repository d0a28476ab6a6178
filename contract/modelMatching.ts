import type { ModelSummary } from './catalogue.contract';
import { foldText, searchKey } from './searchKey';

type NamedModel = Pick<ModelSummary, 'name' | 'code'>;

export const MAX_NEAREST_MODELS = 10;

/** Fewer characters in common than this is chance. */
export const MIN_SHARED_LENGTH = 3;

export { matchesFilter } from './textFilter';

/** The plate's key from each of its words onwards, since a plate may begin with a maker's name or "Type". */
export function plateEndings(plate: string): string[] {
    const words = foldText(plate).match(/[a-z0-9]+/g) ?? [];
    return words.map((_, index) => words.slice(index).join(''));
}

function sharedLength(a: string, b: string): number {
    let length = 0;
    while (length < a.length && a[length] === b[length]) length++;
    return length;
}

/** A name that the plate spells out in full beats one that only begins as it does, unless that one shares more. */
function likeness(endings: string[], key: string): number {
    const scores = endings.map((ending, word) => {
        const shared = sharedLength(key, ending);
        const isWhole = shared === key.length;
        if (isWhole && shared >= (word === 0 ? 2 : MIN_SHARED_LENGTH)) return shared + 0.5;
        return word === 0 && shared >= MIN_SHARED_LENGTH ? shared : 0;
    });
    return Math.max(0, ...scores);
}

/** The models closest to a rating plate that says more than any model's name, best first. Ties keep their order. */
export function nearestModels<Model extends NamedModel>(plate: string, models: Model[]): Model[] {
    const endings = plateEndings(plate);
    const scoreOf = ({ name, code }: Model): number =>
        Math.max(likeness(endings, searchKey(name)), likeness(endings, searchKey(code ?? '')));
    return models
        .map((model) => ({ model, score: scoreOf(model) }))
        .filter(({ score }) => score > 0)
        .sort((a, b) => b.score - a.score)
        .slice(0, MAX_NEAREST_MODELS)
        .map(({ model }) => model);
}
