import type { ReactElement } from 'react';

import type { Library } from '../../hooks/manuals/useLibrary';
import { manualsCopy } from '../../i18n/manuals';
import { StateMessage, type StateMessageProps } from '../StateMessage';

export const NOTHING_DOWNLOADED: StateMessageProps = {
    icon: 'download-outline',
    title: manualsCopy.nothingDownloaded,
    hint: manualsCopy.nothingDownloadedHint
};

function messageOf({ query, filters, search }: Library): StateMessageProps {
    if (search.hasOnlyScans) {
        const hint = manualsCopy.scansNotSearched(search.scans.map(({ title }) => title));
        return { icon: 'image-outline', title: manualsCopy.onlyScans, hint };
    }
    if (query) {
        const hint = search.isLocal ? manualsCopy.nothingInDownloadsHint : manualsCopy.nothingFoundHint;
        return { icon: 'search-outline', title: manualsCopy.nothingFound(query), hint };
    }
    if (filters.type) {
        const hint = search.isLocal ? manualsCopy.nothingInDownloadsHint : undefined;
        return { icon: 'funnel-outline', title: manualsCopy.noneOfType, hint };
    }
    if (search.isLocal) return NOTHING_DOWNLOADED;
    return { icon: 'book-outline', title: manualsCopy.emptyLibrary, hint: manualsCopy.emptyLibraryHint };
}

export function EmptyLibrary({ library }: { library: Library }): ReactElement {
    const { query, filters, clearFilters } = library;
    const isFiltered = Boolean(query || filters.type || filters.onlyDownloaded);
    const action = { title: manualsCopy.showEverything, look: 'secondary', onPress: clearFilters } as const;
    return <StateMessage {...messageOf(library)} action={isFiltered ? action : undefined} />;
}
