import { type Details, isWet, type Wind } from '@/weather/forecastFacts';

import type { ReadOptions } from '../../source';
import { joinRemarks } from './mentions';
import { type Context, readSentence, splitSentences } from './sentence';
import { agreeingWith } from './temperature';
import { joinWind } from './wind';

/** Four times the longest text seen. The grammar looks back and ahead, so its input is bounded. */
const MAX_CHARACTERS = 2400;

/** The facts in the forecaster's English text for one night or day. What is uncertain is left out. */
export function readProse(
  prose: string,
  context: Context,
  { onUnknown }: Pick<ReadOptions, 'onUnknown'>,
): { wind?: Wind; details?: Details } {
  const text = prose.replace(/\s+/g, ' ').trim();
  if (text.length > MAX_CHARACTERS) onUnknown?.('sentence', `${text.slice(0, 80)}…`);
  if (text.length > MAX_CHARACTERS || text === '') return {};

  const readings = splitSentences(text).map((sentence) => {
    const reading = readSentence(sentence, context);
    if (!reading.understood) onUnknown?.('sentence', sentence.text);
    return reading;
  });

  const remarks = readings.flatMap((reading) => reading.remarks);
  const temperatures = readings.flatMap((reading) => reading.temperatures);
  const maybeWet =
    remarks.some(({ kind }) => isWet(kind)) || readings.some(({ understood }) => !understood);

  return {
    // The figure that could not be read may be the highest, so the wind is read whole or not at all.
    wind: readings.every(({ stages }) => stages)
      ? joinWind(
          readings.flatMap(({ stages = [] }) => stages),
          readings.map(({ windClauses }) => windClauses),
        )
      : undefined,
    details: {
      mentions: joinRemarks(remarks),
      dry: maybeWet ? undefined : readings.find(({ dry }) => dry)?.dry,
      temperatures: agreeingWith(context, temperatures),
    },
  };
}
