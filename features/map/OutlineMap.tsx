import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Sight, Zoomable } from '@/components/Zoomable';
import { useLocale } from '@/hooks/useLocale';
import type { Station } from '@/weather/stations';

import { Counties } from './Counties';
import { type Label, type Mark, marksAt, stationAt } from './labels';
import { mapHeight, MAX_ZOOM } from './projection';
import { boxOf, StationMark } from './StationMark';

/** How much is drawn sharp, in frames. A phone keeps a bitmap of it, so it cannot be the whole. */
const SHARP_PART = 1.6;

export interface MapProps {
  width: number;
  labels: Label[];
  selected: Station | undefined;
  /** A tap that is near no station selects none. */
  onSelect: (station: Station | undefined) => void;
  caption: ReactNode;
}

function Drawing({ sight, marks }: { sight: Sight; marks: Mark[] }): ReactNode {
  const { t } = useLocale();
  const { width, height, zoom, middle } = sight;
  return (
    <View accessible role="img" aria-label={t('map.picture')} style={styles.whole}>
      <Counties mapWidth={width} left={0} top={0} width={width} height={height} />
      {/* Laid out enlarged and scaled back, so that lines and labels keep their size. */}
      <View
        aria-hidden
        style={[
          styles.enlarged,
          { width: width * zoom, height: height * zoom, transform: [{ scale: 1 / zoom }] },
        ]}
      >
        {zoom > 1 && (
          <Counties
            mapWidth={width * zoom}
            left={middle.x * zoom - (width * SHARP_PART) / 2}
            top={middle.y * zoom - (height * SHARP_PART) / 2}
            width={width * SHARP_PART}
            height={height * SHARP_PART}
          />
        )}
        {marks.map((mark) => {
          const { x, y } = boxOf(mark);
          const place = { left: mark.spot.x * zoom - x, top: mark.spot.y * zoom - y };
          return (
            mark.form !== 'covered' && (
              <StationMark
                key={mark.station.id}
                mark={mark}
                style={{ position: 'absolute', ...place }}
              />
            )
          );
        })}
      </View>
    </View>
  );
}

/** The map that needs no network: the labels on the county outlines. */
export function OutlineMap({ width, labels, selected, onSelect, caption }: MapProps): ReactNode {
  return (
    <Zoomable
      size={{ width, height: mapHeight(width) }}
      maxZoom={MAX_ZOOM}
      caption={caption}
      onTap={(spot, { zoom }) => onSelect(stationAt(marksAt(labels, zoom, selected), spot, zoom))}
    >
      {(sight) => <Drawing sight={sight} marks={marksAt(labels, sight.zoom, selected)} />}
    </Zoomable>
  );
}

const styles = StyleSheet.create({
  whole: { flex: 1 },
  enlarged: { position: 'absolute', transformOrigin: 'left top', pointerEvents: 'none' },
});
