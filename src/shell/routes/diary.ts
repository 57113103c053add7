import { route, type Route } from './route';

export const diaryRoutes: Route[] = [
  route(
    'AddEntry',
    'add',
    async () => (await import('@/features/add-entry/add-entry-screen')).AddEntryScreen,
  ),
  route('History', 'history', async () => (await import('@/features/history/history-screen')).HistoryScreen),
];
