import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { StackPage } from '@/components/navigation/stack-page';
import { useGo } from '@/components/navigation/use-go';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';

function Topic({ title, text }: { title: string; text: string }): ReactNode {
  return (
    <Card title={title}>
      <Text>{text}</Text>
    </Card>
  );
}

/** Says only what holds on this kind of device. */
export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'phone.privacy' });
  const go = useGo();
  const system = Platform.OS === 'ios' || Platform.OS === 'android' ? Platform.OS : 'web';
  return (
    <StackPage title={t('title')}>
      <Topic title={t('stays.title')} text={t('stays.text')} />
      <Topic title={t('network.title')} text={t(`network.${system}`)} />
      <Topic title={t('camera.title')} text={t('camera.text')} />
      <Topic title={t('backups.title')} text={t(`backups.${system}`)} />
      {system !== 'web' && <Topic title={t('widgets.title')} text={t(`widgets.${system}`)} />}
      <Topic title={t('erasing.title')} text={t('erasing.text')} />
      <Button kind="tonal" label={t('toData')} onPress={() => go.to('Data')} />
    </StackPage>
  );
}
