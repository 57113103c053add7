import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RowProblem } from '@/domain/csv/row-reader';
import { Button } from '@/ui/button';
import { ListRow } from '@/ui/list-row';
import { LongList } from '@/ui/long-list';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

const SHOWN_AT_ONCE = 5;
const VALUE_LENGTH = 40;

/** Each row that cannot be read, with its line and the reason. */
export function RowProblems({ problems }: { problems: readonly RowProblem[] }): ReactNode {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  if (problems.length === 0) return null;
  const title = t('csv.problems.title', { count: problems.length });
  const textOf = ({ line, reason, column, value }: RowProblem): string =>
    t('csv.problems.line', {
      line,
      reason: t(`csv.problems.${reason}`, {
        column,
        value: value.length > VALUE_LENGTH ? `${value.slice(0, VALUE_LENGTH)}…` : value,
      }),
    });
  return (
    <Notice tone="warning" text={title}>
      {problems.slice(0, SHOWN_AT_ONCE).map((problem) => (
        <Text key={problem.line} variant="note" tone="text">
          {textOf(problem)}
        </Text>
      ))}
      {problems.length > SHOWN_AT_ONCE && (
        <Button kind="plain" label={t('csv.problems.showAll')} onPress={() => setShowsAll(true)} />
      )}
      {showsAll && (
        <Sheet tall title={title} onClose={() => setShowsAll(false)}>
          <LongList
            bare
            items={problems}
            keyOf={({ line }) => String(line)}
            renderItem={(problem) => (
              // A keyboard can scroll the list only through something in it that takes focus.
              <View tabIndex={0}>
                <ListRow title={textOf(problem)} />
              </View>
            )}
          />
        </Sheet>
      )}
    </Notice>
  );
}
