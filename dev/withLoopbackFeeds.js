/**
 * Builds the app for the loopback server by putting another file in place of sources/gateway.ts.
 * `mode` is the SELGE_FEEDS setting. A build without that setting never loads this file.
 */
module.exports = function withLoopbackFeeds(config, mode) {
  if (mode !== 'sample' && mode !== 'live') {
    throw new Error(`SELGE_FEEDS must be "sample" or "live", not "${mode}".`);
  }
  const filePath = require.resolve(`./${mode}Gateway.ts`);
  const { resolveRequest } = config.resolver;
  config.resolver.resolveRequest = (context, name, platform) =>
    name === '@/sources/gateway'
      ? { type: 'sourceFile', filePath }
      : resolveRequest(context, name, platform);
  return config;
};
