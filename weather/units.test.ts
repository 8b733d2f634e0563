import { distance, pressure, round, windSpeed } from './units';

test('wind converts to whole km/h, and m/s keeps one decimal', () => {
  expect([0.1, 1.25, 5, 12.5, 20.8].map((ms) => windSpeed(ms, 'kmh').amount)).toEqual([
    0, 5, 18, 45, 75,
  ]);
  expect([0.6, 1.25, 5].map((ms) => windSpeed(ms, 'ms').amount)).toEqual([0.6, 1.3, 5]);
});

test('pressure is converted first and rounded once', () => {
  const mmHg = [980, 1000, 1013, 1013.9, 1014, 1040].map((hpa) => pressure(hpa, 'mmhg').amount);
  expect(mmHg).toEqual([735, 750, 760, 760, 761, 780]);
});

test('halves round away from zero, and zero has no sign', () => {
  expect([-2.5, 2.5, -0.4].map((value) => round(value))).toEqual([-3, 3, 0]);
  expect([-0.04, -0.25].map((value) => round(value, 1))).toEqual([0, -0.3]);
});

test.each([
  [0, 0, 'm'],
  [0.4, 400, 'm'],
  [0.9999, 1, 'km'],
  [2.46, 2.5, 'km'],
  [12.4, 12, 'km'],
])('%d km is %d %s', (km, amount, unit) => {
  expect(distance(km)).toEqual({ amount, unit });
});
