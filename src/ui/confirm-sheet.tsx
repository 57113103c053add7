import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { Notice } from './notice';
import { Sheet } from './sheet';
import { Text } from './text';

interface Props {
  readonly title: string;
  readonly text: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly destructive?: boolean;
  readonly error?: string | null;
  readonly onConfirm: () => void;
  readonly onCancel: () => void;
  readonly children?: ReactNode;
}

/** A question with two answers. */
export function ConfirmSheet({
  title,
  text,
  confirmLabel,
  cancelLabel,
  destructive,
  error,
  onConfirm,
  onCancel,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <>
          <Notice tone="danger" text={error} />
          <Button kind={destructive ? 'danger' : 'primary'} label={confirmLabel} onPress={onConfirm} />
          <Button kind="plain" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
        </>
      }
    >
      <Text>{text}</Text>
      {children}
    </Sheet>
  );
}
