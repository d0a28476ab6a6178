import type { Route } from './route';

export const supplierRoutes: Route[] = [];
