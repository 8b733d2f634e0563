import { LIMITS, type Limits } from '@/weather/limits';
import { hasReadings, type Observation, type Readings } from '@/weather/observation';

import { FeedError } from '../feedError';
import type { ReadOptions } from '../source';
import { matchStation } from './matchStation';
import { readNumber, readPhenomenon } from './values';
import { childrenNamed, type Fields, fieldsOf, readRoot, type XmlElement } from './xml';

export const OBSERVATIONS_URL = 'https://www.ilmateenistus.ee/ilma_andmed/xml/observations.php';

const BOG_SENSOR_CODE = '00';
const UPDATE_STEP_S = 600;
/** The years 2000 to 2100. */
const UNIX_SECONDS: Limits = [946_684_800, 4_102_444_800];
/** Up to this speed, the feed's direction 0 means "no direction" and not north. */
const DIRECTIONLESS_MS = 0.6;

/** The feed stamps the request. Its values date from about one update before that. */
function estimateMeasuredAt(root: XmlElement): string {
  const stamp = readNumber(root.attributes.timestamp?.trim(), UNIX_SECONDS);
  if (stamp === undefined) throw new FeedError('malformed', 'the reply has no valid timestamp');
  return new Date((Math.floor(stamp / UPDATE_STEP_S) - 1) * UPDATE_STEP_S * 1000).toISOString();
}

function readReadings(fields: Fields, options: ReadOptions): Readings {
  const windMs = readNumber(fields.get('windspeed'), LIMITS.windMs);
  const degrees = readNumber(fields.get('winddirection'), LIMITS.degrees);
  const directionless = windMs === 0 || (degrees === 0 && (windMs ?? 0) <= DIRECTIONLESS_MS);
  return {
    tempC: readNumber(fields.get('airtemperature'), LIMITS.airC),
    windMs,
    gustMs: readNumber(fields.get('windspeedmax'), LIMITS.windMs),
    windDirDeg: directionless ? undefined : degrees,
    humidityPct: readNumber(fields.get('relativehumidity'), LIMITS.humidityPct),
    pressureHpa: readNumber(fields.get('airpressure'), LIMITS.pressureHpa),
    visibilityKm: readNumber(fields.get('visibility'), LIMITS.visibilityKm),
    uvIndex: readNumber(fields.get('uvindex'), LIMITS.uvIndex),
    phenomenon: readPhenomenon(fields, options),
    precipMm: readNumber(fields.get('precipitations'), LIMITS.precipMm),
    waterTempC: readNumber(fields.get('watertemperature'), LIMITS.waterC),
  };
}

export function parseObservations(reply: string, options: ReadOptions): Observation[] {
  const root = readRoot(reply, 'observations');
  const measuredAt = estimateMeasuredAt(root);
  const fetchedAt = new Date(options.now).toISOString();
  const byStation = new Map<string, Observation>();

  for (const row of childrenNamed(root, 'station')) {
    const fields = fieldsOf(row);
    const name = fields.get('name') ?? '';
    const code = fields.get('wmocode') ?? '';
    if (code === BOG_SENSOR_CODE) continue;

    const stationId = matchStation(name, code)?.id;
    if (stationId === undefined) {
      options.onUnknown?.('station', name);
    } else if (!byStation.has(stationId)) {
      const readings = readReadings(fields, options);
      byStation.set(stationId, { stationId, measuredAt, ...readings, fetchedAt });
    }
  }

  const observations = [...byStation.values()];
  if (!observations.some(hasReadings)) {
    throw new FeedError('malformed', 'the reply has no readings from a known station');
  }
  return observations;
}
