import { findPartsByCode, searchNames, searchParts } from '../../contract/search.contract';
import { matchNames } from '../services/catalogue/names.service';
import { lookUpCode, searchCatalogue } from '../services/search/search.service';
import { route, type Route } from './route';

export const searchRoutes: Route[] = [
    route(searchParts, ({ db, query }) => searchCatalogue(db, query)),
    route(searchNames, ({ db, query }) => matchNames(db, query.q)),
    route(findPartsByCode, ({ db, query }) => lookUpCode(db, query.barcode, query.page))
];
