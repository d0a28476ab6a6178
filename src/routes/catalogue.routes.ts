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
import { allManufacturers } from '../services/catalogue/manufacturers.service';
import { pageOfModels } from '../services/catalogue/modelList.service';
import { copyModel, findModel } from '../services/catalogue/models.service';
import { compatibleModels, findPart } from '../services/catalogue/parts.service';
import { stockOfPart, stockOfParts } from '../services/catalogue/stock.service';
import { route, type Route } from './route';

export const catalogueRoutes: Route[] = [
    route(listManufacturers, async ({ db }) => ({ items: await allManufacturers(db), nextPage: null })),
    route(listModels, ({ db, params, query }) => pageOfModels(db, params.id, query)),
    route(getModel, ({ db, params }) => findModel(db, params.id)),
    route(getModelCopy, ({ db, params }) => copyModel(db, params.id), {
        rateRules: [{ name: 'model-copy', limit: 120, windowMinutes: 1 }]
    }),
    route(getPart, ({ db, params }) => findPart(db, params.id)),
    route(listCompatibleModels, ({ db, params, query }) => compatibleModels(db, params.id, query)),
    route(getPartStock, ({ db, params }) => stockOfPart(db, params.id)),
    route(listStock, async ({ db, query }) => ({ items: await stockOfParts(db, query.ids), nextPage: null }))
];
