import type { Manual } from '@contract/manuals.contract';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../constants/theme';
import { common } from '../../i18n/common';
import { inbox } from '../../i18n/inbox';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Row } from '../Stack';
import { TextField } from '../TextField';

export interface ManualPageFormProps {
    manual: Manual;
    onSend(page: number): void;
    onCancel(): void;
}

/** Asks which page a shared manual should open at. */
export function ManualPageForm({ manual, onSend, onCancel }: ManualPageFormProps): ReactElement {
    const [typed, setTyped] = useState('1');
    const page = Number(typed);
    const isValid = Number.isInteger(page) && page >= 1 && page <= manual.pages;
    const send = (): void => void (isValid && onSend(page));
    return (
        <Card style={styles.card}>
            <Row>
                <AppText variant="strong" numberOfLines={2} style={styles.title}>
                    {manual.title}
                </AppText>
                <IconButton icon="close" label={common.cancel} onPress={onCancel} />
            </Row>
            <TextField
                autoFocus
                selectTextOnFocus
                label={inbox.manualPage(manual.pages)}
                inputMode="numeric"
                value={typed}
                error={isValid ? undefined : inbox.noSuchPage(manual.pages)}
                trailing={<Button title={inbox.sendManual} look="plain" disabled={!isValid} onPress={send} />}
                onChangeText={setTyped}
                onSubmitEditing={send}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { maxWidth: 420, marginHorizontal: space.md, marginBottom: space.sm, paddingTop: space.xs },
    title: { flex: 1 }
});
