import type { WidgetTimeline } from '../../../widgets/face';

/** Browsers have none. Phones use index.ios.ts and index.android.ts. */
export const hasWidgets: boolean = false;

export async function publishWidgets(_timeline: WidgetTimeline, _now: Date): Promise<void> {}
