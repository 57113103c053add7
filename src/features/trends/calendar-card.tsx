import Check from 'lucide-react-native/icons/check';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import EqualApproximately from 'lucide-react-native/icons/equal-approximately';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MonthGrid } from '@/components/calendar/month-grid';
import { STATUS_TONES } from '@/components/diary/colors';
import { useFormat } from '@/components/format/use-format';
import { useGo } from '@/components/navigation/use-go';
import { useRead } from '@/components/store/use-read';
import { useToday } from '@/components/store/use-today';
import { isWithin, type DayKey } from '@/domain/days/day';
import type { Trend } from '@/domain/trends/trend';
import { loadStreakDays } from '@/store/trends/streak-days';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Tag } from '@/ui/tag';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { TOUCH, type } from '@/ui/tokens';
import { BUDGET_STATUSES, statusOfBar } from './trend-text';

const MARKS = { within: Check, close: EqualApproximately, over: ChevronsUp };

/** Beyond this, two digits would not fit a seventh of a small phone. */
const MAX_FONT_SCALE = 2;

const useStyles = makeStyles((colors, fontScale) => ({
  // As wide as its grid, which on the narrowest phones is wider than the other cards.
  card: { width: '100%', minWidth: 7 * TOUCH, alignSelf: 'center' },
  day: { paddingTop: 3, justifyContent: 'flex-start' },
  tile: {
    height: 21 + type.label.lineHeight * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE),
    marginHorizontal: 3,
    marginBottom: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
  },
  logged: { backgroundColor: colors.well },
  within: { backgroundColor: colors.accentSoft },
  close: { backgroundColor: colors.warningSoft },
  over: { backgroundColor: colors.dangerSoft },
  today: { borderWidth: 1.5, borderColor: colors.text },
  band: { height: 3 },
  streak: { backgroundColor: colors.accent },
  key: { width: 16, borderRadius: 2 },
}));

/** A month's days by budget status, each with a mark as well as a colour. A line runs under the streak. */
export function CalendarCard({ trend }: { trend: Trend }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const go = useGo();
  const today = useToday();
  const streak = useRead(loadStreakDays, today);
  const bars = new Map(trend.bars.map((bar) => [bar.range.from, bar]));
  const hasStatus = trend.bars.some((bar) => statusOfBar(bar) !== null);
  const inStreak = (day: DayKey): boolean => Boolean(streak && isWithin(day, streak));

  const renderDay = (day: DayKey): ReactNode => {
    const bar = bars.get(day);
    const status = bar ? statusOfBar(bar) : null;
    const cost = bar?.value == null ? t('common.noPrice') : format.money(bar.value);
    const spoken = [
      format.day(day, 'full'),
      bar?.entries ? cost : t('trends.calendar.nothing'),
      status && t(`common.status.${status}`),
      inStreak(day) && t('trends.calendar.inStreak'),
    ];
    return (
      <Tap
        aria-label={spoken.filter(Boolean).join(', ')}
        style={styles.day}
        onPress={() => go.toSection('Day', { day })}
      >
        <View
          style={[
            styles.tile,
            Boolean(bar?.entries) && styles[status ?? 'logged'],
            day === today && styles.today,
          ]}
        >
          <Text variant="label" tone={bar?.entries ? 'text' : 'quiet'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {Number(day.slice(8))}
          </Text>
          {status && <Icon shape={MARKS[status]} tone={STATUS_TONES[status]} size={13} />}
        </View>
        <View style={[styles.band, inStreak(day) && styles.streak]} />
      </Tap>
    );
  };

  return (
    <Card
      title={t('trends.calendar.title')}
      testID="trend-calendar"
      style={styles.card}
      aside={
        streak && (
          <Tag tone="accent" icon={Flame} label={t('trends.calendar.streak', { count: streak.days })} />
        )
      }
    >
      <MonthGrid month={trend.range.from} renderDay={renderDay} />
      <Row wrap gap="md">
        {hasStatus &&
          BUDGET_STATUSES.map((status) => (
            <Row key={status} gap="xs">
              <Icon shape={MARKS[status]} tone={STATUS_TONES[status]} size={14} />
              <Text variant="note">{t(`trends.status.${status}`)}</Text>
            </Row>
          ))}
        {[...bars.keys()].some(inStreak) && (
          <Row gap="xs">
            <View style={[styles.band, styles.streak, styles.key]} />
            <Text variant="note">{t('trends.calendar.streakKey')}</Text>
          </Row>
        )}
      </Row>
      {trend.bars.every(({ target }) => target === null) && (
        <Text variant="note">{t('trends.calendar.noBudget')}</Text>
      )}
    </Card>
  );
}
