import type { z } from '@/domain/zod';

import { HttpError } from './httpError';

/** Parses a request's body, query or parameters. Throws a 400 that names the invalid fields. */
export function parseRequest<Value>(schema: z.ZodMiniType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const descriptions = result.error.issues.map((issue) => {
    const cause = issue.code === 'custom' ? issue.message : issue.code;
    return `${issue.path.join('.') || 'request'}: ${cause}`;
  });
  throw new HttpError(400, 'invalid_request', descriptions.join('; '));
}
