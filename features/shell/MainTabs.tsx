import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import type { ParseKeys } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { HAZARD_COLOURS, useTheme } from '@/components/theme';
import { PALETTES } from '@/design/tokens';
import { useLocale } from '@/hooks/useLocale';
import type { WarningLevel } from '@/weather/warning';

import { useActiveWarnings } from '../warnings/useWarnings';

const TABS = [
  { route: 'index', title: 'now.title', icon: 'place' },
  { route: 'forecast', title: 'forecast.title', icon: 'lines' },
  { route: 'map', title: 'map.title', icon: 'map' },
  { route: 'warnings', title: 'warnings.title', icon: 'warning' },
  { route: 'road', title: 'road.title', icon: 'car' },
  { route: 'air', title: 'air.title', icon: 'air' },
] as const satisfies readonly { route: string; title: ParseKeys; icon: IconName }[];

/** Its dark rim lets yellow stand out on the light ground. */
function WarningDot({ level }: { level: WarningLevel }): ReactNode {
  const look = { backgroundColor: HAZARD_COLOURS[level], borderColor: PALETTES.light.ink };
  return <View testID="warning-dot" style={[styles.dot, look]} />;
}

function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useLocale();
  const { colours } = useTheme();
  const warnings = useActiveWarnings();
  return (
    <View role="tablist" style={[styles.bar, { backgroundColor: colours.ground }]}>
      {TABS.map(({ route, title, icon }) => {
        const open = state.routes[state.index]?.name === route;
        const level = route === 'warnings' ? warnings[0]?.level : undefined;
        return (
          <Tap
            key={route}
            role="tab"
            aria-selected={open}
            label={level ? t('warnings.tab', { count: warnings.length }) : t(title)}
            onPress={() => navigation.navigate(route)}
            style={styles.tab}
          >
            <View>
              <Icon name={icon} size={32} tone={open ? 'ink' : 'muted'} />
              {level && <WarningDot level={level} />}
            </View>
            <View style={[styles.underline, open && { backgroundColor: colours.ink }]} />
          </Tap>
        );
      })}
    </View>
  );
}

export function MainTabs(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center' },
  tab: { flex: 1, maxWidth: 120, alignItems: 'center', paddingVertical: 12, gap: 2 },
  dot: {
    position: 'absolute',
    top: -2,
    right: -3,
    width: 12,
    height: 12,
    borderRadius: 6,
    borderWidth: 1,
  },
  underline: { width: 32, height: 2 },
});
