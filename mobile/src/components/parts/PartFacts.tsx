import type { PartDetail } from '@contract/catalogue.contract';
import { type ReactElement, useState } from 'react';

import { radius, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/usePalette';
import { parts } from '../../i18n/parts';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Section } from '../Section';
import { Column, Row } from '../Stack';

const NUMBERS_SHOWN_AT_FIRST = 8;

function Numbers({ label, numbers }: { label: string; numbers: string[] }): ReactElement | null {
    const styles = useStyles();
    const [showsAll, setShowsAll] = useState(false);
    if (numbers.length === 0) return null;
    const shown = showsAll ? numbers : numbers.slice(0, NUMBERS_SHOWN_AT_FIRST);
    return (
        <Column gap="xs">
            <AppText variant="caption" ink="quiet">
                {label}
            </AppText>
            <Row gap="xs" wrap>
                {shown.map((number) => (
                    <AppText key={number} variant="label" tabular selectable style={styles.number}>
                        {number}
                    </AppText>
                ))}
            </Row>
            {shown.length < numbers.length && (
                <Button look="plain" title={parts.showAllNumbers(numbers.length)} onPress={() => setShowsAll(true)} />
            )}
        </Column>
    );
}

export function PartFacts({ part }: { part: PartDetail }): ReactElement {
    const styles = useStyles();
    return (
        <Section title={parts.about}>
            <Card style={styles.card}>
                {part.description !== '' && <AppText selectable>{part.description}</AppText>}
                <Column gap="none">
                    <AppText variant="caption" ink="quiet">
                        {parts.category}
                    </AppText>
                    <AppText>{part.category}</AppText>
                </Column>
                <Numbers label={parts.replaces} numbers={part.replaces} />
                <Numbers label={parts.barcode} numbers={part.barcodes} />
            </Card>
        </Section>
    );
}

const useStyles = themedStyles((palette) => ({
    card: { gap: space.md - space.xs },
    number: {
        maxWidth: '100%',
        overflow: 'hidden',
        paddingHorizontal: space.sm,
        paddingVertical: space.xs,
        borderRadius: radius.sm,
        backgroundColor: palette.sunken
    }
}));
