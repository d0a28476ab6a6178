import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '../../constants/theme';
import { usePalette } from '../../hooks/usePalette';
import type { PhotoSource } from '../../hooks/usePhotoUri';
import { common } from '../../i18n/common';
import { photos } from '../../i18n/photos';
import { IconButton } from '../IconButton';
import { ModalLayer } from '../ModalLayer';
import { ZoomableView } from '../ZoomableView';
import { PrivateImage } from './PrivateImage';

export interface PhotoViewerProps {
    /** Nothing is drawn without it. */
    source: PhotoSource | null | undefined;
    onClose(): void;
}

export function PhotoViewer({ source, onClose }: PhotoViewerProps): ReactElement | null {
    const backgroundColor = usePalette().night;
    const { top } = useSafeAreaInsets();
    if (!source) return null;
    return (
        <ModalLayer label={photos.photo} onClose={onClose}>
            <StatusBar style="light" />
            <View style={[styles.fill, { backgroundColor }]}>
                <ZoomableView>
                    <PrivateImage source={source} fit="contain" style={styles.fill} />
                </ZoomableView>
                <IconButton
                    icon="close"
                    label={common.close}
                    ink="onBrand"
                    fill="strip"
                    style={[styles.close, { top: top + space.sm }]}
                    onPress={onClose}
                />
            </View>
        </ModalLayer>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    close: { position: 'absolute', right: space.md }
});
