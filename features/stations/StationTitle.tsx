import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/buttons';
import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme';
import { useLocale } from '@/hooks/useLocale';

import { openPicker, type StationKind } from './stationKinds';

/** The bar of Road and Air, where the station's name opens the picker. */
export function StationTitle({ kind, name }: { kind: StationKind; name: string }): ReactNode {
  const { t } = useLocale();
  const { stacked, gutter } = useTheme();
  const heading = (
    <Tap label={t(`${kind}.change`, { name })} onPress={() => openPicker(kind)} style={styles.menu}>
      <Text role="heading" centred>
        {name}
      </Text>
      <Icon name="unfold" />
    </Tap>
  );
  return (
    <View style={{ paddingHorizontal: gutter - 16 }}>
      <View style={styles.row}>
        <IconButton
          icon="search"
          label={t('stations.title')}
          onPress={() => router.navigate('/stations')}
        />
        {!stacked && heading}
        <IconButton
          icon="settings"
          label={t('settings.title')}
          onPress={() => router.navigate('/settings')}
        />
      </View>
      {stacked && heading}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  menu: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 4 },
});
