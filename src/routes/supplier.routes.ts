import { getSupplier } from '../../contract/supplier.contract';
import { describeSupplier } from '../services/supplier/supplier.service';
import { route, type Route } from './route';

export const supplierRoutes: Route[] = [route(getSupplier, ({ context }) => describeSupplier(context))];
