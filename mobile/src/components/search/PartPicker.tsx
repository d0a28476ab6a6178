import type { PartSummary } from '@contract/parts.contract';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../constants/theme';
import { usePartSearch } from '../../hooks/search/useFoundParts';
import { search } from '../../i18n/search';
import { Sheet } from '../Sheet';
import { FoundPartList } from './FoundPartList';
import { NoParts } from './NoParts';
import { SearchBox } from './SearchBox';
import { SearchStart } from './SearchStart';

export interface PartPickerProps {
    visible: boolean;
    /** The sheet closes after this. */
    onPick(part: PartSummary): void;
    onClose(): void;
}

function PickerSearch({ onPick }: Pick<PartPickerProps, 'onPick'>): ReactElement {
    const [text, setText] = useState('');
    const results = usePartSearch(text);
    const { query, isPartial } = results;
    return (
        <>
            <View style={styles.box}>
                <SearchBox autoFocus value={text} onChangeText={setText} />
            </View>
            {query ? (
                <FoundPartList
                    read={results}
                    query={query}
                    empty={<NoParts query={query} isPartial={isPartial} />}
                    onPress={onPick}
                />
            ) : (
                <SearchStart onQuery={setText} onPart={onPick} />
            )}
        </>
    );
}

export function PartPicker({ visible, onPick, onClose }: PartPickerProps): ReactElement {
    function pick(part: PartSummary): void {
        onPick(part);
        onClose();
    }
    return (
        <Sheet tall visible={visible} title={search.pickerTitle} onClose={onClose}>
            <PickerSearch onPick={pick} />
        </Sheet>
    );
}

const styles = StyleSheet.create({ box: { paddingHorizontal: space.md, paddingBottom: space.sm } });
