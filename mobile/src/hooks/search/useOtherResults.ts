import type { NameMatches } from '@contract/catalogue.contract';
import { listManuals, type Manual, type ManualPageHit, MAX_MANUAL_QUERY_LENGTH } from '@contract/manuals.contract';

import { namesRead } from '../../services/catalogue/reads';
import { likeliestKind, type ResultKind } from '../../utils/likeliestKind';
import { useCatalogueRead } from '../catalogue/useCatalogueRead';
import { useMachinesNamed } from '../machines/useMachines';
import { usePageHits } from '../manuals/usePageHits';
import { useRead } from '../useRead';
import type { PartSearch } from './useFoundParts';
import { useMissReport } from './useMissReport';

export interface OtherResults extends NameMatches {
    manuals: Manual[];
    pages: ManualPageHit[];
    /** What to show first. It is `parts` if there is nothing of the likeliest kind. */
    first: ResultKind;
}

/** What the one search box finds beside parts: makers, models, manuals and their pages. */
export function useOtherResults(parts: PartSearch, isFiltered: boolean): OtherResults {
    const { query, firstPage = {} } = parts;
    const enabled = query !== '';
    const q = query.slice(0, MAX_MANUAL_QUERY_LENGTH);
    const names = useCatalogueRead(namesRead(query), { enabled, keepPrevious: true }).data;
    const manuals = useRead(listManuals, { query: { q } }, { enabled, keep: 'never' }).data?.items ?? [];
    const pages = usePageHits(q).hits ?? [];
    const { manufacturers = [], models = [] } = names ?? {};

    const likeliest = likeliestKind(query, firstPage, names);
    const hasParts = Boolean(parts.data?.length);
    const has = {
        parts: hasParts,
        names: manufacturers.length + models.length > 0,
        pages: pages.length + manuals.length > 0
    };
    const first = ([likeliest, 'parts', 'names', 'pages'] as const).find((kind) => has[kind]) ?? 'parts';

    const namesSomething = first === 'names' && (models.length === 0 || models[0]?.match !== 'partial');
    const isFound = (hasParts && !firstPage.ignoredWords?.length) || namesSomething || first === 'pages';
    // The names of an engineer's sites are theirs, and are no gap in the catalogue.
    const namesMachine = useMachinesNamed(query).length > 0;
    useMissReport('search', query, parts, isFound || isFiltered || namesMachine);
    return { manufacturers, models, manuals, pages, first };
}
