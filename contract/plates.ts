import { foldText, searchKey, WORD_PATTERN } from './searchKey';
import type { KeySpan } from './textFilter';
import { sizeOf, type Token, tokensIn } from './tokens';

// The sources of patterns for what a plate prints before each value, in folded text.
const NUMBER_WORD = '(?:[ .-]{0,2}(?:number|num|no|nr|n°|#))';
export const MODEL_LABEL = `(?:(?:modell?[oe]?|mod|mdl|type?|tipo)${NUMBER_WORD}?|m ?/ ?n)`;
export const SERIAL_LABEL = `(?:(?:serial|serien?|ser|matricola|matr|fabr)${NUMBER_WORD}?|s ?/ ?no?|s\\.?n)`;
export const PART_LABEL = `(?:(?:part|pt|art|article|item|cat|order|oem|ref|teile)${NUMBER_WORD}|p ?/ ?no?|p\\.?n)`;

const WORD = new RegExp(WORD_PATTERN, 'g');
const LABEL_OF_MODEL = new RegExp(`\\b${MODEL_LABEL}(?![a-z])`, 'g');
// A camera drops spaces, so the value may touch its label.
const TOUCHING_LABELS = [/\b(?:model|type)/g, /\b(?:model ?n[or]|model[leo]|typ)/g];
const OTHER_NUMBER = new RegExp(`\\b(?:${SERIAL_LABEL}|${PART_LABEL})(?![a-z])[ .:#]*(?:\\S*\\d\\S*)?`, 'g');
const RATING_AFTER_LABEL = /(?<!\d ?)\b(?:volts|watts|amps)[\s:]+[\d./-]+(?![a-z\d])/g;
// What separates one value from the next, where a dash or a point would continue it.
const BREAK = /[\s,;:/()|]/;

/** What a plate says, as one search key. Every place is an offset in that key. */
export interface Plate {
    key: string;
    words: string[];
    /** Where each word starts, and where the last ends. */
    wordEdges: Set<number>;
    /** Those edges at which a whole value may start or end. */
    valueEdges: Set<number>;
    lineEnds: number[];
    /** Where the value of a label such as "Model" starts. */
    labelled: Set<number>;
    /** Ratings, and serial and part numbers with their labels, which are seldom the model. */
    asides: KeySpan[];
}

/** A unit may instead be the label of the next number: "CWB-5 Volts: 120", "SCC 61 VOLTS 230". */
function ratingsIn(folded: string): Token[] {
    return tokensIn(folded).flatMap((token) => {
        const { text, start, end } = token;
        const after = folded.slice(end, end + 2);
        const endsCode = folded[start - 1] === '-' && text.includes(' ');
        if (!sizeOf(text)?.values || endsCode || /^ ?[:=]/.test(after)) return [];
        const label = /^ \d/.test(after) ? / (volts|amps|watts)$/.exec(text) : null;
        return { ...token, end: label ? start + label.index : end };
    });
}

export function readPlate(text: string): Plate {
    const folded = foldText(text);
    const placeOf = (index: number): number => searchKey(folded.slice(0, index)).length;
    const spansOf = (pattern: RegExp): KeySpan[] =>
        Array.from(folded.matchAll(pattern), ({ 0: found, index }) => ({
            start: placeOf(index),
            end: placeOf(index + found.length)
        }));
    const ratings = ratingsIn(folded).map(({ start, end }) => ({ start: placeOf(start), end: placeOf(end) }));
    const asides = [...ratings, ...spansOf(RATING_AFTER_LABEL), ...spansOf(OTHER_NUMBER)];
    const labelled = new Set([LABEL_OF_MODEL, ...TOUCHING_LABELS].flatMap(spansOf).map(({ end }) => end));

    const words: string[] = [];
    const wordEdges = new Set<number>();
    const valueEdges = new Set([0, ...labelled, ...asides.map(({ start }) => start)]);
    const lineEnds: number[] = [];
    let [place, read] = [0, 0];
    for (const { 0: word, index } of folded.matchAll(WORD)) {
        const gap = folded.slice(read, index);
        words.push(word);
        wordEdges.add(place);
        if (BREAK.test(gap)) valueEdges.add(place);
        if (gap.includes('\n')) lineEnds.push(place);
        [place, read] = [place + word.length, index + word.length];
    }
    return {
        key: words.join(''),
        words,
        wordEdges: wordEdges.add(place),
        valueEdges: valueEdges.add(place),
        lineEnds: [...lineEnds, place],
        labelled,
        asides
    };
}
