import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { usePalette } from '../../hooks/usePalette';
import { type PhotoSource, usePhotoUri } from '../../hooks/usePhotoUri';
import { common } from '../../i18n/common';
import { photos } from '../../i18n/photos';
import { Icon } from '../Icon';

export interface PrivateImageProps {
    source: PhotoSource;
    label?: string;
    fit?: 'cover' | 'contain';
    /** Gives it its size. */
    style?: StyleProp<ViewStyle>;
}

/** Somebody's photo, fetched as the signed-in account. */
export function PrivateImage({ source, label = photos.photo, fit = 'cover', style }: PrivateImageProps): ReactElement {
    const palette = usePalette();
    const { uri, isUnavailable } = usePhotoUri(source);
    return (
        <View
            style={[styles.frame, fit === 'cover' && { backgroundColor: uri ? palette.paper : palette.sunken }, style]}
        >
            {uri ? (
                <Image
                    source={uri}
                    alt={label}
                    accessibilityLabel={label}
                    recyclingKey={uri}
                    contentFit={fit}
                    cachePolicy="memory"
                    draggable={false}
                    style={StyleSheet.absoluteFill}
                />
            ) : isUnavailable ? (
                <View accessible role="img" aria-label={photos.unavailable}>
                    <Icon name="cloud-offline-outline" size={28} ink="quiet" />
                </View>
            ) : (
                <ActivityIndicator color={palette.quiet} aria-label={common.loading} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' }
});
