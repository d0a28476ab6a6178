import { finderOf } from '@contract/pageText';
import type { MatchPlace } from '@contract/viewerMessages';
import times from 'lodash/times';

/** Every match in a manual, in reading order. */
export function matchesIn(pageTexts: string[], query: string): MatchPlace[] {
    const find = finderOf(query);
    return pageTexts.flatMap((text, pageIndex) =>
        times(find(text).length, (index) => ({ page: pageIndex + 1, index }))
    );
}

/** The position in `matches` that is `steps` on from the first match on or after a page. It wraps at either end. */
export function matchPosition(matches: MatchPlace[], fromPage: number, steps: number): number {
    const first = Math.max(
        0,
        matches.findIndex(({ page }) => page >= fromPage)
    );
    return (((first + steps) % matches.length) + matches.length) % matches.length;
}
