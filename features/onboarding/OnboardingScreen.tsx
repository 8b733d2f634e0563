import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';

import { RailScroll } from '@/components/RailScroll';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { PageTitle } from '@/components/TitleBar';
import { Wordmark } from '@/components/Wordmark';
import { useLocale } from '@/hooks/useLocale';
import { stationName } from '@/i18n/names';
import { addFavourite } from '@/storage/favourites';
import { changeSettings, settings } from '@/storage/settings';
import type { County } from '@/weather/counties';
import type { Station } from '@/weather/stations';

import { SettingChoice } from '../settings/ChoiceScreen';
import { CountyToggles } from '../settings/CountiesScreen';
import { NotificationToggles } from '../settings/NotificationToggles';
import { StationBrowser } from '../stations/StationBrowser';
import { StepFooter } from './StepFooter';

/** Each step, by its title. */
const STEPS = [
  'settings.language',
  'onboarding.station',
  'settings.counties',
  'notifications.title',
] as const;

export function OnboardingScreen(): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const [index, setIndex] = useState(0);
  const [station, setStation] = useState<Station>();
  const tickedCounty = useRef<County>(undefined);
  const step = STEPS[index]!;

  useEffect(() => {
    if (index === 0 || Platform.OS !== 'android') return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      setIndex(index - 1);
      return true;
    });
    return () => listener.remove();
  }, [index]);

  const pick = useCallback((picked: Station): void => {
    Keyboard.dismiss();
    setStation(picked);
  }, []);

  /** Ticks the station's county in place of an earlier pick's, and keeps the user's own ticks. */
  function tickCounty(county: County): void {
    if (county === tickedCounty.current) return;
    const others = settings
      .get()
      .counties.filter((other) => other !== county && other !== tickedCounty.current);
    tickedCounty.current = county;
    changeSettings({ counties: [county, ...others] });
  }

  function proceed(): void {
    if (station) tickCounty(station.county);
    if (index < STEPS.length - 1) return setIndex(index + 1);
    if (station) addFavourite(station.id);
    changeSettings({ onboarded: true });
  }

  return (
    <Screen>
      {index > 0 && <PageTitle title={t(step)} onBack={() => setIndex(index - 1)} />}
      {step === 'settings.language' && (
        <RailScroll>
          <View style={{ marginTop: 64, marginBottom: 44 }}>
            <Wordmark />
          </View>
          <SectionLabel>{t(step)}</SectionLabel>
          <SettingChoice setting="language" />
        </RailScroll>
      )}
      {step === 'onboarding.station' && (
        <StationBrowser pickedId={station?.id ?? null} onPress={pick} onNearest={pick}>
          {station ? (
            <>
              <SectionLabel>{t('onboarding.picked')}</SectionLabel>
              <Text size="value">{stationName(locale, station)}</Text>
            </>
          ) : (
            <Text size="label" tone="muted">
              {t('onboarding.pickStation')}
            </Text>
          )}
        </StationBrowser>
      )}
      {step === 'settings.counties' && (
        <RailScroll>
          <CountyToggles />
        </RailScroll>
      )}
      {step === 'notifications.title' && (
        <RailScroll>
          <NotificationToggles />
          <Text size="label" tone="muted" style={{ marginTop: 24 }}>
            {t('about.notice')}
          </Text>
        </RailScroll>
      )}
      <StepFooter
        index={index}
        count={STEPS.length}
        ready={index === 0 || station !== undefined}
        onContinue={proceed}
      />
    </Screen>
  );
}
