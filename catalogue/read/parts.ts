import type { PartSummary, StockState } from '../../contract/parts.contract';
import { type CatalogueDb, sql } from '../database';

const MOST_THAT_IS_LOW = 5;

type SummaryRow = [
    id: number,
    number: string,
    name: string,
    category: string,
    makerId: number,
    makerName: string | null,
    image: string | null,
    spinSetId: number | null,
    active: number,
    quantity: number,
    expectedDate: string | null,
    updatedAt: string | null
];

export function thumbnailOf(imageUrl: string | null): string | null {
    return imageUrl?.replace('.full.webp', '.thumb.webp') ?? null;
}

function stockStateOf(quantity: number, expectedDate: string | null): StockState {
    if (quantity > 0) return quantity > MOST_THAT_IS_LOW ? 'in_stock' : 'low';
    return expectedDate ? 'on_order' : 'out_of_stock';
}

function summaryOf(row: SummaryRow): PartSummary {
    const [
        id,
        partNumber,
        name,
        category,
        makerId,
        makerName,
        image,
        spinSetId,
        active,
        quantity,
        expectedDate,
        updatedAt
    ] = row;
    return {
        id: String(id),
        partNumber,
        name,
        category,
        manufacturer: { id: String(makerId), name: makerName ?? '' },
        thumbnailUrl: thumbnailOf(image),
        spinSetId: spinSetId === null ? null : String(spinSetId),
        active: Boolean(active),
        stock: {
            quantity,
            state: stockStateOf(quantity, expectedDate),
            expectedDate,
            updatedAt
        }
    };
}

/** In the order of the ids. Those that the copy lacks are left out. */
export async function readParts(db: CatalogueDb, ids: (string | number)[]): Promise<PartSummary[]> {
    if (ids.length === 0) return [];
    const rows = await sql`
        select json_group_array(json_array(
            p.id, p.number, p.name, p.category, p.maker_id, k.name, p.images->>0, p.spin_set_id, p.active,
            s.quantity, s.expected_date, strftime('%Y-%m-%dT%H:%M:%fZ', s.updated_at / 1000.0, 'unixepoch')
        )) as json
        from json_each(${ids.map(Number)}) asked
        cross join parts p on p.id = asked.value
        cross join stock s on s.part_id = p.id
        left join makers k on k.id = p.maker_id`.json<SummaryRow[]>(db);
    return rows.map(summaryOf);
}
