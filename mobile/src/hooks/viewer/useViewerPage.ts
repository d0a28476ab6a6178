import type { AppMessage } from '@contract/viewerMessages';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';

import { viewer } from '../../i18n/viewer';
import { readViewerAsset } from '../../platform/viewerAssets';
import type { FrameHandle, ViewerFrameProps } from '../../platform/ViewerFrame';
import { type BridgeStatus, type PageEvent, ViewerBridge } from '../../services/viewer/viewerBridge';
import type { OpenManual } from './useOpenManual';

/** A page that the system ends again this soon is not restarted unasked, or it might go on for ever. */
const CRASH_LOOP_MS = 30_000;

export interface ViewerPage {
    /** Undefined until the page's script has been read. */
    frame: (ViewerFrameProps & { id: string }) | undefined;
    status: BridgeStatus | 'starting';
    /** A new function for each page that starts, so effects that depend on it tell the new page what the old knew. */
    send: ((message: AppMessage) => void) | undefined;
    restart(): void;
}

/** Runs the viewer's page for a manual. It starts afresh, at `page`, for a new revision or after a failure. */
export function useViewerPage(
    { manual, copy }: OpenManual,
    page: number,
    onEvent: (event: PageEvent) => void
): ViewerPage {
    const [script, setScript] = useState<string>();
    const [attempt, setAttempt] = useState(0);
    const [status, setStatus] = useState<ViewerPage['status']>('starting');
    const [send, setSend] = useState<ViewerPage['send']>();
    const frame = useRef<FrameHandle>(null);
    const bridge = useRef<ViewerBridge>(null);
    const lastCrashAt = useRef(-Infinity);

    const latest = useEffectEvent(() => ({ manual, copy, page, onEvent }));

    useEffect(() => {
        const opened = new ViewerBridge({
            manual: latest().manual,
            localFile: () => latest().copy,
            post: (text) => frame.current?.postMessage(text),
            onStatus: setStatus,
            onEvent(event) {
                const { manual, copy, page, onEvent } = latest();
                if (event.type !== 'ready') return onEvent(event);
                const { sizeBytes, pages } = manual;
                opened.send({ type: 'open', sizeBytes, pages, page, streaming: !copy, labels: viewer.pageLabels });
                setSend(() => (message: AppMessage) => opened.send(message));
                setStatus('reading');
            }
        });
        bridge.current = opened;
        readViewerAsset('page').then(setScript, () => setStatus('failed'));
        return () => {
            opened.close();
            setSend(undefined);
            setStatus('starting');
        };
    }, [manual.sha256, attempt]);

    const onMessage = useCallback((text: string) => bridge.current?.receive(text), []);
    const restart = (): void => setAttempt(attempt + 1);

    function onProcessGone(): void {
        if (Date.now() - lastCrashAt.current < CRASH_LOOP_MS) setStatus('failed');
        else restart();
        lastCrashAt.current = Date.now();
    }

    const id = `${manual.sha256} ${attempt}`;
    const label = viewer.pagesOf(manual.title);
    return {
        frame: script === undefined ? undefined : { id, script, label, onMessage, onProcessGone, ref: frame },
        status,
        send,
        restart
    };
}
