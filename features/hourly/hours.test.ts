import { LANGUAGES } from '@/i18n/languages';
import { reader } from '@/test/wording';
import { nextHours } from '@/weather/hourly';
import { readSymbol } from '@/weather/hourlySymbols';
import { PHENOMENA } from '@/weather/phenomena';
import { inTallinn } from '@/weather/time';

import { speakChart, speakHour, symbolName } from './hourWords';
import { plot } from './plot';

const NOW = Date.parse('2027-01-07T22:10+02:00');

const from = (start, temperatures) =>
  temperatures.map((tempC, hour) => ({
    time: new Date(Date.parse(start) + hour * 3.6e6).toISOString(),
    tempC,
  }));
const twoDaysFrom = (start) => from(start, [...Array(54).keys()]);

describe('the hours shown', () => {
  test.each([
    ['2027-01-07T12:59Z', 0, 24],
    ['2027-01-07T13:00Z', 1, 24],
    ['2027-01-08T12:30Z', 24, 24],
    ['2027-01-09T12:00Z', 48, 6],
    ['2027-01-09T18:00Z', undefined, 0],
  ])('at %s start with number %s', (now, first, count) => {
    const shown = nextHours(twoDaysFrom('2027-01-07T12:00Z'), Date.parse(now));
    expect([shown[0]?.tempC, shown.length]).toEqual([first, count]);
  });

  test.each([
    ['2027-03-27T23:00Z', ['01:00', '02:00', '04:00', '05:00']],
    ['2027-10-30T23:00Z', ['02:00', '03:00', '03:00', '04:00']],
  ])('are still 24 across the clock change after %s', (now, clocks) => {
    const shown = nextHours(twoDaysFrom(now), Date.parse(now));
    expect(shown.slice(0, 4).map(({ time }) => inTallinn(time).clock)).toEqual(clocks);
    expect(shown.map(({ tempC }) => tempC)).toEqual([...Array(24).keys()]);
  });
});

describe('symbols', () => {
  const wet = ['rain', 'sleet', 'snow']
    .flatMap((kind) => [kind, `${kind}showers`])
    .flatMap((kind) => [kind, `${kind}andthunder`])
    .flatMap((kind) => [kind, `light${kind}`, `heavy${kind}`])
    .map((code) => code.replace(/^light(s\w+showersandthunder)/, 'lights$1'));
  const codes = ['clearsky', 'fair', 'partlycloudy', 'cloudy', 'fog', ...wet].flatMap((code) =>
    /clear|fair|partly|showers/.test(code)
      ? ['day', 'night', 'polartwilight'].map((sun) => `${code}_${sun}`)
      : code,
  );

  test('all 83 have a drawing', () => {
    expect(codes.filter((code) => PHENOMENA.includes(readSymbol(code).phenomenon))).toHaveLength(
      83,
    );
    expect(['fair_day', 'fair_night'].map((code) => readSymbol(code).night)).toEqual([false, true]);
  });

  test.each(LANGUAGES)('the 41 kinds have 41 names in %s', (language) => {
    const names = new Set(codes.map((code) => symbolName(reader(language), code)));
    expect(names.size).toBe(41);
    for (const name of names)
      expect(name).toMatch(language === 'ru' ? /^[а-я ]+$/ : /^[a-zõäö ]+$/);
  });

  test.each(['sandstorm', 'lightfog', 'constructor', '', undefined])('%j has none', (code) => {
    expect(readSymbol(code)).toBeUndefined();
  });
});

describe('a screen reader', () => {
  const point = {
    time: '2027-01-08T04:00:00Z',
    tempC: -0.4,
    windMs: 5,
    symbol: 'lightssnowshowersandthunder_night',
    precipMm: 0.4,
  };

  test.each([
    [
      'en',
      'tomorrow 06:00, light snow showers and thunder, 0°, wind 18 kilometres per hour, precipitation 0.4 millimetres',
    ],
    [
      'et',
      'homme 06:00, nõrk hooglumi ja äike, 0°, tuul 18 kilomeetrit tunnis, sademeid 0,4 millimeetrit',
    ],
    [
      'ru',
      'завтра 06:00, небольшой кратковременный снег с грозой, 0°, ветер 18 километров в час, осадки 0,4 миллиметра',
    ],
  ])('hears a whole column in %s', (language, phrase) => {
    expect(speakHour(reader(language, { windUnit: 'kmh' }), point, NOW)).toBe(phrase);
  });

  test('never hears a missing amount as dry', () => {
    const say = (values) => speakHour(reader('en'), { time: '2027-01-07T21:00Z', ...values }, NOW);
    expect([say({}), say({ precipMm: 0 })]).toEqual(['23:00', '23:00, no precipitation']);
  });

  test.each([
    [[-2, -3.4, undefined, 1], 'lowest −3° (23:00), then highest 1° (tomorrow 01:00).'],
    [[4, 2, -2.5], 'highest 4° (22:00), then lowest −3° (tomorrow 00:00).'],
    [[-0.4, 0.3, 0], 'about 0° throughout.'],
  ])('hears the chart of %j', (temperatures, sentence) => {
    expect(speakChart(reader('en'), from('2027-01-07T20:00Z', temperatures), NOW)).toBe(
      `Temperature chart: ${sentence}`,
    );
  });
});

describe('the chart', () => {
  test('has a dot in the middle of each column, and 0° to scale', () => {
    expect(plot([-6, 0, 2], 60, 80)).toMatchObject({ line: 'M30 80L90 20L150 0', zeroY: 20 });
  });

  test.each([
    [[18, 18], 'M30 40L90 40', undefined],
    [[0, 0], 'M30 40L90 40', 40],
    [[-20, -20.5], 'M30 36L90 44', undefined],
    [[2.5, 2.5], 'M30 20L90 20', 60],
  ])('keeps the flat day %j flat', (temperatures, line, zeroY) => {
    expect(plot(temperatures, 60, 80)).toMatchObject({ line, zeroY });
  });

  test('draws nothing where there is no temperature', () => {
    expect(plot([10, undefined, 20, 10], 60, 80).line).toBe('M30 80M150 0L210 80');
    expect(plot([undefined], 60, 80)).toEqual({ dots: [], line: '' });
  });
});
