import Constants from 'expo-constants';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useTheme } from '@/components/theme';
import { useObservations } from '@/hooks/useFeed';

import { GoogleMap } from './GoogleMap';
import { type MapProps, OutlineMap } from './OutlineMap';

/** Android crashes when a map mounts without a key. */
function hasKey(): boolean {
  return Constants.expoConfig?.extra?.hasMapKey?.[Platform.OS] === true;
}

/**
 * The outlines show at once, and Google's map loads behind them. It reports no failure, so it takes
 * their place only when it has drawn its tiles.
 */
export function StationMap(props: MapProps): ReactNode {
  const { ground } = useTheme().colours;
  const online = useObservations().staleness !== 'offline';
  const withGoogle = useDeferredValue(hasKey() && online, false);
  const [tiled, setTiled] = useState(false);
  if (tiled && !withGoogle) setTiled(false);

  return (
    <View>
      {withGoogle && (
        <View collapsable={false} aria-hidden={!tiled} style={!tiled && styles.behind}>
          <GoogleMap {...props} onTiles={() => setTiled(true)} />
        </View>
      )}
      {!tiled && (
        <View style={{ backgroundColor: ground }}>
          <OutlineMap {...props} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  behind: { position: 'absolute', width: '100%', pointerEvents: 'none' },
});
