import type { Manufacturer } from '@contract/catalogue.contract';
import { type Sector, SECTORS } from '@contract/parts.contract';
import { type ReactElement, useMemo, useState } from 'react';

import { useRecentManufacturerIds } from '../../hooks/catalogue/useManufacturers';
import type { Read } from '../../hooks/useRead';
import { catalogue } from '../../i18n/catalogue';
import { manufacturerRows } from '../../utils/manufacturerRows';
import { Chip } from '../Chip';
import { ReadView } from '../ReadView';
import { SkeletonCards } from '../Skeleton';
import { FilterBar } from './FilterBar';
import { ManufacturerList, type ManufacturerListProps } from './ManufacturerList';

export interface ManufacturerBrowserProps extends Pick<ManufacturerListProps, 'onPick'> {
    read: Read<Manufacturer[]>;
    renderEmpty(filter: string): ReactElement;
}

/** The filter, the sector chips and the list, which the screen and the picker share. */
export function ManufacturerBrowser({ read, onPick, renderEmpty }: ManufacturerBrowserProps): ReactElement {
    const [text, setText] = useState('');
    const [sector, setSector] = useState<Sector>();
    const recentIds = useRecentManufacturerIds();
    const { data } = read;
    const rows = useMemo(
        () => manufacturerRows(data ?? [], recentIds, { text, sector }),
        [data, recentIds, text, sector]
    );
    const sectors = SECTORS.filter((known) => data?.some((maker) => maker.sector === known));

    return (
        <>
            <FilterBar label={catalogue.filterManufacturers} value={text} onChangeText={setText}>
                {sectors.length > 1 &&
                    sectors.map((each) => (
                        <Chip
                            key={each}
                            text={catalogue.sectors[each]}
                            selected={each === sector}
                            onPress={() => setSector(each === sector ? undefined : each)}
                        />
                    ))}
            </FilterBar>
            <ReadView read={read} skeleton={<SkeletonCards picture={44} count={8} />}>
                {() => (
                    <ManufacturerList
                        filterKey={`${sector} ${text}`}
                        rows={rows}
                        read={read}
                        onPick={onPick}
                        ListEmptyComponent={renderEmpty(text.trim())}
                    />
                )}
            </ReadView>
        </>
    );
}
