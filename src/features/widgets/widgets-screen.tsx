import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useFormat } from '@/components/format/use-format';
import { StackPage } from '@/components/navigation/stack-page';
import { useRead } from '@/components/store/use-read';
import { useToday } from '@/components/store/use-today';
import { widgetFace } from '@/components/widgets/widget-face';
import { hasWidgets } from '@/platform/widgets';
import { loadWidgetSnapshot } from '@/store/widgets/snapshot';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { HomePreview, RingPreview } from './widget-previews';

function Captioned({ caption, children }: { caption: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="note">{caption}</Text>
      {children}
    </Column>
  );
}

function HowToAdd(): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'phone.widgets' });
  if (!hasWidgets) return <Notice text={t('phonesOnly')} />;
  if (Platform.OS === 'android') {
    return (
      <Card title={t('addToHome')}>
        <Text>{t('androidHome')}</Text>
        <Text variant="note">{t('androidUpdates')}</Text>
      </Card>
    );
  }
  return (
    <>
      <Card title={t('addToHome')}>
        <Text>{t('iosHome')}</Text>
      </Card>
      <Card title={t('addToLock')}>
        <Text>{t('iosLock')}</Text>
      </Card>
    </>
  );
}

export function WidgetsScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const snapshot = useRead(loadWidgetSnapshot, today);
  const plainFace = snapshot && widgetFace(snapshot, format, t);
  const face =
    plainFace && Platform.OS === 'android' ? { ...plainFace, title: format.day(today) } : plainFace;
  return (
    <StackPage title={t('phone.widgets.title')}>
      <Text tone="quiet">{t('phone.widgets.intro')}</Text>
      {face && (
        <>
          <Row top wrap gap="lg">
            <Captioned caption={t('phone.widgets.small')}>
              <HomePreview face={face} size="small" />
            </Captioned>
            {Platform.OS !== 'android' && (
              <Captioned caption={t('phone.widgets.lockScreen')}>
                <RingPreview face={face} />
              </Captioned>
            )}
          </Row>
          <Captioned caption={t('phone.widgets.medium')}>
            <HomePreview face={face} size="medium" />
          </Captioned>
        </>
      )}
      <HowToAdd />
    </StackPage>
  );
}
