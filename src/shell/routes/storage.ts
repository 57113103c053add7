import { route, type Route } from './route';

export const storageRoutes: Route[] = [
  route('Data', 'settings/data', async () => (await import('@/features/data/data-screen')).DataScreen),
];
