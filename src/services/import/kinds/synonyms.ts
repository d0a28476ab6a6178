import { sql } from 'kysely';
import sortBy from 'lodash/sortBy';
import toLower from 'lodash/toLower';
import uniqBy from 'lodash/uniqBy';

import { bulkKind } from '../bulk';
import { CellError, type CellType } from '../cells/column';
import { readLabel } from '../cells/text';
import { rowsAffected } from './merging';

const MAX_TERMS = 50;
// A comma between digits is a decimal one.
const BETWEEN_TERMS = /[|;\r\n]|(?<!\d),|,(?!\d)/;

/** Staged as one text, in order, so that the same terms in another order are a repeat. */
const terms: CellType = {
    sqlType: 'text',
    read(text) {
        const given = text.split(BETWEEN_TERMS).map((term) =>
            readLabel(
                term
                    .trim()
                    .replace(/^"(.*)"$/, '$1')
                    .trim(),
                100
            )
        );
        const distinct = uniqBy(given.filter(Boolean), toLower);
        if (distinct.length < 2 || distinct.length > MAX_TERMS) {
            throw new CellError(`needs 2 to ${MAX_TERMS} words or phrases, with | between them`);
        }
        return sortBy(distinct, toLower).join('|');
    }
};

const keyOf = (list: string): string => `array(select fold_case(term) from unnest(${list}) term order by 1)`;
const STAGED_TERMS = `string_to_array(s.terms, '|')`;

const insertNewSynonyms = sql.raw(`
    insert into synonyms (terms) select ${STAGED_TERMS} from staged s
    where ${keyOf(STAGED_TERMS)} not in (select ${keyOf('known.terms')} from synonyms known)
    order by line`);

export const synonymsKind = bulkKind({
    columns: { terms: { ...terms, required: true, headings: ['synonyms', 'words'] } },
    identity: ['terms'],
    merge: async (db) => ({ changed: 0, added: await rowsAffected(db, insertNewSynonyms) })
});
