import { withdrawWrite } from '../../contract/common.contract';
import { withdrawKey } from '../services/idempotency/withdrawal.service';
import { route, type Route } from './route';

export const withdrawalsRoutes: Route[] = [
    route(
        withdrawWrite,
        ({ context, caller, body }) =>
            context.database.asCaller(caller.id, (db) => withdrawKey(db, caller.id, body.key)),
        { ownTransactions: true }
    )
];
