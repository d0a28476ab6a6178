import type { Manual, ManualPageHit } from '@contract/manuals.contract';

export type LibraryRow = { key: string } & (
    | { kind: 'heading'; title: string }
    | { kind: 'shelf'; title: string; manuals: Manual[] }
    | { kind: 'manual'; manual: Manual }
    | { kind: 'hit'; hit: ManualPageHit }
    | { kind: 'more'; show(): void }
);

export function section(title: string, rows: LibraryRow[]): LibraryRow[] {
    return rows.length > 0 ? [{ kind: 'heading', key: title, title }, ...rows] : [];
}

export function shelf(title: string, manuals: Manual[]): LibraryRow[] {
    return manuals.length > 0 ? [{ kind: 'shelf', key: title, title, manuals }] : [];
}

export function manualRows(manuals: Manual[]): LibraryRow[] {
    return manuals.map((manual) => ({ kind: 'manual', key: manual.id, manual }));
}
