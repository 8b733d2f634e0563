import { AIR_CLASSES, airReading, currentClass, isCounted, POLLUTANTS } from './air';

const at = (clock) => `2027-01-07T${clock}:00.000Z`;
const reading = (...rows) =>
  airReading(
    '8',
    rows.map(([pollutant, value, clock = '12:00']) => ({
      pollutant,
      value,
      measuredAt: at(clock),
    })),
  );

test.each([
  ['pm25', [10, 15, 25, 50]],
  ['pm10', [25, 50, 75, 100]],
  ['no2', [50, 75, 150, 200]],
  ['o3', [50, 75, 120, 180]],
])('%s enters a class on its bound', (pollutant, bounds) => {
  const classOf = (value) => reading([pollutant, value]).indexClass;
  expect(bounds.map(classOf)).toEqual(AIR_CLASSES.slice(1));
  expect(bounds.map((bound) => classOf(bound - 0.1))).toEqual(AIR_CLASSES.slice(0, -1));
});

test.each([
  ['09:00', 'very_poor', ['pm25', 'no2']],
  ['08:00', 'very_good', ['no2']],
])('beside clean air at 12:00, smoke at %s makes it %s', (clock, indexClass, counted) => {
  const air = reading(['pm25', 80, clock], ['no2', 5]);
  expect(air).toMatchObject({ indexClass, measuredAt: at('12:00'), times: { pm25: at(clock) } });
  expect(POLLUTANTS.filter((pollutant) => isCounted(air, pollutant))).toEqual(counted);
});

test('a reading loses its class after three hours', () => {
  const air = reading(['pm25', 3]);
  expect(currentClass(air, Date.parse(at('15:00')))).toBe('very_good');
  expect(currentClass(air, Date.parse(at('15:01')))).toBeUndefined();
});
