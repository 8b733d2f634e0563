import { HEAVY, isLimited } from '@/weather/forecastFacts';
import { circumstances, type Occurrence, type Sky, type Spell } from '@/weather/forecastSky';

import type { Locale } from '..';
import { formatTemperature } from '../numbers';
import { type Draft, writeList, writeScope } from './phrases';

const STORMS = ['thunder', 'hail', 'thunderAndHail'] as const;

function certainty({ possible }: Occurrence | Spell): 'possible' | 'certain' {
  return possible ? 'possible' : 'certain';
}

export function writeOccurrence(locale: Locale, occurrence: Occurrence): string {
  const { t } = locale;
  const { kind, minC } = occurrence;
  const sentence = t(
    `forecastText.occurrences.${kind}.${certainty(occurrence)}`,
    writeScope(locale, occurrence),
  );
  if (minC === undefined) return sentence;
  const value = formatTemperature(minC);
  const figure = t(`forecastText.temperature.${minC < 0 ? 'downTo' : 'about'}`, { value });
  return t('forecastText.temperature.ofFrost', { sentence, figure });
}

/** With `main`, the spell is added to that sentence. */
function writeSpell(locale: Locale, spell: Spell, main = ''): string {
  const names = spell.names.map((name) =>
    locale.t(
      `forecastText.falls.${name === 'drizzle' && spell.names.length > 1 ? 'drizzleInList' : name}`,
    ),
  );
  const form = `${names.length > 1 ? 'several' : 'one'}${main ? 'More' : ''}` as const;
  return locale.t(`forecastText.spell.${form}.${certainty(spell)}`, {
    main,
    what: writeList(locale, names),
    ...writeScope(locale, spell),
  });
}

/** The second spell as part of the first one's sentence, where that is true. */
function joinSpells(locale: Locale, first: Spell, second: Spell, main: string): string | undefined {
  // "Snow, with sleet on the islands" needs snow everywhere and all the time.
  if (first.areas?.length || first.when || first.possible) return undefined;
  const heavier = Object.entries(HEAVY).some(
    ([plain, heavy]) => `${first.names}` === plain && `${second.names}` === heavy,
  );
  if (!isLimited(second) && !second.possible) return undefined;
  if (heavier) {
    return locale.t(`forecastText.spell.heavier.${certainty(second)}`, {
      main,
      ...writeScope(locale, second),
    });
  }
  const extent = second.extent === first.extent ? undefined : second.extent;
  return writeSpell(locale, { ...second, extent }, main);
}

function writeFalls(locale: Locale, { opening, spells: [first, ...others] }: Sky): Draft[] {
  const before = opening && writeOccurrence(locale, opening);
  if (!first) return [before];
  const together = opening && !first.possible && circumstances(opening) === circumstances(first);
  const main = together
    ? writeSpell(locale, { names: first.names }, before)
    : writeSpell(locale, first);
  const joined = !together && others[0] && joinSpells(locale, first, others[0], main);
  return [
    together ? undefined : before,
    joined || main,
    ...others.slice(joined ? 1 : 0).map((spell) => writeSpell(locale, spell)),
  ];
}

/** Thunder or hail that keeps to a lone spell's places and time shares its sentence. */
function writePrecipitation(locale: Locale, sky: Sky): Draft[] {
  const { t } = locale;
  const falls = writeFalls(locale, sky);
  const storms = sky.storm.map((occurrence) => writeOccurrence(locale, occurrence));
  const spell = sky.spells.length === 1 && !sky.opening && sky.spells[0];
  const [storm] = sky.storm;
  const kind = STORMS.find((candidate) => candidate === storm?.kind);
  if (!spell || !storm || !kind || !isLimited(spell)) return [...falls, ...storms];
  if (circumstances({ ...spell, possible: storm.possible }) !== circumstances(storm)) {
    return [...falls, ...storms];
  }
  const joined = t(
    `forecastText.spell.withStorm.${spell.possible ? 'certain' : certainty(storm)}`,
    {
      main: falls.at(-1) ?? '',
      what: t(`forecastText.storms.${kind}`),
    },
  );
  return [...falls.slice(0, -1), joined, ...storms.slice(1)];
}

/** The sentences that open a paragraph: clouds, precipitation and thunder. */
export function writeSky(locale: Locale, sky: Sky): Draft[] {
  const { t } = locale;
  return [
    sky.phenomenon && t(`phenomena.${sky.phenomenon}.sentence`),
    sky.dry && t(`forecastText.dry.${sky.dry}`),
    ...writePrecipitation(locale, sky),
  ];
}
