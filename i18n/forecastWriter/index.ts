import type { HalfDay } from '@/weather/forecast';
import { describeSky } from '@/weather/forecastSky';

import type { Locale } from '..';
import { capitalised } from '../typography';
import type { Draft } from './phrases';
import { writeRegions } from './regions';
import { writeOccurrence, writeSky } from './sky';
import { writeTemperature } from './temperature';
import { writeWind } from './wind';

export { writeHeadline } from './temperature';

function writeNational(locale: Locale, facts: HalfDay): Draft[] {
  const sky = describeSky(facts);
  return [
    ...writeSky(locale, sky),
    writeTemperature(locale, facts),
    ...(facts.wind ? writeWind(locale, facts.wind) : []),
    ...sky.hazards.map((hazard) => writeOccurrence(locale, hazard)),
  ];
}

/** Closes the gaps that empty placeholders leave, and adds the capital and the full stop. */
function finish(draft: string): string {
  const text = draft.replace(/ +/g, ' ').replaceAll(' ,', ',').trim().replace(/[.,]$/, '');
  return `${capitalised(text)}.`;
}

function join(locale: Locale, drafts: Draft[]): string {
  const sentences = drafts.filter((draft) => draft !== undefined);
  return (sentences.length > 0 ? sentences : [locale.t('forecastText.nothing')])
    .map(finish)
    .join(' ');
}

/** The paragraph without its regional notes, for notifications and widgets. */
export function writeOutlook(locale: Locale, facts: HalfDay): string {
  return join(locale, writeNational(locale, facts));
}

/** Sky, temperature, wind, hazards, regions. A sentence with no facts is left out. */
export function writeParagraph(locale: Locale, facts: HalfDay): string {
  return join(locale, [...writeNational(locale, facts), ...writeRegions(locale, facts)]);
}
