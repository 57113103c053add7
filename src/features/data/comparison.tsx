import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/components/format/use-format';
import type { Summary } from '@/store/backup/summary';
import { Column, Row } from '@/ui/layout';
import { useTableStyles } from '@/ui/table-styles';
import { Text } from '@/ui/text';
import { type } from '@/ui/tokens';

const LINES = ['entries', 'products', 'recipes', 'trips', 'firstDay', 'lastDay', 'currencyCode'] as const;

// Two dates at the usual size would not fit beside their name on a small phone.
const styles = StyleSheet.create({ date: { fontSize: type.label.fontSize } });

/** The diary as it is beside the diary as it would be. What changes is set in bold. */
export function Comparison({ before, after }: { before: Summary; after: Summary }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const table = useTableStyles();

  function textOf(summary: Summary, line: (typeof LINES)[number]): string {
    if (line === 'currencyCode') return summary[line] ?? t('storage.preview.none');
    if (line !== 'firstDay' && line !== 'lastDay') return format.number(summary[line]);
    const day = summary[line];
    return day === null ? t('storage.preview.none') : format.day(day, 'date');
  }

  const isWorthALine = (line: (typeof LINES)[number]): boolean =>
    line === 'currencyCode'
      ? before[line] !== after[line]
      : line === 'entries' || Boolean(before[line] || after[line]);

  return (
    <Column>
      <Row wrap aria-hidden style={table.line}>
        <Text variant="label" tone="quiet" style={table.figure}>
          {t('storage.preview.before')}
        </Text>
        <Text variant="label" style={table.figure}>
          {t('storage.preview.after')}
        </Text>
      </Row>
      {LINES.filter(isWorthALine).map((line) => {
        const texts = {
          name: t(`storage.preview.${line}`),
          before: textOf(before, line),
          after: textOf(after, line),
        };
        const figure = [table.figure, line.endsWith('Day') && styles.date];
        return (
          <Row
            key={line}
            wrap
            top
            style={table.line}
            accessible
            role="group"
            aria-label={t('storage.preview.spoken', texts)}
          >
            <Text style={table.name}>{texts.name}</Text>
            <Text tone="quiet" style={figure}>
              {texts.before}
            </Text>
            <Text variant={texts.before === texts.after ? 'body' : 'strong'} style={figure}>
              {texts.after}
            </Text>
          </Row>
        );
      })}
    </Column>
  );
}
