import { listManuals, type Manual } from '@contract/manuals.contract';
import { type ReactElement, useState } from 'react';

import { TYPING_PAUSE_MS } from '../../hooks/manuals/useLibrary';
import { useDebounced } from '../../hooks/useDebounced';
import { usePagedRead } from '../../hooks/useRead';
import { manualsCopy } from '../../i18n/manuals';
import { Card } from '../Card';
import { CardList } from '../CardList';
import { FilterBar } from '../catalogue/FilterBar';
import { ReadView } from '../ReadView';
import { Sheet } from '../Sheet';
import { StateMessage } from '../StateMessage';
import { ManualFacts } from './ManualCard';
import { ManualLine } from './ManualLine';

export interface ManualPickerProps {
    visible: boolean;
    onPick(manual: Manual): void;
    onClose(): void;
}

function Choices({ onPick }: Pick<ManualPickerProps, 'onPick'>): ReactElement {
    const [typed, setTyped] = useState('');
    const q = useDebounced(typed.trim(), TYPING_PAUSE_MS);
    const read = usePagedRead(listManuals, { query: { q } }, { keepPrevious: true, keep: q ? 'never' : undefined });
    const nothing = q ? manualsCopy.nothingFound(q) : manualsCopy.emptyLibrary;
    return (
        <>
            <FilterBar label={manualsCopy.search} value={typed} onChangeText={setTyped} autoFocus />
            <ReadView read={read}>
                {(manuals) => (
                    <CardList
                        data={manuals}
                        read={read}
                        keyExtractor={({ id }) => id}
                        renderItem={({ item }) => (
                            <Card onPress={() => onPick(item)}>
                                <ManualLine manual={item}>
                                    <ManualFacts manual={item} />
                                </ManualLine>
                            </Card>
                        )}
                        ListEmptyComponent={<StateMessage icon="search-outline" title={nothing} />}
                    />
                )}
            </ReadView>
        </>
    );
}

export function ManualPicker({ visible, onPick, onClose }: ManualPickerProps): ReactElement {
    return (
        <Sheet visible={visible} title={manualsCopy.pick} onClose={onClose} tall>
            <Choices onPick={onPick} />
        </Sheet>
    );
}
