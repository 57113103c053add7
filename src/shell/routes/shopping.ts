import { route, type Route } from './route';

export const shoppingRoutes: Route[] = [
  route(
    'Prices',
    'products/:id/prices',
    async () => (await import('@/features/prices/prices-screen')).PricesScreen,
  ),
];
