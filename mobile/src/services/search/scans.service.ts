import { contentOf, gtinOf } from '@contract/barcode';
import type { FoundModel } from '@contract/catalogue.contract';
import type { FoundPart, FoundParts, MatchKind } from '@contract/search.contract';
import { MAX_QUERY_LENGTH } from '@contract/searchQuery';

import { scanner } from '../../i18n/scanner';
import { isWaiting, rememberScan, settleScan, useScansStore } from '../../stores/scans.store';
import { type CatalogueRead, fetchCatalogue, type Fetched } from '../catalogue/catalogueRead';
import { codeRead, namesRead, searchRead } from '../catalogue/reads';

const MOST_NEAR_MATCHES = 3;
/** Fewer digits may as well be a mistyped part number. */
const SHORTEST_SURE_BARCODE = 12;
const NEAR_KINDS: MatchKind[] = ['number', 'old_number', 'number_prefix', 'fragment', 'look_alike', 'near_number'];

function describe({ items, nextPage }: FoundParts): string {
    const [first, second] = items;
    if (!first) return scanner.notFound;
    return second ? scanner.partCount(items.length, nextPage !== null) : `${first.partNumber} ${first.name}`;
}

/** A code that the copy lacks may be of a part added since, so only the server can say that there is none. */
const partsWithCode = (code: string): Promise<Fetched<FoundParts>> =>
    fetchCatalogue(codeRead(code), ({ items }) => items.length > 0);

/** The parts that a code leads to. They are null when it could not be checked and has been kept for later. */
export async function lookUpScan(code: string): Promise<{ parts: FoundPart[] | null; near?: NearMatches }> {
    const { answer, isConfirmed } = await partsWithCode(code);
    const found = answer && (isConfirmed || answer.items.length > 0) ? answer : null;
    rememberScan(code, found && describe(found));
    const parts = found?.items ?? null;
    return parts?.length ? { parts } : { parts, near: await nearMatchesOf(code, isConfirmed).catch(() => undefined) };
}

export interface NearMatches {
    models: FoundModel[];
    parts: FoundPart[];
}

/** For a code that is no part's: the models that it may name, and numbers that are nearly the same. */
export async function nearMatchesOf(code: string, isServerInReach: boolean): Promise<NearMatches | undefined> {
    const text = contentOf(code);
    // A check digit shows that a barcode was read rightly, so its neighbours are other things.
    if (text.length >= SHORTEST_SURE_BARCODE && gtinOf(code)) return undefined;
    const ask = async <Answer>(read: CatalogueRead<Answer>): Promise<Answer | null | undefined> =>
        isServerInReach ? (await fetchCatalogue(read)).answer : read.fromCopy(null);
    const [names, found] = await Promise.all([
        ask(namesRead(text)),
        ask(searchRead({ q: text.slice(0, MAX_QUERY_LENGTH) }))
    ]);
    const models = (names?.models ?? []).filter(({ match }) => match !== 'partial').slice(0, MOST_NEAR_MATCHES);
    const parts = (found?.items ?? [])
        .filter(({ match }) => NEAR_KINDS.includes(match.kind))
        .slice(0, MOST_NEAR_MATCHES);
    return models.length + parts.length > 0 ? { models, parts } : undefined;
}

export interface CheckedScan {
    code: string;
    outcome: string;
    parts: FoundPart[];
}

const REFUSED: Fetched<FoundParts> = { answer: { items: [], nextPage: null }, isConfirmed: true };

/** Looks up the kept codes, oldest first, until the signal goes again. */
export async function checkWaitingScans(): Promise<CheckedScan[]> {
    const checked: CheckedScan[] = [];
    for (const { code } of useScansStore.getState().scans.filter(isWaiting).reverse()) {
        const { answer: found, isConfirmed } = await partsWithCode(code).catch(() => REFUSED);
        if (!found || !isConfirmed) break;
        settleScan(code, describe(found));
        checked.push({ code, outcome: describe(found), parts: found.items });
    }
    return checked;
}
