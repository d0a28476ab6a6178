import { remembering } from '../../contract/remembering';
import { FILLER_WORDS } from '../../contract/searchQuery';
import { termsOf, tokensOf } from '../../contract/tokens';
import { anyOf, type CatalogueDb, selectRows, sql } from '../database';
import type { StoredPart } from '../storedPart';
import { DIMENSION_PAIR, FIELD, type NameReading } from '../terms';
import { type Change, changeTextIndex, type IndexEntry } from './textIndex';

interface FittedModel {
    id: number;
    makerId: number;
    type: string | null;
}

/** How many parts of a batch have a word in each field. */
interface Tally {
    word: string;
    names: number;
    heads: number;
    details: number;
    /** The last part that had it, since a part counts once. */
    partId: number;
}

const COUNTED_FIELDS = { names: FIELD.name, heads: FIELD.head, details: FIELD.details };

async function changeVocabulary(db: CatalogueDb, change: Change, tallies: Tally[]): Promise<void> {
    if (tallies.length === 0) return;
    const sign = change === 'add' ? 1 : -1;
    const rows = tallies.map(({ word, names, heads, details }) => [word, sign * names, sign * heads, sign * details]);
    await sql`
        insert into vocabulary ${selectRows(rows)} where true
        on conflict do update set names = names + excluded.names, heads = heads + excluded.heads,
            details = details + excluded.details`.run(db);
    if (change === 'add') return;
    const words = anyOf(tallies.map(({ word }) => word));
    await sql`delete from vocabulary where word in ${words} and names + details <= 0`.run(db);
}

async function modelsFittedBy(db: CatalogueDb, parts: { part: StoredPart }[]): Promise<Map<number, FittedModel>> {
    const ids = new Set<number>();
    for (const { part } of parts) for (const id of part.models) ids.add(id);
    const models = await sql`
        select id, maker_id as makerId, equipment_type as type from models
        where id in ${anyOf([...ids])}`.all<FittedModel>(db);
    return new Map(models.map((model) => [model.id, model]));
}

/** Enters parts in `part_words` and the vocabulary, or takes them out. */
export async function changeWords(
    db: CatalogueDb,
    change: Change,
    parts: { part: StoredPart; name: NameReading }[]
): Promise<void> {
    const models = await modelsFittedBy(db, parts);
    const tallies = new Map<string, Tally>();
    function tallyOf(word: string): Tally {
        const tally = tallies.get(word) ?? { word, names: 0, heads: 0, details: 0, partId: 0 };
        if (tally.partId === 0) tallies.set(word, tally);
        return tally;
    }
    const talliesOfToken = remembering((token) => (FILLER_WORDS.has(token) ? [] : termsOf(token).map(tallyOf)));
    const talliesOfLabel = remembering((label) => tokensOf(label).flatMap(talliesOfToken));

    const entries = parts.map(({ part, name }): IndexEntry => {
        const terms = [FIELD.maker + part.makerId];
        function count(words: Tally[], field: keyof typeof COUNTED_FIELDS): void {
            for (const tally of words) {
                if (tally.partId === part.id && field !== 'heads') continue;
                tally.partId = part.id;
                tally[field]++;
                terms.push(COUNTED_FIELDS[field] + tally.word);
            }
        }
        count(name.terms.map(tallyOf), 'names');
        count(name.heads.map(tallyOf), 'heads');
        for (const token of tokensOf(part.description ?? '')) count(talliesOfToken(token), 'details');
        count(talliesOfLabel(part.category), 'details');
        for (const id of part.models) {
            const model = models.get(id);
            terms.push(FIELD.model + id);
            if (model && model.makerId !== part.makerId) terms.push(FIELD.fittedMaker + model.makerId);
            if (model?.type) count(talliesOfLabel(model.type), 'details');
        }
        return [part.id, name.rank, terms.join(' ')];
    });
    await changeTextIndex(db, 'part_words', change, entries);
    await changeVocabulary(
        db,
        change,
        [...tallies.values()].filter(({ word }) => !DIMENSION_PAIR.test(word))
    );
}
