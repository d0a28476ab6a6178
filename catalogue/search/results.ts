import map from 'lodash/map';

import type { PartSummary } from '../../contract/parts.contract';
import { remembering } from '../../contract/remembering';
import type { FoundPart } from '../../contract/search.contract';
import { searchKey } from '../../contract/searchKey';
import { pluralFormsOf } from '../../contract/searchQuery';
import { termsOf, tokensOf } from '../../contract/tokens';
import { type CatalogueDb, sql } from '../database';
import { readFits } from '../read/model';
import { readParts } from '../read/parts';
import { successorsOf } from '../read/successors';
import type { Hit, Reason } from './hitList';
import type { Form, KnownWord, Slot } from './wordForms';

// Turns hits into results that say why they are there.

interface Explanation {
    match: FoundPart['match'];
    /** The query as this part words it, if that is not how it was typed. */
    reworded: string | null;
}

/** How a part has one word of the query. */
interface Sighting {
    form: Form;
    text: string;
    isInDetails?: boolean;
}

type Detail = [partId: number, detail: string | null | undefined];

// Neighbouring results often have the same name.
const tokensOfName = remembering(tokensOf);

function sightingOf(slot: Slot, { name, manufacturer }: PartSummary): Sighting {
    const [tokens, makerId] = [tokensOfName(name), Number(manufacturer.id)];
    const tokenWith = ({ word, isOpen, makerIds }: KnownWord): string | undefined =>
        tokens.find((token) =>
            isOpen ? token.startsWith(word) : token === word || (/\d/.test(token) && termsOf(token).includes(word))
        ) ?? (makerIds.includes(makerId) ? word : undefined);
    const seen = slot.wordings.find(({ words }) => words.every(tokenWith));
    const wording =
        seen ??
        slot.wordings.find(({ words }) =>
            words.every((it) => it.details > 0 || it.makerIds.length > 0 || tokenWith(it))
        );
    const isSize = slot.kind !== 'word' && !seen;
    const text =
        wording && !isSize ? [...new Set(wording.words.map((it) => tokenWith(it) ?? it.word))].join(' ') : slot.text;
    // "Evap" is a synonym of "evaporator", but anyone can see that it is its beginning.
    const isJoined = wording?.form === 'spelling' && !pluralFormsOf(slot.text).includes(text);
    const isBegun = wording?.form !== 'literal' && !isJoined && text.startsWith(slot.text);
    return {
        form: isBegun ? 'beginning' : (wording?.form ?? 'literal'),
        text: isBegun ? slot.text : text,
        isInDetails: !seen
    };
}

function explain({ kind, model, slots, oldNumber }: Reason, part: PartSummary): Explanation {
    if (!slots) return { match: { kind, detail: oldNumber ?? null }, reworded: null };
    const sightings = slots.map((slot): Sighting =>
        model?.slots.includes(slot) ? { form: 'literal', text: slot.text } : sightingOf(slot, part)
    );
    const has = (...forms: Form[]): boolean => sightings.some(({ form }) => forms.includes(form));
    // Both halves of "micro switch" become "microswitch".
    const textOf = (some: Sighting[]): string =>
        [...new Set(some.flatMap(({ text, form }) => (form === 'literal' ? text : text.split(' '))))].join(' ');
    const reworded = has('spelling', 'typo', 'synonym', 'paraphrase') ? textOf(sightings) : null;
    if (kind === 'model') return { match: { kind, detail: null }, reworded };
    if (kind === 'description')
        return { match: { kind, detail: textOf(sightings.filter((it) => it.isInDetails)) }, reworded };
    if (reworded)
        return { match: { kind: has('synonym', 'paraphrase') ? 'synonym' : 'spelling', detail: reworded }, reworded };
    return { match: { kind: kind === 'name' && has('beginning') ? 'name_prefix' : kind, detail: null }, reworded };
}

/** By part id: the first of the named models that it fits. */
async function modelNamesOf(db: CatalogueDb, hits: Hit[]): Promise<Detail[]> {
    const named = hits.filter(({ reason }) => reason.model);
    if (named.length === 0) return [];
    const fitted = await sql`
        select json_group_array(json(models)) as json
        from json_each(${map(named, 'id')}) hit left join parts on parts.id = hit.value`.json<(number[] | null)[]>(db);
    const modelIds = named.map(({ reason }, place) => {
        const own = new Set(fitted[place]);
        return reason.model?.ids.find((id) => own.has(id));
    });
    const names = await sql`
        select json_group_array((select name from models where id = model.value)) as json
        from json_each(${modelIds}) model`.json<(string | null)[]>(db);
    return named.map(({ id }, place) => [id, names[place]]);
}

/** By part id: the stock code or old number that matched, where its own number did not. */
async function codesOf(db: CatalogueDb, hits: Hit[], parts: Map<number, PartSummary>): Promise<Detail[]> {
    const coded = hits.filter(
        ({ id, reason: { kind, isKey } }) =>
            kind === 'stock_code' || (isKey && !isKey(searchKey(parts.get(id)?.partNumber ?? '')))
    );
    if (coded.length === 0) return [];
    const codes = await sql`
        select json_group_array(json_array(stock_code, json(replaces))) as json
        from json_each(${map(coded, 'id')}) hit left join parts on parts.id = hit.value`.json<
        [stockCode: string | null, replaces: string[] | null][]
    >(db);
    return coded.map(({ id, reason: { kind, isKey } }, place) => {
        const [stockCode, replaces] = codes[place] ?? [];
        return [id, kind === 'stock_code' ? stockCode : replaces?.sort().find((old) => isKey?.(searchKey(old)))];
    });
}

/** `correctedQuery` is what the query was taken to mean, when even the first result words it otherwise. */
export async function resultsOf(
    db: CatalogueDb,
    hits: Hit[],
    modelId?: string
): Promise<{ items: FoundPart[]; correctedQuery: string | null }> {
    const summaries = await readParts(
        db,
        hits.map(({ id }) => id)
    );
    const parts = new Map(summaries.map((part) => [Number(part.id), part]));
    const details = new Map([...(await modelNamesOf(db, hits)), ...(await codesOf(db, hits, parts))]);
    const fitting =
        modelId &&
        new Map(
            await readFits(
                db,
                modelId,
                summaries.map(({ id }) => id)
            )
        );

    const items: FoundPart[] = [];
    let correctedQuery: string | null = null;
    for (const { id, reason } of hits) {
        const part = parts.get(id);
        if (!part) continue;
        const { match, reworded } = explain(reason, part);
        const successors = part.active ? [] : await successorsOf(db, part.id);
        if (items.length === 0) correctedQuery = reworded;
        const findings = {
            match: { kind: match.kind, detail: details.get(id) ?? match.detail },
            ...(fitting && { fits: fitting.has(id) }),
            replacedBy: successors.map((successor) => ({ id: String(successor.id), partNumber: successor.number }))
        };
        items.push(Object.assign(part, findings));
    }
    return { items, correctedQuery };
}
