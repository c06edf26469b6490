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

/** Reports only `name`, because `message` can quote the secret or the response body. */
function throwProcessorError({ name }: Error): never {
  throw createProcessorError(name);
}

/** Throws a 502 for an outage, a timeout, a status other than 2xx or an invalid response. */
export async function sendProcessorRequest<Result>(
  { baseUrl, secret, timeoutMs = DEFAULT_TIMEOUT_MS }: ProcessorSettings,
  { method = 'GET', path, body, schema }: ProcessorRequest<Result>,
): Promise<Result> {
  const response = await fetch(`${baseUrl.replace(/\/$/, '')}${path}`, {
    method,
    headers: { Authorization: `Bearer ${secret}`, 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
    // A redirect would send a payment to another URL, or repeat it as a GET.
    redirect: 'manual',
    signal: AbortSignal.timeout(timeoutMs),
  }).catch(throwProcessorError);
  if (!response.ok) throw createProcessorError(`status ${response.status}`);

  const result = schema.safeParse(await response.json().catch(throwProcessorError));
  if (result.success) return result.data;
  const fieldPath = result.error.issues[0]?.path.join('.');
  throw createProcessorError(`${fieldPath || 'the response'} is invalid`);
}
