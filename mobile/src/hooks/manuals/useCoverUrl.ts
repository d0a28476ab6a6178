import type { Manual } from '@contract/manuals.contract';
import { useEffect, useState } from 'react';

import { deviceFiles } from '../../platform/files';
import { coverPathOf } from '../../services/downloads/manualFolder';
import { useDownloadsStore } from '../../stores/downloads.store';

/** The device's own cover for a downloaded manual, so that it shows offline. */
export function useCoverUrl(manual: Manual): string {
    const held = useDownloadsStore(({ copies }) => copies[manual.id]?.manual);
    const [found, setFound] = useState<{ held: Manual; uri: string | null }>();
    useEffect(() => {
        if (held) void deviceFiles.uriOf(coverPathOf(held)).then((uri) => setFound({ held, uri }));
    }, [held]);
    return (found?.held === held && found?.uri) || manual.coverUrl;
}
