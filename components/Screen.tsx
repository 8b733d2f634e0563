import { useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { RailScroll } from './RailScroll';
import { useTheme } from './theme';
import { PageTitle } from './TitleBar';
import { Toast } from './Toast';

/** The ground of a route. */
export function Screen({ children }: PropsWithChildren): ReactNode {
  const { colours } = useTheme();
  const focused = useIsFocused();
  return (
    <View style={{ flex: 1, backgroundColor: colours.ground }}>
      {children}
      {focused && <Toast />}
    </View>
  );
}

/** A route that is a title, a way back and something to scroll. */
export function Page({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <Screen>
      <PageTitle title={title} />
      <RailScroll>{children}</RailScroll>
    </Screen>
  );
}
