import { alongArc, compassPoint } from './wind';

test('degrees fall into eight sectors', () => {
  expect([0, 22, 23, 90, 337, 338, 360].map(compassPoint).join(' ')).toBe('N N NE E NW N N');
});

test.each([
  ['W SW W', 'SW W'],
  ['NE NW N', 'NW N NE'],
  ['N W', 'W N'],
  ['S', 'S'],
])('%s lie along the arc %s', (points, arc) => {
  expect(alongArc(points.split(' ')).join(' ')).toBe(arc);
});
