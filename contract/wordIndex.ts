// A manual's index: for each word, its pages and how much each page makes of it. The server keeps it in PostgreSQL, and
// the app beside each download.
import sortedLastIndexBy from 'lodash/sortedLastIndexBy';

import { FAULT_WORDS } from './faultCodes';
import { type Term, termsIn } from './manualWords';

/** Raise it with any change to how pages are read. The server and the app then index their manuals again, unasked. */
export const INDEX_VERSION = 2;

export interface Occurrence extends Term {
    /** Of the page, from 0. */
    line: number;
    weight: number;
}

/** The three lists are of one length. */
export interface Postings {
    pages: number[];
    weights: number[];
    /** A bit for each line that has the word, which shows when two words share a line. */
    lines: number[];
}

export type IndexEntry = { term: string } & Postings;

export const WEIGHTS = {
    inContents: 0,
    inPassing: 1,
    inHeading: 4,
    /** A code that starts its own row or section. */
    entry: 5,
    entryAmongOthers: 8,
    /** Added for an entry long enough to say what to do. */
    explained: 1,
    /** Each further line with the word adds one, up to this. */
    repeated: 2
};

const LINE_BITS = 31;
const MAX_HEADING_LENGTH = 50;
const MIN_EXPLANATION_LENGTH = 60;

const CONTENTS_PAGE = /^(?:.*\n){0,3}(?:(?:table of )?contents|index)\n/i;
const DOT_LEADER = /(?:\. ?){5}\s*\d+$/;
const HEADING = /^[^a-z(•].*[^.,;]$/;
const RUNS_ON = /.{30}[a-z,]$/;
const CODE = /^[a-z]{1,3}\d{1,4}$/;
const ENTRY_LABEL = new RegExp(`^\\W*(?:(?:${FAULT_WORDS.join('|')})\\W+)*$`, 'i');

function weightOfLine(line: string, next = ''): number {
    if (DOT_LEADER.test(line)) return WEIGHTS.inContents;
    const isHeading = line.length <= MAX_HEADING_LENGTH && HEADING.test(line) && !/^[a-z]/.test(next);
    return isHeading ? WEIGHTS.inHeading : WEIGHTS.inPassing;
}

/** A page's terms in order, each weighed by where it stands. */
export function occurrencesIn(text: string): Occurrence[] {
    const lines = text.split('\n');
    const isContents = CONTENTS_PAGE.test(text);
    const weights = lines.map((each, index) =>
        isContents ? WEIGHTS.inContents : weightOfLine(each, lines[index + 1])
    );
    const entries: Occurrence[] = [];
    let [line, lineStart] = [0, 0];

    function startsEntry({ term, start, end, weight }: Occurrence): boolean {
        if (start - lineStart > MAX_HEADING_LENGTH || !CODE.test(term) || weight === WEIGHTS.inContents) return false;
        const isMidSentence =
            RUNS_ON.test(lines[line - 1] ?? '') && /^\)?(?:[.,]| [a-z])/.test(text.slice(end, end + 3));
        return !isMidSentence && ENTRY_LABEL.test(text.slice(lineStart, start));
    }

    const occurrences = termsIn(text).map(({ term, halves, start, end }) => {
        while (start > lineStart + (lines[line] ?? '').length) lineStart += (lines[line++] ?? '').length + 1;
        const occurrence = { term, halves, start, end, line, weight: weights[line] ?? WEIGHTS.inPassing };
        if (startsEntry(occurrence)) entries.push(occurrence);
        return occurrence;
    });
    const weight = entries[0]?.line === entries.at(-1)?.line ? WEIGHTS.entry : WEIGHTS.entryAmongOthers;
    for (const entry of entries) {
        const end = entries[sortedLastIndexBy(entries, entry, 'line')]?.start ?? text.length;
        entry.weight = weight + (end - entry.start >= MIN_EXPLANATION_LENGTH ? WEIGHTS.explained : 0);
    }
    return occurrences;
}

function addPage(index: Map<string, IndexEntry>, page: number, occurrences: Occurrence[]): void {
    const found = new Map<string, { weight: number; repeats: number; lines: number }>();
    for (const { term, line, weight } of occurrences) {
        const bit = 1 << (line % LINE_BITS);
        const known = found.get(term) ?? { weight, repeats: 0, lines: bit };
        if (!(known.lines & bit)) known.repeats++;
        known.lines |= bit;
        known.weight = Math.max(known.weight, weight);
        found.set(term, known);
    }
    found.forEach(({ weight, repeats, lines }, term) => {
        const entry = index.get(term) ?? { term, pages: [], weights: [], lines: [] };
        entry.pages.push(page);
        entry.weights.push(weight && weight + Math.min(repeats, WEIGHTS.repeated));
        entry.lines.push(lines);
        index.set(term, entry);
    });
}

/** `pause` is awaited after each page, so that requests or touches get their turn. */
export async function wordIndexOf(texts: string[], pause: () => unknown): Promise<IndexEntry[]> {
    const index = new Map<string, IndexEntry>();
    const mended = new Map<string, string[]>();
    const wholeWords = new Set<string>();
    for (const [offset, text] of texts.entries()) {
        const occurrences = occurrencesIn(text);
        for (const { term, halves, start, end } of occurrences) {
            if (halves) mended.set(term, halves);
            else if (text[start - 1] !== '\n' && text[end] !== '\n') wholeWords.add(term);
        }
        addPage(index, offset + 1, occurrences);
        await pause();
    }
    // Nearly every line ends between two whole words, whose joins would only swell the index.
    mended.forEach((halves, term) => {
        if (!wholeWords.has(term) && halves.every((half) => wholeWords.has(half))) index.delete(term);
    });
    return [...index.values()];
}
