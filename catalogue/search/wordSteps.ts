import difference from 'lodash/difference';
import sortBy from 'lodash/sortBy';

import type { MatchKind } from '../../contract/search.contract';
import { wordsOf } from '../../contract/searchKey';
import { MIN_FRAGMENT_LENGTH, MIN_QUERY_LENGTH } from '../../contract/searchQuery';
import { anyOf, selectRows, type Sql, sql } from '../database';
import { plateShapeOf } from '../modelKeys';
import { either, entryOf, every, FIELD, idOf, term } from '../terms';
import { havingAll, type Scope, tiersOf } from './expressions';
import type { HitList, Reason } from './hitList';
import { outside, type Run, runsOf } from './query';
import type { Slot } from './wordForms';

// The steps that find parts by words.

// The parts of more models than this are read from `fitment`, since the text index seeks each term in turn.
const MAX_MODEL_TERMS = 24;
// So many parts fit more models than this that it is quicker to check each match than to gather them.
const MAX_GATHERED_MODELS = 1000;

const KINDS: Record<Scope, MatchKind> = { name: 'name', maker: 'maker', details: 'description' };

const fitting = (modelId: string | number): string => term(FIELD.model + modelId);

/** Over `parts p`: it has all these words somewhere. Null if no part can. */
export function describedBy(slots: Slot[]): Sql | null {
    const expression = havingAll(slots, 'details');
    if (!expression) return null;
    return sql`exists (select 1 from part_words(${expression}) where rowid = ${entryOf(sql`p.rank`, sql`p.id`)})`;
}

/** The last tier takes in all the others. SQLite reads each only when those before it have left room. */
async function takeTiers(list: HitList, tiers: (string | null)[], reason: Reason, also = sql`true`): Promise<void> {
    if (tiers.length === 0 || list.room === 0) return;
    const { manufacturerId, modelId } = list.filters;
    const ofMaker = manufacturerId
        ? [either([FIELD.maker, FIELD.fittedMaker].map((field) => term(field + manufacturerId)))]
        : [];
    const expressions = tiers
        .flatMap((tier) => (modelId ? [every([fitting(modelId), tier]), tier] : [tier]))
        .map((tier) => every([...ofMaker, tier]));
    const firstOf = (some: (string | null)[], count: number): Promise<number[]> =>
        sql`
            select distinct p.id from json_each(${some}) tier cross join part_words(tier.value) w
            cross join parts p on p.id = ${idOf(sql`w.rowid`)}
            where ${also} and ${list.isCandidate} limit ${count}`.ids(list.db);

    // A tier that cannot fill the page is read to its end. Knowing how few there are in all spares most of them.
    const widest = await firstOf(expressions.slice(-1), list.room);
    if (expressions.length > 1 && (widest.length > 1 || widest.length === list.room))
        list.add(await firstOf(expressions.slice(0, -1), widest.length), reason);
    list.add(widest, reason);
}

function widens(slots: Slot[], scope: Scope, narrower: Scope): boolean {
    return havingAll(slots, scope) !== havingAll(slots, narrower);
}

/** Adds nothing if the scope finds only what the narrower one did. */
export async function addWords(list: HitList, slots: Slot[], scope: Scope, narrower?: Scope): Promise<void> {
    if (list.room === 0 || (narrower && !widens(slots, scope, narrower))) return;
    await takeTiers(list, tiersOf(slots, scope), { kind: KINDS[scope], slots });
}

/** Matches the models that have each word of a run, or begin as it does. A size counts only as a whole name: 500A. */
function namingModel(run: Run, slots: Slot[], canBegin = true): string | null {
    const own = slots.slice(run.from, run.to);
    const texts = own.map(({ text }) => text);
    if (own.every(({ kind, text }) => kind !== 'word' && /\D/.test(text)))
        return /^m?[\d-]+[a-z]?$/.test(texts.join(' ')) ? term(run.key) : null;
    const words = wordsOf(texts.join(' '));
    const asKey = term(run.key) + (canBegin && run.key.length >= MIN_FRAGMENT_LENGTH ? '*' : '');
    return words.length > 1 ? either([every(words.map(term)), asKey]) : asKey;
}

interface NamedModels {
    run: Run;
    /** The models of which the run is the whole name or code, and the others, shortest name first. */
    groups: [whole: number[], others: number[]];
}

async function modelsNamedIn({ db }: HitList, slots: Slot[], runs: Run[], canBegin: boolean): Promise<NamedModels[]> {
    const asked = runs.map((run) => [namingModel(run, slots, canBegin), plateShapeOf(run.key), run.key]);
    // Without json(), newer versions of SQLite take a subquery's result for plain text.
    const ids = await sql`
        select json_group_array(json_array(
            json((select json_group_array(model_id) from model_keys where shape = c1 and key = c2 and not is_alias)),
            json((select json_group_array(${idOf(sql`rowid`)}) from model_words(c0)))
        )) as json
        from (${selectRows(asked)})`.json<NamedModels['groups'][]>(db);
    return runs.map((run, place) => {
        const [whole, all] = ids[place] ?? [[], []];
        return { run, groups: [whole, difference(all, whole)] };
    });
}

export async function addFitted(list: HitList, slots: Slot[], run: Run, ids: number[]): Promise<void> {
    if (ids.length === 0 || list.room === 0) return;
    const reason: Reason = { kind: 'model', slots, model: { slots: slots.slice(run.from, run.to), ids } };
    const rest = outside(run, slots);
    if (rest.length === 0) {
        const fitted = sql`
            select distinct p.id from json_each(${ids}) model cross join fitment on model_id = model.value
            cross join parts p on p.id = part_id where ${list.isCandidate}`;
        return list.take(fitted, reason);
    }
    const isFitted =
        ids.length > MAX_GATHERED_MODELS
            ? sql`exists (select 1 from json_each(p.models) fit where fit.value in ${anyOf(ids)})`
            : sql`${idOf(sql`w.rowid`)} in (select part_id from fitment where model_id in ${anyOf(ids)})`;
    const scopes: Scope[] = widens(rest, 'details', 'maker') ? ['maker', 'details'] : ['maker'];
    for (const scope of scopes) {
        const tiers = list.room > 0 ? tiersOf(rest, scope) : [];
        if (ids.length > MAX_MODEL_TERMS) await takeTiers(list, tiers, reason, isFitted);
        else
            await takeTiers(
                list,
                tiers.map((tier) => every([either(ids.map(fitting)), tier])),
                reason
            );
    }
}

/** Once a run is a model's whole name and finds parts, no other is tried. */
async function addNamedModels(list: HitList, slots: Slot[], canBegin: boolean): Promise<void> {
    if (list.room === 0) return;
    const unknown = slots.filter(({ wordings }) => wordings.length === 0);
    const runs = runsOf(slots).filter(
        (run) =>
            run.key.length >= MIN_QUERY_LENGTH &&
            !outside(run, slots).some((slot) => unknown.includes(slot)) &&
            namingModel(run, slots)
    );
    if (runs.length === 0) return;
    const named = await modelsNamedIn(list, slots, runs, canBegin);
    for (const {
        run,
        groups: [whole, others]
    } of sortBy(named, ({ groups }) => groups[0].length === 0)) {
        const room = list.room;
        await addFitted(list, slots, run, whole);
        const isNamed = list.room < room;
        await addFitted(list, slots, run, others);
        if (isNamed) return;
    }
}

/** Parts that fit a model which some of the words name, and have the other words. */
export async function addModels(list: HitList, slots: Slot[]): Promise<void> {
    // "Optima" is a range of models before it is the beginning of Optimax.
    if (slots.length === 1 && !/\d/.test(slots[0]?.text ?? '')) await addNamedModels(list, slots, false);
    await addNamedModels(list, slots, true);
}

export async function addBeyondNames(list: HitList, slots: Slot[]): Promise<void> {
    await addWords(list, slots, 'maker', 'name');
    await addModels(list, slots);
    await addWords(list, slots, 'details', 'maker');
}

export async function addByWords(list: HitList, slots: Slot[]): Promise<void> {
    await addWords(list, slots, 'name');
    await addBeyondNames(list, slots);
}
