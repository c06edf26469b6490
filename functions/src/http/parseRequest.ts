import type { Request } from 'express';

import { idSchema } from '@/domain/validation';
import type { z } from '@/domain/zod';

import { HttpError } from './httpError';

const MAX_REPORTED_ISSUE_COUNT = 20;

function describeCause(issue: z.core.$ZodIssue): string {
  if (issue.code === 'custom') return issue.message;
  if (issue.code === 'unrecognized_keys') return `${issue.code} (${issue.keys.join(', ')})`;
  return issue.code;
}

/** Parses a request's JSON body, query or parameters. Throws a 400 that names the invalid fields. */
export function parseRequest<Value>(schema: z.ZodMiniType<Value>, input: unknown): Value {
  if (Buffer.isBuffer(input)) {
    throw new HttpError(415, 'invalid_request', 'Content-Type must be application/json');
  }
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const descriptions = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => `${issue.path.join('.') || 'request'}: ${describeCause(issue)}`);
  throw new HttpError(400, 'invalid_request', descriptions.join('; '));
}

/** Returns the path parameter `name`. Throws a 400 unless it is a valid id. */
export function parseIdParameter(request: Request, name: string): string {
  const result = idSchema.safeParse(request.params[name]);
  if (!result.success) throw new HttpError(400, 'invalid_request', `${name}: invalid_format`);
  return result.data;
}
