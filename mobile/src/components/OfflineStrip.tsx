import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '../constants/theme';
import { useIsOnline } from '../hooks/useIsOnline';
import { themedStyles } from '../hooks/usePalette';
import { common } from '../i18n/common';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';

/** Takes its own room above the app, so it covers nothing. */
export function OfflineStrip(): ReactElement | null {
    const styles = useStyles();
    const { top } = useSafeAreaInsets();
    if (useIsOnline()) return null;
    return (
        <Row role="status" style={[styles.strip, { paddingTop: top + space.xs }]}>
            <StatusBar style="light" />
            <Icon name="cloud-offline-outline" size={16} ink="onBrand" />
            <AppText variant="tag" ink="onBrand" style={styles.text}>
                {common.offlineStrip}
            </AppText>
        </Row>
    );
}

const useStyles = themedStyles((palette) => ({
    strip: {
        justifyContent: 'center',
        paddingHorizontal: space.md,
        paddingBottom: space.xs,
        backgroundColor: palette.strip
    },
    text: { flexShrink: 1, paddingVertical: 2 }
}));
