import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/components/format/use-format';
import { useRead } from '@/components/store/use-read';
import { rangeOf, shifted, type Period } from '@/domain/trends/period';
import type { Trend } from '@/domain/trends/trend';
import { loadFirstEntryDay } from '@/store/diary/entry-queries';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space, TOUCH } from '@/ui/tokens';
import { periodName } from './trend-text';
import { useCalendar } from './use-period';

interface Props {
  /** What is on show. It lags behind `period` while that is being read. */
  readonly trend: Trend;
  readonly period: Period;
  readonly onChange: (period: Period) => void;
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH, marginVertical: -space.sm, marginRight: -space.sm },
});

export function PeriodStepper({ trend, period, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { today, firstWeekday } = useCalendar();
  const firstDay = useRead(loadFirstEntryDay) ?? today;
  const { from, to } = rangeOf(period, firstWeekday);
  const { span } = trend.period;
  return (
    <Row gap="none" style={styles.row}>
      <Text variant="heading" role="heading" aria-level={2} aria-live="polite" grow>
        {span === 'all' ? t('trends.allTime') : periodName(span, trend.range, format)}
      </Text>
      {span !== 'all' && (
        <>
          <IconButton
            icon={ChevronLeft}
            label={t(`trends.previous.${span}`)}
            disabled={from <= firstDay}
            onPress={() => onChange(shifted(period, -1))}
          />
          <IconButton
            icon={ChevronRight}
            label={t(`trends.next.${span}`)}
            disabled={to >= today}
            onPress={() => onChange(shifted(period, 1))}
          />
        </>
      )}
    </Row>
  );
}
