import type { PartSummary, Stock } from '@contract/parts.contract';

export function useLiveStock(part: Pick<PartSummary, 'id' | 'stock'>): Stock {
    return part.stock;
}
