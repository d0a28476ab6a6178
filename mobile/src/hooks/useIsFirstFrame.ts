import { startTransition, useEffect, useState } from 'react';

/** True until the frame after `hasContent` first holds. What is out of sight can wait for the next, which yields to touches. */
export function useIsFirstFrame(hasContent = true): boolean {
    const [isFirst, setIsFirst] = useState(true);
    useEffect(() => {
        if (!hasContent) return;
        const frame = requestAnimationFrame(() => startTransition(() => setIsFirst(false)));
        return () => cancelAnimationFrame(frame);
    }, [hasContent]);
    return isFirst;
}
