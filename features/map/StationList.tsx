import { memo, type ReactNode, startTransition, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';

import { SectionLabel } from '@/components/SectionLabel';
import { useLocale } from '@/hooks/useLocale';
import { sortByName, stationName } from '@/i18n/names';
import { isMain, type Station, STATIONS } from '@/weather/stations';

import { StationRow } from '../stations/StationRow';
import { useTemperatures } from '../stations/useTemperatures';

/** Rows are added a few at a time, so that the map answers a touch meanwhile. */
const BATCH = 7;

/** Every station with its temperature, the main ones first. Their heading is the map's caption. */
export const StationList = memo(function StationList({
  onPress,
}: {
  onPress: (station: Station) => void;
}): ReactNode {
  const locale = useLocale();
  const { t, language } = locale;
  const temperatures = useTemperatures();
  const { main, others } = useMemo(() => {
    const sorted = sortByName(language, STATIONS, (station) => stationName({ language }, station));
    return { main: sorted.filter(isMain), others: sorted.filter((station) => !isMain(station)) };
  }, [language]);

  const [count, setCount] = useState(BATCH);
  useEffect(() => {
    if (count >= STATIONS.length) return undefined;
    const frame = requestAnimationFrame(() => startTransition(() => setCount(count + BATCH)));
    return () => cancelAnimationFrame(frame);
  }, [count]);

  const rows = (stations: Station[]): ReactNode => (
    <View testID="station-list">
      {stations.map((station) => (
        <StationRow
          key={station.id}
          station={station}
          tempC={temperatures.get(station.id)}
          locale={locale}
          onPress={onPress}
        />
      ))}
    </View>
  );

  return (
    <>
      {rows(main.slice(0, count))}
      {count > main.length && (
        <>
          <SectionLabel>{t('map.otherStations')}</SectionLabel>
          {rows(others.slice(0, count - main.length))}
        </>
      )}
    </>
  );
});
