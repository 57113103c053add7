import type { Route } from './route';

export const shoppingRoutes: Route[] = [];
