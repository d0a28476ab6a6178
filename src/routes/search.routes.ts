import { reportMisses } from '../../contract/misses.contract';
import { findPartsByCode, searchModelParts, searchNames, searchParts } from '../../contract/search.contract';
import { notFound } from '../errors';
import { countMisses } from '../services/misses/misses.service';
import { JsonText } from '../work/jsonText';
import { route, type Route } from './route';

// JSON escapes a quotation mark inside text, so only the answer's own fields can match.
const FOUND_TOO_LITTLE = /"items":\[\]|"ignoredWords":/;

export const searchRoutes: Route[] = [
    route(searchParts, async ({ context, asker, query }) => {
        const results = await context.catalogue.readText('findParts', query);
        const hasEveryWord = !FOUND_TOO_LITTLE.test(results);
        const isNarrowed = query.page > 1 || query.inStock === true || query.manufacturerId !== undefined;
        context.misses.note(asker.owner, { kind: 'search', text: query.q }, hasEveryWord || isNarrowed);
        return new JsonText(results);
    }),
    route(searchNames, async ({ context, asker, query }) => {
        const names = await context.catalogue.read('findNames', query.q);
        const wasFound = names.manufacturers.length > 0 || names.models.length > 0;
        // A whole reading holds a serial number, so the app reports only its maker and model.
        if (!query.q.includes('\n')) context.misses.note(asker.owner, { kind: 'plate', text: query.q }, wasFound);
        return names;
    }),
    route(findPartsByCode, async ({ context, asker, query }) => {
        const found = await context.catalogue.read('findByCode', query.barcode, query.page);
        context.misses.note(
            asker.owner,
            { kind: 'code', text: query.barcode },
            found.items.length > 0 || query.page > 1
        );
        return found;
    }),
    route(searchModelParts, async ({ context, params, query }) => {
        const matches = await context.catalogue.read('findInModel', params.id, query.q);
        if (!matches) throw notFound('model');
        return matches;
    }),
    route(reportMisses, ({ context, body }) => countMisses(context.database.system, body.items), {
        rateRules: [{ name: 'misses', limit: 60, windowMinutes: 10 }]
    })
];
