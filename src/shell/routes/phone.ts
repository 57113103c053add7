import { route, type Route } from './route';

export const phoneRoutes: Route[] = [
  route(
    'Widgets',
    'settings/widgets',
    async () => (await import('@/features/widgets/widgets-screen')).WidgetsScreen,
  ),
  route(
    'Privacy',
    'settings/privacy',
    async () => (await import('@/features/privacy/privacy-screen')).PrivacyScreen,
  ),
];
