import { type RawBuilder, sql } from 'kysely';

/** A regular expression. Real model names hold commas too, so a cell that has one is not simply split. */
export const BETWEEN_MODELS = '[,;|]';

export const UNCLEAR_MODELS =
    'is ambiguous: it could be one model or several. Import the models that it means first, with "spares import models".';

/** The names that a cell means: a model of exactly that name, else those that it lists if all exist, else null. */
export function modelsMeant(makerId: RawBuilder<unknown>, cell: RawBuilder<unknown>): RawBuilder<string[] | null> {
    const isModel = (name: RawBuilder<unknown>): RawBuilder<boolean> =>
        sql`exists (select from models where manufacturer_id = ${makerId} and fold_case(name) = fold_case(${name}))`;
    return sql`case when ${cell} !~ ${BETWEEN_MODELS} or ${isModel(cell)} then array[${cell}] else (
        select array_agg(btrim(piece)) from regexp_split_to_table(${cell}, ${BETWEEN_MODELS}) piece
        where btrim(piece) <> '' having bool_and(${isModel(sql`btrim(piece)`)})
    ) end`;
}
