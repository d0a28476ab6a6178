import {
    getModel,
    getModelCopy,
    getPart,
    getPartStock,
    listCompatibleModels,
    listManufacturers,
    listModels,
    listStock
} from '../../contract/catalogue.contract';
import { getCatalogueSize, getFeedPage } from '../../contract/feed.contract';
import { notFound } from '../errors';
import { stockOfPart, stockOfParts } from '../services/catalogue/stock.service';
import { readFeed } from '../services/feed/feed.service';
import { estimateCopySize } from '../services/feed/feedSize.service';
import { manualMentionsOf } from '../services/manuals/partLinks.service';
import { JsonText } from '../work/jsonText';
import { route, type Route, type ServerContext } from './route';

const untilCatalogueChanges = { versionOf: ({ context }: { context: ServerContext }) => context.catalogue.version() };

// A page says when it was read, so it is shared for no longer than this.
const FEED_PAGE_LIFE_MS = 60_000;

/** A model can have thousands of parts, so its answer is never parsed here. */
function foundModel(json: string): JsonText {
    if (json === 'null') throw notFound('model');
    return new JsonText(json);
}

export const catalogueRoutes: Route[] = [
    route(listManufacturers, async ({ context }) => {
        return new JsonText('{"items":', await context.catalogue.readText('readManufacturers'), ',"nextPage":null}');
    }),
    route(listModels, async ({ context, asker, params, query }) => {
        const page = await context.catalogue.read('readModels', params.id, query);
        if (!page) throw notFound('manufacturer');
        const maker = page.manufacturer ?? page.items[0]?.manufacturer;
        if (maker && query.q && !query.equipmentType && query.page === '1') {
            context.misses.note(
                asker.owner,
                { kind: 'plate', text: `${maker.name} ${query.q}` },
                page.items.length > 0
            );
        }
        return page;
    }),
    route(getModel, ({ context, params }) => context.catalogue.readText('readModel', params.id).then(foundModel), {
        heavy: untilCatalogueChanges
    }),
    route(
        getModelCopy,
        ({ context, params }) => context.catalogue.readText('readModelCopy', params.id).then(foundModel),
        {
            heavy: untilCatalogueChanges,
            rateRules: [{ name: 'model-copy', limit: 120, windowMinutes: 1 }]
        }
    ),
    route(getPart, async ({ db, context, params }) => {
        const [part, manualMentions] = await Promise.all([
            context.catalogue.read('readPart', params.id),
            manualMentionsOf(db, params.id)
        ]);
        if (!part) throw notFound('part');
        return { ...part, manualMentions };
    }),
    route(listCompatibleModels, ({ context, params, query }) =>
        context.catalogue.read('readCompatibleModels', params.id, query)
    ),
    route(getPartStock, ({ db, params }) => stockOfPart(db, params.id)),
    route(listStock, async ({ db, query }) => ({ items: await stockOfParts(db, query.ids), nextPage: null })),
    route(getFeedPage, async ({ db, query }) => new JsonText(...(await readFeed(db, query)).json), {
        heavy: { ...untilCatalogueChanges, keptForMs: FEED_PAGE_LIFE_MS }
    }),
    route(getCatalogueSize, ({ db, query }) => estimateCopySize(db, query.makers), { heavy: untilCatalogueChanges })
];
