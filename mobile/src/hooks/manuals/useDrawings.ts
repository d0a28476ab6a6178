import { type DrawingSummary, listModelDrawings, listPartDrawings } from '@contract/diagrams.contract';
import type { Manual } from '@contract/manuals.contract';
import { useNavigation } from '@react-navigation/native';
import { useQueries } from '@tanstack/react-query';

import { type HeldDrawing, readHeldDrawings } from '../../services/downloads/downloadedDrawings';
import { useDownloadsStore } from '../../stores/downloads.store';
import { useRead } from '../useRead';
import { FROM_COPY } from '../viewer/useManualContent';

/** A download's own drawings come first and stand in for the server's, since those are the ones that open offline. */
function useWithDownloads(
    served: DrawingSummary[] = [],
    isSearched: (manual: Manual) => boolean,
    isWanted: (drawing: HeldDrawing) => boolean
): DrawingSummary[] {
    const copies = useDownloadsStore((state) => state.copies);
    const manuals = Object.values(copies)
        .map(({ manual }) => manual)
        .filter(isSearched);
    const queries = manuals.map((manual) => ({
        queryKey: ['copy', manual.id, manual.sha256, manual.contentVersion, 'drawings'],
        queryFn: () => readHeldDrawings(manual),
        ...FROM_COPY
    }));
    const held = useQueries({ queries }).flatMap(({ data = [] }) => data.filter(isWanted));
    return [...held, ...served.filter(({ manualId }) => !held.some((drawing) => drawing.manualId === manualId))];
}

export function useModelDrawings(id: string, hasManuals: boolean): DrawingSummary[] {
    const served = useRead(listModelDrawings, { params: { id } }, { enabled: hasManuals }).data?.items;
    return useWithDownloads(
        served,
        ({ modelIds }) => modelIds.includes(id),
        () => true
    );
}

export function usePartDrawings(id: string, isInManuals: boolean): DrawingSummary[] {
    const served = useRead(listPartDrawings, { params: { id } }, { enabled: isInManuals }).data?.items;
    return useWithDownloads(
        served,
        () => true,
        ({ partIds }) => partIds.includes(id)
    );
}

/** Given a part, the drawing opens with its callouts lit. */
export function useOpenDrawing(part?: string): (drawing: DrawingSummary) => void {
    const navigation = useNavigation();
    return ({ manualId: id, sha256: revision, page }) =>
        navigation.navigate('Manual', { id, revision, page, ...(part && { part }) });
}
