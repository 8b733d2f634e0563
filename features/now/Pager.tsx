import { type ReactNode, useDeferredValue, useEffect, useRef } from 'react';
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
import { useLocale } from '@/hooks/useLocale';
import type { Station } from '@/weather/stations';

interface Props {
  stations: Station[];
  index: number;
  onTurn: (station: Station) => void;
  renderPage: (station: Station) => ReactNode;
}

function PageDots({ stations, index, onTurn }: Omit<Props, 'renderPage'>): ReactNode {
  const { t } = useLocale();
  const turnBy = (step: number): void => onTurn(stations.at((index + step) % stations.length)!);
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
export function Pager({ stations, index, onTurn, renderPage }: Props): ReactNode {
  const width = useTheme().columnWidth;
  const scroller = useRef<ScrollView>(null);
  /** The page that the scroll view is at, so that a swipe in progress is left alone. */
  const scrolledTo = useRef(index);
  const settledIndex = useDeferredValue(index, -Infinity);

  useEffect(() => {
    if (scrolledTo.current === index) return;
    scrolledTo.current = index;
    scroller.current?.scrollTo({ x: index * width, animated: false });
  }, [index, width]);

  function follow({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    // A hidden or resizing pager also scrolls, and that is not the user turning a page.
    if (Math.abs(nativeEvent.contentSize.width - stations.length * width) > stations.length) return;
    const page = Math.round(nativeEvent.contentOffset.x / width);
    const station = stations[page];
    if (!station || page === scrolledTo.current) return;
    scrolledTo.current = page;
    onTurn(station);
  }

  return (
    <>
      {stations.length > 1 ? (
        <PageDots stations={stations} index={index} onTurn={onTurn} />
      ) : (
        <View style={styles.noDots} />
      )}
      <ScrollView
        // Another order or width starts afresh, at the open page.
        key={[width, ...stations.map((station) => station.id)].join()}
        ref={scroller}
        testID="pager"
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={follow}
        onContentSizeChange={() =>
          scroller.current?.scrollTo({ x: index * width, animated: false })
        }
      >
        {stations.map((station, page) => (
          <View key={station.id} aria-hidden={page !== index} style={{ width, height: '100%' }}>
            {(page === index || Math.abs(page - settledIndex) <= 1) && renderPage(station)}
          </View>
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  // The target keeps its full height, reaching over the plain text above and below it.
  dots: { alignSelf: 'center', alignItems: 'center', marginVertical: -12, zIndex: 1 },
  noDots: { height: 8 },
});
