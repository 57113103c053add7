import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Choices } from '@/ui/choices';
import { Row } from '@/ui/layout';
import type { ScreenProps } from '@/ui/screen';
import { Text } from '@/ui/text';
import { space, TOUCH } from '@/ui/tokens';
import { Page } from './page';
import { tabOf, TABS, type Section } from './tabs';
import { useGo } from './use-go';

interface Props extends Pick<ScreenProps, 'footer' | 'scroll' | 'children'> {
  /** Buttons at the end of the title's line. */
  readonly actions?: ReactNode;
}

const styles = StyleSheet.create({ title: { minHeight: TOUCH, paddingLeft: space.xs } });

/** A section of a tab, under the tab's title and the chips that lead to its other sections. */
export function TabPage({ actions, ...screen }: Props): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const section = useRoute().name as Section;
  const tab = tabOf(section);
  const sections: readonly Section[] = TABS[tab];
  const header = (
    <>
      <Row gap="none" style={styles.title}>
        <Text variant="title" role="heading" grow>
          {t(`common.tabs.${tab}`)}
        </Text>
        {actions}
      </Row>
      {sections.length > 1 && (
        <Choices
          role="tab"
          label={t(`common.tabs.${tab}`)}
          options={sections}
          labelOf={(name) => t(`common.sections.${name}`)}
          value={section}
          onChange={(name) => go.toSection(name)}
        />
      )}
    </>
  );
  return <Page {...screen} aboveTabBar header={header} />;
}
