import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { radius, space } from '../constants/theme';
import { themedStyles } from '../hooks/usePalette';
import { common } from '../i18n/common';
import type { Question } from '../stores/overlays.store';
import { AppText } from './AppText';
import { Button } from './Button';
import { ModalLayer } from './ModalLayer';
import { Column } from './Stack';

export function ConfirmDialog({
    question,
    onAnswer
}: {
    question: Question;
    onAnswer(confirmed: boolean): void;
}): ReactElement {
    const { title, message, confirmLabel, cancelLabel = common.cancel, destructive } = question;
    const styles = useStyles();
    return (
        <ModalLayer staysOnTop label={title} onClose={() => onAnswer(false)}>
            <View style={styles.anchor}>
                <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
                    <AppText variant="heading" role="heading" aria-level={2}>
                        {title}
                    </AppText>
                    {message && <AppText ink="quiet">{message}</AppText>}
                    <Column gap="xs">
                        <Button
                            title={confirmLabel}
                            look={destructive ? 'danger' : 'primary'}
                            onPress={() => onAnswer(true)}
                        />
                        <Button title={cancelLabel} look="plain" onPress={() => onAnswer(false)} />
                    </Column>
                </ScrollView>
            </View>
        </ModalLayer>
    );
}

const useStyles = themedStyles((palette) => ({
    anchor: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg, pointerEvents: 'box-none' },
    dialog: { flexGrow: 0, width: '100%', maxWidth: 400, borderRadius: radius.xl, backgroundColor: palette.card },
    content: { padding: space.lg, paddingBottom: space.md, gap: space.md }
}));
