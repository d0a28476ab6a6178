import type { Manual, ManualPageHit } from '@contract/manuals.contract';
import {
    excerptOf,
    namePatternsOf,
    namesOf,
    pageHasWords,
    queryWordsOf,
    wholeNamePatternOf
} from '@contract/manualSearch';

import { readCompanion } from './manualFolder';

const PAGES_PER_TURN = 50;

export function manualsNamed(manuals: Manual[], query: string): Manual[] {
    const patterns = namePatternsOf(query).map((pattern) => new RegExp(pattern));
    return manuals.filter((manual) => patterns.every((pattern) => pattern.test(namesOf(manual))));
}

/** Searches the text kept with downloaded manuals, by the server's rules, and stops at `limit` pages. */
export async function searchDownloads(
    manuals: Manual[],
    query: string,
    limit: number,
    signal?: AbortSignal
): Promise<ManualPageHit[]> {
    const words = queryWordsOf(query);
    const hits: ManualPageHit[] = [];
    for (const manual of words.length > 0 ? manuals : []) {
        const unnamed = words.filter((word) => !new RegExp(wholeNamePatternOf(word)).test(namesOf(manual)));
        const needed = unnamed.length > 0 ? unnamed : words;
        for (const [index, text] of ((await readCompanion(manual, 'texts')) ?? []).entries()) {
            if (pageHasWords(text, needed)) hits.push({ manual, page: index + 1, ...excerptOf(text, needed) });
            if (hits.length >= limit || signal?.aborted) return hits;
            // Typing gets a turn.
            if ((index + 1) % PAGES_PER_TURN === 0) await new Promise((resolve) => setTimeout(resolve));
        }
    }
    return hits;
}
