import type { PartSummary } from '@contract/parts.contract';
import { useFocusEffect } from '@react-navigation/native';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import compact from 'lodash/compact';
import isMatch from 'lodash/isMatch';
import { useCallback, useMemo } from 'react';

import { COPY_QUERY } from '../../services/catalogue/catalogueRead';
import { partInCopy } from '../../services/catalogue/copy.service';
import { latestOf, watchStock } from '../../services/catalogue/liveStock.service';

/** A part as the copy has it now, however old the answer that it came in. Its stock is polled while its screen is in front. */
export function useCurrentPart<Part extends PartSummary | undefined>(part: Part): Part {
    const id = part?.id;
    useFocusEffect(useCallback(() => (id ? watchStock(id) : undefined), [id]));
    const { data: newer } = useQuery({
        ...COPY_QUERY,
        queryKey: ['copy', 'part', id],
        queryFn: id ? () => latestOf(id) : skipToken,
        // Most rows are up to date, and need not be drawn again.
        select: useCallback((held: Partial<PartSummary>) => (!part || isMatch(part, held) ? undefined : held), [part])
    });
    return useMemo(() => (newer ? { ...part, ...newer } : part), [part, newer]);
}

/** Those of the parts that the copy has, in the same order. */
export function usePartsById(ids: string[]): PartSummary[] | undefined {
    return useQuery({
        ...COPY_QUERY,
        queryKey: ['copy', 'parts', ids],
        queryFn: async () => compact(await Promise.all(ids.map(partInCopy))),
        placeholderData: keepPreviousData
    }).data;
}
