import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Column, Row } from './Stack';

export function Section({
    title,
    action,
    children
}: {
    title: string;
    action?: ReactNode;
    children?: ReactNode;
}): ReactElement {
    return (
        <Column>
            <Row>
                <AppText variant="heading" role="heading" aria-level={2} style={styles.title}>
                    {title}
                </AppText>
                {action}
            </Row>
            {children}
        </Column>
    );
}

const styles = StyleSheet.create({
    title: { flex: 1, minWidth: 0 }
});
