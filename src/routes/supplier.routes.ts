import { getSupplier } from '../../contract/supplier.contract';
import { route, type Route } from './route';

export const supplierRoutes: Route[] = [
    route(getSupplier, async ({ context: { settings } }) => ({
        name: settings.SUPPLIER_NAME ?? null,
        phone: settings.SUPPLIER_PHONE ?? null,
        email: settings.SUPPLIER_EMAIL ?? null,
        website: settings.SUPPLIER_WEBSITE ?? null
    }))
];
