import { scheduleAfterPaint } from "../../utils/scheduleAfterPaint";

// Each of these runs the callback at once, so that no input overtakes it and no exit drops it.
const FLUSHING_EVENT_TYPES = [
  "pointerdown",
  "keydown",
  "visibilitychange",
  "pagehide",
];

/**
 * Calls `callback` once, after the browser has painted the next frame. It can still open the camera:
 * WebKit forwards a user gesture through animation frames and timers.
 */
export function runAfterPaint(callback) {
  const controller = new AbortController();
  const { signal } = controller;

  function runOnce() {
    if (signal.aborted) return;
    controller.abort();
    callback();
  }

  for (const type of FLUSHING_EVENT_TYPES)
    window.addEventListener(type, runOnce, { capture: true, signal });
  scheduleAfterPaint(runOnce);
}
