import { memo, type ReactNode } from 'react';

import type { Locale } from '@/i18n';
import { stationName } from '@/i18n/names';
import { formatTemperature } from '@/i18n/numbers';
import type { Station } from '@/weather/stations';

import { PlaceRow } from './PlaceRow';
import { Star } from './Star';

interface Props {
  station: Station;
  tempC: number | undefined;
  locale: Locale;
  onPress: (station: Station) => void;
  /** Given where one station is picked: the row is then a radio button, and has no star. */
  picked?: boolean;
  handle?: ReactNode;
}

function describe({ t }: Locale, { county, measures }: Station): string {
  const place = t(`counties.${county}`);
  const sparse = measures === 'temperature' || measures === 'temperatureAndWind';
  return sparse ? `${place} · ${t(`stations.measures.${measures}`)}` : place;
}

export const StationRow = memo(function StationRow({
  station,
  tempC,
  onPress,
  ...row
}: Props): ReactNode {
  const { locale, picked } = row;
  return (
    <PlaceRow
      name={stationName(locale, station)}
      details={describe(locale, station)}
      value={formatTemperature(tempC)}
      onPress={() => onPress(station)}
      star={picked === undefined && <Star station={station} locale={locale} />}
      {...row}
    />
  );
});
