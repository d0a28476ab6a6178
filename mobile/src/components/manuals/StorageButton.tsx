import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useUnfinishedDownloads } from '../../hooks/manuals/useStorage';
import { manualsCopy } from '../../i18n/manuals';
import { CountBadge } from '../CountBadge';
import { IconButton } from '../IconButton';

/** Opens the downloads, and counts those still to finish. */
export function StorageButton(): ReactElement {
    const navigation = useNavigation();
    const count = useUnfinishedDownloads().length;
    const label = count > 0 ? `${manualsCopy.openStorage}, ${manualsCopy.underWay(count)}` : manualsCopy.openStorage;
    return (
        <View>
            <IconButton icon="folder-open-outline" label={label} onPress={() => navigation.navigate('Storage')} />
            <CountBadge count={count} style={styles.badge} />
        </View>
    );
}

const styles = StyleSheet.create({
    badge: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' }
});
