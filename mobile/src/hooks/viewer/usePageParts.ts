import type { Diagram } from '@contract/diagrams.contract';
import type { PageCallout } from '@contract/viewerMessages';
import uniqBy from 'lodash/uniqBy';
import { useEffect, useMemo, useState } from 'react';

import { drawingsCopy } from '../../i18n/drawings';
import { calloutKey, type PagePart, partsOnPage, partsPressed } from '../../utils/pageParts';
import { useManualDiagrams, useManualLinks } from './useManualContent';
import type { OpenManual } from './useOpenManual';
import type { StartingPoint } from './useStartingPoint';
import type { ViewerPage } from './useViewerPage';

export interface PageParts {
    onPage: PagePart[];
    /** The part whose callouts are lit on this page. */
    lit: PagePart | undefined;
    light(entry: PagePart | undefined): void;
    behind(keys: string[]): PagePart[];
    /** The server has yet to read some of the manual's scans or drawings. */
    isBeingRead: boolean;
}

function calloutsOf({ page, rows }: Diagram, index: number): PageCallout[] {
    return uniqBy(rows, 'label').map(({ label, description, marks }) => ({
        page,
        key: calloutKey(index, label),
        name: drawingsCopy.callout(label, description),
        marks
    }));
}

/** The parts that a manual names. It tells the viewer's page which to mark, and which to light. */
export function usePageParts(
    opened: OpenManual,
    page: number,
    send: ViewerPage['send'],
    start: StartingPoint
): PageParts {
    const links = useManualLinks(opened);
    const { items: diagrams, scannedPages, pending } = useManualDiagrams(opened);
    const onPage = useMemo(() => partsOnPage(diagrams, links, page), [diagrams, links, page]);

    const [chosen, setChosen] = useState<{ entry?: PagePart; page: number }>();
    const linked = useMemo(
        () =>
            start.part
                ? partsOnPage(diagrams, [], start.page).find(({ part, row }) => part?.id === start.part && row?.isDrawn)
                : undefined,
        [diagrams, start]
    );
    const { entry, page: litPage } = chosen ?? { entry: linked, page: start.page };

    useEffect(() => send?.({ type: 'partKeys', keys: links.map(({ key }) => key) }), [send, links]);
    useEffect(
        () => send?.({ type: 'recognised', callouts: diagrams.flatMap(calloutsOf), scannedPages }),
        [send, diagrams, scannedPages]
    );
    const litKey = entry?.key;
    useEffect(
        () => send?.({ type: 'light', lit: litKey ? { page: litPage, keys: [litKey] } : null }),
        // Choosing the same part again brings it back into view.
        [send, litKey, litPage, chosen]
    );

    return {
        onPage,
        lit: litPage === page ? entry : undefined,
        light: (next) => setChosen({ entry: next, page: next?.row?.isDrawn ? next.row.page : page }),
        behind: (keys) => partsPressed(diagrams, links, keys),
        isBeingRead: pending
    };
}
