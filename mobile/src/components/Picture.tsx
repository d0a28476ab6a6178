import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { absoluteUrl } from '../config/server';
import { radius } from '../constants/theme';
import { useIsOnline } from '../hooks/useIsOnline';
import { themedStyles } from '../hooks/usePalette';
import { Icon, type IconName } from './Icon';

export interface PictureProps {
    url: string | null | undefined;
    /** Left out when the words beside it say as much. */
    label?: string;
    /** Shown when there is no picture, or it will not load. */
    icon?: IconName;
    size?: number;
    style?: StyleProp<ViewStyle>;
}

/** A public catalogue picture, on paper. */
export function Picture({ url, label = '', icon = 'cube-outline', size, style }: PictureProps): ReactElement {
    const styles = useStyles();
    // A picture that failed is tried again when the signal changes.
    const attempt = `${useIsOnline()} ${url}`;
    const [failedAttempt, setFailedAttempt] = useState<string>();
    const isShown = url && failedAttempt !== attempt;
    return (
        <View style={[styles.frame, !isShown && styles.blank, { width: size, height: size }, style]}>
            {isShown ? (
                <Image
                    source={absoluteUrl(url)}
                    alt={label}
                    accessibilityLabel={label}
                    recyclingKey={url}
                    contentFit="contain"
                    cachePolicy="memory-disk"
                    style={StyleSheet.absoluteFill}
                    onError={() => setFailedAttempt(attempt)}
                />
            ) : (
                <Icon name={icon} size={size ? size * 0.42 : 56} ink="quiet" />
            )}
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    frame: {
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: radius.md,
        borderWidth: 1,
        borderColor: palette.border,
        backgroundColor: palette.paper
    },
    blank: { backgroundColor: palette.sunken }
}));
