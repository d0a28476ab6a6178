import { anyOf, type CatalogueDb, sql } from './database';

/** A part as the copy holds it, apart from its stock. */
export interface StoredPart {
    id: number;
    makerId: number;
    number: string;
    name: string;
    /** Null for a part known only from a collection, whose barcodes and old numbers are unknown too. */
    description: string | null;
    category: string;
    barcodes: string[];
    images: string[];
    spinSetId: number | null;
    active: boolean;
    replaces: string[];
    models: number[];
    /** By model id. */
    notes: Record<string, string> | null;
    stockCode: string | null;
    /** Set when `models` may be only some of those that it fits. */
    modelCount: number | null;
}

export async function storedParts(db: CatalogueDb, ids: number[]): Promise<StoredPart[]> {
    const rows = await sql`
        select json_object(
            'id', id, 'makerId', maker_id, 'number', number, 'name', name, 'description', description,
            'category', category, 'barcodes', json(barcodes), 'images', json(images), 'spinSetId', spin_set_id,
            'active', json(iif(active, 'true', 'false')), 'replaces', json(replaces), 'models', json(models),
            'notes', json(notes), 'stockCode', stock_code, 'modelCount', model_count
        ) as part
        from parts where id in ${anyOf(ids)}`.all<{ part: string }>(db);
    return rows.map(({ part }) => JSON.parse(part) as StoredPart);
}

/** A part that lists its own number does not replace itself. */
export function oldNumbersOf({ number, replaces }: Pick<StoredPart, 'number' | 'replaces'>): string[] {
    return replaces.filter((old) => old.toLowerCase() !== number.toLowerCase());
}
