// `npm run simulate`: a year of background runs. Exits with 1 if an invariant breaks.
import { parseArgs } from 'node:util';

import { main } from '../../scripts/tools';
import { report } from '../bench/figures';
import { simulate } from './simulate';

const LIMIT_BYTES = { logs: 200_000, all: 2_000_000 };

main(async () => {
  const { seed } = parseArgs({ options: { seed: { type: 'string', default: '1' } } }).values;
  const { faults, counts, peakBytes } = await simulate(seed, '2027-01-01', 365);

  console.log(`The year 2027, seed ${seed}`);
  for (const event of Object.keys(counts).sort()) report(event, String(counts[event]), '');
  for (const [fault, cases] of Object.entries(faults)) {
    report(`${fault} alerts`, String(cases.length), cases.slice(0, 3).join('; '));
    if (cases.length > 0) process.exitCode = 1;
  }
  for (const part of ['logs', 'all'] as const) {
    const [peak, limit] = [peakBytes[part], LIMIT_BYTES[part]];
    report(`storage, ${part}`, `${Math.ceil(peak / 1000)} kB`, `the limit is ${limit / 1000} kB`);
    if (peak > limit) process.exitCode = 1;
  }
});
