import { getManualDiagrams, type ManualDiagrams } from '@contract/diagrams.contract';
import { getManualLinks, getManualText, type ManualLink } from '@contract/manuals.contract';
import { useQuery } from '@tanstack/react-query';

import type { OpenManual } from './useOpenManual';
import { useRead } from '../useRead';

const NO_LINKS: ManualLink[] = [];
const NO_DIAGRAMS: ManualDiagrams = { sha256: '', pending: false, scannedPages: [], items: [] };

// The files of a copy are on the device already. They are neither cached there again, nor waited on for signal.
export const FROM_COPY = { networkMode: 'always', gcTime: 0, retry: false, meta: { keep: 'never' } } as const;

export function useManualLinks({ manual, copy }: OpenManual): ManualLink[] {
    const { id, sha256, contentVersion, hasText } = manual;
    const served = useRead(getManualLinks, { params: { id } }, { keep: 'never', enabled: hasText && !copy }).data;
    const downloaded = useQuery({
        queryKey: ['copy', id, sha256, contentVersion, 'links'],
        queryFn: () => copy?.links(),
        enabled: copy !== undefined,
        ...FROM_COPY
    }).data;
    return downloaded ?? (served?.sha256 === sha256 ? served.items : NO_LINKS);
}

export function useManualTexts({ manual, copy }: OpenManual, isWanted: boolean): string[] | 'loading' | 'unavailable' {
    const { id, sha256, contentVersion, hasText } = manual;
    const enabled = hasText && isWanted;
    const served = useRead(getManualText, { params: { id } }, { keep: 'never', enabled: enabled && !copy });
    const downloaded = useQuery({
        queryKey: ['copy', id, sha256, contentVersion, 'texts'],
        queryFn: () => copy?.texts(),
        enabled: enabled && copy !== undefined,
        ...FROM_COPY
    });
    if (downloaded.data) return downloaded.data;
    if (served.data?.sha256 === sha256) return served.data.pages;
    return (copy ? downloaded.isPending : served.status === 'loading') ? 'loading' : 'unavailable';
}

/** A download's own are shown at once, and then renewed, since the catalogue gains parts after a manual is downloaded. */
export function useManualDiagrams({ manual, copy }: OpenManual): ManualDiagrams {
    const { id, sha256, contentVersion } = manual;
    const served = useRead(getManualDiagrams, { params: { id } }, { keep: 'never', staleTime: 0, enabled: !copy }).data;
    const queryKey = ['copy', id, sha256, contentVersion, 'diagrams'];
    const downloaded = useQuery({
        queryKey,
        queryFn: () => copy?.diagrams(),
        enabled: copy !== undefined,
        ...FROM_COPY
    });
    useQuery({
        queryKey: [...queryKey, 'renewed'],
        queryFn: async () => Boolean((await copy?.renewDiagrams()) && (await downloaded.refetch())),
        enabled: downloaded.isSuccess,
        ...FROM_COPY,
        networkMode: 'online'
    });
    return downloaded.data ?? (served?.sha256 === sha256 ? served : NO_DIAGRAMS);
}
