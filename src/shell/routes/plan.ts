import { route, type Route } from './route';

export const planRoutes: Route[] = [
  route('Week', 'plan', async () => (await import('@/features/week/week-screen')).WeekScreen),
  route(
    'FillPlan',
    'plan/fill',
    async () => (await import('@/features/fill-plan/fill-plan-screen')).FillPlanScreen,
  ),
];
