import type { Catalogue } from '../catalogue';
import { forecastText } from './forecastText';
import { phenomena } from './phenomena';
import { screens } from './screens';
import { terms } from './terms';

export const ru: Catalogue = { ...screens, ...terms, forecastText, phenomena };
