import { parseArgs } from 'node:util';

import { exportApp, main } from '../scripts/tools';
import { addressOf, startServer } from './server';

main(async () => {
  const { live, port } = parseArgs({
    options: {
      live: { type: 'boolean' },
      port: { type: 'string', default: process.env.PORT ?? '8080' },
    },
  }).values;
  if (!/^\d+$/.test(port) || Number(port) > 65535)
    throw new Error(`The port must be a number up to 65535, not "${port}".`);
  const mode = live ? 'live' : 'sample';
  const folder = `build/${mode}`;

  console.log('Building Selge for the browser. The first build takes about a minute.');
  exportApp(['--platform', 'web', '--output-dir', folder], mode);
  const server = await startServer({ folder, port: Number(port), live }).catch((error: Error) => {
    throw new Error(`${error.message}. Choose another port with: npm run demo -- --port NUMBER`);
  });

  const address = addressOf(server);
  console.log(`Selge is running on ${mode} data: ${address}`);
  if (!live) console.log(`Change the weather or break a feed: ${address}/scenario`);
});
