import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/hooks/useLocale';

import { IconButton } from './buttons';
import { goBack } from './navigation';
import { Text } from './Text';
import { TOUCH_SIZE, useTheme } from './theme';

interface Props extends PropsWithChildren {
  left: ReactNode;
  right?: ReactNode;
}

export function Heading({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" centred>
      {title}
    </Text>
  );
}

function TitleBar({ children, left, right }: Props): ReactNode {
  const { stacked, gutter } = useTheme();
  return (
    <View style={{ paddingHorizontal: gutter - 16 }}>
      <View style={styles.row}>
        <View style={styles.corner}>{left}</View>
        {!stacked && children}
        <View style={styles.corner}>{right}</View>
      </View>
      {stacked && children}
    </View>
  );
}

/** The bar of a tab: Stations to the left, Settings to the right. */
export function TabHeader({ children }: PropsWithChildren): ReactNode {
  const { t } = useLocale();
  return (
    <TitleBar
      left={
        <IconButton
          icon="search"
          label={t('stations.title')}
          onPress={() => router.navigate('/stations')}
        />
      }
      right={
        <IconButton
          icon="settings"
          label={t('settings.title')}
          onPress={() => router.navigate('/settings')}
        />
      }
    >
      {children}
    </TitleBar>
  );
}

export function TabTitle({ title }: { title: string }): ReactNode {
  return (
    <TabHeader>
      <Heading title={title} />
    </TabHeader>
  );
}

/** The bar of any other page. */
export function PageTitle({
  title,
  right,
  onBack = goBack,
}: {
  title: string;
  right?: ReactNode;
  onBack?: () => void;
}): ReactNode {
  const { t } = useLocale();
  return (
    <TitleBar
      left={<IconButton icon="back" label={t('common.back')} onPress={onBack} />}
      right={right}
    >
      <Heading title={title} />
    </TitleBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  corner: { width: TOUCH_SIZE },
});
