import { MANUAL_TYPES } from '@contract/manuals.contract';
import type { ReactElement } from 'react';

import type { Library } from '../../hooks/manuals/useLibrary';
import { manualsCopy } from '../../i18n/manuals';
import { FilterBar } from '../catalogue/FilterBar';
import { Chip } from '../Chip';

export function LibraryFilters({ filters, setFilters }: Pick<Library, 'filters' | 'setFilters'>): ReactElement {
    return (
        <FilterBar
            label={manualsCopy.search}
            placeholder={manualsCopy.searchHint}
            value={filters.query}
            onChangeText={(query) => setFilters({ query })}
        >
            <Chip
                text={manualsCopy.downloaded}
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
        </FilterBar>
    );
}
