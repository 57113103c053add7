import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted } from '@/components/format/formatter';
import { useFormat } from '@/components/format/use-format';
import { totalsOf } from '@/domain/diary/totals';
import { refKey } from '@/domain/food/food';
import type { PlanInput } from '@/domain/planning/request';
import { allowFood } from '@/domain/planning/revisions';
import { mealCount } from '@/domain/planning/sittings';
import { Card } from '@/ui/card';
import { Chip } from '@/ui/chip';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { Total } from '@/ui/total';
import { Verdict, type ProposalProps } from './verdict';

interface Props extends ProposalProps {
  readonly excluded: PlanInput['foods'];
}

export function ProposalSummary({ input, proposal, wishes, excluded, onRevise }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      <Column gap="none">
        <Text variant="note">
          {dotted(t('plan.meals', { count: mealCount(proposal.helpings) }), format.dayRange(input.range))}
        </Text>
        <Total testID="proposal-cost">{format.money(totalsOf(proposal.helpings).costMinor)}</Total>
      </Column>
      <Verdict input={input} proposal={proposal} wishes={wishes} onRevise={onRevise} />
      {excluded.length > 0 && (
        <Row wrap>
          <Text variant="note">{t('plan.fill.excluded')}</Text>
          {excluded.map(({ origin, food }) => (
            <Chip
              key={origin.id}
              icon={X}
              label={food.name}
              aria-label={t('plan.fill.allow', { name: food.name })}
              onPress={() => onRevise(allowFood(wishes, refKey(origin)))}
            />
          ))}
        </Row>
      )}
      <Text variant="note">{t('plan.fill.hint')}</Text>
    </Card>
  );
}
