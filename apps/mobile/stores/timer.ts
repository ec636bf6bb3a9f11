/** Measured with `performance.now()`, which a change of the wall clock does not affect. */
export interface Timer {
  /** `null` for a timer that never expires. */
  durationMs: number | null;
  /** The time measured before `resumedAtMs`. */
  accumulatedMs: number;
  /** `null` while stopped. */
  resumedAtMs: number | null;
}

export function createStoppedTimer(durationMs: number | null, accumulatedMs = 0): Timer {
  return { durationMs, accumulatedMs, resumedAtMs: null };
}

export function resumeTimer(timer: Timer): Timer {
  return { ...timer, resumedAtMs: timer.resumedAtMs ?? performance.now() };
}

export function stopTimer(timer: Timer): Timer {
  return createStoppedTimer(timer.durationMs, getElapsedMs(timer));
}

/** Never exceeds `durationMs`. */
export function getElapsedMs({ durationMs, accumulatedMs, resumedAtMs }: Timer): number {
  const runningMs = resumedAtMs === null ? 0 : performance.now() - resumedAtMs;
  return Math.min(accumulatedMs + runningMs, durationMs ?? Number.POSITIVE_INFINITY);
}
