const { fork } = require('node:child_process');
const { once } = require('node:events');

/** Starts the API that the seed functions and the rendered app call. It exits with Jest. */
module.exports = async function startSharedApi() {
  const child = fork(require.resolve('./serveSharedApi.ts'), { execArgv: ['--import', 'tsx'] });
  const exitController = new AbortController();
  child.once('exit', () => exitController.abort());
  const [url] = await once(child, 'message', { signal: exitController.signal });
  Object.assign(process.env, { EXPO_PUBLIC_DEV_API_URL: url });
  child.unref();
  child.channel.unref();
};
