import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { briefCost, leftText } from '@/components/diary/helping-text';
import { useEntryAct } from '@/components/diary/use-entry-change';
import { dotted } from '@/components/format/formatter';
import { usePreferences } from '@/components/format/use-format';
import { useToday } from '@/components/store/use-today';
import { addDays } from '@/domain/days/day';
import type { Slot } from '@/domain/diary/meal';
import { totalsOf } from '@/domain/diary/totals';
import type { Suggestion } from '@/domain/suggestions/suggestions';
import { logInSlot } from '@/store/diary/entry-commands';
import { Chip } from '@/ui/chip';
import { ChipLine } from '@/ui/chip-line';

interface Props {
  readonly slot: Slot;
  readonly suggestions: readonly Suggestion[];
  readonly oneLine: boolean;
}

const ICONS = { repeat: Repeat, leftover: CookingPot, usual: undefined };

/** One tap logs a chip. */
export function SuggestionChips({ slot, suggestions, oneLine }: Props): ReactNode {
  const { t, format } = usePreferences();
  const today = useToday();
  const act = useEntryAct();

  function titleOf(suggestion: Suggestion): { name: string; detail?: string | null } {
    if (suggestion.kind === 'leftover')
      return { name: suggestion.batch.food.name, detail: leftText(suggestion.batch, format, t) };
    if (suggestion.kind === 'usual') {
      const { name, quantity } = suggestion.helping;
      return { name, detail: quantity && format.quantity(quantity) };
    }
    const weekday = format.day(addDays(slot.day, -1), 'weekday');
    return {
      name:
        slot.day === today ? t('diary.suggestions.yesterday') : t('diary.suggestions.dayBefore', { weekday }),
    };
  }

  return (
    <ChipLine oneLine={oneLine}>
      {suggestions.map((suggestion) => {
        const { key, kind, helpings } = suggestion;
        const { name, detail } = titleOf(suggestion);
        const done =
          kind === 'repeat' ? t('diary.copy.copied', { count: helpings.length }) : t('diary.added', { name });
        return (
          <Chip
            key={key}
            testID="suggestion"
            icon={ICONS[kind]}
            label={dotted(name, detail, briefCost(totalsOf(helpings), format, t))}
            onPress={() => act(key + slot.day, done, (tx) => logInSlot(tx, slot, helpings))}
          />
        );
      })}
    </ChipLine>
  );
}
