import { type ReactElement, useState } from 'react';

import { useManufacturers } from '../../hooks/catalogue/useManufacturers';
import type { SearchFilters } from '../../hooks/search/useFoundParts';
import { search } from '../../i18n/search';
import { ManufacturerPicker } from '../catalogue/ManufacturerPicker';
import { Chip, ChipRow } from '../Chip';

export interface SearchFilterRowProps {
    filters: SearchFilters;
    onChange(filters: SearchFilters): void;
}

function ChosenManufacturer({ id, onPress }: { id: string; onPress(): void }): ReactElement {
    const name = useManufacturers().data?.find((maker) => maker.id === id)?.name;
    return <Chip selected text={name ?? search.manufacturer} onPress={onPress} />;
}

export function SearchFilterRow({ filters, onChange }: SearchFilterRowProps): ReactElement {
    const [isPicking, setIsPicking] = useState(false);
    const { manufacturerId, inStock = false } = filters;
    return (
        <>
            <ChipRow>
                <Chip
                    text={search.inStock}
                    icon="cube-outline"
                    selected={inStock}
                    onPress={() => onChange({ manufacturerId, inStock: !inStock })}
                />
                {manufacturerId ? (
                    <ChosenManufacturer id={manufacturerId} onPress={() => onChange({ inStock })} />
                ) : (
                    <Chip text={search.manufacturer} icon="business-outline" onPress={() => setIsPicking(true)} />
                )}
            </ChipRow>
            <ManufacturerPicker
                visible={isPicking}
                onPick={({ id }) => onChange({ inStock, manufacturerId: id })}
                onClose={() => setIsPicking(false)}
            />
        </>
    );
}
