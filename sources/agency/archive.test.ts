import { hasCaptures, readCapture } from '@/test/captures';
import { BASES, compare } from '@/weather/comparisons';

import { archiveSources, parseArchive } from './archive';
import { parseObservations } from './observations';

const options = { now: Date.parse('2026-05-29T12:46Z') };
const row = (fields) => ({
  jaam_kood: 'AJV-MA01',
  aasta: 2026,
  kuu: 5,
  paev: 28,
  tund: 12,
  vaartus: 0,
  ...fields,
});
const read = (...rows) => parseArchive(JSON.stringify(rows), options);

afterEach(() => jest.restoreAllMocks());

test('a row is a temperature at a UTC hour, and zero is a value', () => {
  expect(read(row())).toEqual([
    {
      stationId: 'vaike-maarja',
      measuredAt: '2026-05-28T12:00:00.000Z',
      tempC: 0,
      fetchedAt: '2026-05-29T12:46:00.000Z',
    },
  ]);
  expect(read()).toEqual([]);
});

test('case, spacing, quoted numbers and a byte-order mark change nothing', () => {
  const untidy = row({ jaam_kood: ' ajv-ma01 ', kuu: '05', vaartus: '-1,5' });
  expect(parseArchive(`\ufeff${JSON.stringify([untidy])}\r\n`, options)).toEqual(
    read(row({ vaartus: -1.5 })),
  );
});

test('the last row for an hour wins, even when it is null', () => {
  expect(read(row({ vaartus: 3 }), row({ vaartus: 4 }))).toMatchObject([{ tempC: 4 }]);
  expect(read(row({ vaartus: 3 }), row({ vaartus: null }))).toEqual([]);
});

test.each([
  null,
  row({ tund: 24 }),
  row({ tund: 1.5 }),
  row({ kuu: 2, paev: 30 }),
  row({ aasta: undefined }),
  row({ tund: 1, vaartus: -999 }),
  row({ tund: 1, vaartus: '' }),
  row({ jaam_kood: 'AJMARS01' }),
])('the bad row %j drops only itself', (bad) => {
  expect(read(bad, row())).toEqual(read(row()));
});

test.each(['', '<html></html>', '[{"jaam', '{"code":"PGRST106"}', '[{"id":1}]'])(
  '%j is refused',
  (reply) => {
    expect(() => parseArchive(reply, options)).toThrow(
      expect.objectContaining({ kind: 'malformed' }),
    );
  },
);

test('one request names every archive station, and none goes out without one', async () => {
  const fetch = jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response('[]'));
  const ask = (...ids) => archiveSources.archive.fetch(options, ids, '2026-05-29T12:30Z');
  await ask('haapsalu', 'tartu');
  await ask('tartu-toravere', 'haapsalu', 'narva', 'tallinn-harku');
  expect(fetch.mock.calls.map(([url]) => url)).toEqual([
    'https://keskkonnaandmed.envir.ee/f_kliima_tund?element_kood=eq.TA' +
      '&jaam_kood=in.(AJHARK01,AJNARV01,AJTART01)&aasta=in.(2025,2026)&kuu=in.(5)&paev=in.(28,29)' +
      '&select=jaam_kood,aasta,kuu,paev,tund,vaartus' +
      '&order=jaam_kood,aasta,kuu,paev,tund,avaandmed_ts&limit=5000',
  ]);
  expect(fetch.mock.lastCall[1].headers).toEqual({
    Accept: 'application/json',
    'User-Agent': expect.stringMatching(/^Selge\//),
  });
});

(hasCaptures ? test : test.skip).each([
  ['tallinn-harku', ['same 0', 'colder 3.4', 'same 0.9']],
  ['tartu-toravere', ['same 0.3', 'colder 3.1', 'colder 3.2']],
  ['narva', ['same 0.8', 'colder 11.2', undefined]],
])('the saved replies of 29 May 2026 compare rightly at %s', (id, lines) => {
  const here = ({ stationId }) => stationId === id;
  const rows = parseArchive(readCapture('archive/2026-05-29-rebuilt.json'), options).filter(here);
  const now = parseObservations(readCapture('observations/2026-05-29.xml'), options).find(here);
  const archived = Object.fromEntries(rows.map((one) => [Date.parse(one.measuredAt), one.tempC]));
  const differences = BASES.map((basis) => compare(now, basis, { archived, stored: [] }));
  expect(rows).toHaveLength(72);
  expect(differences.map((one) => one && `${one.verdict} ${one.degrees}`)).toEqual(lines);
});
