import type { SectionParams } from './routes';

export type Section = keyof SectionParams;

export const TABS = {
  day: ['Day'],
  plan: ['Week', 'Shopping', 'Pantry'],
  foods: ['Products', 'Recipes'],
  history: ['History', 'Trends'],
  settings: ['Settings'],
} as const satisfies Record<string, readonly Section[]>;

export type Tab = keyof typeof TABS;

export const TAB_ORDER = Object.keys(TABS) as Tab[];

export function tabOf(section: string): Tab {
  return TAB_ORDER.find((tab) => TABS[tab].some((name) => name === section)) ?? 'day';
}
