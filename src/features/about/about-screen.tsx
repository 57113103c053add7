import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/components/format/use-format';
import { StackPage } from '@/components/navigation/stack-page';
import type { BarcodeListInfo } from '@/domain/reference/list-info';
import { Card } from '@/ui/card';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { ListCard, Source } from './list-card';

function BarcodeSources({ builtDay, sources }: BarcodeListInfo): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (sources.length === 0) return <Notice text={t('foodData.barcodes.none')} />;
  return (
    <>
      {sources.map(({ source, products, newestDay, files }) => (
        <Source
          key={source}
          name={t(`foodData.sources.${source}.name`)}
          count={products}
          notes={[
            newestDay
              ? t('foodData.barcodes.newest', { date: format.day(newestDay, 'date') })
              : t('foodData.barcodes.files', { names: files.join(', ') }),
            t(`foodData.sources.${source}.licence`),
          ]}
        />
      ))}
      <Text variant="note">{t('foodData.barcodes.built', { date: format.day(builtDay, 'date') })}</Text>
      <Notice text={t('foodData.barcodes.caution')} />
    </>
  );
}

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const version = Constants.expoConfig?.version;
  return (
    <StackPage textOnly title={t('foodData.title')}>
      <Card title={t('common.appName')}>
        {version && <Text variant="note">{t('foodData.version', { version })}</Text>}
        <Text>{t('foodData.intro')}</Text>
      </Card>
      <ListCard list="generic" title={t('foodData.generic.title')}>
        {({ foods, everydayFoods }) => (
          <>
            <Source
              name={t('foodData.generic.source')}
              count={foods}
              notes={[t('foodData.generic.licence')]}
            />
            <Source
              name={t('foodData.generic.everyday')}
              count={everydayFoods}
              notes={[t('foodData.generic.everydayNote')]}
            />
          </>
        )}
      </ListCard>
      <ListCard list="barcodes" title={t('foodData.barcodes.title')}>
        {(info) => <BarcodeSources {...info} />}
      </ListCard>
    </StackPage>
  );
}
