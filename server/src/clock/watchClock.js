/** Returns `clock` with a `now` that calls `onStepBack` when it reads an earlier time than before. */
export function watchClock(clock, onStepBack) {
  let previousTime = "";
  return {
    ...clock,
    now() {
      const time = clock.now();
      const step = { from: previousTime, to: time };
      previousTime = time;
      if (step.to < step.from) onStepBack(step);
      return time;
    },
  };
}
