import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/hooks/useLocale';

import { IconButton } from './buttons';
import { Text } from './Text';
import { TOUCH_SIZE, useTheme } from './theme';

interface Props {
  title: string;
  left: ReactNode;
  right?: ReactNode;
}

function TitleBar({ title, left, right }: Props): ReactNode {
  const { stacked, gutter } = useTheme();
  const heading = (
    <Text role="heading" centred>
      {title}
    </Text>
  );
  return (
    <View style={{ paddingHorizontal: gutter - 16 }}>
      <View style={styles.row}>
        <View style={styles.corner}>{left}</View>
        {!stacked && heading}
        <View style={styles.corner}>{right}</View>
      </View>
      {stacked && heading}
    </View>
  );
}

/** A page that was opened by a link has nothing behind it, and goes to Now. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** The bar of a tab: Stations to the left, Settings to the right. */
export function TabTitle({ title }: { title: string }): ReactNode {
  const { t } = useLocale();
  return (
    <TitleBar
      title={title}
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
    />
  );
}

/** The bar of any other page. */
export function PageTitle({
  onBack = goBack,
  ...bar
}: Omit<Props, 'left'> & { onBack?: () => void }): ReactNode {
  const { t } = useLocale();
  return (
    <TitleBar
      left={<IconButton icon="back" label={t('common.back')} onPress={onBack} />}
      {...bar}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  corner: { width: TOUCH_SIZE },
});
