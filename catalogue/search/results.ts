import type { PartSummary } from '../../contract/parts.contract';
import { remembering } from '../../contract/remembering';
import type { FoundPart } from '../../contract/search.contract';
import { searchKey } from '../../contract/searchKey';
import { pluralFormsOf } from '../../contract/searchQuery';
import { termsOf, tokensOf } from '../../contract/tokens';
import { anyOf, type CatalogueDb, sql } from '../database';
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

interface PartCodes {
    id: number;
    stockCode: string | null;
    replaces: string;
    models: string;
}

function sightingOf(slot: Slot, tokens: string[], makerId: number): Sighting {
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

// Neighbouring results often have the same name.
const tokensOfName = remembering(tokensOf);

function explain({ kind, model, slots, oldNumber }: Reason, part: PartSummary): Explanation {
    if (!slots) return { match: { kind, detail: oldNumber ?? null }, reworded: null };
    const tokens = tokensOfName(part.name);
    const sightings = slots.map((slot): Sighting =>
        model?.slots.includes(slot)
            ? { form: 'literal', text: slot.text }
            : sightingOf(slot, tokens, Number(part.manufacturer.id))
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

/** For each hit that needs one, by part id: the old number, stock code or model that matched. */
async function detailsOf(
    db: CatalogueDb,
    hits: Hit[],
    parts: Map<number, PartSummary>
): Promise<Map<number, string | null>> {
    const needy = hits.filter(
        ({ id, reason: { kind, model, isKey } }) =>
            model || kind === 'stock_code' || (isKey && !isKey(searchKey(parts.get(id)?.partNumber ?? '')))
    );
    if (needy.length === 0) return new Map();
    const rows = await sql`
        select id, stock_code as stockCode, replaces, models from parts
        where id in ${anyOf(needy.map(({ id }) => id))}`.all<PartCodes>(db);
    const reasons = new Map(needy.map(({ id, reason }) => [id, reason]));
    const modelIds = rows.map(({ id, models }) => {
        const fitted = new Set(JSON.parse(models) as number[]);
        return reasons.get(id)?.model?.ids.find((modelId) => fitted.has(modelId)) ?? null;
    });
    const models = await sql`select id, name from models where id in ${anyOf(modelIds)}`.all<{
        id: number;
        name: string;
    }>(db);

    function detailOf({ id, stockCode, replaces }: PartCodes, place: number): string | null | undefined {
        const { kind, isKey } = reasons.get(id) ?? {};
        if (kind === 'stock_code') return stockCode;
        if (kind === 'model') return models.find((model) => model.id === modelIds[place])?.name;
        return (JSON.parse(replaces) as string[]).sort().find((old) => isKey?.(searchKey(old)));
    }
    return new Map(rows.map((row, place) => [row.id, detailOf(row, place) ?? null]));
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
    const details = await detailsOf(db, hits, parts);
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
