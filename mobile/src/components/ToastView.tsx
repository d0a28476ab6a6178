import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { radius, space, TOUCH_TARGET } from '../constants/theme';
import { themedStyles } from '../hooks/usePalette';
import { common } from '../i18n/common';
import { type ToastContent, useOverlaysStore } from '../stores/overlays.store';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './Stack';

const SHORT_TOAST_MS = 3_000;
const LONG_TOAST_MS = 6_000;

const ICONS = { success: 'checkmark-circle', danger: 'alert-circle', info: 'information-circle' } as const;

const dismiss = (): void => useOverlaysStore.setState({ toast: undefined });

const acknowledge = {
    label: common.ok,
    onPress: () => useOverlaysStore.setState(({ announcements }) => ({ announcements: announcements.slice(1) }))
};

/** It lets taps through unless it has a button of its own. */
export function ToastCard({ message, tone = 'success', action }: ToastContent): ReactElement {
    const styles = useStyles();
    useEffect(() => void AccessibilityInfo.announceForAccessibility(message), [message]);
    return (
        <Row role="status" style={[styles.toast, !action && styles.untouchable]}>
            <Icon name={ICONS[tone]} ink={tone} />
            <AppText variant="label" style={styles.message}>
                {message}
            </AppText>
            {action && <Button title={action.label} look="plain" onPress={action.onPress} />}
        </Row>
    );
}

function PassingToast({ toast }: { toast: ToastContent }): ReactElement {
    const { action } = toast;
    useEffect(() => {
        const timer = setTimeout(dismiss, toast.action || toast.tone === 'danger' ? LONG_TOAST_MS : SHORT_TOAST_MS);
        return () => clearTimeout(timer);
    }, [toast]);

    function onPress(): void {
        dismiss();
        action?.onPress();
    }
    return <ToastCard {...toast} action={action && { ...action, onPress }} />;
}

/** The oldest announcement and the latest toast, below the header. */
export function ToastView({ topInset }: { topInset: number }): ReactElement | null {
    const styles = useStyles();
    const { toast, announcements } = useOverlaysStore();
    if (!toast && !announcements[0]) return null;
    return (
        <Column style={[styles.anchor, { top: topInset + 60 }]}>
            {announcements[0] && <ToastCard tone="info" message={announcements[0]} action={acknowledge} />}
            {toast && <PassingToast toast={toast} />}
        </Column>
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
    message: { flex: 1, minWidth: 0, paddingVertical: space.sm, paddingRight: space.sm }
}));
