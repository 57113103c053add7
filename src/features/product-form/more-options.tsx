import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '@/components/format/use-format';
import { BRIDGES, neededBridges } from '@/domain/products/draft-sizes';
import { looseChanges } from '@/domain/products/edit-draft';
import { Card } from '@/ui/card';
import { Field } from '@/ui/field';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { SwitchRow } from '@/ui/switch-row';
import { BridgeField } from './bridge-field';
import { PortionFields } from './portion-fields';
import type { ProductFormState } from './use-product-form';

/** What few products need. It unfolds by itself for a mistake that stops the save. */
export function MoreOptions({ form }: { form: ProductFormState }): ReactNode {
  const { t } = useTranslation();
  const { measureSystem } = usePreferences();
  const [isOpen, setOpen] = useState(false);
  const bridges = BRIDGES.filter((bridge) => !neededBridges(form.draft).includes(bridge));
  const isFolded = (field: string): boolean =>
    [...bridges, 'cookedYield'].includes(field) || field.startsWith('portion');
  if (!isOpen && form.isTried && Object.keys(form.problems).some(isFolded)) setOpen(true);
  return (
    <Card>
      <ListRow
        title={t('products.form.more')}
        note={t('products.form.moreNote')}
        aria-expanded={isOpen}
        value={<Icon shape={isOpen ? ChevronUp : ChevronDown} tone="quiet" />}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && (
        <>
          <SwitchRow
            label={t('products.form.soldLoose')}
            note={t('products.form.soldLooseNote')}
            value={form.draft.soldLoose}
            onChange={(soldLoose) => form.edit(looseChanges(form.draft, soldLoose, measureSystem))}
          />
          {bridges.map((bridge) => (
            <BridgeField key={bridge} form={form} bridge={bridge} />
          ))}
          <Field
            {...form.field('cookedYield')}
            label={t('products.form.cookedYield')}
            hint={t('products.form.cookedYieldHint')}
            suffix="×"
            keypad="decimal"
          />
          <PortionFields form={form} />
        </>
      )}
    </Card>
  );
}
