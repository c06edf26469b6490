import type { Clock } from '@/domain/clock';

/** Stands still until a test changes it. */
export interface FakeClock extends Clock {
  advanceTime(durationMs: number): void;
  setTime(time: string | number): void;
}

export function createFakeClock(startTime: string | number = Date.now()): FakeClock {
  let timeMs = new Date(startTime).getTime();
  return {
    getTimeMs: () => timeMs,
    advanceTime(durationMs) {
      timeMs += durationMs;
    },
    setTime(time) {
      timeMs = new Date(time).getTime();
    },
  };
}
