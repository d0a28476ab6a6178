import type { Point, Rect } from './geometry';
import { turned, turnedRect } from './geometry';

/** A word of a PDF's own text or of a scan, in points. `x` and `y` are the start of its baseline. */
export interface Word extends Point {
    text: string;
    width: number;
    /** The size of its type. */
    size: number;
    angle: number;
    /** For a recognised word, from 0 to 1. */
    confidence?: number;
}

/** Text on one baseline, placed as if the page were turned to make it level. */
export interface Print extends Rect {
    text: string;
    size: number;
}

/** Words with only spaces between them: one line of a table's cell, a heading, or a callout. */
export interface Phrase extends Print {
    words: Print[];
}

/** The height of a digit or capital, as a share of the size of its type. */
export const CAPITAL_HEIGHT = 0.72;

// These are shares of the size of the type.
const MAX_BASELINE_DRIFT = 0.35;
const MIN_SPACE = 0.12;
const MAX_SPACE = 0.75;

const DOT_LEADER = /^[.·…_|]+$/;

function levelled({ text, width, size, ...start }: Word, angle: number): Print {
    const { x, y } = turned(start, -angle);
    return { text, size, left: x, right: x + width, top: y - size * CAPITAL_HEIGHT, bottom: y };
}

export function rectOfWord(word: Word): Rect {
    return turnedRect(levelled(word, word.angle), word.angle);
}

export function onOneLine(one: Print, other: Print): boolean {
    return Math.abs(one.bottom - other.bottom) <= MAX_BASELINE_DRIFT * Math.min(one.size, other.size);
}

/** A PDF gives only the width of a whole run of text, so each word's place in it is an estimate. */
export function wordsOfRun(run: Word): Word[] {
    const letterWidth = run.width / run.text.length;
    return Array.from(run.text.matchAll(/\.{2,}|(?:(?!\.{2})[^\s\p{Cc}\p{Co}])+/gu), ({ 0: text, index }) => {
        const offset = turned({ x: index * letterWidth, y: 0 }, run.angle);
        return { ...run, text, x: run.x + offset.x, y: run.y + offset.y, width: text.length * letterWidth };
    });
}

function extend(phrase: Phrase, word: Print): void {
    const last = phrase.words.at(-1);
    // Bold type is sometimes faked by printing a word twice.
    if (!last || (word.text === last.text && word.left - last.left < MIN_SPACE * word.size)) return;
    const isJoined = word.left - last.right < MIN_SPACE * word.size;
    if (isJoined) Object.assign(last, { text: last.text + word.text, right: word.right });
    else phrase.words.push(word);
    phrase.text += (isJoined ? '' : ' ') + word.text;
    phrase.right = word.right;
}

/** The phrases that words running along `angle` make, from the top down. */
export function phrasesOf(words: Word[], angle: number): Phrase[] {
    const phrases: Phrase[] = [];
    let open: Phrase[] = [];
    const level = words.filter(({ text }) => !DOT_LEADER.test(text)).map((word) => levelled(word, angle));
    for (const word of level.sort((one, other) => one.left - other.left)) {
        open = open.filter(({ right, size }) => word.left - right <= MAX_SPACE * size);
        const before = open.find((phrase) => onOneLine(phrase, word));
        if (before) extend(before, word);
        else {
            const phrase = { ...word, words: [word] };
            phrases.push(phrase);
            open.push(phrase);
        }
    }
    return phrases.sort((one, other) => one.bottom - other.bottom);
}
