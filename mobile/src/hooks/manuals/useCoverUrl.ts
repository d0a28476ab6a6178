import type { DrawingSummary } from '@contract/diagrams.contract';
import type { Manual } from '@contract/manuals.contract';
import { useEffect, useState } from 'react';

import { deviceFiles } from '../../platform/files';
import { thumbnailPathOf } from '../../services/downloads/downloadedDrawings';
import { coverPathOf } from '../../services/downloads/manualFolder';
import { useDownloadsStore } from '../../stores/downloads.store';

/** The device's own picture for a downloaded manual, so that it shows offline. */
function useHeldUrl(held: Manual | undefined, pathOf: (held: Manual, url: string) => string, url: string): string {
    const path = held && pathOf(held, url);
    const [found, setFound] = useState<{ path: string; uri: string | null }>();
    useEffect(() => {
        if (path) void deviceFiles.uriOf(path).then((uri) => setFound({ path, uri }));
    }, [held, path]);
    return (found?.path === path && found?.uri) || url;
}

export function useCoverUrl({ id, coverUrl }: Manual): string {
    const held = useDownloadsStore(({ copies }) => copies[id]?.manual);
    return useHeldUrl(held, coverPathOf, coverUrl);
}

export function useDrawingUrl({ manualId, sha256, thumbnailUrl }: DrawingSummary): string {
    const held = useDownloadsStore(({ copies }) => copies[manualId]?.manual);
    return useHeldUrl(held?.sha256 === sha256 ? held : undefined, thumbnailPathOf, thumbnailUrl);
}
