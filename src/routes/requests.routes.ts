import type { Route } from './route';

export const requestsRoutes: Route[] = [];
