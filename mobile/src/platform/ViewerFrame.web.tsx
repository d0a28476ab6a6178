import { VIEWER_LOADER } from '@contract/viewer.contract';
import { type ReactElement, useEffect, useImperativeHandle, useRef } from 'react';

import type { ViewerFrameProps } from './ViewerFrame';
import { viewerHtml } from './viewerHtml';

const HTML = viewerHtml(VIEWER_LOADER);

// A frame is see-through only while its colour scheme is that of the page inside it.
const STYLE = { flex: 1, width: '100%', minHeight: 0, border: 0, colorScheme: 'light' };

export function ViewerFrame({ script, label, onMessage, ref }: ViewerFrameProps): ReactElement {
    const frame = useRef<HTMLIFrameElement>(null);
    // The sandbox gives the page an origin of its own, out of reach of the session, which has no name to address.
    const postMessage = (text: string): void => frame.current?.contentWindow?.postMessage(text, '*');
    useImperativeHandle(ref, () => ({ postMessage }), []);

    useEffect(() => {
        function receive({ source, data }: MessageEvent): void {
            if (source === frame.current?.contentWindow) onMessage(String(data));
        }
        window.addEventListener('message', receive);
        return () => window.removeEventListener('message', receive);
    }, [onMessage]);

    return (
        <iframe
            ref={frame}
            title={label}
            sandbox="allow-scripts"
            srcDoc={HTML}
            style={STYLE}
            onLoad={() => postMessage(script)}
        />
    );
}
