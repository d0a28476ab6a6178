import type { Manufacturer } from '@contract/catalogue.contract';
import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../constants/theme';
import { useManufacturerLink } from '../../hooks/catalogue/useCatalogueLinks';
import { useListJump } from '../../hooks/catalogue/useListJump';
import { catalogue } from '../../i18n/catalogue';
import { type ManufacturerListRow, RECENT_SECTION } from '../../utils/manufacturerRows';
import { Card } from '../Card';
import type { CardListProps } from '../CardList';
import { ListRow } from '../ListRow';
import { LetterRail, RAIL_WIDTH } from './LetterRail';
import { ManufacturerLogo } from './ManufacturerLogo';
import { ListHeading, SectionedList } from './SectionedList';

const ROWS_WORTH_A_RAIL = 15;

export interface ManufacturerListProps extends Pick<CardListProps<unknown>, 'read' | 'ListEmptyComponent'> {
    rows: ManufacturerListRow[];
    filterKey: string;
    /** In place of opening the maker's models. */
    onPick?(manufacturer: Manufacturer): void;
}

export const ManufacturerCard = memo(function ManufacturerCard({
    manufacturer,
    onPick
}: { manufacturer: Manufacturer } & Pick<ManufacturerListProps, 'onPick'>): ReactElement {
    const link = useManufacturerLink(manufacturer);
    const { name, logoUrl, modelCount, manualCount } = manufacturer;
    return (
        <Card flush {...(onPick ? { onPress: () => onPick(manufacturer) } : link)}>
            <ListRow
                title={name}
                detail={catalogue.counts({ model: modelCount, manual: manualCount }) || catalogue.noModels}
                leading={<ManufacturerLogo name={name} logoUrl={logoUrl} />}
                style={styles.cardContent}
            />
        </Card>
    );
});

export function ManufacturerList({ rows, filterKey, onPick, ...list }: ManufacturerListProps): ReactElement {
    const jump = useListJump<ManufacturerListRow>(filterKey);
    const headings = useMemo(
        () => new Map(rows.flatMap((row, index) => (row.kind === 'heading' ? [[row.section, index] as const] : []))),
        [rows]
    );
    const letters = [...headings.keys()].filter((section) => section !== RECENT_SECTION);
    const hasRail = rows.length > ROWS_WORTH_A_RAIL && letters.length > 1;

    return (
        <View style={styles.fill}>
            <SectionedList
                {...list}
                ref={jump.list}
                data={rows}
                stickyHeaderIndices={useMemo(() => [...headings.values()], [headings])}
                showsVerticalScrollIndicator={!hasRail}
                renderItem={({ item, target }) =>
                    item.kind === 'heading' ? (
                        <ListHeading
                            title={item.section === RECENT_SECTION ? catalogue.recent : item.section}
                            target={target}
                        />
                    ) : (
                        <View style={[styles.row, hasRail && styles.besideRail]}>
                            <ManufacturerCard manufacturer={item.manufacturer} onPick={onPick} />
                        </View>
                    )
                }
            />
            {hasRail && <LetterRail letters={letters} onPick={(letter) => jump.jumpTo(headings.get(letter) ?? 0)} />}
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    row: { paddingHorizontal: space.md, paddingVertical: space.xs - 1 },
    besideRail: { paddingRight: RAIL_WIDTH },
    cardContent: { paddingHorizontal: space.md - space.xs, paddingVertical: space.xs }
});
