import { feelsLike } from './feelsLike';

const kmh = (speed) => speed / 3.6;

test.each([
  [10, 5, 7.58],
  [10.1, 5, 10.1],
  [0, 1.3, 0],
  [0, 1.4, -1.61],
  [-10, 5, -17.45],
  [5, kmh(10), 2.66],
  [5, kmh(35), -0.35],
  [0, kmh(20), -5.24],
  [-10, kmh(20), -17.86],
  [-20, kmh(30), -32.57],
  [-30, kmh(50), -49.03],
])('%d° in %d m/s feels like %d°', (tempC, windMs, expected) => {
  expect(feelsLike({ tempC, windMs })).toBeCloseTo(expected, 1);
});

test.each([
  [26.9, 80, 26.9],
  [27, 80, 29.74],
  [27, 39, 27],
  [27, 40, 26.86],
  [30, 50, 31.05],
  [30, 70, 35.04],
  [32.22, 60, 37.6],
])('%d° at humidity %d feels like %d°', (tempC, humidityPct, expected) => {
  expect(feelsLike({ tempC, humidityPct })).toBeCloseTo(expected, 1);
});

test('it is unknown only when the formula lacks its input', () => {
  expect(feelsLike({ tempC: -10, humidityPct: 80 })).toBeUndefined();
  expect(feelsLike({ tempC: 30, windMs: 3 })).toBeUndefined();
  expect(feelsLike({ windMs: 3, humidityPct: 80 })).toBeUndefined();
  expect(feelsLike({ tempC: 18 })).toBe(18);
});
