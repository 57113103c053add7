import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { localDayOf } from '@/domain/days/day';
import { hasWidgets, publishWidgets } from '@/platform/widgets';
import { loadWidgetSnapshot } from '@/store/widgets/snapshot';
import { usePreferences } from '../format/use-format';
import { useServices } from '../store/services';
import { useToday } from '../store/use-today';
import { widgetTimeline } from './widget-face';

/** One publication at a time, so that an older one never lands last. */
let queue: Promise<void> = Promise.resolve();

/** Keeps the widgets current while the app runs. Every change is a write, so none can be missed. */
export function useWidgetPublishing(): void {
  const { store, clock } = useServices();
  const { format, settings, locale } = usePreferences();
  const dateLocale = settings.language ?? locale;
  const { t } = useTranslation();
  const today = useToday();
  useEffect(() => {
    if (!hasWidgets) return undefined;
    let shown = '';
    const publish = async (): Promise<void> => {
      const now = clock.now();
      const snapshot = await store.read((db) => loadWidgetSnapshot(db, localDayOf(now)));
      const timeline = widgetTimeline(snapshot, format, t, dateLocale);
      if (JSON.stringify(timeline) === shown) return;
      await publishWidgets(timeline, now);
      shown = JSON.stringify(timeline);
    };
    const refresh = (): void => {
      // A widget's failure is not the save's. The next change tries again.
      queue = queue.then(publish).catch((error: unknown) => console.warn('Widgets were not updated.', error));
    };
    refresh();
    const unsubscribe = store.subscribe(refresh);
    const foreground = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      shown = '';
      refresh();
    });
    return () => {
      unsubscribe();
      foreground.remove();
    };
  }, [store, clock, today, format, t, dateLocale]);
}
