import type { Route } from './route';

export const foodDataRoutes: Route[] = [];
