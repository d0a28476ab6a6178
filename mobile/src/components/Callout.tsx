import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, space, type Tone } from '../constants/theme';
import { usePalette } from '../hooks/usePalette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';

export interface CalloutProps {
    /** Nothing is drawn without it. */
    message: string | undefined;
    tone?: Tone;
    icon?: IconName;
    children?: ReactNode;
}

/** A tinted line of advice, or of failure, with any buttons beneath. */
export function Callout({
    message,
    tone = 'danger',
    icon = 'alert-circle-outline',
    children
}: CalloutProps): ReactElement | null {
    const backgroundColor = usePalette()[`${tone}Tint`];
    if (!message) return null;
    return (
        <Column style={[styles.callout, { backgroundColor }]}>
            <Row>
                <Icon name={icon} size={20} ink={tone} />
                <AppText
                    variant="small"
                    ink={tone}
                    role={tone === 'danger' ? 'alert' : undefined}
                    style={styles.message}
                >
                    {message}
                </AppText>
            </Row>
            {children}
        </Column>
    );
}

const styles = StyleSheet.create({
    callout: { padding: space.md - space.xs, borderRadius: radius.md },
    message: { flex: 1 }
});
