import { createContext, type ReactElement, type ReactNode, useContext, useState } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { usePalette } from '../hooks/usePalette';
import { isStraySecondTap } from '../utils/secondTap';

export interface ModalLayerProps {
    label: string;
    onClose(): void;
    children: ReactNode;
}

// Two that open together would be stacked the wrong way round, so an inner one waits for the outer.
const CanOpen = createContext(true);

/** Covers the app with a scrim, which closes it, as do Android's Back and Escape. */
export function ModalLayer({ label, onClose, children }: ModalLayerProps): ReactElement | null {
    const backgroundColor = usePalette().scrim;
    const [isShown, setIsShown] = useState(false);
    if (!useContext(CanOpen)) return null;
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            supportedOrientations={['portrait', 'landscape']}
            aria-label={label}
            onShow={() => setIsShown(true)}
            onRequestClose={onClose}
        >
            <GestureHandlerRootView>
                <Pressable
                    aria-hidden
                    tabIndex={-1}
                    style={[StyleSheet.absoluteFill, { backgroundColor }]}
                    onPress={(event) => isStraySecondTap(event, 'scrim', label) || onClose()}
                />
                <CanOpen value={isShown}>{children}</CanOpen>
            </GestureHandlerRootView>
        </Modal>
    );
}
