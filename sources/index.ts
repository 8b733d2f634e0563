import { archiveSources } from './agency/archive';
import { forecastSources } from './agency/forecast';
import { OBSERVATIONS_URL, parseObservations } from './agency/observations';
import { warningSources } from './agency/warnings';
import { airSources } from './air';
import { hourlySources } from './met';
import { roadSources } from './road';
import { overHttps } from './source';

export const sources = {
  observations: overHttps(OBSERVATIONS_URL, parseObservations),
  ...forecastSources,
  ...warningSources,
  ...hourlySources,
  ...roadSources,
  ...airSources,
  ...archiveSources,
};

export type Sources = typeof sources;
export type SourceName = keyof Sources;
