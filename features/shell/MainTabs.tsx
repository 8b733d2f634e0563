import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import type { ParseKeys } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { useTheme } from '@/components/theme';
import { useLocale } from '@/hooks/useLocale';

const TABS = [
  { route: 'index', title: 'now.title', icon: 'place' },
  { route: 'forecast', title: 'forecast.title', icon: 'lines' },
  { route: 'map', title: 'map.title', icon: 'map' },
  { route: 'warnings', title: 'warnings.title', icon: 'warning' },
  { route: 'road', title: 'road.title', icon: 'car' },
  { route: 'air', title: 'air.title', icon: 'air' },
] as const satisfies readonly { route: string; title: ParseKeys; icon: IconName }[];

function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useLocale();
  const { colours } = useTheme();
  return (
    <View role="tablist" style={[styles.bar, { backgroundColor: colours.ground }]}>
      {TABS.map(({ route, title, icon }) => {
        const open = state.routes[state.index]?.name === route;
        return (
          <Tap
            key={route}
            role="tab"
            aria-selected={open}
            label={t(title)}
            onPress={() => navigation.navigate(route)}
            style={styles.tab}
          >
            <Icon name={icon} size={32} tone={open ? 'ink' : 'muted'} />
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
  underline: { width: 32, height: 2 },
});
