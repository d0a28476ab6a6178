import { useEffect, useEffectEvent, useState } from 'react';

import type { StackParams } from '../../navigation/params';
import { followLinkedPage, followPlaces, readingPlaceIn } from '../../services/viewer/places';
import type { OpenManual } from './useOpenManual';

type Link = StackParams['Manual'];

export interface StartingPoint extends Omit<Link, 'id' | 'revision'> {
    page: number;
    /** The page of another revision that was wanted, and was not found in this one. */
    missed?: { page: number; wantedBy: 'link' | 'reader' };
}

async function startingPointOf({ manual, latest }: OpenManual, link: Link | undefined): Promise<StartingPoint> {
    if (!link?.page) {
        const { page, lostPage } = await readingPlaceIn(manual);
        return { ...link, page, missed: lostPage ? { page: lostPage, wantedBy: 'reader' } : undefined };
    }
    void followPlaces(manual);
    const { revision = latest.sha256, find } = link;
    const page = await followLinkedPage(manual, revision, link.page);
    if (!page) return { page: 1, find, missed: { page: link.page, wantedBy: 'link' } };
    return revision === manual.sha256 ? { ...link, page } : { page, find, part: link.part };
}

/** Where to open the revision that is shown. `key` changes whenever the reader should start afresh. */
export function useStartingPoint(
    opened: OpenManual | undefined,
    link: Link
): { key: string; start: StartingPoint } | undefined {
    const [found, setFound] = useState<{ key: string; linkKey: string; start: StartingPoint }>();
    const linkKey = JSON.stringify(link);
    const key = `${linkKey} ${opened?.manual.sha256}`;

    const findStart = useEffectEvent(async () => {
        if (!opened) return undefined;
        // After an update the reader carries on where they were, unless the link was waiting for this revision.
        const isLinkSpent = found?.linkKey === linkKey && !found.start.missed && link.revision !== opened.manual.sha256;
        return { key, linkKey, start: await startingPointOf(opened, isLinkSpent && link.revision ? undefined : link) };
    });
    useEffect(() => {
        let isCurrent = true;
        void findStart().then((next) => isCurrent && setFound(next));
        return () => void (isCurrent = false);
    }, [key]);

    return found?.key === key ? found : undefined;
}
