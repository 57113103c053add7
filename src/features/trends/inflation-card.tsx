import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { unitPriceText } from '@/components/format/food-text';
import { UNKNOWN } from '@/components/format/formatter';
import { useFormat } from '@/components/format/use-format';
import { useGo } from '@/components/navigation/use-go';
import { useRead } from '@/components/store/use-read';
import { useToday } from '@/components/store/use-today';
import { BASKET_DAYS, INFLATION_MONTHS, type BasketItem } from '@/domain/trends/inflation';
import { loadInflation } from '@/store/trends/inflation';
import { Card } from '@/ui/card';
import { Choices } from '@/ui/choices';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { LeftOutLink, TopRows } from './top-rows';
import { directionOf } from './trend-text';

export function InflationCard(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const [months, setMonths] = useState<number>(INFLATION_MONTHS[0]);
  const inflation = useRead(loadInflation, useToday(), months);
  if (!inflation) return null;
  const { change, nowMinor, earlierMinor, compared, rises, leftOut } = inflation;

  const foodRow = (
    { productId, now }: BasketItem,
    close: () => void,
    row: { note: string; value?: string },
  ): ReactNode => (
    <ListRow
      {...row}
      title={now.name}
      onPress={
        productId === null
          ? undefined
          : () => {
              close();
              go.to('Prices', { id: productId });
            }
      }
    />
  );
  return (
    <Card title={t('trends.inflation.title')} testID="trend-inflation">
      <Choices
        label={t('trends.inflation.against')}
        options={INFLATION_MONTHS}
        labelOf={(count: number) => t('trends.inflation.monthsAgo', { count })}
        value={months}
        onChange={setMonths}
      />
      {change === null ? (
        <Text tone="quiet">{t('trends.needs.inflation', { count: inflation.months })}</Text>
      ) : (
        <>
          <Column gap="xs">
            <Text variant="title">
              {t(`trends.inflation.${directionOf(change)}`, { percent: format.percent(Math.abs(change)) })}
            </Text>
            <Text variant="note">
              {t('trends.inflation.basket', {
                count: compared,
                days: BASKET_DAYS,
                now: format.money(nowMinor),
                earlier: format.money(earlierMinor),
              })}
            </Text>
          </Column>
          {rises.length > 0 && (
            <Text variant="label" tone="quiet" role="heading" aria-level={3}>
              {t('trends.inflation.rises')}
            </Text>
          )}
          {rises.length > 0 && (
            <TopRows
              title={t('trends.inflation.rises')}
              items={rises}
              shown={3}
              keyOf={({ key }) => key}
              renderItem={(rise, close) =>
                foodRow(rise, close, {
                  note: t('trends.inflation.priceChange', {
                    now: unitPriceText(rise.now, format, t) ?? UNKNOWN,
                    earlier: unitPriceText(rise.earlier, format, t) ?? UNKNOWN,
                  }),
                  value: t('trends.inflation.rise', { percent: format.percent(rise.change) }),
                })
              }
            />
          )}
          <LeftOutLink
            title={t('trends.inflation.leftOut', { count: leftOut.length })}
            items={leftOut}
            keyOf={({ key }) => key}
            renderItem={(item, close) =>
              foodRow(item, close, {
                note: t(
                  item.now.priceMinor === null
                    ? 'trends.missing.titles.cost'
                    : 'trends.inflation.noPriceThen',
                ),
              })
            }
          />
        </>
      )}
    </Card>
  );
}
