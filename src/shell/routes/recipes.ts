import type { Route } from './route';

export const recipesRoutes: Route[] = [];
