import type { Route } from './route';

export const pushRoutes: Route[] = [];
