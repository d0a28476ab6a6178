import { useEffect } from 'react';

import { fetchManufacturerAhead, fetchModelAhead } from '../../services/catalogue/browsing.service';

const FEW_ROWS = 3;
const TYPING_PAUSE_MS = 300;

/** Once a filter has left only a few rows, one of them is about to be opened, so their screens are fetched now. */
function fetchAheadWith<Row>(fetchScreen: (row: Row) => void) {
    return function useFetchAhead(filter: string, rows: Row[] | undefined): void {
        useEffect(() => {
            if (filter.trim() === '' || !rows || rows.length > FEW_ROWS) return;
            const timer = setTimeout(() => rows.forEach((row) => fetchScreen(row)), TYPING_PAUSE_MS);
            return () => clearTimeout(timer);
        }, [filter, rows]);
    };
}

export const useFetchManufacturersAhead = fetchAheadWith(fetchManufacturerAhead);
export const useFetchModelsAhead = fetchAheadWith(fetchModelAhead);
