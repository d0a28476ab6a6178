import { listManualRevisions, type Manual, MAX_REVISION_IDS } from '@contract/manuals.contract';
import { useQueries } from '@tanstack/react-query';
import chunk from 'lodash/chunk';
import keyBy from 'lodash/keyBy';
import { useMemo } from 'react';

import { readOptions } from '../../services/reads.service';
import { useDownloadsStore } from '../../stores/downloads.store';
import { byName } from '../../utils/naturalOrder';

function byMakerAndTitle(a: Manual, b: Manual): number {
    return byName(a.manufacturer, b.manufacturer) || byName({ name: a.title }, { name: b.title });
}

function byId(answers: { data?: { items: Manual[] } }[]): Record<string, Manual> {
    return keyBy(
        answers.flatMap(({ data }) => data?.items ?? []),
        'id'
    );
}

export interface DownloadedManuals {
    /** The revisions on the device, by maker and title. */
    held: Manual[];
    /** The same manuals as the server last described them, which is how a row learns of an update. */
    latest: Manual[];
}

export function useDownloadedManuals(): DownloadedManuals {
    const copies = useDownloadsStore((state) => state.copies);
    const current = useQueries({
        queries: chunk(Object.keys(copies), MAX_REVISION_IDS).map((ids) =>
            readOptions(listManualRevisions, { query: { ids: ids.join() } })
        ),
        combine: byId
    });
    return useMemo(() => {
        const held = Object.values(copies)
            .map(({ manual }) => manual)
            .sort(byMakerAndTitle);
        const latest = held.map((manual) => {
            const known = current[manual.id];
            return known && known.updatedAt >= manual.updatedAt ? known : manual;
        });
        return { held, latest };
    }, [copies, current]);
}
