import { useEffect, useMemo, useState } from 'react';

import { matchesIn, matchPosition } from '../../services/viewer/manualMatches';
import { useDebounced } from '../useDebounced';
import { useManualTexts } from './useManualContent';
import type { OpenManual } from './useOpenManual';
import type { StartingPoint } from './useStartingPoint';
import type { ViewerPage } from './useViewerPage';

const TYPING_PAUSE_MS = 250;
const MIN_QUERY_LENGTH = 2;

export interface ManualFind {
    isOpen: boolean;
    /** It was opened by a search result, so the keyboard should stay down. */
    isPrefilled: boolean;
    query: string;
    result: { position: number; count: number } | 'idle' | 'loading' | 'unavailable' | 'none' | 'noneInText';
    open(): void;
    close(): void;
    type(query: string): void;
    step(by: 1 | -1): void;
}

/** Counts matches in the manual's text, which spares reading the whole PDF, and has the page mark them. */
export function useManualFind(
    opened: OpenManual,
    page: number,
    send: ViewerPage['send'],
    start: StartingPoint
): ManualFind {
    const [search, setSearch] = useState(
        start.find ? { query: start.find, fromPage: page, steps: start.match ?? 0, isPrefilled: true } : undefined
    );
    const typed = search?.query.trim() ?? '';
    const settled = useDebounced(typed, TYPING_PAUSE_MS);
    const isLongEnough = search?.isPrefilled || typed.length >= MIN_QUERY_LENGTH;
    const query = settled === typed && isLongEnough ? typed : '';
    const texts = useManualTexts(opened, search !== undefined);
    const matches = useMemo(() => (Array.isArray(texts) && query ? matchesIn(texts, query) : []), [texts, query]);
    const position = search && matches.length > 0 ? matchPosition(matches, search.fromPage, search.steps) : -1;

    // A search result's match is marked without waiting for the text of the other pages.
    const expected =
        search?.isPrefilled && !Array.isArray(texts) ? { page: search.fromPage, index: search.steps } : undefined;
    const { page: matchPage, index = 0 } = matches[position] ?? expected ?? {};
    const steps = search?.steps;
    useEffect(() => {
        send?.({ type: 'find', query, current: matchPage ? { page: matchPage, index } : null });
        // Next on the only match goes back to it, so a step counts even when nothing else changes.
    }, [send, query, matchPage, index, steps]);

    function result(): ManualFind['result'] {
        if (texts === 'unavailable') return texts;
        if (!isLongEnough) return 'idle';
        if (texts === 'loading' || !query) return 'loading';
        if (position >= 0) return { position: position + 1, count: matches.length };
        return texts.some((text) => text.trim() === '') ? 'noneInText' : 'none';
    }

    const type = (text: string): void => setSearch({ query: text, fromPage: page, steps: 0, isPrefilled: false });
    return {
        isOpen: search !== undefined,
        isPrefilled: search?.isPrefilled ?? false,
        query: search?.query ?? '',
        result: result(),
        open: () => type(''),
        close: () => setSearch(undefined),
        type,
        step: (by) => setSearch((now) => (now && position >= 0 ? { ...now, steps: now.steps + by } : now))
    };
}
