import type { FittedPart } from '@contract/catalogue.contract';
import { searchKey } from '@contract/searchKey';

export type ModelPartRow =
    | { kind: 'category'; key: string; category: string; count: number; isOpen: boolean }
    | { kind: 'part'; key: string; part: FittedPart };

// Folded once for each part, as a model can have thousands and the filter runs at every keystroke.
const searchableText = new WeakMap<FittedPart, string>();

function searchable(part: FittedPart): string {
    const text = searchableText.get(part) ?? [part.partNumber, part.name, part.category].map(searchKey).join(' ');
    searchableText.set(part, text);
    return text;
}

/** Parts whose number, name or category holds every word, in any order. */
export function filterParts(parts: FittedPart[], filter: string): FittedPart[] {
    const words = filter.split(/\s+/).map(searchKey).filter(Boolean);
    if (words.length === 0) return filter.trim() === '' ? parts : [];
    return parts.filter((part) => words.every((word) => searchable(part).includes(word)));
}

/** Each category's heading and, unless it is collapsed, its parts. Categories keep the server's order. */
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
