import type { PartDetail } from '@contract/catalogue.contract';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { partRead } from '../../services/catalogue/reads';
import { queryClient } from '../../services/queryCache.service';
import { useCopyStore } from '../../stores/catalogueCopy.store';
import type { Read } from '../useRead';
import { useCatalogueRead } from './useCatalogueRead';
import { useCurrentPart } from './useCurrentPart';

type Mentions = PartDetail['manualMentions'];

export interface KnownPart extends PartDetail {
    /** Only what a row shows is known. */
    isSummary?: true;
    /** False when the device holds only some parts, so that an empty `replacedBy` proves nothing. */
    knowsReplacements: boolean;
}

/** The manual pages that print its number are not in the copy, so the server's last word on them is cached. */
function useMentions(id: string, fresh: Mentions | undefined): Mentions | undefined {
    const queryKey = useMemo(() => ['public', 'manual mentions', id], [id]);
    useEffect(() => void (fresh && queryClient.setQueryData(queryKey, fresh)), [queryKey, fresh]);
    const { data: cached } = useQuery<Mentions>({ queryKey, queryFn: skipToken });
    return fresh ?? cached;
}

export function usePart(id: string): Read<KnownPart> {
    const read = useCatalogueRead(partRead(id));
    const part = useCurrentPart(read.data);
    const manualMentions = useMentions(id, read.data?.manualMentions);
    const knowsReplacements = useCopyStore(({ status }) => status?.holds === 'all') || !read.isFromDevice;
    const data = useMemo(
        () => part && { ...part, manualMentions: manualMentions ?? [], knowsReplacements },
        [part, manualMentions, knowsReplacements]
    );
    return { ...read, data };
}
