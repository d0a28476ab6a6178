export interface CacheEntry {
    bytes: number;
    updatedAt: number;
    /** Kept whatever the budget. */
    pinned: boolean;
}

/** The pinned entries, then the newest of the others that still fit. */
export function fitToBudget<Entry extends CacheEntry>(entries: Entry[], budgetBytes: number): Entry[] {
    let left = budgetBytes;
    return [...entries]
        .sort((a, b) => Number(b.pinned) - Number(a.pinned) || b.updatedAt - a.updatedAt)
        .filter(({ bytes, pinned }) => {
            if (!pinned && bytes > left) return false;
            left -= bytes;
            return true;
        });
}
