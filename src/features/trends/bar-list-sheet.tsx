import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UNKNOWN } from '@/components/format/formatter';
import { useFormat } from '@/components/format/use-format';
import type { Bar, Trend } from '@/domain/trends/trend';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { figureText, periodName, statusOfBar } from './trend-text';

interface Props {
  readonly title: string;
  readonly trend: Trend;
  readonly onOpen: (bar: Bar) => void;
  readonly onClose: () => void;
}

/** A chart's bars as rows, for screen readers, keyboards and anyone who wants the exact figures. */
export function BarListSheet({
  title,
  trend: { figure, step, range, bars },
  onOpen,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const noteOf = (bar: Bar): string | undefined => {
    const status = statusOfBar(bar);
    if (status === null) return undefined;
    const amount = figureText(figure, bar.target ?? 0, format);
    return t(figure === 'cost' ? `trends.budgetOf.${status}` : 'trends.goalOf', { amount });
  };
  return (
    <Sheet title={title} subtitle={format.dayRange(range)} onClose={onClose}>
      <Column gap="none">
        {bars
          .filter(({ entries }) => entries > 0)
          .map((bar) => (
            <ListRow
              key={bar.range.from}
              title={periodName(step, bar.range, format)}
              note={noteOf(bar)}
              value={bar.value === null ? UNKNOWN : figureText(figure, bar.value, format)}
              chevron
              onPress={() => onOpen(bar)}
            />
          ))}
      </Column>
    </Sheet>
  );
}
