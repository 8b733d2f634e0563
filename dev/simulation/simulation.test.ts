import { simulate } from './simulate';

// Each stretch has a change of the clocks and an end of the frost season.
test.each(['2027-03-26', '2027-10-20'])(
  'two weeks from %s have no duplicate, false or missed alert',
  async (date) => {
    const { faults, counts } = await simulate(date, date, 14);
    expect(faults).toEqual({ duplicate: [], false: [], missed: [] });
    expect(Object.keys(counts)).toEqual(
      expect.arrayContaining([
        ...['warning', 'morning', 'frost', 'road', 'air'].map((kind) => `${kind} alerts`),
        'morning alerts, booked',
        'killed runs',
        'overlapping runs',
      ]),
    );
  },
);
