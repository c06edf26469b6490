import { SECOND_MS } from '@/domain/clock';
import type { z } from '@/domain/zod';
import { HttpError } from '@/functions/src/http/httpError';

/** Shorter than the app's 15 s timeout, so that the app receives the error code. */
const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;

export interface ProcessorSettings {
  baseUrl: string;
  secret: string;
  timeoutMs?: number;
}

interface ProcessorRequest<Result> {
  method?: 'GET' | 'POST' | 'PUT';
  path: string;
  body?: unknown;
  /** Parsing drops every field that the schema does not name, such as a full card number. */
  schema: z.ZodMiniType<Result>;
}

export function createProcessorError(cause: string): HttpError {
  return new HttpError(502, 'processor_unavailable', `The processor request failed: ${cause}`);
}

/** Returns null for a 404. Throws a 502 for an outage, a timeout or an invalid response. */
export async function sendProcessorRequest<Result>(
  { baseUrl, secret, timeoutMs = DEFAULT_TIMEOUT_MS }: ProcessorSettings,
  { method = 'GET', path, body, schema }: ProcessorRequest<Result>,
): Promise<Result | null> {
  try {
    const response = await fetch(`${baseUrl}${path}`, {
      method,
      headers: { Authorization: `Bearer ${secret}`, 'Content-Type': 'application/json' },
      body: body === undefined ? undefined : JSON.stringify(body),
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (response.status === 404) return null;
    if (!response.ok) throw createProcessorError(`status ${response.status}`);
    return schema.parse(await response.json());
  } catch (error) {
    // The message of a parse error can quote the response body, so only the name is reported.
    throw error instanceof HttpError ? error : createProcessorError((error as Error).name);
  }
}
