import sortBy from 'lodash/sortBy';

import { readPlate } from '../../contract/plates';
import { searchKey } from '../../contract/searchKey';
import { QUALIFIERS } from '../terms';
import { beingThing, havingAll, WHOLE_WORDS } from './expressions';
import type { HitList } from './hitList';
import { matchPlate } from './plates';
import type { Slot } from './wordForms';
import { addByWords, addFitted, addModels, addWords } from './wordSteps';

// The last steps, for a query whose words no part has all of. Each gives the words that it left out.

// A search for fewer words must keep one of this length.
const MIN_TELLING_LENGTH = 3;
// Each try is a whole search, and a long query is seldom only one strong word from a match.
const MAX_SINGLE_DROPS = 4;
// One rating beside a model may be the size of a part. With a label, a serial number or another, it is a plate.
const MIN_SIGNS_OF_PLATE = 2;
// E27, DN40, R404A and 6204ZZ are sizes by another name. "2x", "x2" and "2nd" only count, and 3N is a supply.
const SIZE_CODE = /^(?!x\d+$|\d+(?:x|n|st|nd|rd|th)$)[a-z]{0,3}\d{1,4}([a-z]+\d?)?$/;

const isOnlyMaker = (slot: Slot): boolean =>
    !havingAll([slot], 'name', WHOLE_WORDS) && havingAll([slot], 'maker', ['literal']) !== null;

/** A whole plate that asks for no particular thing gives its model's parts. Its ratings are the machine's. */
export async function addForPlate(list: HitList, typed: string, slots: Slot[]): Promise<string[]> {
    const { asides, labelled } = readPlate(typed);
    if (asides.length + Math.min(labelled.size, 1) < MIN_SIGNS_OF_PLATE) return [];
    if (slots.some((slot) => beingThing(slot, WHOLE_WORDS))) return [];
    const [model] = (await matchPlate(list.db, typed)).models;
    if (model?.match !== 'exact') return [];
    await addFitted(list, slots, { from: 0, to: slots.length, key: model.key }, [model.id]);
    const unused = slots.filter((slot) => !model.key.includes(searchKey(slot.text)) && !isOnlyMaker(slot));
    return list.isEmpty ? [] : unused.map(({ text }) => text);
}

/** Unknown words go first, the last typed first; then those that say least about what the thing is. */
function weakestFirst(slots: Slot[]): Slot[] {
    const subject = slots.filter((slot) => slot.canBeSubject && havingAll([slot], 'name', WHOLE_WORDS)).at(-1);
    function strengthOf(slot: Slot): number {
        if (slot.wordings.length === 0) return -slots.indexOf(slot);
        if (QUALIFIERS.has(slot.text) || slot.text.length < MIN_TELLING_LENGTH) return 1;
        if (!havingAll([slot], 'maker', WHOLE_WORDS)) return 2;
        if (slot === subject) return 6;
        if (!havingAll([slot], 'name', WHOLE_WORDS)) return 5;
        // In "drain pump for dishwasher", the drain says more than the dishwasher.
        return slot.canBeSubject ? 4 : 3;
    }
    return sortBy(slots, strengthOf);
}

/** Searches without the weakest word that it can, or failing that without several. */
export async function addWithFewerWords(list: HitList, slots: Slot[]): Promise<string[]> {
    // The pieces of an unknown code are not words, though some of them may name a model.
    const isOneCode = slots.slice(1).every(({ isJoined }) => isJoined) && slots.some(({ text }) => /\d/.test(text));
    // A size is never dropped, since that would offer other sizes. The end of a longer code is not one: CM100-UK3/3N.
    const others = slots.filter(
        ({ kind, text, isJoined }, place) =>
            kind === 'word' && (!SIZE_CODE.test(text) || (isJoined && (isOneCode || slots[place - 1]?.kind === 'word')))
    );
    const weakest = weakestFirst(others);
    const singly = weakest.map((slot) => [slot]);
    const together = weakest.slice(2).map((_, place) => weakest.slice(0, place + 2));
    const isTelling = (slot: Slot): boolean =>
        slot.kind === 'word' &&
        slot.text.length >= MIN_TELLING_LENGTH &&
        !QUALIFIERS.has(slot.text) &&
        !isOnlyMaker(slot);
    for (const dropped of [...singly.slice(0, -1).slice(0, MAX_SINGLE_DROPS), ...together, ...singly.slice(-1)]) {
        const kept = slots.filter((slot) => !dropped.includes(slot));
        const telling = kept.filter(isTelling);
        const namesThing = !isOneCode && telling.some((slot) => others.includes(slot));
        // Without its name, the number of "Primaplus 101" would stand for every other 101.
        const cutsModelName = dropped.some((slot) => /^\d{1,4}$/.test(slots[slots.indexOf(slot) + 1]?.text ?? ''));
        if (namesThing) await (cutsModelName ? addWords(list, kept, 'details') : addByWords(list, kept));
        else if (telling.length > 0 && !cutsModelName) await addModels(list, kept);
        if (!list.isEmpty) return slots.filter((slot) => dropped.includes(slot)).map(({ text }) => text);
    }
    return [];
}
