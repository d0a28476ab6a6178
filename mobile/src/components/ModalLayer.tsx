import { type ReactElement, useEffect, useId, useLayoutEffect, useState } from 'react';
import { Keyboard, Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CanTakeFocus } from '../hooks/useAutoFocus';
import { usePalette } from '../hooks/usePalette';
import { host } from '../platform/host';
import { MODAL_FOCUS_MS, noteLeaving, whenNothingIsLeaving } from '../platform/presenting';
import { type Layer, putLayer, removeLayer, useLayersStore } from '../stores/layers.store';
import { isStraySecondTap } from '../utils/secondTap';
import { ToastView } from './ToastView';

export type ModalLayerProps = Omit<Layer, 'id'>;

function LayerView({ label, onClose, children, isCovered }: Layer & { isCovered: boolean }): ReactElement {
    const backgroundColor = usePalette().scrim;
    return (
        <View
            collapsable={false}
            aria-hidden={isCovered}
            {...(isCovered && host.outOfReach)}
            style={StyleSheet.absoluteFill}
            onAccessibilityEscape={onClose}
        >
            <Pressable
                aria-hidden
                tabIndex={-1}
                style={[StyleSheet.absoluteFill, { backgroundColor }]}
                onPress={(event) => isStraySecondTap(event, 'scrim', label) || onClose()}
            />
            {children}
        </View>
    );
}

function NativeModal({ lowest }: { lowest: Layer }): ReactElement | null {
    const above = useLayersStore().layers.slice(1);
    const topmost = above.at(-1) ?? lowest;
    const { top } = useSafeAreaInsets();
    const [stage, setStage] = useState<'waiting' | 'opening' | 'shown' | 'focused'>('waiting');

    useLayoutEffect(() => {
        void whenNothingIsLeaving().then(() => setStage('opening'));
        return () => noteLeaving('modal');
    }, []);
    useEffect(() => {
        if (stage !== 'shown') return;
        const timer = setTimeout(() => setStage('focused'), MODAL_FOCUS_MS);
        return () => clearTimeout(timer);
    }, [stage]);
    // The keyboard would hide a dialog's buttons.
    useEffect(() => {
        if (topmost.staysOnTop) Keyboard.dismiss();
    }, [topmost.staysOnTop]);

    if (stage === 'waiting') return null;
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            supportedOrientations={['portrait', 'landscape']}
            aria-label={topmost.label}
            onShow={() => setStage('shown')}
            onRequestClose={topmost.onClose}
        >
            <GestureHandlerRootView>
                <CanTakeFocus value={stage === 'focused'}>
                    {[lowest, ...above].map((layer) => (
                        <LayerView key={layer.id} {...layer} isCovered={layer !== topmost} />
                    ))}
                </CanTakeFocus>
                <ToastView topInset={top} />
            </GestureHandlerRootView>
        </Modal>
    );
}

/**
 * Covers the app with a scrim, which closes it, as do Android's Back and Escape.
 *
 * iOS freezes if a modal closes beneath another, so only the lowest layer has one, and it draws the rest as views. Those
 * get their props a render late, which would move a text cursor: keep what is typed in state inside the layer.
 */
export function ModalLayer(props: ModalLayerProps): ReactElement | null {
    const id = useId();
    const layer = { ...props, id };
    useLayoutEffect(() => putLayer(layer));
    useLayoutEffect(() => () => removeLayer(id), [id]);
    const isLowest = useLayersStore(({ layers }) => layers[0]?.id === id);
    return isLowest ? <NativeModal lowest={layer} /> : null;
}
