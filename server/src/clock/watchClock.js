import { getDurationMs, MINUTE_MS } from "@townkeep/domain/timeSpans.js";

export const CLOCK_READING_INTERVAL_MS = MINUTE_MS;

/** Whether the clock was set, or the server was stopped, between two readings `elapsedMs` apart. */
export function isClockJump(elapsedMs) {
  return elapsedMs < 0 || elapsedMs > 2 * CLOCK_READING_INTERVAL_MS;
}

/** Returns `clock` with a `now` that calls `onJump({ from, to })` after a jump in either direction. */
export function watchClock(clock, onJump) {
  let previousTime = clock.now();
  return {
    ...clock,
    now() {
      const from = previousTime;
      const to = clock.now();
      previousTime = to;
      if (isClockJump(getDurationMs({ start: from, end: to })))
        onJump({ from, to });
      return to;
    },
  };
}
