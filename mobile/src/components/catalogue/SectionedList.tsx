import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../constants/theme';
import { CardList, type CardListProps } from '../CardList';

const keyOf = ({ key }: { key: string }): string => key;
const kindOf = ({ kind }: { kind: string }): string => kind;

/** Rows of several kinds under sticky headings. A stuck heading spans the list, so each row brings its own margins. */
export function SectionedList<Row extends { key: string; kind: string }>(props: CardListProps<Row>): ReactElement {
    return (
        <CardList
            keyExtractor={keyOf}
            getItemType={kindOf}
            ItemSeparatorComponent={null}
            contentContainerStyle={styles.content}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    content: { paddingBottom: space.lg }
});
