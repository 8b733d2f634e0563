import { writeOutlook } from '@/i18n/forecastWriter';
import { LANGUAGES } from '@/i18n/languages';
import { hasCaptures, readCapture } from '@/test/captures';
import { reader } from '@/test/wording';
import { halfDay, PERIODS } from '@/weather/forecast';
import { isSeaside } from '@/weather/forecastFacts';

import { parseForecast } from '../forecast';

const EDITIONS = ['2020-01-13', '2021-01-18', '2022-09-03', '2024-10-31', '2026-10-03'];

const halfDays = () =>
  EDITIONS.flatMap((name) =>
    parseForecast(readCapture(`forecast/${name}-eng.xml`), { now: 0 }),
  ).flatMap((day) =>
    PERIODS.map((period) => ({ name: `${day.date} ${period}`, ...halfDay(day, period) })),
  );

function windTable() {
  const [header, ...rows] = readCapture('../tables/wind-phrases.tsv')
    .split('\n')
    .filter(Boolean)
    .map((line) => line.split('\t'));
  return rows.map((row) => Object.fromEntries(header.map((name, at) => [name, row[at]])));
}

/** The wind in the table's columns. */
function columnsOf(wind) {
  const coast = wind.local.filter(isSeaside).at(-1);
  const heading = (zone) => [zone?.directions, zone?.turning].filter(Boolean).join('>');
  const values = {
    direction: heading(wind),
    min: wind.minMs,
    max: wind.maxMs,
    gust: wind.gustMs ?? wind.local.find((zone) => !isSeaside(zone))?.gustMs,
    coast_direction: heading(coast),
    coast_min: coast?.minMs,
    coast_max: coast?.maxMs,
    coast_gust: coast?.gustMs,
    coast_area: coast?.areas.join('+').replace('Coast', ' coast'),
  };
  return Object.fromEntries(Object.entries(values).map(([key, value]) => [key, `${value ?? ''}`]));
}

(hasCaptures ? describe : describe.skip)('real prose', () => {
  test('all 40 half-days have the wind of the table, as facts and in each language', () => {
    const [halves, rows] = [halfDays(), windTable()];
    expect(rows).toHaveLength(40);
    for (const row of rows) {
      const half = halves.find(({ name }) => name === `${row.date} ${row.period}`);
      const columns = columnsOf(half.wind);
      expect(row).toMatchObject(columns);

      const figures = Object.values(columns).filter((value) => /^\d+$/.test(value));
      for (const language of LANGUAGES) {
        const text = writeOutlook(reader(language), { wind: half.wind, regions: [] });
        expect(text).toMatch(/wind|tuul|ветер/i);
        expect(text.match(/\d+/g) ?? []).toEqual(expect.arrayContaining(figures));
      }
    }
  });

  test.each([
    [
      'groundFrost',
      [
        '2022-09-03 night -3',
        '2022-09-04 night 0',
        '2022-09-05 night 0',
        '2022-09-06 night 0',
        '2026-10-03 night 0',
      ],
    ],
    ['slippery', ['2020-01-13 night', '2024-11-02 night', '2024-11-02 day', '2024-11-03 night']],
    ['glaze', ['2021-01-21 night', '2021-01-21 day']],
    ['drifting', ['2021-01-20 day', '2021-01-21 night']],
    ['fog', ['2022-09-06 night', '2026-10-03 night', '2026-10-03 day', '2026-10-04 night']],
    ['thunder', []],
  ])('every case of %s, and no other', (hazard, cases) => {
    const found = halfDays().flatMap(({ name, details }) =>
      details.mentions
        .filter(({ kind }) => kind === hazard)
        .map(({ minC = '' }) => `${name} ${minC}`.trim()),
    );
    expect(found).toEqual(cases);
  });

  test.each([
    ['2026-10-03 night', 2, 7, 13],
    ['2024-11-02 night', -2, 2, 6],
  ])('%s has inland and coast', (when, minC, maxC, coast) => {
    expect(halfDays().find(({ name }) => name === when).details.temperatures).toEqual([
      { areas: [], minC, maxC },
      { areas: ['coast'], maxC: coast },
    ]);
  });
});
