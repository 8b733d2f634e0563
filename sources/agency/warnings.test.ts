import * as fc from 'fast-check';

import { hasCaptures, readCapture } from '@/test/captures';
import { AREAS, isInForce } from '@/weather/warning';

import { parseWarnings, WARNINGS_URL, warningSources } from './warnings';

const now = Date.parse('2027-01-07T14:32+02:00');
const ROW = {
  id: 7,
  status: 'PUBLIC',
  region_ids: '37',
  warning_level: '2',
  warning_type_eng: 'Fog',
  warning_type_est: 'Udu',
  onset: '2027-01-07T09:00:00.000+02:00',
  expires: '2027-01-07T21:00:00.000+02:00',
  alert_text_est: 'Tihe  udu. ',
  alert_text_eng: 'Dense\r\nfog.',
  pre_alert: 'false',
};
const day = (...changes) => ({ DATA: { 7: { ROWS: changes.map((one) => ({ ...ROW, ...one })) } } });
const page = (data) =>
  `<html><script>_var["warningsData"] = ${JSON.stringify(data)};\n_var["x"] = {};</script></html>`;
const pageOf = (...changes) => page({ '2027-01-07': day(...changes) });
const parse = (reply, onUnknown) => parseWarnings(reply, { now, onUnknown });

test("a row becomes a record in the model's names", () => {
  expect(parse(pageOf({}))).toEqual([
    {
      id: '7',
      area: 'harju',
      isSea: false,
      type: 'Fog',
      level: 2,
      validFrom: '2027-01-07T07:00:00.000Z',
      validTo: '2027-01-07T19:00:00.000Z',
      textEt: 'Tihe udu.',
      textEn: 'Dense fog.',
      advance: false,
      firstSeenAt: '2027-01-07T12:32:00.000Z',
      notified: false,
    },
  ]);
});

test.each([
  ['the bare value with a byte-order mark', `\ufeff${JSON.stringify({ '2027-01-07': day({}) })}`],
  ['no spaces', pageOf({}).replace(' = ', '=')],
  ['single quotes and CRLF', pageOf({}).replace('"warningsData"] = ', "'warningsData' ]\r\n=\r\n")],
  ['an earlier mention', `<script>if (_var["warningsData"] == null) {}</script>${pageOf({})}`],
  ['other types', pageOf({ id: '7', region_ids: 37, warning_level: 2, pre_alert: false })],
  ['other case and spacing', pageOf({ status: ' Public', region_ids: ' 0037, ' })],
  ['only the Estonian type', pageOf({ warning_type_eng: null, warning_type_est: 'UDU' })],
  ['another offset', pageOf({ onset: '2027-01-07T07:00:00Z' })],
  ['no advance flag', pageOf({ pre_alert: undefined })],
  ['a repeat under the next date', page({ '2027-01-07': day({}), '2027-01-08': day({}) })],
  ['a damaged day beside it', page({ '2027-01-07': day({}), '2027-01-08': 'error' })],
  ['a field beside the dates', page({ '2027-01-07': day({}), updated: 5 })],
])('%s gives the same result', (_, reply) => {
  expect(parse(reply)).toEqual(parse(pageOf({})));
});

test('no text can end the data early', () => {
  const unit = fc.constantFrom('{', '}', '"', '\\', ';', '</script>', 'õ');
  fc.assert(
    fc.property(fc.string({ unit, minLength: 1 }), (text) => {
      expect(parse(pageOf({ alert_text_eng: text }))[0].textEn).toBe(text);
    }),
  );
});

test('each area gets a record, and an unknown one costs only itself', () => {
  const onUnknown = jest.fn();
  expect(parse(pageOf({ region_ids: '68,12345,99993' }), onUnknown)).toMatchObject([
    { area: 'parnu', isSea: false },
    { area: 'peipsi', isSea: true },
  ]);
  expect(onUnknown.mock.calls).toEqual([['area', '12345']]);
});

test("an unknown type keeps the provider's words", () => {
  const onUnknown = jest.fn();
  const reply = pageOf({ warning_type_eng: 'Hail', warning_type_est: 'Rahe' });
  expect(parse(reply, onUnknown)).toMatchObject([{ type: 'Hail', typeEt: 'Rahe' }]);
  expect(onUnknown.mock.calls).toEqual([['warning type', 'Hail']]);
});

test.each(['', ' ', null, undefined])('the text %j is missing', (text) => {
  expect(parse(pageOf({ alert_text_eng: text }))[0].textEn).toBeUndefined();
});

test('repeats that disagree keep the higher level', () => {
  expect(parse(pageOf({}, { warning_level: '3' }, {}))).toMatchObject([{ level: 3 }]);
});

test.each([
  [[]],
  [{ DATA: [] }],
  [{ DATA: {} }],
  [day({ status: 'DRAFT' }, { warning_level: '0' })],
])('empty day %# has no warnings', (empty) => {
  expect(parse(page({ '2027-01-07': empty }))).toEqual([]);
});

describe.each([
  { id: null },
  { status: undefined },
  { region_ids: '1' },
  { warning_level: '4' },
  { warning_level: '' },
  { onset: '2027-01-07T09:00:00' },
  { expires: 'soon' },
  { expires: ROW.onset },
])('a row with %o', (damage) => {
  test('costs only itself', () => {
    expect(parse(pageOf(damage, { id: 8 }))).toMatchObject([{ id: '8' }]);
  });

  test('is no all-clear when it is the only one', () => {
    expect(() => parse(pageOf(damage))).toThrow('none of the warnings in the reply can be read');
  });
});

test.each([
  ['nothing wrong', day({}), []],
  ['a draft for an unknown area', day({ status: 'DRAFT', region_ids: '1' }), []],
  ['an unknown level', day({ region_ids: '68,99993', warning_level: '4' }), ['parnu', 'peipsi']],
  ['an end at its start', day({ region_ids: '68', expires: ROW.onset }), ['parnu']],
  ['an unknown area', day({ region_ids: '68,784' }), AREAS],
  ['no area', day({ region_ids: ' , ' }), AREAS],
  ['its areas in another shape', day({ region_ids: [68] }), AREAS],
  ['a warning in another shape', { DATA: { 8: {} } }, AREAS],
  ['another shape', 'error', AREAS],
])('a day with %s takes the all-clear from the areas that it may cover', (_, next, areas) => {
  const unread = [];
  const options = { now, onUnread: (more) => unread.push(...more) };
  const records = parseWarnings(page({ '2027-01-07': day({}), '2027-01-08': next }), options);
  expect(records[0]).toMatchObject({ id: '7', area: 'harju' });
  expect(unread).toEqual(areas);
});

test('a warning under a damaged date is kept', () => {
  expect(parse(page({ '2027-01-7': day({}), '2027-01-08': [] }))).toEqual(parse(pageOf({})));
});

test.each([
  [' ', 'the reply is empty'],
  ['<html><h1>Just a moment…</h1></html>', 'the reply holds no warningsData'],
  [page(null), 'the reply holds no warningsData'],
  [page([]), 'the reply holds no warningsData'],
  [page({}), 'the reply covers no date'],
  ['{"error":"busy"}', 'the reply covers no date'],
  ['{"2027-01-07":', 'the reply is not whole JSON'],
  ['{"2027-01-07":null}', 'none of the warnings in the reply can be read'],
  ['{"2027-01-07":{"ITEMS":[]}}', 'none of the warnings in the reply can be read'],
  ['{"2027-01-07":{"DATA":{"7":{}}}}', 'none of the warnings in the reply can be read'],
  [pageOf({}).slice(0, 90), 'the reply is cut short: warningsData does not end'],
])('%j is an error', (reply, message) => {
  expect(() => parse(reply)).toThrow(expect.objectContaining({ kind: 'malformed', message }));
});

test.each([' ', '"warningsData"] ', '{', '"\\'])('3 MB of %j is refused quickly', (filler) => {
  const started = performance.now();
  expect(() => parse(`_var["warningsData"] =${filler.repeat(3e6 / filler.length)}.`)).toThrow(
    /warningsData/,
  );
  expect(performance.now() - started).toBeLessThan(4000);
});

describe('a live reply', () => {
  const fetchDated = (date) => {
    jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(page({ [date]: [] })));
    return warningSources.warnings.fetch({ now: Date.parse('2027-01-07T00:10+02:00') });
  };
  afterEach(() => jest.restoreAllMocks());

  test('is asked for as HTML', async () => {
    expect(await fetchDated('2027-01-07')).toEqual([]);
    expect(fetch.mock.calls).toMatchObject([[WARNINGS_URL, { headers: { Accept: 'text/html' } }]]);
  });

  test('must reach the Tallinn date', async () => {
    await expect(fetchDated('2027-01-06')).rejects.toThrow('every date in the reply has passed');
  });
});

(hasCaptures ? describe : describe.skip)('the real reply of 4 October 2026', () => {
  const onUnknown = jest.fn();
  const where = (holds) =>
    parse(readCapture('warnings/2026-10-04-warningsData.json'), onUnknown).filter(holds);
  const countIds = (records) => new Set(records.map(({ id }) => id)).size;
  const inForce = (time) => where((one) => isInForce(one, Date.parse(`2026-10-${time}+03:00`)));

  test('has 44 records of level 1 wind', () => {
    expect(where(Boolean)).toMatchObject(Array(44).fill({ type: 'Wind', level: 1 }));
    expect(countIds(where(Boolean))).toBe(15);
    expect(where(({ isSea }) => isSea)).toHaveLength(29);
    expect(onUnknown).not.toHaveBeenCalled();
  });

  test('has ten issued records, all on water', () => {
    const issued = where(({ advance }) => !advance);
    expect(issued).toMatchObject(Array(10).fill({ isSea: true }));
    expect(countIds(issued)).toBe(6);
  });

  test('has one advance notice each for Harju and Tartu', () => {
    expect(where(({ area }) => area === 'harju')).toMatchObject([
      {
        id: '5111',
        advance: true,
        validFrom: '2026-10-05T18:00:00.000Z',
        validTo: '2026-10-06T16:00:00.000Z',
        textEn: 'Southwest, west in gusts 16, on coast to 20 m/s.',
      },
    ]);
    expect(where(({ area }) => area === 'tartu')).toMatchObject([
      {
        id: '5129',
        advance: true,
        validFrom: '2026-10-06T00:00:00.000Z',
        validTo: '2026-10-06T16:00:00.000Z',
      },
    ]);
  });

  test('has each record in force in its own window', () => {
    expect(inForce('04T15:30')).toMatchObject([{ id: '5145', area: 'peipsi' }]);
    expect(['06T09:00', '06T12:00', '07T15:00'].map((time) => inForce(time).length)).toEqual([
      20, 21, 0,
    ]);
  });
});
