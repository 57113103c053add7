export const LINK_SCHEME = 'foodcost';

/** What a tap on a widget opens. Whatever is not a date leads to today. */
export const TODAY_LINK = `${LINK_SCHEME}://day/today`;

// These become the names of a Swift struct and of Java classes. Renaming one removes it from people's screens.
export const IOS_WIDGET = 'BudgetWidget';
export const ANDROID_WIDGETS = { small: 'BudgetSmall', medium: 'BudgetMedium' } as const;

export type WidgetSize = keyof typeof ANDROID_WIDGETS;
