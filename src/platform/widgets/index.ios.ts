import type { WidgetTimeline } from '../../../widgets/face';

export const hasWidgets: boolean = true;

export async function publishWidgets(timeline: WidgetTimeline, now: Date): Promise<void> {
  // Loading it calls native code, which must not be able to stop the app from starting.
  const { showOnIos } = await import('../../../widgets/ios-widget');
  showOnIos(timeline, now);
}
