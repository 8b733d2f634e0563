import { once } from 'node:events';
import { createServer } from 'node:http';

import { getText, SIZE_LIMIT } from './http';

let server;

async function serve(handler) {
  server = createServer(handler);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${server.address().port}/`;
}

afterEach(() => {
  jest.useRealTimers();
  server.closeAllConnections();
  server.close();
});

test('returns the body as text', async () => {
  expect(await getText(await serve((_, response) => response.end('Jõhvi')))).toBe('Jõhvi');
});

test.each([404, 429, 500])('HTTP %d is a failure', async (status) => {
  const url = await serve((_, response) => response.writeHead(status).end('<html></html>'));
  await expect(getText(url)).rejects.toMatchObject({
    kind: 'status',
    message: expect.stringContaining(`${status}`),
  });
});

test('a dropped connection is a failure', async () => {
  await expect(getText(await serve((_, response) => response.destroy()))).rejects.toMatchObject({
    kind: 'network',
  });
});

test('a body that is declared too large is refused without waiting for it', async () => {
  const url = await serve((_, response) =>
    response.writeHead(200, { 'content-length': SIZE_LIMIT + 1 }).write('<'),
  );
  await expect(getText(url)).rejects.toMatchObject({ kind: 'oversized' });
});

test('so is one that turns out too large', async () => {
  const url = await serve((_, response) =>
    response.write(' '.repeat(SIZE_LIMIT), () => response.end('.')),
  );
  await expect(getText(url)).rejects.toMatchObject({ kind: 'oversized' });
});

test.each([
  ['before its headers', () => {}],
  ['in its body', (_, response) => response.write('<observations>')],
])('a reply that stalls %s is given up at 10 s', async (_, handler) => {
  const url = await serve(handler);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'performance'] });
  const failed = jest.fn();
  getText(url).catch(failed);
  const [, response] = await once(server, 'request');
  const hungUp = once(response, 'close');

  await jest.advanceTimersByTimeAsync(9_999);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(failed).toHaveBeenCalledWith(expect.objectContaining({ kind: 'timeout' }));
  await hungUp;
});
