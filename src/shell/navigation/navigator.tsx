import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { DayScreen } from '@/features/day/day-screen';
import { useReducedMotion } from '@/ui/reduced-motion';
import { useColors, useScheme } from '@/ui/theme';
import { SECTION_ROUTES, STACK_ROUTES } from '../routes/all';
import { linking } from './linking';
import { ScreenFrame } from './screen-frame';
import { TabBar } from './tab-bar';

const Stack = createNativeStackNavigator();
const Sections = createBottomTabNavigator();

const NO_HEADER = { headerShown: false };
// A browser would otherwise take a covered screen out of its layout, and lay it out anew on the way back.
const STACKED = { ...NO_HEADER, presentation: Platform.OS === 'web' ? 'transparentModal' : 'card' } as const;
const NO_MOTION = { ...STACKED, animation: 'none' } as const;

const renderTabBar = (props: BottomTabBarProps): ReactNode => <TabBar {...props} />;

const framed = ({ route, children }: { route: { name: string }; children: ReactElement }): ReactElement => (
  <ScreenFrame name={route.name}>{children}</ScreenFrame>
);

function Tabs(): ReactNode {
  return (
    <Sections.Navigator
      backBehavior="history"
      screenOptions={NO_HEADER}
      screenLayout={framed}
      tabBar={renderTabBar}
    >
      <Sections.Screen name="Day" component={DayScreen as ComponentType} />
      {SECTION_ROUTES.map(({ name, screen }) => (
        <Sections.Screen key={name} name={name} component={screen} />
      ))}
    </Sections.Navigator>
  );
}

export function Navigator(): ReactNode {
  const { t } = useTranslation();
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const isMotionReduced = useReducedMotion();
  const { ground } = useColors();
  const theme = useMemo(() => ({ ...base, colors: { ...base.colors, background: ground } }), [base, ground]);
  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Stack.Navigator screenOptions={isMotionReduced ? NO_MOTION : STACKED}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {STACK_ROUTES.map(({ name, screen }) => (
          <Stack.Screen key={name} name={name} component={screen} layout={framed} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
