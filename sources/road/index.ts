import { overHttps } from '../source';
import { parseCameras } from './cameras';
import { parseRoadReadings } from './readings';

// The same layers without "tram/" still answer, with readings frozen in June 2026.
const layerUrl = (layer: string): string =>
  `https://tarktee.transpordiamet.ee/tarktee/rest/services/tram/${layer}/MapServer/0/query?where=1%3D1&outFields=*&outSR=4326&f=json`;

export const ROAD_URL = layerUrl('road_weather_stations');
export const CAMERAS_URL = layerUrl('road_cameras');

/** The server is reported to send broken gzip. */
const UNCOMPRESSED = { 'Accept-Encoding': 'identity' };

export const roadSources = {
  road: overHttps(ROAD_URL, parseRoadReadings, UNCOMPRESSED),
  cameras: overHttps(CAMERAS_URL, parseCameras, UNCOMPRESSED),
};
