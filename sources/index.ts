import type { ForecastDay } from '@/weather/forecast';
import type { Observation } from '@/weather/observation';

import { FORECAST_URL, parseForecast } from './agency/forecast';
import { OBSERVATIONS_URL, parseObservations } from './agency/observations';
import { getText } from './http';
import type { Source } from './source';

export interface Sources {
  observations: Source<Observation>;
  forecast: Source<ForecastDay>;
}

export type SourceName = keyof Sources;

function overHttps<Row>(url: string, parse: Source<Row>['parse']): Source<Row> {
  return { parse, fetch: async (options) => parse(await getText(url), options) };
}

export const sources: Sources = {
  observations: overHttps(OBSERVATIONS_URL, parseObservations),
  forecast: overHttps(FORECAST_URL, parseForecast),
};
