// Finds a page of one revision in another, by its words. A wrong page is worse than none.
import { setImmediate } from 'node:timers/promises';
import { crc32 } from 'node:zlib';

/** The share of their words that two pages must have in common to be the same page, edited. */
const MIN_LIKENESS = 0.5;
/** In a shorter manual, a word on most pages need not be a header. */
const MIN_PAGES_FOR_HEADERS = 4;

const WORD = /[\p{L}\p{N}]+/gu;

interface Page {
    number: number;
    /** Sorted checksums. As sets of strings, a long manual's words would take hundreds of megabytes. */
    words: Uint32Array;
    printsOwnNumber: boolean;
}

/** Headers and footers say nothing of which page this is, so their words are left out. */
export async function pagesOf(texts: string[]): Promise<Page[]> {
    const wordsByPage: Uint32Array[] = [];
    const counts = new Map<number, number>();
    for (const text of texts) {
        const words = Uint32Array.from(new Set(text.toLowerCase().match(WORD)), (word) => crc32(word)).sort();
        for (const word of words) counts.set(word, (counts.get(word) ?? 0) + 1);
        wordsByPage.push(words);
        await setImmediate();
    }
    const mostPages = texts.length < MIN_PAGES_FOR_HEADERS ? Infinity : texts.length / 2;
    const pages: Page[] = [];
    for (const printed of wordsByPage) {
        const number = pages.length + 1;
        const words = printed.filter((word) => (counts.get(word) ?? 0) <= mostPages);
        pages.push({ number, words, printsOwnNumber: words.includes(crc32(`${number}`)) });
        await setImmediate();
    }
    return pages;
}

function countCommon(a: Uint32Array, b: Uint32Array): number {
    let common = 0;
    for (let inA = 0, inB = 0; inA < a.length && inB < b.length;) {
        const difference = (a[inA] as number) - (b[inB] as number);
        if (difference === 0) common++;
        if (difference <= 0) inA++;
        if (difference >= 0) inB++;
    }
    return common;
}

/** From 0 to 1. A page's own number is no difference, and two pages with no other words are only just alike. */
function likenessOf(a: Page | undefined, b: Page | undefined): number {
    if (!a || !b) return 0;
    const common = countCommon(a.words, b.words);
    const ownNumber = (page: Page, other: Page): number =>
        Number(page.printsOwnNumber && !other.words.includes(crc32(`${page.number}`)));
    const shared = common - Number(a.number === b.number && a.printsOwnNumber && b.printsOwnNumber);
    const all = shared + a.words.length + b.words.length - 2 * common - ownNumber(a, b) - ownNumber(b, a);
    return all === 0 ? MIN_LIKENESS : shared / all;
}

function highest(pages: Page[], scoreOf: (page: Page) => number): Page[] {
    const scores = pages.map(scoreOf);
    const best = Math.max(...scores);
    return pages.filter((_, index) => scores[index] === best);
}

/** The page's number in the other revision, or null if it has gone or cannot be told from others. */
export function followPage(number: number, from: Page[], to: Page[]): number | null {
    const page = from[number - 1];
    const alike = highest(to, (other) => likenessOf(page, other));
    // A page with no words, such as a drawing, is known by the pages on either side.
    const [found, rival] = highest(
        alike,
        (other) => likenessOf(from[number - 2], to[other.number - 2]) + likenessOf(from[number], to[other.number])
    );
    if (!page || !found || rival || likenessOf(page, found) < MIN_LIKENESS) return null;
    // When a page is removed, its nearest likeness is a sibling that has a better claim to it.
    return highest(from, (other) => likenessOf(other, found)).includes(page) ? found.number : null;
}
