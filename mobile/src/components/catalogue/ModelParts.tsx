import type { FittedPart, ModelDetail } from '@contract/catalogue.contract';
import { memo, type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../constants/theme';
import { useListJump } from '../../hooks/catalogue/useListJump';
import { useModelParts } from '../../hooks/catalogue/useModelParts';
import type { Read } from '../../hooks/useRead';
import { catalogue } from '../../i18n/catalogue';
import type { ModelPartRow } from '../../utils/modelPartRows';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { Column } from '../Stack';
import { StateMessage } from '../StateMessage';
import { CategoryHeading } from './CategoryHeading';
import { FilterBar } from './FilterBar';
import { FitmentNote } from './FitmentNote';
import { ModelHeader } from './ModelHeader';
import { OtherWaysToFind } from './OtherWaysToFind';
import { PartCard } from './PartCard';
import { SectionedList } from './SectionedList';

type Row = ModelPartRow | { kind: 'none' | 'extras'; key: string };

export interface ModelPartsProps {
    model: ModelDetail;
    read: Read<ModelDetail>;
    /** Follows the parts: the model's manuals, and help. */
    children?: ReactNode;
}

const FittedPartCard = memo(function FittedPartCard({ part }: { part: FittedPart }): ReactElement {
    return (
        <View style={styles.part}>
            <PartCard part={part}>
                <FitmentNote note={part.note} />
            </PartCard>
        </View>
    );
});

/** A model's parts by category, under a filter and a bar that jumps to each category. */
export function ModelParts({ model, read, children }: ModelPartsProps): ReactElement {
    const view = useModelParts(model.parts);
    const { filter, inStockOnly } = view;
    const { list, jumpTo } = useListJump<Row>();
    useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [list, filter, inStockOnly]);

    const { rows, categories, stickyIndices } = useMemo(() => {
        const partRows: Row[] = view.rows.length > 0 ? view.rows : [{ kind: 'none', key: 'none' }];
        const headings = view.rows.flatMap((row, index) => (row.kind === 'category' ? [{ ...row, index }] : []));
        return {
            rows: [...partRows, { kind: 'extras', key: 'extras' } as const],
            categories: headings,
            stickyIndices: headings.map(({ index }) => index)
        };
    }, [view.rows]);
    const hasParts = model.parts.length > 0;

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
        if (item.kind === 'extras') {
            return (
                <Column gap="md" style={styles.extras}>
                    {children}
                </Column>
            );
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

    const jumpChip = (text: string, index: number): ReactElement => (
        <Chip key={index} text={text} label={catalogue.jumpTo(text)} onPress={() => jumpTo(index)} />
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
                    {model.manuals.length > 0 && jumpChip(catalogue.manuals, rows.length - 1)}
                    {categories.length > 1 && categories.map(({ category, index }) => jumpChip(category, index))}
                </FilterBar>
            )}
            <SectionedList<Row>
                ref={list}
                read={read}
                data={rows}
                stickyHeaderIndices={stickyIndices}
                renderItem={renderRow}
                ListHeaderComponent={filter === '' ? <ModelHeader model={model} /> : null}
            />
        </>
    );
}

const styles = StyleSheet.create({
    part: { paddingHorizontal: space.md, paddingVertical: space.xs },
    extras: { padding: space.md, paddingTop: space.lg }
});
