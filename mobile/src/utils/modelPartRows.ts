import type { FittedPart } from '@contract/catalogue.contract';

export type ModelPartRow =
    | { kind: 'category'; key: string; category: string; count: number; isOpen: boolean }
    | { kind: 'part'; key: string; part: FittedPart };

/** Each category's heading and, unless it is collapsed, its parts. Categories come in the order of their first parts. */
export function modelPartRows(parts: FittedPart[], collapsed: string[]): ModelPartRow[] {
    const byCategory = new Map<string, ModelPartRow[]>();
    for (const part of parts) {
        const rows = byCategory.get(part.category) ?? [];
        rows.push({ kind: 'part', key: part.id, part });
        byCategory.set(part.category, rows);
    }
    return [...byCategory].flatMap(([category, rows]): ModelPartRow[] => {
        const isOpen = !collapsed.includes(category);
        const heading = {
            kind: 'category',
            key: `category ${category}`,
            category,
            count: rows.length,
            isOpen
        } as const;
        return isOpen ? [heading, ...rows] : [heading];
    });
}
