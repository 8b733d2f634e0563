import { millisecondsInMinute } from 'date-fns/constants';
import * as v from 'valibot';

import { CAMERAS_URL, ROAD_URL } from '@/sources/road';
import { PICTURES_URL } from '@/sources/road/cameras';
import type { Point } from '@/weather/geo';
import { ROAD_CONDITIONS, type RoadCondition } from '@/weather/road';
import { BUNDLED_ROAD_STATIONS } from '@/weather/roadStations';
import { isDaylight } from '@/weather/sun';
import { inTallinn } from '@/weather/time';
import { round } from '@/weather/units';

import { sampleWeather } from './climate';
import { roadScene } from './roadScene';
import type { Scenario } from './scenario';
import { json, type Reply, type SampleRequest, type StandIns } from './standIn';

type Site = Point & { id: string };

/** The live feed has stations that the bundled table lacks, and so has this one. */
const SITES: Site[] = [...BUNDLED_ROAD_STATIONS, { id: 'Mändjala', lat: 58.22, lon: 22.33 }];

const UPDATE_MS = 10 * millisecondsInMinute;

const STATUSES: Record<RoadCondition, string | null> = {
  dry: 'DRY',
  moist: 'MOIST',
  wet: 'WET',
  slippery: 'FROST',
  ice: 'ICE',
  snow: 'SNOW',
  unknown: null,
};

function measuredAt(now: number, { ageMinutes }: Scenario): number {
  return ageMinutes === undefined
    ? now - (now % UPDATE_MS)
    : now - ageMinutes * millisecondsInMinute;
}

interface SampleRoad {
  airC: number;
  surfaceC: number;
  condition: RoadCondition;
}

/** Never slippery or icy unless the scenario says so: those raise an alert. */
function sampleRoad(instant: number, site: Site, scenario: Scenario): SampleRoad {
  const { tempC, wet, cloud } = sampleWeather(instant, site);
  const wintry = ['slippery', 'ice', 'snow'].includes(scenario.roadCondition ?? '');
  const airC = scenario.tempC ?? (wintry ? Math.min(tempC, -2) : tempC);
  const underPrecipitation = airC < -4 ? 'snow' : 'wet';
  return {
    airC: round(airC, 1),
    surfaceC: round(airC - 0.9 + Math.max(0, airC) * 0.4 * (1 - cloud), 1),
    condition: scenario.roadCondition ?? (wet ? underPrecipitation : cloud > 0.4 ? 'moist' : 'dry'),
  };
}

/** A layer with a row for each site. `own` gives the fields that the other layer lacks. */
function layer(
  now: number,
  scenario: Scenario,
  own: (instant: number, site: Site, number: number) => object,
): Reply {
  const instant = measuredAt(now, scenario);
  const features = SITES.map((site, index) => {
    const { airC, surfaceC, condition } = sampleRoad(instant, site, scenario);
    return {
      attributes: {
        objectid: index + 1,
        site_name: site.id,
        road_status_aggregate: 'OK',
        road_status: STATUSES[condition],
        road_temp: surfaceC,
        air_temp: airC,
        ...own(instant, site, index + 1),
      },
      geometry: { x: site.lon, y: site.lat },
    };
  });
  return json({ spatialReference: { wkid: 4326 }, features });
}

function cameraFields(instant: number, site: Site, number: number): object {
  const { date, clock } = inTallinn(instant);
  return {
    closest_weather_station: site.id,
    distance: 0,
    weather_time: instant,
    image_time: instant,
    image_path: `${number}/${number}_${(date + clock).replace(/\D/g, '')}.jpg`,
  };
}

function picture({ url, now }: SampleRequest, scenario: Scenario): Reply {
  const number = parseInt(url.href.slice(PICTURES_URL.length), 10);
  const site = SITES[number - 1];
  if (!site) return { status: 404, type: 'text/plain', body: 'No such camera.' };
  const instant = measuredAt(now, scenario);
  const { airC, condition } = sampleRoad(instant, site, scenario);
  const scene = { seed: number, night: !isDaylight(instant, site), snowy: airC < 0, condition };
  return { status: 200, type: 'image/svg+xml', body: roadScene(scene) };
}

export const roadFields = { roadCondition: v.optional(v.picklist(ROAD_CONDITIONS)) };

export const roadStandIns: StandIns = {
  road: {
    prefix: ROAD_URL,
    reply: ({ now }, scenario) => layer(now, scenario, (time) => ({ measurement_time: time })),
  },
  cameras: {
    prefix: CAMERAS_URL,
    reply: ({ now }, scenario) => layer(now, scenario, cameraFields),
  },
  pictures: { prefix: PICTURES_URL, picture: true, reply: picture },
};
