import { MANUAL_TYPES } from '@contract/manuals.contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../constants/theme';
import type { Library } from '../../hooks/manuals/useLibrary';
import { manualsCopy } from '../../i18n/manuals';
import { Chip, ChipRow } from '../Chip';
import { FilterBox } from '../FilterBox';

export function LibraryFilters({ filters, setFilters }: Pick<Library, 'filters' | 'setFilters'>): ReactElement {
    return (
        <>
            <View style={styles.box}>
                <FilterBox
                    label={manualsCopy.search}
                    placeholder={manualsCopy.searchHint}
                    value={filters.query}
                    onChangeText={(query) => setFilters({ query })}
                />
            </View>
            <ChipRow>
                <Chip
                    text={manualsCopy.downloaded}
                    icon="download-outline"
                    selected={filters.onlyDownloaded}
                    onPress={() => setFilters({ onlyDownloaded: !filters.onlyDownloaded })}
                />
                {MANUAL_TYPES.map((type) => (
                    <Chip
                        key={type}
                        text={manualsCopy.types[type]}
                        selected={filters.type === type}
                        onPress={() => setFilters({ type: filters.type === type ? undefined : type })}
                    />
                ))}
            </ChipRow>
        </>
    );
}

const styles = StyleSheet.create({
    box: { paddingHorizontal: space.md, paddingBottom: space.xs }
});
