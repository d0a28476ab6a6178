import type { Route } from './route';

export const uploadsRoutes: Route[] = [];
