import type { Translation } from '../catalogue';
import type { comparisons as english } from '../en/comparisons';

export const comparisons: Translation<typeof english> = {
  yesterday: {
    warmer: '{{degrees}}° soojem kui eile samal ajal',
    colder: '{{degrees}}° külmem kui eile samal ajal',
    same: 'Umbes sama kui eile samal ajal',
  },
  yearAgo: {
    warmer: '{{degrees}}° soojem kui aasta tagasi',
    colder: '{{degrees}}° külmem kui aasta tagasi',
    same: 'Umbes sama kui aasta tagasi',
  },
  norm: {
    warmer: '{{degrees}}° soojem kui aastate 1991–2020 keskmine',
    colder: '{{degrees}}° külmem kui aastate 1991–2020 keskmine',
    same: 'Umbes sama kui aastate 1991–2020 keskmine',
  },
  dayEarlier: {
    warmer: '{{degrees}}° soojem kui ööpäev varem',
    colder: '{{degrees}}° külmem kui ööpäev varem',
    same: 'Umbes sama kui ööpäev varem',
  },
  yearEarlier: {
    warmer: '{{degrees}}° soojem kui aasta varem',
    colder: '{{degrees}}° külmem kui aasta varem',
    same: 'Umbes sama kui aasta varem',
  },
};
