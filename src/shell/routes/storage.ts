import type { Route } from './route';

export const storageRoutes: Route[] = [];
