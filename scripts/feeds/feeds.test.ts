import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { forecastXml } from '@/dev/standIn/forecast';
import { observationsXml } from '@/dev/standIn/observations';
import { feeds } from '@/test/feedsCommand';

import { checkLiveFeeds } from './live';

const folder = mkdtempSync(join(tmpdir(), 'selge-'));
const now = Date.parse('2027-01-07T14:32+02:00');

function saved(name, text) {
  writeFileSync(join(folder, name), text);
  return join(folder, name);
}

afterAll(() => rmSync(folder, { recursive: true }));

test('a saved reply is printed as JSON', () => {
  const { stdout } = feeds('observations', saved('o.xml', observationsXml(now, { windMs: 5 })));
  expect(JSON.parse(stdout)).toContainEqual(
    expect.objectContaining({
      stationId: 'voru',
      windMs: 5,
      measuredAt: '2027-01-07T12:20:00.000Z',
    }),
  );
});

test('--text prints one paragraph a line', () => {
  const { stdout } = feeds(
    'forecast',
    saved('f.xml', forecastXml(now, { phenomenon: 'Clear' })),
    '--text',
    'RU',
    '--wind',
    'kmh',
  );
  const lines = stdout.trimEnd().split('\n');
  expect(lines).toHaveLength(8);
  expect(lines[0]).toMatch(/^2027-01-08 night: Ясно\. .*Температура .*км\/ч/);
});

test('a sentence that could not be read is reported once, apart from the JSON', () => {
  const reply = forecastXml(now, { forecastText: 'Frogs will croak. West wind 3-8 m/s.' });
  const { status, stdout, stderr } = feeds('forecast', saved('odd.xml', reply));
  expect([status, stderr]).toEqual([0, 'unknown sentence: "Frogs will croak."\n']);
  expect(JSON.parse(stdout)[3]).toMatchObject({ windMinMs: 3, windMaxMs: 8 });
});

test.each([
  ['not the <forecasts> feed', ['forecast', saved('page.html', '<html></html>')]],
  ['larger than 3 MB', ['forecast', saved('big.xml', ' '.repeat(3_000_001))]],
  ['no such file', ['forecast', join(folder, 'absent.xml')]],
  ['SOURCE must be one of', ['tides', 'file']],
  ['--text must be one of', ['forecast', 'file', '--text', 'fi']],
  ['Usage', ['forecast']],
])('one line and exit 1: %s', (cause, args) => {
  const { status, stdout, stderr } = feeds(...args);
  expect([status, stdout]).toEqual([1, '']);
  expect(stderr.trimEnd().split('\n')).toEqual([expect.stringContaining(cause)]);
});

test('the live check gives count, age and unknown words, whatever another feed does', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(now);
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(async (url) =>
      url.includes('observations')
        ? new Response(observationsXml(now, { phenomenon: 'Sandstorm' }))
        : new Response('', { status: 429 }),
    );
  expect((await checkLiveFeeds()).slice(0, 2)).toEqual([
    {
      ok: true,
      text: 'observations: 107 stations, measured about 12 min ago\n  unknown phenomenon: "Sandstorm"',
    },
    { ok: false, text: 'forecast: the provider answered HTTP 429' },
  ]);
});
