import { type RawBuilder, sql } from 'kysely';

import { quoted } from './cells/column';

export const PART_NAMING_COLUMNS = ['manufacturer', 'part_manufacturer', 'part_number', 'stock_code'];

/** The column that holds the part's own maker. Where `part_manufacturer` is empty, the model's maker stands in. */
export type MakerColumn = 'manufacturer' | 'part_manufacturer';

export interface NamedPart {
    line: number;
    maker: string | null;
    partNumber: string | null;
    stockCode: string | null;
    /** Every part that the row could mean. */
    partIds: string[];
}

/** Selects the rows of `incoming`, each with its `maker` and `part_ids`. */
export function withNamedParts(
    incoming: RawBuilder<unknown>,
    makerColumn: MakerColumn,
    usesStockCodes: boolean
): RawBuilder<NamedPart> {
    const ownMaker = sql.ref(`s.${makerColumn}`);
    const maker = sql`coalesce(${ownMaker}, s.manufacturer)`;
    const ofNumber = sql`select p.id from parts p where fold_case(p.part_number) = fold_case(s.part_number)`;
    const byNumber = sql`case
        when ${maker} is null then array(${ofNumber} and p.number_key = search_key(s.part_number))
        else array(${ofNumber} and p.manufacturer_id = m.id)
    end`;
    const byCode = sql`array(
        select p.id from parts p where fold_case(p.stock_code) = fold_case(s.stock_code) and p.stock_code is not null
            and (${ownMaker} is null or m.id is null or p.manufacturer_id = m.id)
    )`;
    // OFFSET keeps each look-up from being made once for every mention of it.
    const byEither = sql`(
        select case when by_number && by_code then by_code else by_number || by_code end
        from (select ${byNumber} as by_number, ${byCode} as by_code offset 0) found
    )`;
    return sql`
        select s.*, ${maker} as maker, ${usesStockCodes ? byEither : byNumber} as part_ids
        from ${incoming} s left join manufacturers m on fold_case(m.name) = fold_case(${maker})`;
}

/** Why a row that means no part, or several, is refused. */
export function whyNotOnePart({ maker, partNumber, stockCode, partIds }: NamedPart): string {
    const names = [...new Set([partNumber, stockCode])].flatMap((name) => (name ? quoted(name) : [])).join(' or ');
    if (partIds.length > 1) {
        const advice = maker
            ? 'One part has it as its number, and another as its stock code. Correct the row, or say which the column holds with --map'
            : 'Name its maker in a manufacturer column or with --set manufacturer=NAME, or use its stock_code';
        return `${names} could be any of ${partIds.length} parts. ${advice}.`;
    }
    const owner = maker && partNumber ? quoted(maker) : 'The catalogue';
    return `${owner} has no ${partNumber ? 'part' : 'stock code'} ${names}. Import the part first.`;
}
