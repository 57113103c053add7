import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { STATUS_TONES } from '@/components/diary/colors';
import { totalsNote } from '@/components/diary/helping-text';
import { dotted } from '@/components/format/formatter';
import { useFormat } from '@/components/format/use-format';
import { useGo } from '@/components/navigation/use-go';
import { useRead } from '@/components/store/use-read';
import { useToday } from '@/components/store/use-today';
import { budgetStatus } from '@/domain/budget/budget-status';
import { budgetOn } from '@/domain/budget/targets';
import type { Minor } from '@/domain/money/money';
import { loadLatestDayTotals, type DayTotals } from '@/store/diary/day-totals';
import { loadBestStreak, loadStreak } from '@/store/diary/streaks';
import { loadTargets } from '@/store/settings/targets';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { LongList } from '@/ui/long-list';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';

const FIRST_PAGE = 60;

const styles = StyleSheet.create({ end: { alignItems: 'flex-end' }, half: { flex: 1 } });

function Streaks(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const streaks = { currentStreak: useRead(loadStreak, today), bestStreak: useRead(loadBestStreak, today) };
  return (
    <Card>
      <Row top>
        {(['currentStreak', 'bestStreak'] as const).map((kind) => (
          <View key={kind} style={styles.half}>
            <Text variant="note">{t(`diary.history.${kind}`)}</Text>
            <Text variant="title" testID={kind === 'bestStreak' ? 'best-streak' : 'current-streak'}>
              {streaks[kind] === undefined ? ' ' : t('diary.history.days', { count: streaks[kind] })}
            </Text>
          </View>
        ))}
      </Row>
    </Card>
  );
}

function DayRow({ totals, budget }: { totals: DayTotals; budget: Minor | null }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const go = useGo();
  const { day, costMinor, priced } = totals;
  const status = budget === null ? null : budgetStatus(costMinor, budget);
  const spend = (
    <View style={styles.end}>
      <Text variant="strong">{format.money(costMinor)}</Text>
      {status && (
        <Text variant="note" tone={STATUS_TONES[status]}>
          {t(`common.status.${status}`)}
        </Text>
      )}
    </View>
  );
  return (
    <ListRow
      testID="history-day"
      title={format.nearDay(day, today)}
      note={dotted(t('common.entries', { count: totals.entries }), totalsNote(totals, format, t))}
      // With no price at all, "within budget" would be a claim about nothing.
      value={priced === 0 ? <Tag label={t('common.noPrice')} /> : spend}
      onPress={() => go.toSection('Day', day === today ? undefined : { day })}
    />
  );
}

/** The streaks, and each day that has an eaten entry, newest first. */
export function DayList(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const [limit, setLimit] = useState(FIRST_PAGE);
  const days = useRead(loadLatestDayTotals, limit);
  const targets = useRead(loadTargets);
  if (!days || !targets) return null;
  const empty = (
    <EmptyState icon={CalendarDays} title={t('diary.history.emptyTitle')} text={t('diary.history.emptyText')}>
      <Button label={t('diary.history.start')} onPress={() => go.to('AddEntry', { tab: 'search' })} />
    </EmptyState>
  );
  return (
    <LongList
      items={days}
      keyOf={({ day }) => day}
      header={<Streaks />}
      footer={days.length === 0 ? empty : undefined}
      renderItem={(totals) => <DayRow totals={totals} budget={budgetOn(targets, totals.day)} />}
      // Tripling keeps the work of reading again from the top in proportion to what is shown.
      onEndReached={() => days.length === limit && setLimit(limit * 3)}
    />
  );
}
