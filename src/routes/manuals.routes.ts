import {
    getManual,
    getManualChecksums,
    getManualLinks,
    getManualPageMoves,
    getManualText,
    listManualRevisions,
    listManuals,
    searchManualPages
} from '../../contract/manuals.contract';
import type { RateRule } from '../middleware/rateLimit.middleware';
import {
    checksumsOfManual,
    findManuals,
    manualById,
    manualsWithIds,
    textOfManual,
    versionOfManual
} from '../services/manuals/manuals.service';
import { pageMovesOf } from '../services/manuals/pageMoves.service';
import { findInManuals } from '../services/manuals/pageSearch.service';
import { linksOfManual } from '../services/manuals/partLinks.service';
import { type Route, route } from './route';

// Each of these answers can run to megabytes.
export const wholeManual: RateRule = { name: 'whole manual', limit: 300, windowMinutes: 1 };

export const manualsRoutes: Route[] = [
    route(listManuals, ({ db, query }) => findManuals(db, query)),
    route(searchManualPages, async ({ db, context, asker, query }) => {
        const pages = await findInManuals(db, query);
        // A fault code is no part, but it is no miss either if a manual has it.
        if (pages.items.length > 0) context.misses.note(asker.owner, { kind: 'search', text: query.q }, true);
        return pages;
    }),
    route(listManualRevisions, async ({ db, query }) => ({
        items: await manualsWithIds(db, query.ids),
        nextPage: null
    })),
    route(getManual, ({ db, params }) => manualById(db, params.id)),
    route(getManualLinks, ({ db, params }) => linksOfManual(db, params.id), {
        rateRules: [wholeManual],
        heavy: {
            versionOf: ({ db, context, params }) =>
                Promise.all([versionOfManual(db, params.id), context.catalogue.version()])
        }
    }),
    route(getManualText, ({ db, params }) => textOfManual(db, params.id), {
        rateRules: [wholeManual],
        heavy: { versionOf: ({ db, params }) => versionOfManual(db, params.id) }
    }),
    route(getManualPageMoves, ({ db, params, query }) => pageMovesOf(db, params.id, query), {
        rateRules: [wholeManual],
        heavy: {}
    }),
    route(getManualChecksums, ({ db, params }) => checksumsOfManual(db, params.id))
];
