import { route, type Route } from './route';

export const shoppingRoutes: Route[] = [
  route(
    'Shopping',
    'shopping',
    async () => (await import('@/features/shopping/shopping-screen')).ShoppingScreen,
  ),
  route(
    'ShopScan',
    'shopping/scan',
    async () => (await import('@/features/shopping/shop-scan-screen')).ShopScanScreen,
  ),
  route(
    'Trips',
    'shopping/trips',
    async () => (await import('@/features/shopping/trips-screen')).TripsScreen,
  ),
  route(
    'Trip',
    'shopping/trip/:id?',
    async () => (await import('@/features/shopping/trip-screen')).TripScreen,
  ),
  route('Pantry', 'pantry', async () => (await import('@/features/pantry/pantry-screen')).PantryScreen),
  route(
    'Prices',
    'products/:id/prices',
    async () => (await import('@/features/prices/prices-screen')).PricesScreen,
  ),
];
