import type { Catalogue } from '../catalogue';
import { forecastText } from './forecastText';
import { phenomena } from './phenomena';
import { screens } from './screens';
import { terms } from './terms';

export const et: Catalogue = { ...screens, ...terms, forecastText, phenomena };
