import type { Route } from './route';

export const manualsRoutes: Route[] = [];
