import { forecastText } from './forecastText';
import { phenomena } from './phenomena';
import { screens } from './screens';
import { terms } from './terms';

export const en = { ...screens, ...terms, forecastText, phenomena };
