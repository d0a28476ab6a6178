import type { FittedPart } from '@contract/catalogue.contract';
import { memo, type ReactElement, useDeferredValue, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../constants/theme';
import { useListJump } from '../../hooks/catalogue/useListJump';
import type { CopiedModel, KnownModel } from '../../hooks/catalogue/useModel';
import { useModelParts } from '../../hooks/catalogue/useModelParts';
import type { Read } from '../../hooks/useRead';
import { catalogue } from '../../i18n/catalogue';
import type { ModelPartRow } from '../../utils/modelPartRows';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { ModelManuals } from '../manuals/ModelManuals';
import { HiddenByFilters } from '../search/HiddenByFilters';
import { QueryReading } from '../search/QueryReading';
import { SkeletonCards } from '../Skeleton';
import { StateMessage } from '../StateMessage';
import { CategoryHeading } from './CategoryHeading';
import { FilterBar } from './FilterBar';
import { FitmentNote } from './FitmentNote';
import { ModelHeader } from './ModelHeader';
import { OtherWaysToFind } from './OtherWaysToFind';
import { PartCard } from './PartCard';
import { SectionedList } from './SectionedList';

type Row = ModelPartRow | { kind: 'none'; key: string };

const NO_PARTS: FittedPart[] = [];

export interface ModelPartsProps {
    /** Known before the parts are, when a row led here. */
    model: KnownModel;
    read: Read<CopiedModel>;
}

const FittedPartCard = memo(function FittedPartCard({ part }: { part: FittedPart }): ReactElement {
    return (
        <PartCard fit="none" part={part} style={styles.row}>
            {part.note && <FitmentNote note={part.note} />}
        </PartCard>
    );
});

/** A model's drawings and manuals and then its parts, under a filter and a bar that jumps to each category. */
export function ModelParts({ model, read }: ModelPartsProps): ReactElement {
    const view = useModelParts(model, read.data?.parts ?? NO_PARTS);
    const { filter, inStockOnly } = view;
    const { list, jumpTo } = useListJump<Row>(`${inStockOnly} ${filter}`);

    const { rows, categories, stickyIndices } = useMemo(() => {
        const partRows: Row[] = view.rows.length > 0 ? view.rows : [{ kind: 'none', key: 'none' }];
        const headings = view.rows.flatMap((row, index) => (row.kind === 'category' ? [{ ...row, index }] : []));
        return {
            rows: partRows,
            categories: headings,
            stickyIndices: headings.map(({ index }) => index)
        };
    }, [view.rows]);
    const jumps = useDeferredValue(categories, []);
    const hasParts = (read.data?.parts.length ?? model.partCount) > 0;

    function showAll(): void {
        view.setFilter('');
        view.setInStockOnly(false);
    }

    function renderRow({ item, index, target }: { item: Row; index: number; target: string }): ReactElement {
        if (item.kind === 'part') return <FittedPartCard part={item.part} />;
        if (item.kind === 'category') {
            const { category, count, isOpen } = item;
            const toggle = (): void => {
                view.toggleCategory(category);
                // Closing a category from the middle would leave the view far down the next ones.
                if (target === 'StickyHeader') jumpTo(index);
            };
            return <CategoryHeading category={category} count={count} isOpen={isOpen} onToggle={toggle} />;
        }
        return (
            <StateMessage
                icon="search-outline"
                title={hasParts ? catalogue.noPartMatch : catalogue.noParts}
                hint={catalogue.noPartHint}
            >
                <OtherWaysToFind manufacturer={model.manufacturer} model={model.name} part={filter.trim()} />
                {hasParts && <Button look="plain" title={catalogue.showAllParts} onPress={showAll} />}
            </StateMessage>
        );
    }

    const header = (
        <>
            <ModelManuals modelId={model.id} manuals={read.data?.manuals ?? []} />
            <ModelHeader model={model} detail={read.data} />
        </>
    );

    return (
        <>
            {hasParts && (
                <FilterBar label={catalogue.filterParts} value={filter} onChangeText={view.setFilter}>
                    <Chip
                        text={catalogue.inStockOnly}
                        icon="cube-outline"
                        selected={inStockOnly}
                        onPress={() => view.setInStockOnly(!inStockOnly)}
                    />
                    {jumps.length > 1 &&
                        jumps.map(({ category, index }) => (
                            <Chip
                                key={index}
                                text={category}
                                label={catalogue.jumpTo(category)}
                                onPress={() => jumpTo(index)}
                            />
                        ))}
                </FilterBar>
            )}
            <QueryReading {...view.matches} />
            {view.hiddenCount > 0 && (
                <HiddenByFilters
                    message={catalogue.hiddenByStock(view.hiddenCount)}
                    onShow={() => view.setInStockOnly(false)}
                />
            )}
            <SectionedList<Row>
                ref={list}
                read={read}
                data={read.data && rows}
                stickyHeaderIndices={stickyIndices}
                ListEmptyComponent={<SkeletonCards count={3} />}
                renderItem={renderRow}
                ListHeaderComponent={filter === '' ? header : null}
            />
        </>
    );
}

const styles = StyleSheet.create({
    row: { marginHorizontal: space.md, marginVertical: space.xs }
});
