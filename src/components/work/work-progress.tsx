import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Meter } from '@/ui/meter';
import { Text } from '@/ui/text';

interface Props {
  /** What is being done. */
  readonly label: string;
  /** From 0 to 1. */
  readonly done: number;
  readonly onCancel: () => void;
}

/** Cancel sits at the end, clear of a double tap on the middle of the button that started the work. */
export function WorkProgress({ label, done, onCancel }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <Column grow>
        <Text variant="label" aria-hidden>
          {label}
        </Text>
        <Meter label={label} fraction={done} />
      </Column>
      <Button kind="plain" label={t('common.cancel')} onPress={onCancel} />
    </Row>
  );
}
