import type { SearchResults } from '@contract/search.contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../constants/theme';
import { search } from '../../i18n/search';
import { AppText } from '../AppText';

/** Says so when results answer other words than those typed: corrected ones, or fewer. */
export function QueryReading({
    correctedQuery,
    ignoredWords = []
}: Partial<Pick<SearchResults, 'correctedQuery' | 'ignoredWords'>>): ReactElement {
    const notes = [
        correctedQuery && search.corrected(correctedQuery),
        ignoredWords.length > 0 && search.ignored(ignoredWords)
    ];
    return (
        <>
            {notes.map(
                (note) =>
                    note && (
                        <AppText key={note} variant="label" aria-live="polite" style={styles.note}>
                            {note}
                        </AppText>
                    )
            )}
        </>
    );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: space.md, paddingVertical: space.xs } });
