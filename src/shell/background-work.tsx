import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useWidgetPublishing } from '@/components/widgets/use-widget-publishing';
import { keepAppOffline } from '@/platform/offline';
import { useToast } from '@/ui/toast';
import { usePreloadedScreens } from './navigation/preload';

/** Long enough for the first screen to have the network and the processor to itself. */
const OFFLINE_DELAY_MS = 2000;

/** What goes on beside the screens while the diary is open. */
export function BackgroundWork(): null {
  const { t } = useTranslation();
  const toast = useToast();
  useWidgetPublishing();
  usePreloadedScreens();
  const offerUpdate = useEffectEvent((restart: () => void) =>
    toast({ text: t('phone.update.ready'), action: { label: t('phone.update.restart'), onPress: restart } }),
  );
  useEffect(() => {
    const timer = setTimeout(() => {
      // With no network or no room these fail, and the next start tries again.
      keepAppOffline(offerUpdate)
        .catch(() => {})
        .then(async () => (await import('@/components/reference/load-lists')).loadLists())
        .catch(() => {});
    }, OFFLINE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return null;
}
