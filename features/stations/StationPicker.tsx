import { router } from 'expo-router';
import { memo, type ReactNode, useMemo, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { useHomeStation } from '@/hooks/useHomeStation';
import { useLocale } from '@/hooks/useLocale';
import type { Locale } from '@/i18n';
import { placeName, sortByName } from '@/i18n/names';
import { changeSettings } from '@/storage/settings';

import { FindNearest } from './FindNearest';
import { PlaceRow } from './PlaceRow';
import { type NamedPlace, searchPlaces } from './search';
import { SearchField } from './SearchField';
import { STATION_KINDS, type StationKind } from './stationKinds';
import { useTopFirst } from './useTopFirst';

export interface Candidate extends NamedPlace {
  id: string;
  /** Follows the county. */
  note?: string;
  value?: string;
}

function leave(kind: StationKind): void {
  Keyboard.dismiss();
  router.dismissTo(STATION_KINDS[kind].screen);
}

interface RowProps extends Omit<Candidate, 'names'> {
  name: string;
  kind: StationKind;
  locale: Locale;
  picked: boolean;
}

const Row = memo(function Row({ id, county, note, kind, ...row }: RowProps): ReactNode {
  const details = [county && row.locale.t(`counties.${county}`), note];
  return (
    <PlaceRow
      details={details.filter(Boolean).join(' · ')}
      onPress={() => {
        changeSettings({ [STATION_KINDS[kind].setting]: id });
        leave(kind);
      }}
      {...row}
    />
  );
});

interface Props {
  kind: StationKind;
  candidates: readonly Candidate[];
  heading: string;
  /** Stands above the list. */
  children?: ReactNode;
}

/** Sets the road or air station, for its screen, alert and widget alike. */
export function StationPicker({ kind, candidates, heading, children }: Props): ReactNode {
  const locale = useLocale();
  const { t, language } = locale;
  const pickedId = useHomeStation(STATION_KINDS[kind].setting);
  const [text, setText] = useState('');

  const sorted = useMemo(() => {
    const byName = sortByName(language, candidates, ({ names }) =>
      placeName({ language }, names[0]),
    );
    return [
      ...byName.filter(({ id }) => id === pickedId),
      ...byName.filter(({ id }) => id !== pickedId),
    ];
  }, [language, candidates, pickedId]);
  const matches = useMemo(() => searchPlaces(sorted, text), [sorted, text]);
  const listed = useTopFirst(matches);

  return (
    <>
      <SearchField text={text} onChange={setText} />
      <FindNearest onFound={() => leave(kind)} />
      {matches === sorted && <SectionLabel>{heading}</SectionLabel>}
      {children}
      <View role="radiogroup" aria-label={t(`${kind}.stations`)}>
        {listed.map(({ names, ...candidate }) => (
          <Row
            key={candidate.id}
            name={placeName(locale, names[0])}
            kind={kind}
            locale={locale}
            picked={candidate.id === pickedId}
            {...candidate}
          />
        ))}
      </View>
      {listed.length === 0 && (
        <Text role="alert" style={{ marginTop: 12 }}>
          {t('stations.noMatch')}
        </Text>
      )}
    </>
  );
}
