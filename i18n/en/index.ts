import { about } from './about';
import { air } from './air';
import { alerts } from './alerts';
import { comparisons } from './comparisons';
import { forecast } from './forecast';
import { forecastText } from './forecastText';
import { hourly } from './hourly';
import { map } from './map';
import { notifications } from './notifications';
import { phenomena } from './phenomena';
import { road } from './road';
import { screens } from './screens';
import { terms } from './terms';
import { warnings } from './warnings';
import { widgets } from './widgets';
import { workLog } from './workLog';

export const en = {
  ...screens,
  ...terms,
  about,
  air,
  alerts,
  comparisons,
  forecast,
  forecastText,
  hourly,
  map,
  notifications,
  phenomena,
  road,
  warnings,
  widgets,
  workLog,
};
