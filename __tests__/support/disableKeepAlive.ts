// While a Jest worker loads modules it cannot observe an emulator closing an idle connection, and
// the next request on that connection fails with ECONNRESET.
const nodeFetch = globalThis.fetch;

globalThis.fetch = (url, init) => {
  const headers = new Headers(init?.headers);
  headers.set('Connection', 'close');
  return nodeFetch(url, { ...init, headers });
};
