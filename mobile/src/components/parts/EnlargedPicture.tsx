import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '../../constants/theme';
import { themedStyles } from '../../hooks/usePalette';
import { common } from '../../i18n/common';
import { IconButton } from '../IconButton';
import { ModalLayer, type ModalLayerProps } from '../ModalLayer';
import { ZoomableView } from '../ZoomableView';

/** Full screen on paper, since a catalogue picture may be dark lines on nothing. */
export function EnlargedPicture({ label, onClose, children }: ModalLayerProps): ReactElement {
    const styles = useStyles();
    const { top, right } = useSafeAreaInsets();
    return (
        <ModalLayer label={label} onClose={onClose}>
            <View style={styles.paper}>
                <ZoomableView>{children}</ZoomableView>
                <IconButton
                    icon="close"
                    label={common.close}
                    style={[styles.close, { top: top + space.sm, right: right + space.sm }]}
                    onPress={onClose}
                />
            </View>
        </ModalLayer>
    );
}

const useStyles = themedStyles((palette) => ({
    paper: { flex: 1, backgroundColor: palette.paper },
    close: { position: 'absolute' }
}));
