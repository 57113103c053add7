import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Helping } from '@/domain/diary/entry';
import { totalsOf } from '@/domain/diary/totals';
import { Row } from '@/ui/layout';
import { SplitRow } from '@/ui/split-row';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { space } from '@/ui/tokens';
import { briefCost, nameOf } from '../diary/helping-text';
import { useFormat } from '../format/use-format';

interface Props {
  /** Which meal it is, and whatever else there is to say about it. */
  readonly label: string;
  readonly helpings: readonly Helping[];
  /** Stands in where there are no helpings. */
  readonly emptyText?: string;
  /** Gives each food a line of its own, with its amount. */
  readonly withAmounts?: boolean;
  /** For a meal that is shown only as a reminder. */
  readonly quiet?: boolean;
  readonly onPress?: () => void;
  /** A control of its own at the end, outside the row's tap area. */
  readonly action?: ReactNode;
  readonly testID?: string;
}

const useStyles = makeStyles((colors) => ({
  row: { borderTopWidth: 1, borderTopColor: colors.well },
  body: { flex: 1, paddingVertical: space.sm },
  name: { flexShrink: 1 },
}));

/** A whole meal on one row: its foods and what they cost together. */
export function MealRow({
  label,
  helpings,
  emptyText,
  withAmounts,
  quiet,
  onPress,
  action,
  testID,
}: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const tone = quiet || helpings.length === 0 ? 'quiet' : 'text';
  const foods = withAmounts ? (
    helpings.map((helping, index) => (
      <Row key={index} wrap>
        <Text style={styles.name}>{nameOf(helping, t)}</Text>
        {helping.quantity && <Text variant="note">{format.quantity(helping.quantity)}</Text>}
      </Row>
    ))
  ) : (
    <Text tone={tone}>{helpings.map((helping) => nameOf(helping, t)).join(', ') || emptyText}</Text>
  );
  const cost = helpings.length > 0 && (
    <Text variant="strong" tone={tone}>
      {briefCost(totalsOf(helpings), format, t)}
    </Text>
  );
  const content = (
    <SplitRow end={cost}>
      <Text variant="label" tone="quiet">
        {label}
      </Text>
      {foods}
    </SplitRow>
  );
  return (
    <Row gap="xs" style={styles.row}>
      {onPress ? (
        <Tap testID={testID} style={styles.body} onPress={onPress}>
          {content}
        </Tap>
      ) : (
        <View style={styles.body}>{content}</View>
      )}
      {action}
    </Row>
  );
}
