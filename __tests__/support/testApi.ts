import { BACK_OFFICE_KEY } from '@/dev/emulatorSettings';
import { createFakeClock } from '@/dev/fakes/fakeClock';
import { createDevDependencies } from '@/dev/functions/devDependencies';
import { createApi } from '@/functions/src/createApi';
import { createFirebaseDependencies } from '@/functions/src/dependencies';

import { createFunctionsHost } from './functionsHost';
import { startLoopbackServer } from './loopbackServer';

const servers = [];
afterEach(() => servers.splice(0).forEach((server) => server.close()));
afterAll(() => createFirebaseDependencies().firestore.terminate());

/** Starts an HTTP server that closes after the test. Resolves to its URL. */
export async function startTestServer(requestListener) {
  const server = await startLoopbackServer(requestListener);
  servers.push(server);
  return server.url;
}

/** Each method resolves to `{ status, headers, body }`. With `contentType`, `body` is sent as is. */
export function createHttpClient(baseUrl, token?) {
  async function sendRequest(method, path, body?, contentType?) {
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        'Content-Type': contentType ?? 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: contentType ? body : JSON.stringify(body),
    });
    const isJson = response.headers.get('Content-Type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }
  return {
    get: (path) => sendRequest('GET', path),
    post: (path, body?, contentType?) => sendRequest('POST', path, body, contentType),
    put: (path, body?, contentType?) => sendRequest('PUT', path, body, contentType),
    delete: (path, body?, contentType?) => sendRequest('DELETE', path, body, contentType),
  };
}

/** Hosts the API in this process, with a fake clock and logger. `overrides` replace dependencies. */
export async function startTestApi({ clock = createFakeClock(), ...overrides } = {}) {
  const logger = { warn: jest.fn(), error: jest.fn() };
  const firebase = { ...createFirebaseDependencies(), clock, logger };
  const dependencies = { ...firebase, ...createDevDependencies(firebase), ...overrides };
  const url = await startTestServer(createFunctionsHost(createApi(dependencies)));
  return {
    url,
    clock,
    dependencies,
    anonymous: createHttpClient(url),
    backOffice: createHttpClient(`${url}/back-office`, BACK_OFFICE_KEY),
    createUserClient: (user) => createHttpClient(url, user.idToken),
  };
}

export function expectApiError(response, status, code) {
  expect({ status: response.status, code: response.body.error?.code }).toEqual({ status, code });
}
