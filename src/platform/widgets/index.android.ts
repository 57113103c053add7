import { File, Paths } from 'expo-file-system';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import { androidWidget } from '../../../widgets/android-widget';
import type { WidgetTimeline } from '../../../widgets/face';
import { ANDROID_WIDGETS } from '../../../widgets/identity';
import { systemClock } from '../clock';
import { deviceLocale } from '../locale';

export const hasWidgets: boolean = true;

/** The library has no storage of its own. The backup rules leave this file out. */
const savedTimeline = (): File => new File(Paths.document, 'widgets.json');

function draw(
  timeline: WidgetTimeline | null,
  { widgetName, height }: WidgetInfo,
  now: Date,
): WidgetRepresentation {
  const size = widgetName === ANDROID_WIDGETS.medium ? 'medium' : 'small';
  return androidWidget(timeline, { size, heightDp: height }, now, deviceLocale().languages[0] ?? 'en');
}

export async function publishWidgets(timeline: WidgetTimeline, now: Date): Promise<void> {
  await savedTimeline().write(JSON.stringify(timeline));
  for (const widgetName of Object.values(ANDROID_WIDGETS)) {
    await requestWidgetUpdate({ widgetName, renderWidget: (info) => draw(timeline, info, now) });
  }
}

// Android runs this with the app closed, so it is registered on loading and never opens the diary.
registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
  const timeline = await savedTimeline()
    .text()
    .then((json) => JSON.parse(json) as WidgetTimeline)
    // The app has never run, or was stopped while writing. Opening it mends both.
    .catch(() => null);
  renderWidget(draw(timeline, widgetInfo, systemClock.now()));
});
