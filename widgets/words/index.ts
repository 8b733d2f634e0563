import { localeFor, type ReaderChoices } from '@/i18n';
import type { Settings } from '@/storage/settings';
import type { ForecastDay } from '@/weather/forecast';
import { hasReadings, type Observation } from '@/weather/observation';
import type { RoadReading } from '@/weather/road';
import type { Station } from '@/weather/stations';
import { mergeAreas, type Warning, type WarningScope, warningsFor } from '@/weather/warning';

import type { Snapshot } from '../snapshot';
import { writeForecast } from './forecast';
import { writeRoad, writeWeather, writeWind } from './readings';
import { writeNotice } from './warning';

export type Choices = ReaderChoices & WarningScope & Pick<Settings, 'theme'>;

/** The user's two stations, and the last reply of each source that has had one. */
export interface Facts {
  station: Station;
  roadStationId: string;
  observations?: Observation[];
  forecast?: ForecastDay[];
  warnings?: Warning[];
  road?: RoadReading[];
}

/** Without facts, the snapshot only invites opening the app. */
export function writeSnapshot(choices: Choices, facts: Facts | undefined, now: number): Snapshot {
  const locale = localeFor(choices);
  const scheme = choices.theme === 'system' ? undefined : choices.theme;
  const invitation = locale.t('widgets.open');
  if (!facts) return { scheme, invitation };

  const { station, roadStationId, warnings = [] } = facts;
  const observation = facts.observations?.find(
    (row) => row.stationId === station.id && hasReadings(row),
  );
  const roadReading = facts.road?.find((row) => row.stationId === roadStationId);
  const content = {
    weather: writeWeather(locale, station, observation),
    wind: writeWind(locale, observation),
    forecast: writeForecast(locale, facts.forecast),
    warnings: mergeAreas(warningsFor(warnings, choices, now)).map((row) =>
      writeNotice(locale, row),
    ),
    road: writeRoad(locale, roadStationId, roadReading),
  };
  return { scheme, invitation, content };
}
