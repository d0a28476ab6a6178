import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space, type Tone } from '../constants/theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { IconDisc, type IconName } from './Icon';
import { Column } from './Stack';

export interface StateMessageProps {
    icon: IconName;
    title: string;
    hint?: string;
    tone?: Tone;
    action?: ButtonProps;
    children?: ReactNode;
}

/** An empty or failed screen: what happened, and what to do next. */
export function StateMessage({ icon, title, hint, tone, action, children }: StateMessageProps): ReactElement {
    return (
        <Column gap="md" style={styles.message}>
            <IconDisc name={icon} size={100} tone={tone} />
            <Column gap="xs" style={styles.words}>
                <AppText variant="heading" centred>
                    {title}
                </AppText>
                {hint && (
                    <AppText ink="quiet" centred>
                        {hint}
                    </AppText>
                )}
            </Column>
            <Column style={styles.actions}>
                {action && <Button {...action} />}
                {children}
            </Column>
        </Column>
    );
}

const styles = StyleSheet.create({
    message: { alignItems: 'center', paddingHorizontal: space.lg, paddingVertical: space.xxl },
    words: { maxWidth: '100%' },
    actions: { minWidth: 200, maxWidth: '100%' }
});
