import { namePatternsOf, namesOf, soughtWordsOf, wordsNeededIn } from '@contract/manualQuery';
import type { Manual, ManualPageHit } from '@contract/manuals.contract';
import { byRank, excerptOf, scorePages } from '@contract/manualSearch';
import memoize from 'lodash/memoize';

import { indexEntriesOf } from './downloadIndex';
import { readCompanion } from './manualFolder';

export function manualsNamed(manuals: Manual[], query: string): Manual[] {
    const patterns = namePatternsOf(query).map((pattern) => new RegExp(pattern));
    return manuals.filter((manual) => patterns.every((pattern) => pattern.test(namesOf(manual))));
}

/** The best `limit` pages of downloaded manuals, by the server's rules and in its order. */
export async function searchDownloads(manuals: Manual[], query: string, limit: number): Promise<ManualPageHit[]> {
    const sought = soughtWordsOf(query);
    const found = manuals.map(async (manual) => {
        const words = wordsNeededIn(namesOf(manual), sought);
        const entries = await indexEntriesOf(
            manual,
            words.flatMap(({ terms }) => terms)
        );
        return scorePages(manual.id, words, entries).map((page) => ({ ...page, manual, words }));
    });
    const best = (await Promise.all(found)).flat().sort(byRank).slice(0, limit);
    const textsOf = memoize((manual: Manual) => readCompanion(manual, 'texts'));
    return Promise.all(
        best.map(async ({ manual, page, words }) => {
            const texts = await textsOf(manual);
            return { manual, page, ...excerptOf(texts?.[page - 1] ?? '', words) };
        })
    );
}
