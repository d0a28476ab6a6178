// Finds a page of one revision in another, by its words. A wrong page is worse than none.
import { setImmediate } from 'node:timers/promises';

/** The share of their words that two pages must have in common to be the same page, edited. */
const MIN_LIKENESS = 0.5;
/** In a shorter manual, a word on most pages need not be a header. */
const MIN_PAGES_FOR_HEADERS = 4;

const WORD = /[\p{L}\p{N}]+/gu;

interface Page {
    number: number;
    words: Set<string>;
}

/** Headers and footers say nothing of which page this is, so their words are left out. */
export async function pagesOf(texts: string[]): Promise<Page[]> {
    const pages: Page[] = [];
    const counts = new Map<string, number>();
    for (const text of texts) {
        const words = new Set(text.toLowerCase().match(WORD));
        for (const word of words) counts.set(word, (counts.get(word) ?? 0) + 1);
        pages.push({ number: pages.length + 1, words });
        await setImmediate();
    }
    for (const { words } of pages.length < MIN_PAGES_FOR_HEADERS ? [] : pages) {
        for (const word of words) if ((counts.get(word) ?? 0) > pages.length / 2) words.delete(word);
    }
    return pages;
}

/** From 0 to 1. A page's own number is no difference, and two pages with no other words are only just alike. */
function likenessOf(a: Page | undefined, b: Page | undefined): number {
    if (!a || !b) return 0;
    const isFolio = (word: string): boolean => a.number === b.number && word === `${a.number}`;
    const common = [...a.words].filter((word) => b.words.has(word));
    const ownNumber = (page: Page, other: Page): number =>
        Number(page.words.has(`${page.number}`) && !other.words.has(`${page.number}`));
    const shared = common.filter((word) => !isFolio(word)).length;
    const all = shared + a.words.size + b.words.size - 2 * common.length - ownNumber(a, b) - ownNumber(b, a);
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
