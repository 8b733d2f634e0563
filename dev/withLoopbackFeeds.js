/**
 * Builds the app for the loopback server by putting other files in place of sources/gateway.ts and
 * background/systemTray.ts. `mode` is the SELGE_FEEDS setting. A build without that setting never
 * loads this file.
 */
module.exports = function withLoopbackFeeds(config, mode) {
  if (mode !== 'sample' && mode !== 'live') {
    throw new Error(`SELGE_FEEDS must be "sample" or "live", not "${mode}".`);
  }
  const standIns = new Map([
    ['@/sources/gateway', require.resolve(`./${mode}Gateway.ts`)],
    ['@/background/systemTray', require.resolve('./pageTray.ts')],
  ]);
  const { resolveRequest } = config.resolver;
  config.resolver.resolveRequest = (context, name, platform) =>
    standIns.has(name)
      ? { type: 'sourceFile', filePath: standIns.get(name) }
      : resolveRequest(context, name, platform);
  return config;
};
