import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/ui/confirm-sheet';

export interface DiscardGuard {
  /** Render it in the form. */
  readonly question: ReactNode;
  /** Call it once the form is saved, before leaving. */
  release(): void;
}

/** Asks before a form with unsaved typing is left, by its button, a swipe or the system's Back. */
export function useDiscardGuard(isChanged: boolean): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const released = useRef(false);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(isChanged, ({ data }) =>
    released.current ? navigation.dispatch(data.action) : setLeaving(data.action),
  );
  return {
    release() {
      released.current = true;
    },
    question: leaving && (
      <ConfirmSheet
        destructive
        title={t('common.discard.title')}
        text={t('common.discard.text')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.keep')}
        onCancel={() => setLeaving(null)}
        onConfirm={() => {
          setLeaving(null);
          navigation.dispatch(leaving);
        }}
      />
    ),
  };
}
