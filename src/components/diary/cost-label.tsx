import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Helping } from '@/domain/diary/entry';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { usePreferences } from '../format/use-format';

const styles = StyleSheet.create({ end: { alignItems: 'flex-end' } });

/** A helping's cost, or the "no price" tag. */
export function CostLabel({
  helping: { costMinor, food },
}: {
  helping: Pick<Helping, 'costMinor' | 'food'>;
}): ReactNode {
  const { t, format } = usePreferences();
  if (costMinor === null) return <Tag label={t('common.noPrice')} />;
  const cost = <Text variant="strong">{format.money(costMinor)}</Text>;
  if (!food?.priceIsPartial) return cost;
  return (
    <View style={styles.end}>
      {cost}
      <Text variant="note">{t('common.partPriced')}</Text>
    </View>
  );
}
