import { route, type Route } from './route';

export const foodDataRoutes: Route[] = [
  route('About', 'settings/about', async () => (await import('@/features/about/about-screen')).AboutScreen),
];
