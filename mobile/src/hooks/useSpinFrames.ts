import { frameUrlsOf, type SpinSet } from '@contract/spins.contract';
import { Image } from 'expo-image';
import { useEffect, useMemo, useReducer, useState } from 'react';

import { absoluteUrl } from '../config/server';
import { useIsOnline } from './useIsOnline';

export interface SpinFrames {
    urls: string[];
    /** From 0 to 1. */
    progress: number;
    /** Every frame has been tried, and some failed. */
    isIncomplete: boolean;
    /** Changes whenever the frames are fetched again. */
    attempt: string;
    retry(): void;
}

/** Fetches a set's frames into the image cache. It tries again when the signal changes. */
export function useSpinFrames({ frameCount, frameUrlPattern }: SpinSet): SpinFrames {
    const urls = useMemo(
        () => frameUrlsOf({ frameCount, frameUrlPattern: absoluteUrl(frameUrlPattern) }),
        [frameCount, frameUrlPattern]
    );
    const [retries, retry] = useReducer((count: number) => count + 1, 0);
    const attempt = `${retries} ${useIsOnline()}`;
    const [outcomes, setOutcomes] = useState<boolean[]>([]);

    useEffect(() => {
        let isCurrent = true;
        setOutcomes([]);
        for (const url of urls) {
            void Image.prefetch(url, 'disk').then((isLoaded) => isCurrent && setOutcomes((all) => [...all, isLoaded]));
        }
        return () => void (isCurrent = false);
    }, [urls, attempt]);

    const progress = outcomes.filter(Boolean).length / frameCount;
    return { urls, progress, isIncomplete: outcomes.length === frameCount && progress < 1, attempt, retry };
}
