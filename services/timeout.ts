import { SECOND_MS } from '@/domain/clock';

import { AppError } from './appError';

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
/** Enough for a 3 MB page or PDF at 140 kbit/s. */
export const TRANSFER_TIMEOUT_MS = 180 * SECOND_MS;

/** Rejects with the code `timeout` after `timeoutMs`, even if `task` ignores its signal. */
export function runWithTimeout<Result>(
  timeoutMs: number,
  task: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const timer = setTimeout(() => {
      reject(new AppError('timeout', `The task exceeded timeoutMs (${timeoutMs})`));
      controller.abort();
    }, timeoutMs);
    task(controller.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
