import type { ModelMatch } from '../../contract/catalogue.contract';
import type { Plate } from '../../contract/plates';
import type { KeySpan, MakerMention } from '../../contract/textFilter';

/** Fewer characters in common than this is chance. */
export const MIN_SHARED_LENGTH = 3;
// The same, for an inexact match to which nothing on the plate points.
export const MIN_UNAIDED_LENGTH = 5;

// A model scores a point for each character that it shares with the plate, and these besides.
const POINTS = {
    isAllOfPlate: 20,
    followsLabel: 20,
    makerIsNamed: 12,
    makerIsPartlyNamed: 10,
    followsMaker: 8,
    isAlias: -0.5,
    isOnlyWords: -6,
    cutsValue: -3,
    cutsWord: -6,
    isInAside: -11
};
const MATCH_POINTS: Record<ModelMatch, number> = { exact: 0, look_alike: -1.5, beginning: -2, slip: -4, partial: -7 };

export interface ModelKey {
    shape: string;
    key: string;
    id: number;
    makerId: number;
    isAlias: number;
}

/** A stretch of a plate that may stand for a model. */
export interface Sighting extends KeySpan {
    model: ModelKey;
    match: ModelMatch;
}

/** How likely it is that the plate means this model, or null if the likeness is chance. */
export function scoreOf(
    { model, start, end, match }: Sighting,
    plate: Plate,
    makers: Map<number, MakerMention>
): { score: number; match: ModelMatch } | null {
    if (plate.lineEnds.some((lineEnd) => start < lineEnd && lineEnd < end)) return null;
    const maker = makers.get(model.makerId);
    const isSpelledOut = match === 'exact' || match === 'look_alike';
    const isAllOfPlate = start === 0 && end === plate.key.length;
    const followsLabel = [...plate.labelled].some((place) => start <= place && place < end);
    const isPointedTo = isAllOfPlate || followsLabel;
    const hasDigit = /\d/.test(plate.key.slice(start, end));
    const facts: Record<keyof typeof POINTS, boolean> = {
        isAllOfPlate,
        followsLabel,
        makerIsNamed: maker?.isWhole === true,
        makerIsPartlyNamed: maker?.isWhole === false,
        followsMaker: !followsLabel && maker?.end === start,
        isAlias: Boolean(model.isAlias),
        isOnlyWords: !isPointedTo && !hasDigit,
        cutsValue: isSpelledOut && !(plate.valueEdges.has(start) && plate.valueEdges.has(end)),
        cutsWord: isSpelledOut && !plate.wordEdges.has(end),
        isInAside: !isPointedTo && plate.asides.some((aside) => aside.start <= start && end <= aside.end)
    };

    const isClean = (match === 'exact' || match === 'beginning') && !facts.cutsWord;
    const isAided = isPointedTo || maker !== undefined;
    if (!isClean && end - start < MIN_SHARED_LENGTH) return null;
    if (!isAided && (facts.isInAside || end - start < (isClean ? MIN_SHARED_LENGTH : MIN_UNAIDED_LENGTH))) return null;
    if (!isAided && !/[a-z]\d|\d[a-z]/.test(model.key) && [...makers.values()].some(({ isWhole }) => isWhole))
        return null;
    if (!isClean && !hasDigit && !followsLabel && !facts.followsMaker) return null;
    if (maker && !isPointedTo && maker.start <= start && end <= maker.end) return null;

    // In "BB59 S/N 12345" the S belongs to the serial number, so it does not count for BB59-S.
    const entered = plate.asides.find((aside) => start < aside.start && aside.start < end && end < aside.end);
    const shared = entered ? entered.start - start - 1 : end - start;
    const points = Object.entries(POINTS).filter(([fact]) => facts[fact as keyof typeof POINTS]);
    return {
        score: points.reduce((total, [, value]) => total + value, shared + MATCH_POINTS[match]),
        match: facts.cutsValue || entered ? 'partial' : match
    };
}
