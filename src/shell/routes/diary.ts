import type { Route } from './route';

export const diaryRoutes: Route[] = [];
