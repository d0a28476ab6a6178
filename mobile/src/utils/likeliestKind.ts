import type { NameMatches } from '../../../contract/catalogue.contract';
import { asksAboutFault } from '../../../contract/manualQuery';
import type { MatchKind, SearchResults } from '../../../contract/search.contract';
import { highlightRuns } from './highlights';

export type ResultKind = 'parts' | 'names' | 'pages';

const EXACT_NUMBERS: MatchKind[] = ['number', 'old_number', 'stock_code', 'barcode'];
const LIKELY_NUMBERS: MatchKind[] = ['number_prefix', 'fragment', 'look_alike', 'near_number'];
const NOT_THE_PARTS_OWN: MatchKind[] = ['maker', 'model', 'description'];

/** Whether a query most likely asks for a part, for a maker or model, or for a page of a manual. */
export function likeliestKind(
    query: string,
    results: Partial<SearchResults>,
    names: NameMatches | undefined
): ResultKind {
    const [part] = results.items ?? [];
    const [model] = names?.models ?? [];
    if (part && EXACT_NUMBERS.includes(part.match.kind)) return 'parts';
    if (asksAboutFault(query)) return 'pages';
    if (!model && !names?.manufacturers.length) return part ? 'parts' : 'pages';
    if (!part) return 'names';

    const isModel = model?.match === 'exact' || model?.match === 'look_alike';
    if (LIKELY_NUMBERS.includes(part.match.kind)) return isModel ? 'names' : 'parts';
    // "Hobart gasket" asks for a part, where "Hobart" alone asks for the maker.
    const namesThePart = highlightRuns(part.name, query, false).some(
        ({ text, isMatch }) => isMatch && /^\D{3}/.test(text)
    );
    if (namesThePart) return 'parts';
    return NOT_THE_PARTS_OWN.includes(part.match.kind) || (isModel && results.ignoredWords?.length) ? 'names' : 'parts';
}
