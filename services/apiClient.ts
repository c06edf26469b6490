import { errorResponseSchema } from '@/domain/apiError';
import type { z } from '@/domain/zod';

import { AppError } from './appError';
import { REQUEST_TIMEOUT_MS, runWithTimeout, TRANSFER_TIMEOUT_MS } from './timeout';

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

export interface ApiRequest {
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  /** Undefined parameters are omitted. */
  query?: Record<string, string | number | boolean | undefined>;
  json?: unknown;
  file?: { bytes: Uint8Array; mimeType: string };
}

/** Every method rejects with an `AppError`. */
export interface ApiClient {
  requestJson<Result>(request: ApiRequest, schema: z.ZodMiniType<Result>): Promise<Result>;
  requestBytes(request: ApiRequest): Promise<Uint8Array>;
  /** Ignores the response body. */
  sendRequest(request: ApiRequest): Promise<void>;
}

interface ApiClientOptions {
  apiUrl: string;
  fetch: Fetch;
  /** Omitted for the routes that need no user. Rejects once the user has signed out. */
  getIdToken?(forceRefresh: boolean): Promise<string>;
  /** Called when the API rejects a refreshed ID token. */
  onUnauthenticated?(): void;
}

function buildUrl(apiUrl: string, { path, query = {} }: ApiRequest): string {
  const parameters = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) parameters.set(name, String(value));
  }
  const queryString = parameters.toString();
  return queryString ? `${apiUrl}${path}?${queryString}` : `${apiUrl}${path}`;
}

function throwNetworkError(error: Error): never {
  throw new AppError('network', `The request failed: ${error.message}`);
}

/** A gateway or a captive portal answers with a body that matches no schema. */
async function parseResponse<Result>(
  response: Response,
  schema: z.ZodMiniType<Result>,
): Promise<Result> {
  const text = await response.text().catch(throwNetworkError);
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    throw new AppError('invalid_response', `The body of status ${response.status} is invalid`);
  }
}

export function createApiClient({
  apiUrl,
  fetch,
  getIdToken,
  onUnauthenticated,
}: ApiClientOptions): ApiClient {
  async function fetchResponse(
    request: ApiRequest,
    signal: AbortSignal,
    forceRefresh: boolean,
  ): Promise<Response> {
    const { method = 'GET', json, file } = request;
    const body = file ? (file.bytes as Uint8Array<ArrayBuffer>) : JSON.stringify(json);
    const headers: Record<string, string> = {};
    if (getIdToken) headers.Authorization = `Bearer ${await getIdToken(forceRefresh)}`;
    if (body) headers['Content-Type'] = file?.mimeType ?? 'application/json';
    return fetch(buildUrl(apiUrl, request), { method, headers, body, signal }).catch(
      throwNetworkError,
    );
  }

  async function fetchSuccessfulResponse(
    request: ApiRequest,
    signal: AbortSignal,
  ): Promise<Response> {
    let response = await fetchResponse(request, signal, false);
    // With a wrong device clock, Firebase Auth keeps using an ID token that has expired.
    if (response.status === 401 && getIdToken)
      response = await fetchResponse(request, signal, true);
    // A captive portal answers any request with status 200 and an HTML page.
    const isHtml = response.headers.get('Content-Type')?.startsWith('text/html');
    if (response.ok && !isHtml) return response;
    const { code, message, retryAfterSeconds } = (
      await parseResponse(response, errorResponseSchema)
    ).error;
    if (code === 'unauthenticated') onUnauthenticated?.();
    throw new AppError(code, message, { status: response.status, retryAfterSeconds });
  }

  /** Rejects a transfer that outlives a sign-out, so that its file is not cached afterwards. */
  function runTransfer<Result>(
    transfer: (signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    return runWithTimeout(TRANSFER_TIMEOUT_MS, async (signal) => {
      const result = await transfer(signal);
      await getIdToken?.(false);
      return result;
    });
  }

  return {
    requestJson<Result>(request: ApiRequest, schema: z.ZodMiniType<Result>) {
      const fetchJson = async (signal: AbortSignal): Promise<Result> =>
        parseResponse(await fetchSuccessfulResponse(request, signal), schema);
      return request.file ? runTransfer(fetchJson) : runWithTimeout(REQUEST_TIMEOUT_MS, fetchJson);
    },

    requestBytes: (request) =>
      runTransfer(async (signal) => {
        const response = await fetchSuccessfulResponse(request, signal);
        return new Uint8Array(await response.arrayBuffer().catch(throwNetworkError));
      }),

    sendRequest: (request) =>
      runWithTimeout(REQUEST_TIMEOUT_MS, async (signal) => {
        await fetchSuccessfulResponse(request, signal);
      }),
  };
}
