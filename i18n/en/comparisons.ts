export const comparisons = {
  yesterday: {
    warmer: '{{degrees}}° warmer than yesterday at this time',
    colder: '{{degrees}}° colder than yesterday at this time',
    same: 'About the same as yesterday at this time',
  },
  yearAgo: {
    warmer: '{{degrees}}° warmer than a year ago',
    colder: '{{degrees}}° colder than a year ago',
    same: 'About the same as a year ago',
  },
  norm: {
    warmer: '{{degrees}}° warmer than the 1991–2020 average',
    colder: '{{degrees}}° colder than the 1991–2020 average',
    same: 'About the same as the 1991–2020 average',
  },
  dayEarlier: {
    warmer: '{{degrees}}° warmer than at that time the day before',
    colder: '{{degrees}}° colder than at that time the day before',
    same: 'About the same as at that time the day before',
  },
  yearEarlier: {
    warmer: '{{degrees}}° warmer than a year before',
    colder: '{{degrees}}° colder than a year before',
    same: 'About the same as a year before',
  },
} as const;
