import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import Apple from 'lucide-react-native/icons/apple';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Settings from 'lucide-react-native/icons/settings';
import Utensils from 'lucide-react-native/icons/utensils';
import { memo, useCallback, useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TAB_ORDER, tabOf, TABS, type Tab } from '@/components/navigation/tabs';
import { useCovered } from '@/platform/focus';
import { Icon, type IconShape } from '@/ui/icon';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { COLUMN, radius } from '@/ui/tokens';

const ICONS: Record<Tab, IconShape> = {
  day: Utensils,
  plan: CalendarRange,
  foods: Apple,
  history: ChartColumn,
  settings: Settings,
};

/** Stated, so that the bar keeps its room while it is covered. */
const HEIGHT = 56;

const useStyles = makeStyles((colors) => ({
  bar: { backgroundColor: colors.card },
  tabs: { minHeight: HEIGHT, flexDirection: 'row', width: '100%', maxWidth: COLUMN, alignSelf: 'center' },
  // A long name, such as "Einstellungen", takes its room from the short ones.
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingVertical: 6 },
  pill: { paddingHorizontal: 12, paddingVertical: 4, borderRadius: radius.pill },
  current: { backgroundColor: colors.accentSoft },
  label: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
}));

const TabButton = memo(function TabButton({
  tab,
  isCurrent,
  onPress,
}: {
  tab: Tab;
  isCurrent: boolean;
  onPress: (tab: Tab) => void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const tone = isCurrent ? 'accent' : 'quiet';
  return (
    <Tap role="tab" aria-selected={isCurrent} style={styles.tab} onPress={() => onPress(tab)}>
      <View style={[styles.pill, isCurrent && styles.current]}>
        <Icon shape={ICONS[tab]} tone={tone} />
      </View>
      <Text tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.label}>
        {t(`common.tabs.${tab}`)}
      </Text>
    </Tap>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const current = tabOf(state.routeNames[state.index] ?? 'Day');
  const id = useId();
  useCovered(id, !useIsFocused());
  const open = useCallback(
    (tab: Tab) => {
      // A tab opens on the section it was left on, and Day on today.
      const { history = [], routes } = navigation.getState();
      const visited = history.map(
        (visit) => routes.find(({ key }) => key === (visit as { key: string }).key)?.name ?? 'Day',
      );
      navigation.navigate(visited.findLast((name) => tabOf(name) === tab) ?? TABS[tab][0]);
    },
    [navigation],
  );
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View id={id} role="tablist" style={styles.tabs}>
        {TAB_ORDER.map((tab) => (
          <TabButton key={tab} tab={tab} isCurrent={tab === current} onPress={open} />
        ))}
      </View>
    </View>
  );
}
