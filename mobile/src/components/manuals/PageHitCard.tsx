import type { ManualPageHit } from '@contract/manuals.contract';
import { matchesWord, queryWordsOf, termsIn } from '@contract/manualSearch';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { font, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/usePalette';
import { manualsCopy } from '../../i18n/manuals';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Column, Row } from '../Stack';
import { equipmentOf, ManualCover } from './ManualLine';

function Snippet({ text, query }: { text: string; query: string }): ReactElement {
    const styles = useStyles();
    const words = queryWordsOf(query);
    const pieces: ReactNode[] = [];
    let shown = 0;
    for (const { term, start, end } of termsIn(text)) {
        if (start < shown || !words.some((word) => matchesWord(term, word))) continue;
        pieces.push(
            text.slice(shown, start),
            <AppText key={start} variant="small" style={styles.match}>
                {text.slice(start, end)}
            </AppText>
        );
        shown = end;
    }
    return (
        <AppText variant="small" numberOfLines={4}>
            {pieces}
            {text.slice(shown)}
        </AppText>
    );
}

/** Opens the manual at the page, with the match marked. */
export function PageHitCard({ hit, query }: { hit: ManualPageHit; query: string }): ReactElement {
    const styles = useStyles();
    const navigation = useNavigation();
    const { manual, page, snippet, match } = hit;
    return (
        <Card style={styles.card} onPress={() => navigation.navigate('Manual', { id: manual.id, page, find: match })}>
            <Row>
                <ManualCover manual={manual} width={32} />
                <Column gap="none" grow>
                    <AppText variant="label" numberOfLines={2}>
                        {manual.title}
                    </AppText>
                    <AppText variant="caption" ink="quiet" numberOfLines={1}>
                        <AppText variant="tag" ink="brand">
                            {manualsCopy.page(page)}
                        </AppText>
                        {` · ${equipmentOf(manual)}`}
                    </AppText>
                </Column>
            </Row>
            <Snippet text={snippet} query={query} />
        </Card>
    );
}

const useStyles = themedStyles((palette) => ({
    card: { padding: space.md - space.xs, gap: space.sm },
    match: { fontFamily: font.bold, backgroundColor: palette.highlight }
}));
