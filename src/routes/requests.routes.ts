import {
    createPartIdRequest,
    createQuoteRequest,
    getPartIdRequest,
    getQuoteRequest,
    getRequest,
    listMyRequests,
    listPartIdRequests,
    listQuoteRequests,
    listRequestQueue,
    updatePartIdRequest,
    updateQuoteRequest
} from '../../contract/requests.contract';
import { changeRequest } from '../services/requests/handling.service';
import { findRequest, listRequests, listSummaries } from '../services/requests/reading.service';
import { submitPartIdRequest, submitQuoteRequest } from '../services/requests/submitting.service';
import { route, type Route } from './route';

const rateRules = [{ name: 'submit-request', limit: 60, windowMinutes: 60 }];

// A full list, with the longest note on every line.
const MAX_QUOTE_BYTES = 1_000_000;

export const requestsRoutes: Route[] = [
    route(listMyRequests, ({ db, caller, query }) =>
        listSummaries(db, { ...query, ownerId: caller.id, order: 'newest' })
    ),
    route(getRequest, ({ db, params }) => findRequest(db, params.id)),
    route(listRequestQueue, ({ db, query }) => listSummaries(db, query)),

    route(listPartIdRequests, ({ db, caller, query }) => listRequests(db, caller, { ...query, kind: 'part_id' })),
    route(createPartIdRequest, ({ db, caller, body }) => submitPartIdRequest(db, caller.id, body), {
        rateRules,
        replay: ({ db }, id) => findRequest(db, id, 'part_id')
    }),
    route(getPartIdRequest, ({ db, params }) => findRequest(db, params.id, 'part_id')),
    route(
        updatePartIdRequest,
        ({ db, caller, params, body }) => changeRequest(db, caller.id, params.id, 'part_id', body),
        {
            replay: ({ db }, id) => findRequest(db, id, 'part_id')
        }
    ),

    route(listQuoteRequests, ({ db, caller, query }) => listRequests(db, caller, { ...query, kind: 'quote' })),
    route(createQuoteRequest, ({ db, caller, body }) => submitQuoteRequest(db, caller.id, body), {
        maxJsonBytes: MAX_QUOTE_BYTES,
        rateRules,
        replay: ({ db }, id) => findRequest(db, id, 'quote')
    }),
    route(getQuoteRequest, ({ db, params }) => findRequest(db, params.id, 'quote')),
    route(
        updateQuoteRequest,
        ({ db, caller, params, body }) => changeRequest(db, caller.id, params.id, 'quote', body),
        {
            replay: ({ db }, id) => findRequest(db, id, 'quote')
        }
    )
];
