// The server ranks its library by these rules and the app ranks its downloads by them, so both give the same answer.
import { matchesWord, type SoughtWord } from './manualQuery';
import type { ManualPageHit } from './manuals.contract';
import { findInText, type TextSpan } from './pageText';
import { type IndexEntry, type Occurrence, occurrencesIn, WEIGHTS } from './wordIndex';

export interface ScoredPage {
    manualId: string;
    page: number;
    score: number;
}

/** For a page that has all of several words on one line. */
export const SAME_LINE_SCORE = 8;

const SNIPPET = { before: 40, after: 110 };

/** The best first. Among equals, the newest manual comes first, and its pages in order. */
export function byRank(a: ScoredPage, b: ScoredPage): number {
    return b.score - a.score || Number(b.manualId) - Number(a.manualId) || a.page - b.page;
}

function placesOf(word: SoughtWord, entries: IndexEntry[]): Map<number, { weight: number; lines: number }> {
    const places = new Map<number, { weight: number; lines: number }>();
    for (const { pages, weights, lines } of entries.filter(({ term }) => matchesWord(term, word))) {
        pages.forEach((page, at) => {
            const known = places.get(page) ?? { weight: 0, lines: 0 };
            places.set(page, {
                weight: Math.max(known.weight, weights[at] ?? 0),
                lines: known.lines | (lines[at] ?? 0)
            });
        });
    }
    return places;
}

/** The pages of one manual that have every word. `entries` must include each of its entries that matches a word. */
export function scorePages(manualId: string, words: SoughtWord[], entries: IndexEntry[]): ScoredPage[] {
    const placesOfWords = words.map((word) => placesOf(word, entries));
    return [...(placesOfWords[0]?.keys() ?? [])].flatMap((page) => {
        const places = placesOfWords.flatMap((each) => each.get(page) ?? []);
        if (places.length < words.length) return [];
        const shareLine = words.length > 1 && places.reduce((shared, { lines }) => shared & lines, ~0) !== 0;
        return {
            manualId,
            page,
            score: places.reduce((sum, { weight }) => sum + weight, shareLine ? SAME_LINE_SCORE : 0)
        };
    });
}

/** What makes one match more worth quoting than another, the weightiest reason first. */
function meritsOf(found: Occurrence, word: SoughtWord, wordsOnLine: number, isInMargin: boolean): number[] {
    const isErrorCode = word.isFaultCode && found.term.startsWith('e');
    const hasDigit = /\d/.test(found.term);
    return [isErrorCode, !isInMargin, hasDigit, wordsOnLine, found.weight, word.typed.length, !found.halves].map(
        Number
    );
}

function bestMatchIn(text: string, words: SoughtWord[]): TextSpan {
    const occurrences = occurrencesIn(text);
    const lastLine = occurrences.at(-1)?.line;
    const matches = words.map((word) => ({ word, all: occurrences.filter(({ term }) => matchesWord(term, word)) }));
    const linesOfWords = matches.map(({ all }) => new Set(all.map(({ line }) => line)));
    const judged = matches.flatMap(({ word, all }) => {
        // A header or footer prints the model on every page.
        const isInMargin =
            all.some(({ line }) => line === 0) ||
            all.every(({ line, weight }) => line === lastLine && weight >= WEIGHTS.inHeading);
        return all.map((found) => {
            const wordsOnLine = linesOfWords.filter((lines) => lines.has(found.line)).length;
            return { found, merits: meritsOf(found, word, wordsOnLine, isInMargin) };
        });
    });
    judged.sort((a, b) => b.merits.map((merit, index) => merit - (a.merits[index] ?? 0)).find(Boolean) ?? 0);
    return judged[0]?.found ?? { start: 0, end: 0 };
}

/** The text around the page's best match, and how the viewer finds that very match again. */
export function excerptOf(text: string, words: SoughtWord[]): Omit<ManualPageHit, 'manual' | 'page'> {
    const { start, end } = bestMatchIn(text, words);
    // The line above is left out, since in a table of fault codes it belongs to another code.
    const lineStart = text.lastIndexOf('\n', start) + 1;
    const from = Math.max(lineStart, start - SNIPPET.before);
    const to = end + SNIPPET.after;
    const before = from > lineStart ? text.slice(from, start).replace(/^\S*\s*/, '…') : text.slice(from, start);
    const after = to < text.length ? text.slice(end, to).replace(/\s*\S*$/, '…') : text.slice(end);
    const printed = text.slice(start, end);
    const match = printed.replace(/\d/.test(printed) ? /\n/g : /-?\n/g, '');
    return {
        snippet: `${before}${match}${after}`.replace(/\s+/g, ' ').trim(),
        match,
        matchIndex: Math.max(
            0,
            findInText(text, match).findIndex((span) => span.end > start)
        )
    };
}
