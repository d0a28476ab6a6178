import { getHealth } from '../../contract/common.contract';
import { checkDatabase } from '../services/health/health.service';
import { accountsRoutes } from './accounts.routes';
import { catalogueRoutes } from './catalogue.routes';
import { chatRoutes } from './chat.routes';
import { diagramsRoutes } from './diagrams.routes';
import { listsRoutes } from './lists.routes';
import { machinesRoutes } from './machines.routes';
import { manualsRoutes } from './manuals.routes';
import { plateReaderRoutes } from './plateReader.routes';
import { pushRoutes } from './push.routes';
import { requestsRoutes } from './requests.routes';
import { route, type Route } from './route';
import { searchRoutes } from './search.routes';
import { spinsRoutes } from './spins.routes';
import { supplierRoutes } from './supplier.routes';
import { uploadsRoutes } from './uploads.routes';
import { viewerRoutes } from './viewer.routes';
import { withdrawalsRoutes } from './withdrawals.routes';

/** Every route, by the heading that it has at /docs. */
export const routesBySubject: Record<string, Route[]> = {
    Search: searchRoutes,
    Catalogue: [...catalogueRoutes, ...spinsRoutes],
    Manuals: [...manualsRoutes, ...diagramsRoutes, ...viewerRoutes],
    Accounts: accountsRoutes,
    Chat: chatRoutes,
    Lists: listsRoutes,
    Machines: [...machinesRoutes, ...plateReaderRoutes],
    Requests: requestsRoutes,
    Uploads: uploadsRoutes,
    Push: pushRoutes,
    Server: [
        route(getHealth, ({ db, context }) => checkDatabase(db).then(() => context.catalogue.checkReady()), {
            skipsQueue: true
        }),
        ...supplierRoutes,
        ...withdrawalsRoutes
    ]
};

export const allRoutes: Route[] = Object.values(routesBySubject).flat();
