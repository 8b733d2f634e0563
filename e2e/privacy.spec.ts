import { readFileSync } from 'node:fs';

import { feedAt } from '@/dev/standIn';
import { STAND_INS } from '@/dev/standIn/feeds';

import { expect, test } from './app';

/** No station shares either figure to two decimals, whether it is cut or rounded. */
const POSITION = { latitude: 58.4437, longitude: 26.8419 };
const TRACE = /(?<![\d:])(58\W44|26\W84)/g;

/** The hosts that the privacy page names. */
const HOSTS = readFileSync('docs/privacy.md', 'utf8').match(/(?<=^\| `)[^`]+/gm);

function countFixes() {
  window.fixes = [];
  for (const method of ['getCurrentPosition', 'watchPosition']) {
    const original = navigator.geolocation[method].bind(navigator.geolocation);
    navigator.geolocation[method] = (...args) => {
      window.fixes.push(method);
      return original(...args);
    };
  }
}

/** Also those that a later one replaces. */
function keepWrites() {
  const { setItem } = Storage.prototype;
  window.writes = [];
  Storage.prototype.setItem = function (key, value) {
    window.writes.push(`${key} ${value}`);
    setItem.call(this, key, value);
  };
}

test.use({ geolocation: POSITION, permissions: ['geolocation'] });

test('a whole visit asks only the providers, and leaves no trace of the position', async ({
  app,
  context,
  page,
}) => {
  const requests = [];
  const addresses = [];
  context.on('request', (request) => requests.push(request));
  page.on('framenavigated', (frame) => addresses.push(frame.url()));
  page.on('websocket', (socket) => addresses.push(socket.url()));
  await page.addInitScript(countFixes);
  await page.addInitScript(keepWrites);

  await app.open('/', { stations: null });
  await app.press('Continue');
  await expect(app.role('button', 'Find the nearest')).toBeVisible();
  expect(await page.evaluate('fixes')).toEqual([]);
  await app.press('Find the nearest', 'Continue', 'Continue', 'Continue');
  await expect(app.role('heading', 'Tartu-Tõravere')).toBeVisible();
  await expect(app.text(/a year ago$/)).toBeVisible();

  await app.role('tab', 'Forecast').click();
  await expect(app.role('img', /^Temperature chart: /)).toBeVisible();
  await app.press("Agency's own wording");
  await app.role('tab', 'Map').click();
  await expect(page.getByTestId(/^label-/).first()).toContainText('°');
  await app.role('tab', 'Warnings').click();
  await expect(app.text('No active warnings for your counties.')).toBeVisible();

  await app.role('tab', 'Road').click();
  await app.press(/^Road camera:/, 'Zoom in', 'Back', /^Road station:/, 'Find the nearest');
  await app.role('tab', 'Air').click();
  await app.press(/^Air station:/);
  await app.role('radio', /^Rahu/).click();
  await expect(app.role('group', /^Air quality:.*step/)).toBeVisible();

  await app.press('Settings', /^Work log/);
  await expect(app.role('listitem').first()).toBeVisible();
  const runs = await app.role('listitem').count();
  await app.press('Run now');
  await expect(app.role('listitem')).toHaveCount(runs + 1);

  const outside = requests.filter((request) => !request.url().startsWith(`${app.address}/`));
  const seen = (part) => new Set(outside.map((request) => part(request.url())));
  expect(seen((url) => new URL(url).origin)).toEqual(
    new Set(HOSTS.map((host) => `https://${host}`)),
  );
  expect(seen(feedAt)).toEqual(new Set(Object.keys(STAND_INS)));
  expect(new Set(requests.map((request) => request.method()))).toEqual(new Set(['GET']));
  expect(addresses.filter((url) => !url.startsWith(app.address))).toEqual([]);
  expect(await context.cookies()).toEqual([]);
  expect(await page.evaluate('indexedDB.databases()')).toEqual([]);
  // One for each tap.
  expect(await page.evaluate('fixes')).toEqual(['getCurrentPosition', 'getCurrentPosition']);

  const traces = [
    ...(await page.evaluate('writes')),
    ...app.logs,
    ...addresses,
    ...requests.map((request) => request.url() + JSON.stringify(request.headers())),
  ].join('\n');
  expect(traces).toContain('"nearestWeatherId":"tartu-toravere"');
  expect(traces.match(TRACE)).toBeNull();
});
