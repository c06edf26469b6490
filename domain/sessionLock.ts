import { MINUTE_MS } from './clock';

export const SESSION_TIMEOUT_MS = 15 * MINUTE_MS;

/** Phones report unsuccessful prompts, not the single mismatches within one. */
export const MAX_BIOMETRIC_PROMPT_COUNT = 3;

export function hasSessionTimedOut(backgroundedAtMs: number, nowMs: number): boolean {
  const elapsedMs = nowMs - backgroundedAtMs;
  // A negative elapsedMs means that the device clock was set back.
  return elapsedMs < 0 || elapsedMs >= SESSION_TIMEOUT_MS;
}
