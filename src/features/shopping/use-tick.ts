import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/components/store/services';
import { failureText } from '@/components/store/use-write';
import type { ListLine } from '@/domain/shopping/shopping-list';
import { tickLine } from '@/store/shopping/list-commands';
import { useToast } from '@/ui/toast';

/** A tick shows at once, since the list is worked out afresh after each one. A failure takes it back. */
export function useTick(line: ListLine): [ticked: boolean, toggle: () => void] {
  const { t } = useTranslation();
  const { store } = useServices();
  const toast = useToast();
  const [pending, setPending] = useState<boolean | null>(null);
  if (pending === line.ticked) setPending(null);
  const ticked = pending ?? line.ticked;
  function toggle(): void {
    setPending(!ticked);
    store
      .write((tx) => tickLine(tx, line, !ticked))
      .catch((failure: unknown) => {
        setPending(null);
        toast({ text: failureText(failure, t) });
      });
  }
  return [ticked, toggle];
}
