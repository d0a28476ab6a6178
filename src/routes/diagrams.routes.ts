import {
    getManualDiagrams,
    getManualScans,
    listModelDrawings,
    listPartDrawings
} from '../../contract/diagrams.contract';
import {
    diagramsOfManual,
    drawingsOfModel,
    drawingsOfPart,
    scansOfManual,
    versionOfReading
} from '../services/diagrams/diagrams.service';
import { wholeManual } from './manuals.routes';
import { type Route, route } from './route';

export const diagramsRoutes: Route[] = [
    route(getManualDiagrams, ({ db, params }) => diagramsOfManual(db, params.id), {
        rateRules: [wholeManual],
        heavy: {
            versionOf: ({ db, context, params }) =>
                Promise.all([versionOfReading(db, params.id), context.catalogue.version()])
        }
    }),
    route(getManualScans, ({ db, params, query }) => scansOfManual(db, params.id, query), { heavy: {} }),
    route(listModelDrawings, ({ db, params }) => drawingsOfModel(db, params.id)),
    route(listPartDrawings, ({ db, params }) => drawingsOfPart(db, params.id))
];
