import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '@/components/format/use-format';
import {
  isStandard,
  REGIONAL_MEASURES,
  unitOf,
  type Measure,
  type NamedMeasure,
  type StandardMeasure,
} from '@/domain/amounts/measures';
import { Choices } from '@/ui/choices';
import type { FieldProps } from '@/ui/field';
import { FieldWithButton } from '@/ui/field-with-button';
import { Icon } from '@/ui/icon';
import { Column } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';

interface Props<Named extends NamedMeasure> extends FieldProps {
  readonly unitLabel: string;
  readonly measure: StandardMeasure | NoInfer<Named>;
  /** The product's own portions, where they can be chosen too. */
  readonly named?: readonly Named[];
  readonly onMeasure: (measure: StandardMeasure | NoInfer<Named>) => void;
}

const GROUPS = ['g', 'ml', 'pc', 'named'] as const;

const groupOf = (measure: Measure): (typeof GROUPS)[number] =>
  isStandard(measure) ? unitOf(measure) : 'named';

const useStyles = makeStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minWidth: 56,
    minHeight: 48,
    maxWidth: '55%',
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderRadius: radius.field,
    backgroundColor: colors.accentSoft,
  },
  label: { flexShrink: 1 },
}));

/** An amount and its measure. */
export function SizeField<Named extends NamedMeasure = never>({
  unitLabel,
  measure,
  named = [],
  onMeasure,
  ...field
}: Props<Named>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { format, measureSystem } = usePreferences();
  const [isChoosing, setChoosing] = useState(false);
  const measures = [...new Set([...REGIONAL_MEASURES[measureSystem], ...named, measure])];
  const button = (
    <Tap
      aria-label={t('products.form.unitButton', { label: unitLabel, measure: format.measure(measure) })}
      style={styles.button}
      onPress={() => setChoosing(true)}
    >
      <Text variant="strong" tone="accent" numberOfLines={1} style={styles.label}>
        {format.measure(measure)}
      </Text>
      <Icon shape={ChevronDown} tone="accent" size={16} />
    </Tap>
  );
  return (
    <>
      <FieldWithButton {...field} keypad="amount" beside={button} />
      {isChoosing && (
        <Sheet title={unitLabel} onClose={() => setChoosing(false)}>
          {GROUPS.filter((group) => measures.map(groupOf).includes(group)).map((group) => (
            <Column key={group} gap="none">
              <Text variant="label" tone="quiet" aria-hidden>
                {t(`products.form.measures.${group}`)}
              </Text>
              <Choices
                label={t(`products.form.measures.${group}`)}
                options={measures.filter((option) => groupOf(option) === group)}
                labelOf={(option) => format.measure(option)}
                value={measure}
                onChange={(option) => {
                  setChoosing(false);
                  onMeasure(option);
                }}
              />
            </Column>
          ))}
        </Sheet>
      )}
    </>
  );
}
