import { TABS } from '@/components/navigation/tabs';
import { diaryRoutes } from './diary';
import { foodDataRoutes } from './food-data';
import { phoneRoutes } from './phone';
import { planRoutes } from './plan';
import { productsRoutes } from './products';
import { recipesRoutes } from './recipes';
import type { Route } from './route';
import { settingsRoutes } from './settings';
import { shoppingRoutes } from './shopping';
import { storageRoutes } from './storage';

export const ROUTES: readonly Route[] = [
  ...diaryRoutes,
  ...productsRoutes,
  ...settingsRoutes,
  ...recipesRoutes,
  ...planRoutes,
  ...shoppingRoutes,
  ...storageRoutes,
  ...foodDataRoutes,
  ...phoneRoutes,
];

const SECTIONS: readonly string[] = Object.values(TABS).flat();

export const SECTION_ROUTES = ROUTES.filter(({ name }) => SECTIONS.includes(name));
export const STACK_ROUTES = ROUTES.filter(({ name }) => !SECTIONS.includes(name));
