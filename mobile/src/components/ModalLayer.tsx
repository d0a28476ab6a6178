import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { usePalette } from '../hooks/usePalette';

export interface ModalLayerProps {
    label: string;
    onClose(): void;
    children: ReactNode;
}

/** Covers the app with a scrim, which closes it, as do Android's Back and Escape. */
export function ModalLayer({ label, onClose, children }: ModalLayerProps): ReactElement {
    const backgroundColor = usePalette().scrim;
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            supportedOrientations={['portrait', 'landscape']}
            aria-label={label}
            onRequestClose={onClose}
        >
            <GestureHandlerRootView>
                <Pressable
                    aria-hidden
                    tabIndex={-1}
                    style={[StyleSheet.absoluteFill, { backgroundColor }]}
                    onPress={onClose}
                />
                {children}
            </GestureHandlerRootView>
        </Modal>
    );
}
