import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { Heading, TabHeader } from '@/components/TitleBar';
import { useLocale } from '@/hooks/useLocale';

import { openPicker, type StationKind } from './stationKinds';

/** The bar of Road and Air, where the station's name opens the picker. */
export function StationTitle({ kind, name }: { kind: StationKind; name: string }): ReactNode {
  const { t } = useLocale();
  return (
    <TabHeader>
      <Tap
        label={t(`${kind}.change`, { name })}
        onPress={() => openPicker(kind)}
        style={styles.menu}
      >
        <Heading title={name} />
        <Icon name="unfold" />
      </Tap>
    </TabHeader>
  );
}

const styles = StyleSheet.create({
  menu: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 4 },
});
