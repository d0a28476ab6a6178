import { type FittedModel, getPart, type PartDetail, type PartRecord } from '@contract/catalogue.contract';
import type { PartSummary } from '@contract/parts.contract';
import { useEffect, useMemo, useState } from 'react';

import { touched } from '../../services/catalogue/browsing.service';
import { partsOnDevice } from '../../services/catalogue/partsOnDevice';
import { useIsOnline } from '../useIsOnline';
import { type Read, useRead } from '../useRead';
import { type SavedModel, useOnceSavedAreLoaded, useSavedModels } from './useSavedModels';

/** `saved`: all but the models that are not saved, and manual pages. `summary`: only what a row shows. */
export type PartKnowledge = 'full' | 'saved' | 'summary';

function asDetail(part: PartSummary & Partial<PartRecord>, models: FittedModel[] = []): PartDetail {
    const blank = { description: '', barcodes: [], imageUrls: [], replaces: [], replacedBy: [], manualMentions: [] };
    return { ...blank, manufacturerId: part.manufacturer.id, ...part, models, modelCount: models.length };
}

function findSaved(id: string, savedModels: SavedModel[]): { part: PartDetail; savedAt: number } | undefined {
    const copies = savedModels.flatMap(({ model, savedAt }) =>
        model.parts
            .filter((part) => part.id === id)
            .map((part) => ({ part, savedAt, fit: { ...model, note: part.note } }))
    );
    const [newest] = [...copies].sort((a, b) => b.savedAt - a.savedAt);
    return (
        newest && {
            part: asDetail(
                newest.part,
                copies.map(({ fit }) => fit)
            ),
            savedAt: newest.savedAt
        }
    );
}

/** What the row that led here showed or, offline, what any cached answer says of the part. */
function useSummary(id: string): PartSummary | undefined {
    const isOnline = useIsOnline();
    const [found, setFound] = useState(touched.part);
    const summary = found?.id === id ? found : undefined;
    useEffect(() => {
        if (!isOnline && !summary) void partsOnDevice().then((parts) => setFound(parts.find((part) => part.id === id)));
    }, [id, isOnline, summary]);
    return summary;
}

export function usePart(id: string): { read: Read<PartDetail>; knowledge: PartKnowledge } {
    const savedModels = useSavedModels();
    const saved = useMemo(() => findSaved(id, savedModels), [id, savedModels]);
    const summary = useSummary(id);
    const fallback = useMemo(() => saved?.part ?? (summary && asDetail(summary)), [saved, summary]);
    const read = useOnceSavedAreLoaded(useRead(getPart, { params: { id } }, { fallback }));

    if (!saved || !read.data || saved.savedAt <= (read.fetchedAt ?? 0)) {
        return { read, knowledge: read.isStandIn ? 'summary' : 'full' };
    }
    // The saved copy is the newer, but only the server's answer lists every model and manual page.
    const { models, modelCount, manualMentions } = read.data;
    return {
        read: { ...read, data: { ...saved.part, models, modelCount, manualMentions }, fetchedAt: saved.savedAt },
        knowledge: read.isStandIn ? 'saved' : 'full'
    };
}
