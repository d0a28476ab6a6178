import { getSpinSet } from '../../contract/spins.contract';
import { findSpinSet } from '../services/spins/spins.service';
import { route, type Route } from './route';

export const spinsRoutes: Route[] = [route(getSpinSet, ({ db, params }) => findSpinSet(db, params.id))];
