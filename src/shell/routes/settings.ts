import { route, type Route } from './route';

export const settingsRoutes: Route[] = [
  route(
    'Settings',
    'settings',
    async () => (await import('@/features/settings/settings-screen')).SettingsScreen,
  ),
];
