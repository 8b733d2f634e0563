import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import MapView, { type Region } from 'react-native-maps';

import { useTheme } from '@/components/theme';
import { ZoomButtons } from '@/components/ZoomButtons';
import { useLocale } from '@/hooks/useLocale';

import { cameraOver, isOverEstonia, levelFor, MIDDLE, zoomOf } from './camera';
import { marksAt, stationAt } from './labels';
import { googleStyle } from './look';
import type { MapProps } from './OutlineMap';
import { mapHeight, MAX_ZOOM, project } from './projection';
import { StationMarker } from './StationMarker';

const GLIDE = { duration: 200 };

export function GoogleMap({
  width,
  labels,
  selected,
  onSelect,
  caption,
  onTiles,
}: MapProps & { onTiles: () => void }): ReactNode {
  const { t } = useLocale();
  const theme = useTheme();
  const map = useRef<MapView>(null);
  const middle = useRef(MIDDLE);
  const [zoom, setZoom] = useState(1);
  const marks = marksAt(labels, zoom, selected);

  function glide(factor: number): void {
    const next = Math.min(Math.max(zoom * factor, 1), MAX_ZOOM);
    const camera = cameraOver(next > 1 ? middle.current : MIDDLE, levelFor(next, width));
    map.current?.animateCamera(camera, GLIDE);
  }

  function follow(region: Region): void {
    middle.current = region;
    setZoom(zoomOf(region));
  }

  return (
    <>
      <View accessible role="img" aria-label={t('map.picture')}>
        <MapView
          ref={map}
          testID="google-map"
          importantForAccessibility="no-hide-descendants"
          provider="google"
          style={{ width, height: mapHeight(width), alignSelf: 'center' }}
          customMapStyle={googleStyle(theme)}
          initialCamera={cameraOver(MIDDLE, levelFor(1, width))}
          minZoomLevel={levelFor(1, width)}
          maxZoomLevel={levelFor(MAX_ZOOM, width)}
          showsUserLocation={false}
          showsMyLocationButton={false}
          toolbarEnabled={false}
          rotateEnabled={false}
          pitchEnabled={false}
          moveOnMarkerPress={false}
          onMapLoaded={onTiles}
          onRegionChange={follow}
          onRegionChangeComplete={(region) => {
            follow(region);
            if (!isOverEstonia(region)) glide(1);
          }}
          onPress={({ nativeEvent: { coordinate } }) => {
            const { x, y } = project({ lat: coordinate.latitude, lon: coordinate.longitude });
            onSelect(stationAt(marks, { x: x * width, y: y * width }, zoom));
          }}
        >
          {/* Always all, in one order and with no zIndex: Android loses markers that are moved. */}
          {marks.map((mark) => (
            <StationMarker
              key={mark.station.id}
              mark={mark}
              onPress={() => onSelect(stationAt(marks, mark.spot, zoom))}
            />
          ))}
        </MapView>
      </View>
      <ZoomButtons zoom={zoom} maxZoom={MAX_ZOOM} onZoom={glide} caption={caption} />
    </>
  );
}
