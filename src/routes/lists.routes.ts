import type { Route } from './route';

export const listsRoutes: Route[] = [];
