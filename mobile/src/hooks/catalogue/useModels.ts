import type { FoundModel, Manufacturer } from '@contract/catalogue.contract';
import { useEffect } from 'react';

import { modelsRead } from '../../services/catalogue/reads';
import { noteManufacturerUsed } from '../../stores/catalogue.store';
import { useMissReport } from '../search/useMissReport';
import {
    asPartOfList,
    type CatalogueList,
    useCatalogueList,
    useCatalogueRead,
    useFilterText
} from './useCatalogueRead';

export interface ModelFilter {
    text: string;
    equipmentType?: string;
}

export interface ModelsView {
    manufacturer: Manufacturer | undefined;
    equipmentTypes: string[];
    read: CatalogueList<FoundModel>;
    /** The text names no model, and these are the closest. */
    nearest: boolean;
}

/** A maker's models. The filter takes a piece of a name, or all that a rating plate says. */
export function useModels(manufacturerId: string, { text, equipmentType }: ModelFilter): ModelsView {
    const q = useFilterText(text);
    const all = useCatalogueRead(modelsRead(manufacturerId));
    const read = useCatalogueList(modelsRead(manufacturerId, { q, equipmentType }), { keepPrevious: true });
    const { manufacturer, equipmentTypes = [], items: firstModels = [] } = all.data ?? all.held ?? {};
    const nearest = read.firstPage?.nearest === true && read.data?.[0]?.match !== 'exact';
    const lacksModels = read.isPartial && read.isOutOfReach && firstModels.length !== manufacturer?.modelCount;

    useEffect(() => noteManufacturerUsed(manufacturerId), [manufacturerId]);
    const plate = q && !equipmentType ? `${manufacturer?.name} ${q}` : '';
    useMissReport('plate', plate, read, !nearest && read.data?.length !== 0);

    // The nearest of a few models is no guide to which one a plate means.
    return {
        manufacturer,
        equipmentTypes,
        nearest,
        read: lacksModels ? asPartOfList(read, nearest || !read.data?.length) : read
    };
}
