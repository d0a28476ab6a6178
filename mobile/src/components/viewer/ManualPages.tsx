import * as Linking from 'expo-linking';
import type { ReactElement } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { space } from '../../constants/theme';
import type { ManualReader } from '../../hooks/viewer/useManualReader';
import { themedStyles, usePalette } from '../../hooks/usePalette';
import { common } from '../../i18n/common';
import { viewer } from '../../i18n/viewer';
import { ViewerFrame } from '../../platform/ViewerFrame';
import { LEAST_WEB_VIEW } from '../../platform/viewerHtml';
import { showToast } from '../../stores/overlays.store';
import { StateMessage } from '../StateMessage';
import { Tag } from '../Tag';
import { PagePartsBar } from './PagePartsBar';

const WEB_VIEW_IN_STORE = 'market://details?id=com.google.android.webview';

function updateWebView(): void {
    Linking.openURL(WEB_VIEW_IN_STORE).catch(() => showToast({ message: viewer.linkFailed, tone: 'danger' }));
}

export function hasTrouble({ status }: ManualReader): boolean {
    return status === 'unavailable' || status === 'outdatedWebView' || status === 'failed';
}

/** Why no page can be shown. */
export function Trouble({ reader: { status, copy, restart } }: { reader: ManualReader }): ReactElement {
    if (status === 'outdatedWebView') {
        return (
            <StateMessage
                icon="logo-android"
                title={viewer.outdatedWebView}
                hint={viewer.outdatedWebViewHint(LEAST_WEB_VIEW)}
                action={{ title: viewer.updateWebView, onPress: updateWebView }}
            />
        );
    }
    if (status === 'unavailable') {
        return (
            <StateMessage
                icon="cloud-offline-outline"
                tone="quiet"
                title={viewer.unavailable}
                hint={viewer.unavailableHint}
            />
        );
    }
    return (
        <StateMessage
            icon="alert-circle-outline"
            tone="danger"
            title={viewer.failed}
            hint={copy ? viewer.failedCopyHint : viewer.failedHint}
            action={{ title: common.retry, onPress: restart }}
        />
    );
}

/** The pages, and over them whatever keeps them from showing. */
export function ManualPages({ reader }: { reader: ManualReader }): ReactElement {
    const styles = useStyles();
    const { brand } = usePalette();
    const { frame, status } = reader;
    return (
        <View style={styles.desk}>
            {frame && status !== 'failed' && <ViewerFrame key={frame.id} {...frame} />}
            {status === 'starting' && (
                <ActivityIndicator
                    aria-label={common.loading}
                    size="large"
                    color={brand}
                    style={StyleSheet.absoluteFill}
                />
            )}
            {status === 'reading' && <PagePartsBar reader={reader} />}
            {status === 'waiting' && (
                <View role="status" style={styles.notice}>
                    <Tag icon="cloud-offline-outline" tone="warning" text={viewer.waiting} />
                </View>
            )}
            {hasTrouble(reader) && (
                <ScrollView style={[StyleSheet.absoluteFill, styles.cover]} tabIndex={0}>
                    <Trouble reader={reader} />
                </ScrollView>
            )}
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    desk: { flex: 1, backgroundColor: palette.border },
    cover: { backgroundColor: palette.page },
    notice: { position: 'absolute', bottom: space.md, alignSelf: 'center', maxWidth: '94%', pointerEvents: 'none' }
}));
