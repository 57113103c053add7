import type { Route } from './route';

export const phoneRoutes: Route[] = [];
