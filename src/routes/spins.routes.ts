import type { Route } from './route';

export const spinsRoutes: Route[] = [];
