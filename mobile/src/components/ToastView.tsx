import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, space, TOUCH_TARGET } from '../constants/theme';
import { themedStyles } from '../hooks/usePalette';
import { type ToastContent, useOverlaysStore } from '../stores/overlays.store';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Stack';

const ICONS = { success: 'checkmark-circle', danger: 'alert-circle', info: 'information-circle' } as const;

const dismiss = (): void => useOverlaysStore.setState({ toast: undefined });

export function ToastView({ toast }: { toast: ToastContent }): ReactElement {
    const { message, tone = 'success', action } = toast;
    const styles = useStyles();
    const { top } = useSafeAreaInsets();

    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(toast.message);
        const timer = setTimeout(dismiss, toast.action || toast.tone === 'danger' ? 6_000 : 3_000);
        return () => clearTimeout(timer);
    }, [toast]);

    const act = (): void => {
        dismiss();
        action?.onPress();
    };

    // It sits below the header, and lets taps through unless it has a button of its own.
    return (
        <View style={[styles.anchor, { top: top + 60 }]}>
            <Row role="status" style={[styles.toast, !action && styles.untouchable]}>
                <Icon name={ICONS[tone]} ink={tone} />
                <AppText variant="label" style={styles.message}>
                    {message}
                </AppText>
                {action && <Button title={action.label} look="plain" onPress={act} />}
            </Row>
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    anchor: { position: 'absolute', left: space.md, right: space.md, alignItems: 'center', pointerEvents: 'box-none' },
    toast: {
        width: '100%',
        maxWidth: 480,
        minHeight: TOUCH_TARGET + space.xs,
        paddingLeft: space.md,
        borderRadius: radius.lg,
        borderWidth: 1,
        borderColor: palette.outline,
        backgroundColor: palette.card,
        boxShadow: palette.shadow
    },
    untouchable: { pointerEvents: 'none' },
    message: { flex: 1, paddingVertical: space.sm, paddingRight: space.sm }
}));
