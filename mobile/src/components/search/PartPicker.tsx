import type { PartSummary } from '@contract/parts.contract';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../constants/theme';
import { type SearchFilters, usePartSearch } from '../../hooks/search/useFoundParts';
import { search } from '../../i18n/search';
import { CardList } from '../CardList';
import { PartCard } from '../catalogue/PartCard';
import { Section } from '../Section';
import { Sheet } from '../Sheet';
import { FoundPartList } from './FoundPartList';
import { NoParts } from './NoParts';
import { SearchBox } from './SearchBox';
import { SearchStart } from './SearchStart';

export interface PartPickerProps {
    visible: boolean;
    filters?: SearchFilters;
    /** Beneath the search box, such as chips that change the filters. */
    tools?: ReactNode;
    /** What to offer while the box is empty, in place of recent searches. */
    suggested?: { title: string; parts: PartSummary[] };
    /** The sheet closes after this. */
    onPick(part: PartSummary): void;
    onClose(): void;
}

function PickerSearch({
    filters,
    tools,
    suggested,
    onPick
}: Omit<PartPickerProps, 'visible' | 'onClose'>): ReactElement {
    const [text, setText] = useState('');
    const results = usePartSearch(text, filters);
    const { query, isPartial } = results;
    return (
        <>
            <View style={styles.box}>
                <SearchBox autoFocus value={text} onChangeText={setText} />
            </View>
            {tools}
            {query ? (
                <FoundPartList
                    read={results}
                    query={query}
                    empty={<NoParts query={query} isPartial={isPartial} />}
                    onPress={onPick}
                />
            ) : suggested?.parts.length ? (
                <CardList
                    data={suggested.parts}
                    keyExtractor={({ id }) => id}
                    ListHeaderComponent={<Section title={suggested.title} />}
                    ListHeaderComponentStyle={styles.heading}
                    renderItem={({ item }) => <PartCard part={item} onPress={() => onPick(item)} />}
                />
            ) : (
                <SearchStart onQuery={setText} onPart={onPick} />
            )}
        </>
    );
}

export function PartPicker({ visible, onPick, onClose, ...start }: PartPickerProps): ReactElement {
    function pick(part: PartSummary): void {
        onPick(part);
        onClose();
    }
    return (
        <Sheet tall visible={visible} title={search.pickerTitle} onClose={onClose}>
            <PickerSearch {...start} onPick={pick} />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    heading: { paddingBottom: space.sm },
    box: { paddingHorizontal: space.md, paddingBottom: space.sm }
});
