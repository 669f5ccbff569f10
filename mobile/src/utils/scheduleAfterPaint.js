/** Calls `callback` after the next frame is painted. Returns a function that cancels the call. */
export function scheduleAfterPaint(callback) {
  let timeout;
  // A task that is queued from an animation frame runs after that frame is painted.
  const frame = requestAnimationFrame(() => {
    timeout = setTimeout(callback);
  });
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timeout);
  };
}
