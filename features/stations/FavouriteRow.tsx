import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Sortable from 'react-native-sortables';

import { IconButton, TextButton } from '@/components/buttons';
import { Icon } from '@/components/Icon';
import { lightHaptic } from '@/components/Tap';
import { useTheme } from '@/components/theme';
import { useLocale } from '@/hooks/useLocale';
import { stationName } from '@/i18n/names';
import { moveFavourite } from '@/storage/favourites';
import type { Station } from '@/weather/stations';

import { removeWithUndo } from './favouriteActions';
import { StationRow } from './StationRow';

interface Props {
  station: Station;
  tempC: number | undefined;
  position: number;
  last: boolean;
  /** Whether the buttons that stand in for dragging are shown. */
  unfolded: boolean;
  onHandlePress: () => void;
  onOpen: (station: Station) => void;
  onSwipe: (underWay: boolean) => void;
}

/** A favourite: dragged by its handle, and swiped to the left to remove it. */
export function FavouriteRow({
  station,
  tempC,
  position,
  last,
  unfolded,
  onHandlePress,
  onOpen,
  onSwipe,
}: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { colours, gutter, columnWidth } = useTheme();

  const moves = [
    position > 0 && ({ name: 'up', label: t('stations.moveUp'), to: position - 1 } as const),
    !last && ({ name: 'down', label: t('stations.moveDown'), to: position + 1 } as const),
  ].filter((move) => move !== false);

  const handle = (
    <Sortable.Handle style={styles.handle}>
      <IconButton
        icon="handle"
        tone="muted"
        label={t('stations.reorder', { name: stationName(locale, station) })}
        aria-expanded={unfolded}
        onPress={onHandlePress}
        accessibilityActions={moves.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) => {
          const move = moves.find(({ name }) => name === nativeEvent.actionName);
          if (move) moveFavourite(station.id, move.to);
        }}
      />
    </Sortable.Handle>
  );

  return (
    <Swipeable
      rightThreshold={columnWidth / 3}
      renderRightActions={() => (
        <View style={[styles.bin, { backgroundColor: colours.ink, paddingRight: gutter }]}>
          <Icon name="bin" size={28} tone="ground" />
        </View>
      )}
      onSwipeableOpenStartDrag={() => onSwipe(true)}
      onSwipeableClose={() => onSwipe(false)}
      onSwipeableOpen={() => {
        onSwipe(false);
        lightHaptic();
        removeWithUndo(locale, station);
      }}
    >
      <View style={{ backgroundColor: colours.ground, paddingHorizontal: gutter }}>
        <StationRow
          station={station}
          tempC={tempC}
          locale={locale}
          onPress={onOpen}
          handle={handle}
        />
        {unfolded && (
          <View style={styles.moves}>
            {moves.map(({ name, label, to }) => (
              <TextButton
                key={name}
                label={label}
                before={name}
                onPress={() => moveFavourite(station.id, to)}
              />
            ))}
          </View>
        )}
      </View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  handle: { marginLeft: -12 },
  bin: { flex: 1, alignItems: 'flex-end', justifyContent: 'center' },
  moves: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 24 },
});
