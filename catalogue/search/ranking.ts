import { foldText, searchKey } from '../../contract/searchKey';
import { MIN_FRAGMENT_LENGTH } from '../../contract/searchQuery';
import type { Sql } from '../database';
import { CODE } from '../schema';
import { addForPlate, addWithFewerWords } from './fewerWords';
import { HitList } from './hitList';
import { addNearNumbers } from './nearNumbers';
import { addBarcodes, addBeginnings, addExact, addFragments, type Holder, holdersOf } from './numberSteps';
import { countedWords, countIn, outside, type QueryWord, readQuery, type Run, runsOf, withoutLabels } from './query';
import { type Slot, slotsFor, withTypos } from './wordForms';
import { addBeyondNames, addByWords, addWords, describedBy } from './wordSteps';

// A number this long is no accident, whatever stands beside it. A shorter one may be a size or a model.
const MIN_UNMISTAKABLE_LENGTH = 5;

/** A query, and what the catalogue has for its words and numbers. */
export interface Question {
    typed: string;
    /** Of the query without its labels. */
    key: string;
    slots: Slot[];
    /** The whole query is a size, which is no piece of a number. */
    isMeasure: boolean;
    /** Runs that may be a number, with other words beside them. */
    codes: Run[];
    /** Those of them that are exactly some part's number. */
    exactCodes: (Run & { isUnmistakable: boolean })[];
    holders: Holder[];
}

/** A number is never cut where it was typed without a space. */
function codesIn(words: QueryWord[]): Run[] {
    return runsOf(words).filter(
        ({ from, to, key }) =>
            to - from < words.length &&
            !words[from]?.isJoined &&
            !words[to]?.isJoined &&
            (key.length >= MIN_FRAGMENT_LENGTH || /\d\D|\D\d/.test(key))
    );
}

export async function readQuestion(list: HitList, typed: string): Promise<Question> {
    const text = withoutLabels(typed);
    const key = searchKey(text);
    const words = readQuery(text);
    const runs = codesIn(words);
    const [holders, slots] = await Promise.all([
        holdersOf(list, [searchKey(typed), key, ...runs.map((run) => run.key)], typed),
        slotsFor(list.db, countedWords(words))
    ]);
    const isHeld = (other: string): boolean =>
        holders.some(({ kind, heldKey }) => heldKey === other && kind !== CODE.barcode);
    // The end of AB-120V only looks like a size.
    const hasMeasure = ({ from, to }: Run): boolean =>
        words.slice(from, to).some(({ kind, isJoined }) => kind === 'measure' && !isJoined);
    // The pieces of a number mean nothing apart.
    const pieces = isHeld(key) || isHeld(searchKey(typed)) ? [] : runs;
    const held = pieces.filter((run) => isHeld(run.key));
    const isInsideHeld = (run: Run): boolean =>
        held.some((other) => other !== run && other.from <= run.from && run.to <= other.to);
    const isCode = (run: Run): boolean => /\d/.test(run.key) && !hasMeasure(run);
    return {
        typed,
        key,
        slots,
        holders,
        isMeasure: words.every(({ kind }) => kind === 'measure'),
        codes: pieces.filter((run) => isCode(run) && !isInsideHeld(run)),
        exactCodes: held
            .filter((run) => !isInsideHeld(run))
            .map((run) => ({ ...run, isUnmistakable: isCode(run) && run.key.length >= MIN_UNMISTAKABLE_LENGTH }))
    };
}

/** Tries a step on each number that has other words beside it, for the parts that have those words. */
async function besideWords<Result>(
    list: HitList,
    runs: Run[],
    slots: Slot[],
    step: (list: HitList, key: string, also: Sql) => Promise<Result>
): Promise<Result[]> {
    const results: Result[] = [];
    for (const run of runs) {
        const isDescribed = list.room > 0 && describedBy(outside(run, slots));
        if (isDescribed) results.push(await step(list, run.key, isDescribed));
    }
    return results;
}

export async function addExactNumbers(
    list: HitList,
    { typed, key, slots, exactCodes, holders }: Question
): Promise<void> {
    const folded = foldText(typed).trim();
    for (const whole of new Set([searchKey(typed), key])) await addExact(list, holders, whole, folded);
    const numbers = exactCodes.filter((run) => /\d/.test(run.key));
    await besideWords(list, numbers, slots, (_, code, also) => addExact(list, holders, code, folded, also));
    for (const run of exactCodes) if (run.isUnmistakable) await addExact(list, holders, run.key, folded);
}

async function addAsTyped(list: HitList, question: Question): Promise<void> {
    const { typed, key, slots, codes, isMeasure } = question;
    // "12A" may begin a number, but 1/2 does not mean 12.
    const canBegin = !isMeasure || /^[\w-]+$/.test(typed);
    await addExactNumbers(list, question);
    if (canBegin) await addBeginnings(list, key, CODE.number);
    await addBarcodes(list, question.holders);
    if (canBegin) for (const kind of [CODE.oldNumber, CODE.stockCode]) await addBeginnings(list, key, kind);
    await addWords(list, slots, 'name');
    if (list.room === 0) return;
    const addLookAlikes = canBegin ? await addFragments(list, key) : undefined;
    await besideWords(list, codes, slots, addFragments);
    await addBeyondNames(list, slots);
    if (!isMeasure) addLookAlikes?.();
}

/** Words that the catalogue does not have say nothing against a slipped number: "need W10712384 asap". */
async function addNearAmongStrays(list: HitList, codes: Run[], slots: Slot[]): Promise<void> {
    const isStray = ({ text, wordings, isTradeTerm }: Slot): boolean =>
        wordings.length === 0 && !isTradeTerm && !/\d/.test(text);
    const shortest = codes.filter((run) => outside(run, slots).every(isStray)).at(-1);
    if (shortest) await addNearNumbers(list, shortest.key);
}

async function addGuesses(list: HitList, question: Question): Promise<string[]> {
    const { typed, key, exactCodes, holders, isMeasure } = question;
    const corrected = await withTypos(list.db, question.slots);
    const slots = corrected ?? question.slots;
    if (corrected) await addByWords(list, corrected);
    if (!isMeasure || /^\w{7,}$/.test(typed)) await addNearNumbers(list, key);
    // Four digits beside a word are more likely a size than a number misread.
    const codes = question.codes.filter((run) => run.key.length >= MIN_UNMISTAKABLE_LENGTH);
    if (list.isEmpty) for (const addLookAlikes of await besideWords(list, codes, slots, addFragments)) addLookAlikes();
    if (list.isEmpty) for (const run of exactCodes) await addExact(list, holders, run.key, foldText(typed));
    if (list.isEmpty) await besideWords(list, codes, slots, addNearNumbers);
    if (list.isEmpty) await addNearAmongStrays(list, codes, question.slots);
    const counted = list.isEmpty && countIn(typed);
    if (counted) {
        const ignoredWords = await rankParts(list, await readQuestion(list, counted.rest));
        if (!list.isEmpty) return [counted.count, ...ignoredWords];
    }
    const besidePlate = list.isEmpty ? await addForPlate(list, typed, question.slots) : [];
    return list.isEmpty ? addWithFewerWords(list, slots) : besidePlate;
}

/** Fills the list, best match first. Gives the words that it had to leave out. */
export async function rankParts(list: HitList, question: Question): Promise<string[]> {
    await addAsTyped(list, question);
    if (!list.isEmpty) return [];
    // What a filter hides was not mistyped.
    const { manufacturerId, inStock, partIds } = list.filters;
    const unfiltered = new HitList(list.db, {}, 1);
    if (manufacturerId || inStock) await addAsTyped(unfiltered, question);
    if (partIds) await addExactNumbers(unfiltered, question);
    return unfiltered.isEmpty ? addGuesses(list, question) : [];
}
