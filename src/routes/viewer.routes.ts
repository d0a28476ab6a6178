import type { Route } from './route';

export const viewerRoutes: Route[] = [];
