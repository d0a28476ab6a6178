import type { ManualMention } from '@contract/manuals.contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../constants/theme';
import { useOpenPage } from '../../hooks/manuals/useOpenPage';
import { manualsCopy } from '../../i18n/manuals';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { Section } from '../Section';
import { Row } from '../Stack';
import { Touchable } from '../Touchable';
import { ManualLine } from './ManualLine';

const PAGES_OFFERED = 6;

function MentionCard({ mention, partNumber }: { mention: ManualMention; partNumber: string }): ReactElement {
    const openPage = useOpenPage();
    const { manual, pages, printedNumber, printedNumbers } = mention;
    const open = (index: number): void =>
        openPage(manual, { page: pages[index], find: printedNumbers?.[index] ?? printedNumber });
    return (
        <Card style={styles.card}>
            <Touchable onPress={() => open(0)}>
                <ManualLine manual={manual} coverWidth={40}>
                    {printedNumber !== partNumber && (
                        <AppText variant="caption" ink="quiet">
                            {manualsCopy.printedAs(printedNumber)}
                        </AppText>
                    )}
                </ManualLine>
            </Touchable>
            <Row wrap style={styles.pages}>
                {pages.slice(0, PAGES_OFFERED).map((page, index) => (
                    <Chip
                        key={page}
                        text={manualsCopy.page(page)}
                        icon="document-text-outline"
                        label={manualsCopy.pageIn(page, manual.title)}
                        onPress={() => open(index)}
                    />
                ))}
                {pages.length > PAGES_OFFERED && (
                    <Chip
                        text={manualsCopy.andMore(pages.length - PAGES_OFFERED)}
                        onPress={() => open(PAGES_OFFERED)}
                    />
                )}
            </Row>
        </Card>
    );
}

/** "In manuals", on Part Detail. Nothing when no manual prints the part's number. */
export function PartManualMentions({
    mentions,
    partNumber
}: {
    mentions: ManualMention[];
    partNumber: string;
}): ReactElement | null {
    if (mentions.length === 0) return null;
    return (
        <Section title={manualsCopy.inManuals}>
            {mentions.map((mention) => (
                <MentionCard key={mention.manual.id} mention={mention} partNumber={partNumber} />
            ))}
        </Section>
    );
}

const styles = StyleSheet.create({
    card: { padding: space.md - space.xs, paddingBottom: space.xs, gap: space.xs },
    pages: { rowGap: 0 }
});
