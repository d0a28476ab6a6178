import type { ManualPageHit } from '@contract/manuals.contract';
import { matchesWord, namesOf, soughtWordsOf, wordsNeededIn } from '@contract/manualQuery';
import { termsIn } from '@contract/manualWords';
import { findInText, withoutOverlaps } from '@contract/pageText';
import type { ReactElement, ReactNode } from 'react';

import { font, space } from '../../constants/theme';
import { useOpenPage } from '../../hooks/manuals/useOpenPage';
import { themedStyles } from '../../hooks/usePalette';
import { manualsCopy } from '../../i18n/manuals';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Column, Row } from '../Stack';
import { WithdrawnTag } from './ManualCard';
import { equipmentOf, ManualCover } from './ManualLine';

export interface PageHitProps {
    hit: ManualPageHit;
    query: string;
}

function Snippet({ hit: { manual, snippet: text, match }, query }: PageHitProps): ReactElement {
    const styles = useStyles();
    const words = wordsNeededIn(namesOf(manual), soughtWordsOf(query));
    const sought = termsIn(text).filter(({ term }) => words.some((word) => matchesWord(term, word)));
    const pieces: ReactNode[] = [];
    let shown = 0;
    for (const { start, end } of withoutOverlaps([...findInText(text, match), ...sought])) {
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
export function PageHitCard({ hit, query }: PageHitProps): ReactElement {
    const styles = useStyles();
    const openPage = useOpenPage();
    const { manual, page, match, matchIndex } = hit;
    return (
        <Card style={styles.card} onPress={() => openPage(manual, { page, find: match, match: matchIndex })}>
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
            <Snippet hit={hit} query={query} />
            <WithdrawnTag manual={manual} />
        </Card>
    );
}

const useStyles = themedStyles((palette) => ({
    card: { padding: space.md - space.xs, gap: space.sm },
    match: { fontFamily: font.bold, backgroundColor: palette.highlight }
}));
