export const forecast = {
  title: 'Forecast',
  day: 'Daytime',
  noWind: 'Selge has no wind figures for this time.',
  expired: 'The saved forecast has run out.',
  night: {
    mon: 'Overnight into Monday',
    tue: 'Overnight into Tuesday',
    wed: 'Overnight into Wednesday',
    thu: 'Overnight into Thursday',
    fri: 'Overnight into Friday',
    sat: 'Overnight into Saturday',
    sun: 'Overnight into Sunday',
  },
  anyNight: 'Overnight',
} as const;
