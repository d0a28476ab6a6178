import map from 'lodash/map';
import uniq from 'lodash/uniq';

import { wordsOf } from '../../contract/searchKey';
import { FILLER_WORDS, pluralFormsOf, splitFormsOf, typoFormsOf } from '../../contract/searchQuery';
import { termKey, tradeSynonymsOf } from '../../contract/thesaurus';
import { readingsOf, sizeOf } from '../../contract/tokens';
import { type CatalogueDb, sql } from '../database';
import { DIMENSION_PAIR } from '../terms';
import { type QueryWord, runsOf } from './query';

// A beginning with more completions than this is left for the text index to complete, which is slower.
const MAX_COMPLETIONS = 60;
const MIN_BEGINNING_LENGTH = 2;

/** The ways in which a part may have a word, closest first. A paraphrase is a synonym of several words together. */
export const FORMS = ['literal', 'spelling', 'abbreviation', 'synonym', 'paraphrase', 'beginning', 'typo'] as const;
export type Form = (typeof FORMS)[number];

/** A word of the catalogue, and how many parts have it in each field. */
export interface KnownWord {
    word: string;
    names: number;
    heads: number;
    details: number;
    makerIds: number[];
    /** It stands for every word that begins with it. */
    isOpen?: boolean;
}

/** One way to have a word of the query: by having all of these. */
export interface Wording {
    form: Form;
    words: KnownWord[];
}

/** A word of the query, with the wordings that the catalogue has for it. */
export interface Slot extends QueryWord {
    wordings: Wording[];
    isTradeTerm: boolean;
    /** With its neighbours it is one term of the thesaurus. */
    isInPhrase: boolean;
}

interface Guess {
    form: Form;
    words: string[];
}

const guessed = (form: Form, phrases: string[][]): Guess[] => phrases.map((words) => ({ form, words }));
const alone = (words: string[]): string[][] => words.map((word) => [word]);

interface Synonyms {
    ofWord: string[];
    /** Of every longer phrase that the word is in. */
    ofPhrases: string[];
}

async function withSynonyms(db: CatalogueDb, words: QueryWord[]): Promise<(QueryWord & Synonyms)[]> {
    const phrases = runsOf(words).map((run) => ({ ...run, key: termKey(run.key) }));
    const added = await sql`
        select s.key, terms from json_each(${uniq(map(phrases, 'key'))}) asked
        cross join synonyms s on s.key = asked.value`.all<{ key: string; terms: string }>(db);
    const termsFor = (key: string): string[] => [
        ...tradeSynonymsOf(key),
        ...added.filter((row) => row.key === key).flatMap(({ terms }) => JSON.parse(terms) as string[])
    ];
    return words.map((word, place) => {
        const around = phrases.filter(({ from, to }) => from <= place && place < to && to - from > 1);
        return { ...word, ofWord: termsFor(termKey(word.text)), ofPhrases: around.flatMap(({ key }) => termsFor(key)) };
    });
}

function withPlurals(term: string): string[][] {
    const words = wordsOf(term).filter((word) => !FILLER_WORDS.has(word));
    const last = words.pop();
    return last ? [last, ...pluralFormsOf(last)].map((form) => [...words, form]) : [];
}

function guessesFor(
    { text, kind, ofWord, ofPhrases }: QueryWord & Synonyms,
    before: QueryWord | undefined,
    after: QueryWord | undefined
): Guess[] {
    // "PT 100" may be written PT100, but 1 and 2 are not 12.
    const canJoin = (other?: QueryWord): other is QueryWord =>
        other !== undefined && [kind, other.kind].includes('word');
    const joined = [...(canJoin(before) ? [before.text + text] : []), ...(canJoin(after) ? [text + after.text] : [])];
    return [
        ...guessed('literal', readingsOf(text)),
        // 3M is a maker as well as a length.
        ...guessed('literal', kind === 'measure' && /^\d+[a-z]$/.test(text) ? [[text]] : []),
        ...guessed('spelling', [
            ...alone([...pluralFormsOf(text), ...joined]),
            ...(kind === 'word' ? splitFormsOf(text) : [])
        ]),
        ...guessed(
            'abbreviation',
            ofWord.filter((term) => term.startsWith(text) && !term.includes(' ')).flatMap(withPlurals)
        ),
        ...guessed('synonym', ofWord.flatMap(withPlurals)),
        ...guessed('paraphrase', ofPhrases.flatMap(withPlurals))
    ];
}

/** The bounds of the words that complete this one. Digits are completed only by letters: 6203 by 6203ZZ, not 62030. */
function completionBoundsOf({ text, kind }: QueryWord): [string, string] {
    if (kind === 'measure' || text.length < MIN_BEGINNING_LENGTH) return ['', ''];
    return [kind === 'number' ? `${text}\`` : text, `${text}\uffff`];
}

type Row = [place: number | null, word: string, names: number, heads: number, details: number, makerId: number | null];

/** Looks words up, and finds those between each pair of bounds, which are listed by the pair's place. */
async function lookUp(
    db: CatalogueDb,
    words: string[],
    bounds: [string, string][]
): Promise<{ known: Map<string, KnownWord>; between: string[][] }> {
    const isBetween = sql`word > bound.value->>0 and word < bound.value->>1`;
    const [asked, bound] = [sql`json_each(${[...new Set(words)]}) asked`, sql`json_each(${bounds}) bound`];
    const rows = await sql`
        select json_group_array(json_array(place, word, names, heads, details, maker_id)) as json from (
            select null as place, word, names, heads, details, null as maker_id
            from ${asked} cross join vocabulary on word = asked.value
            union all
            select null, word, 0, 0, 0, maker_id from ${asked} cross join maker_words on word = asked.value
            union all
            select bound.key, word, names, heads, details, null from ${bound} cross join vocabulary
            where word in (select word from vocabulary where ${isBetween} order by word limit ${MAX_COMPLETIONS + 1})
            union all
            select bound.key, word, 0, 0, 0, maker_id from ${bound} cross join maker_words where ${isBetween}
        )`.json<Row[]>(db);

    const known = new Map<string, KnownWord>();
    const between = bounds.map(() => new Set<string>());
    for (const [place, word, names, heads, details, makerId] of rows) {
        const entry = known.get(word) ?? { word, names, heads, details, makerIds: [] };
        if (makerId === null) Object.assign(entry, { names, heads, details });
        else entry.makerIds.push(makerId);
        known.set(word, entry);
        if (place !== null) between[place]?.add(word);
    }
    for (const word of words.filter((it) => DIMENSION_PAIR.test(it)))
        known.set(word, { word, names: 1, heads: 0, details: 1, makerIds: [] });
    return { known, between: between.map((set) => [...set]) };
}

function wordingsOf(guesses: Guess[], known: Map<string, KnownWord>): Wording[] {
    const wordings: Wording[] = [];
    for (const { form, words } of guesses) {
        if (!words.every((word) => known.has(word))) continue;
        // "Heating element" finds nothing that "element" does not.
        const isCovered = wordings.some((earlier) => earlier.words.every(({ word }) => words.includes(word)));
        if (!isCovered) wordings.push({ form, words: words.flatMap((word) => known.get(word) ?? []) });
    }
    return wordings;
}

/**
 * What a last word of one letter may be going to be. It begins too many words to take them all, so these are the
 * commonest. After a number it is a unit or the end of a code.
 */
async function completionsOfLastLetter(db: CatalogueDb, words: QueryWord[]): Promise<string[]> {
    const [before, last] = [words.at(-2), words.at(-1)];
    if (!before || !last || last.isJoined || !/^\D$/.test(last.text) || /\d$/.test(before.text)) return [];
    const rows = await sql`
        select word from vocabulary where word >= ${`${last.text}a`} and word < ${`${last.text}\uffff`} and names > 0
        order by names desc, word limit ${MAX_COMPLETIONS}`.all<{ word: string }>(db);
    // The T of "thermocouple type T" is not the beginning of either.
    const isTyped = (word: string): boolean => words.slice(0, -1).some(({ text }) => word.startsWith(text));
    return rows.map(({ word }) => word).filter((word) => !isTyped(word));
}

export async function slotsFor(db: CatalogueDb, typed: QueryWord[]): Promise<Slot[]> {
    const words = await withSynonyms(db, typed);
    const guesses = words.map((word, place) => guessesFor(word, words[place - 1], words[place + 1]));
    guesses.at(-1)?.push(...guessed('beginning', alone(await completionsOfLastLetter(db, words))));
    const { known, between } = await lookUp(
        db,
        guesses.flat().flatMap((guess) => guess.words),
        words.map(completionBoundsOf)
    );
    return words.map((word, place) => {
        const completions = between[place] ?? [];
        const isOpen = completions.length > MAX_COMPLETIONS && word.kind === 'word';
        const wordings = wordingsOf(
            [...(guesses[place] ?? []), ...guessed('beginning', isOpen ? [] : alone(completions))],
            known
        );
        if (isOpen) {
            const makerIds = completions.flatMap((completion) => known.get(completion)?.makerIds ?? []);
            wordings.push({
                form: 'beginning',
                words: [{ word: word.text, names: 1, heads: 1, details: 1, makerIds, isOpen }]
            });
        }
        return {
            ...word,
            wordings,
            isTradeTerm: word.ofWord.length + word.ofPhrases.length > 0,
            isInPhrase: word.ofPhrases.length > 0
        };
    });
}

/**
 * The slots with what each unknown word may have been, or each word if all are known. A term of the trade or a unit
 * is never taken for a mistake. Null if that adds nothing.
 */
export async function withTypos(db: CatalogueDb, slots: Slot[]): Promise<Slot[] | null> {
    const isUnknown = ({ wordings }: Slot): boolean =>
        wordings.every(({ form, words }) => form === 'spelling' && words.length > 1);
    const suspects = slots.some(isUnknown) ? slots.filter(isUnknown) : slots;
    const isMeant = ({ text, isTradeTerm }: Slot): boolean => isTradeTerm || sizeOf(`1${text}`) !== null;
    const forms = slots.map((slot) => (suspects.includes(slot) && !isMeant(slot) ? typoFormsOf(slot.text) : []));
    if (forms.every(({ length }) => length === 0)) return null;
    const { known } = await lookUp(db, forms.flat(), []);
    if (known.size === 0) return null;
    return slots.map((slot, place) => ({
        ...slot,
        wordings: [
            ...slot.wordings,
            ...wordingsOf(guessed('typo', alone((forms[place] ?? []).filter((form) => known.has(form)))), known)
        ]
    }));
}
