export function median(values: number[]): number {
    return values.toSorted((one, other) => one - other)[values.length >> 1] ?? 0;
}

/** The share of the items that pass, from 0 to 1. */
export function shareOf<Item>(items: Item[], passes: (item: Item, index: number) => boolean): number {
    return items.filter(passes).length / (items.length || 1);
}
