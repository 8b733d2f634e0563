import { type ReactNode, useMemo } from 'react';

import { Page } from '@/components/Screen';
import { useLocale } from '@/hooks/useLocale';
import type { Locale } from '@/i18n';
import { placeName } from '@/i18n/names';
import { POLLUTANTS } from '@/weather/air';
import { AIR_STATIONS, type AirStation } from '@/weather/airStations';

import { type Candidate, StationPicker } from '../stations/StationPicker';
import { listPollutants } from './pollutants';

function candidate(locale: Locale, { id, name, town, county, pollutants }: AirStation): Candidate {
  const notes = [
    town && placeName(locale, town),
    pollutants.length < POLLUTANTS.length &&
      locale.t('air.only', { pollutants: listPollutants(pollutants) }),
  ];
  return {
    id,
    names: town ? [name, town] : [name],
    county,
    note: notes.filter(Boolean).join(' · '),
  };
}

export function AirStationsScreen(): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const candidates = useMemo(() => AIR_STATIONS.map((each) => candidate(locale, each)), [locale]);
  return (
    <Page title={t('air.stations')}>
      <StationPicker kind="air" candidates={candidates} heading={t('stations.all')} />
    </Page>
  );
}
