import Database from 'lucide-react-native/icons/database';
import Info from 'lucide-react-native/icons/info';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EraseRow } from '@/components/backup/erase-row';
import { useLastBackupText } from '@/components/backup/use-last-backup';
import { TabPage } from '@/components/navigation/tab-page';
import { useGo } from '@/components/navigation/use-go';
import { useRead } from '@/components/store/use-read';
import { hasWidgets } from '@/platform/widgets';
import { loadTargets } from '@/store/settings/targets';
import { Card } from '@/ui/card';
import { Icon, type IconShape } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { DisplayCard } from './display-card';
import { BudgetCard, GoalsCard } from './target-cards';

interface LinkProps {
  readonly to: 'Data' | 'Widgets' | 'Privacy' | 'About';
  readonly icon: IconShape;
  readonly note?: string;
}

function LinkRow({ to, icon, note }: LinkProps): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <ListRow
      chevron
      title={t(`settings.links.${to}`)}
      note={note}
      leading={<Icon shape={icon} tone="quiet" />}
      onPress={() => go.to(to)}
    />
  );
}

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const lastBackup = useLastBackupText();
  const targets = useRead(loadTargets);
  return (
    <TabPage>
      {targets && (
        <>
          <BudgetCard targets={targets} />
          <GoalsCard targets={targets} />
          <DisplayCard />
          <Card rows>
            <LinkRow to="Data" icon={Database} note={[t('settings.dataNote'), lastBackup].join('\n')} />
            {hasWidgets && <LinkRow to="Widgets" icon={LayoutGrid} />}
            <LinkRow to="Privacy" icon={ShieldCheck} />
            <LinkRow to="About" icon={Info} />
          </Card>
          <Card rows>
            <EraseRow />
          </Card>
        </>
      )}
    </TabPage>
  );
}
