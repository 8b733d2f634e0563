import { elements } from '@/dev/standIn/xml';
import { localeFor } from '@/i18n';
import { writeParagraph } from '@/i18n/forecastWriter';
import { parseForecast } from '@/sources/agency/forecast';
import { halfDay } from '@/weather/forecast';

export const reader = (language, units = {}) =>
  localeFor({ language, windUnit: 'ms', pressureUnit: 'hpa', ...units });

/** With ordinary spaces, so that expected text can be typed. */
export const plain = (text) => text.replaceAll('\u00a0', ' ');

/** The paragraph for one night of the feed. */
export function retell(text, { language = 'en', units, onUnknown, places = '', ...fields } = {}) {
  const night = `<night>${elements({ ...fields, text })}${places}</night>`;
  const reply = `<forecasts><forecast date="2027-01-08">${night}<day><tempmax>0</tempmax></day></forecast></forecasts>`;
  const [day] = parseForecast(reply, { now: 0, onUnknown });
  return plain(writeParagraph(reader(language, units), halfDay(day, 'night')));
}
