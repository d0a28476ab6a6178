import { type ReactElement, type Ref, useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import { viewerHtml, WEB_VIEW_CHECK } from './viewerHtml';

// Never fetched. Workers need the page to have an origin, and no host can have this one.
const PAGE_ADDRESS = 'https://viewer.invalid/';

// iOS would take part numbers for phone numbers.
const NO_DETECTORS: ['none'] = ['none'];

export interface FrameHandle {
    postMessage(text: string): void;
}

export interface ViewerFrameProps {
    script: string;
    label: string;
    onMessage(text: string): void;
    /** The system ended the page's process, usually for its memory. The frame is then of no further use. */
    onProcessGone(): void;
    ref: Ref<FrameHandle>;
}

export function ViewerFrame({ script, label, onMessage, onProcessGone, ref }: ViewerFrameProps): ReactElement {
    const webView = useRef<WebView>(null);
    const source = useMemo(() => ({ html: viewerHtml(WEB_VIEW_CHECK, script), baseUrl: PAGE_ADDRESS }), [script]);
    useImperativeHandle(ref, () => ({ postMessage: (text) => webView.current?.postMessage(text) }), []);
    return (
        <WebView
            ref={webView}
            aria-label={label}
            source={source}
            // The WebView hands any address outside this list straight to the system's browser, so all come here.
            originWhitelist={['*']}
            onShouldStartLoadWithRequest={({ url }) => url === PAGE_ADDRESS || url === 'about:blank'}
            onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
            onContentProcessDidTerminate={onProcessGone}
            onRenderProcessGone={onProcessGone}
            setSupportMultipleWindows={false}
            setBuiltInZoomControls={false}
            // The system's font size would move the invisible text, and so the marks, off the print.
            textZoom={100}
            dataDetectorTypes={NO_DETECTORS}
            allowsLinkPreview={false}
            bounces={false}
            style={styles.frame}
        />
    );
}

const styles = StyleSheet.create({ frame: { backgroundColor: 'transparent' } });
