import { type ReactNode, useDeferredValue, useRef, useState } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';

import { Dots } from '@/components/Dots';
import { Tap } from '@/components/Tap';
import { useTheme } from '@/components/theme';
import { useAfterFirstFrame } from '@/hooks/useAfterFirstFrame';
import { followSwipe, showFavourite, useJumps } from '@/hooks/useFavourites';
import { useLocale } from '@/hooks/useLocale';
import type { Station } from '@/weather/stations';

interface Props {
  stations: Station[];
  index: number;
  renderPage: (station: Station) => ReactNode;
}

function PageDots({ stations, index }: Props): ReactNode {
  const { t } = useLocale();
  const turnBy = (step: number): void =>
    showFavourite(stations.at((index + step) % stations.length)!.id);
  return (
    <Tap
      label={t('now.nextStation', { position: index + 1, total: stations.length })}
      onPress={() => turnBy(1)}
      accessibilityActions={[{ name: 'previous', label: t('now.previousStation') }]}
      onAccessibilityAction={() => turnBy(-1)}
      style={styles.dots}
    >
      <Dots count={stations.length} index={index} />
    </Tap>
  );
}

/** Draws the open page first, and its two neighbours when there is time. */
function Pages({ stations, index, renderPage }: Props): ReactNode {
  const width = useTheme().columnWidth;
  const scroller = useRef<ScrollView>(null);
  const [start] = useState({ x: index * width, y: 0 });
  const settledIndex = useDeferredValue(useAfterFirstFrame() ? index : -Infinity, -Infinity);

  function follow({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    // A hidden or resizing pager also scrolls, and that is not the user turning a page.
    if (Math.abs(nativeEvent.contentSize.width - stations.length * width) > stations.length) return;
    const station = stations[Math.round(nativeEvent.contentOffset.x / width)];
    if (station) followSwipe(station.id);
  }

  return (
    <ScrollView
      ref={scroller}
      testID="pager"
      horizontal
      pagingEnabled
      contentOffset={start}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={follow}
      onContentSizeChange={() => scroller.current?.scrollTo({ x: index * width, animated: false })}
    >
      {stations.map((station, page) => (
        <View key={station.id} aria-hidden={page !== index} style={{ width, height: '100%' }}>
          {(page === index || Math.abs(page - settledIndex) <= 1) && renderPage(station)}
        </View>
      ))}
    </ScrollView>
  );
}

export function Pager(props: Props): ReactNode {
  const { stations } = props;
  const { columnWidth } = useTheme();
  const jumps = useJumps();
  return (
    <>
      {stations.length > 1 ? <PageDots {...props} /> : <View style={styles.noDots} />}
      {/* Any change but a swipe starts afresh: a swipe that still glides would undo a scroll. */}
      <Pages key={[jumps, columnWidth, ...stations.map(({ id }) => id)].join()} {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  // The target keeps its full height, reaching over the plain text above and below it.
  dots: { alignSelf: 'center', alignItems: 'center', marginVertical: -12, zIndex: 1 },
  noDots: { height: 8 },
});
