import type { Manual } from '@contract/manuals.contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { space } from '../../constants/theme';
import { useLastPage } from '../../hooks/manuals/useLastPage';
import { manualsCopy } from '../../i18n/manuals';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Section } from '../Section';
import { Column, Row } from '../Stack';
import { ManualCover } from './ManualLine';

const CARD_WIDTH = 232;

function ShelfCard({ manual }: { manual: Manual }): ReactElement {
    const navigation = useNavigation();
    const lastPage = useLastPage(manual);
    return (
        <Card style={styles.card} onPress={() => navigation.navigate('Manual', { id: manual.id })}>
            <Row>
                <ManualCover manual={manual} width={44} />
                <Column gap="none" grow>
                    <AppText variant="label" numberOfLines={2}>
                        {manual.title}
                    </AppText>
                    <AppText variant="caption" ink={lastPage ? 'brand' : 'quiet'} numberOfLines={1}>
                        {lastPage ? manualsCopy.pageOf(lastPage.page, lastPage.pages) : manual.manufacturer.name}
                    </AppText>
                </Column>
            </Row>
        </Card>
    );
}

export function ManualShelf({ title, manuals }: { title: string; manuals: Manual[] }): ReactElement {
    return (
        <Section title={title}>
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                style={styles.edgeToEdge}
                contentContainerStyle={styles.cards}
            >
                {manuals.map((manual) => (
                    <ShelfCard key={manual.id} manual={manual} />
                ))}
            </ScrollView>
        </Section>
    );
}

const styles = StyleSheet.create({
    edgeToEdge: { marginHorizontal: -space.md },
    cards: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.sm },
    card: { width: CARD_WIDTH, padding: space.sm, justifyContent: 'center' }
});
