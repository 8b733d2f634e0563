import type { Translation } from '../catalogue';
import type { comparisons as english } from '../en/comparisons';

export const comparisons: Translation<typeof english> = {
  yesterday: {
    warmer: 'На {{degrees}}° теплее, чем вчера в это время',
    colder: 'На {{degrees}}° холоднее, чем вчера в это время',
    same: 'Примерно так же, как вчера в это время',
  },
  yearAgo: {
    warmer: 'На {{degrees}}° теплее, чем год назад',
    colder: 'На {{degrees}}° холоднее, чем год назад',
    same: 'Примерно так же, как год назад',
  },
  norm: {
    warmer: 'На {{degrees}}° теплее нормы 1991–2020\u00a0гг.',
    colder: 'На {{degrees}}° холоднее нормы 1991–2020\u00a0гг.',
    same: 'Около нормы 1991–2020\u00a0гг.',
  },
  dayEarlier: {
    warmer: 'На {{degrees}}° теплее, чем накануне в то же время',
    colder: 'На {{degrees}}° холоднее, чем накануне в то же время',
    same: 'Примерно так же, как накануне в то же время',
  },
  yearEarlier: {
    warmer: 'На {{degrees}}° теплее, чем годом ранее',
    colder: 'На {{degrees}}° холоднее, чем годом ранее',
    same: 'Примерно так же, как годом ранее',
  },
};
