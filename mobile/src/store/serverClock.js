import { MINUTE_MS } from "@townkeep/domain/timeSpans.js";
import noop from "lodash/noop";

import { CLOCK_OFFSET_KEY, CLOCK_READING_KEY } from "./storageKeys";

const MAX_ROUND_TRIP_MS = 10_000;
const MAX_DRIFT_MS = 30_000;

function createReading(timeMs) {
  return { timeMs, uptimeMs: performance.now() };
}

/** The device's clock, corrected by the server's. Between responses, setting it back has no effect. */
export function createServerClock(storage) {
  let offsetMs = 0;
  let setbackMs = 0;
  let lastReading = createReading(0);
  let storedTimeMs = 0;

  const readNumber = async (key) => Number(await storage.getItem(key));
  // An unsaved value is measured again on the next response.
  const writeNumber = (key, value) =>
    storage.setItem(key, String(value)).catch(noop);

  // Uptime pauses while the device sleeps, so a lag somewhat below `setbackMs` is only sleep.
  // One below half of it means that the device's clock was put forward again.
  function updateSetback(deviceTimeMs) {
    const elapsedMs = performance.now() - lastReading.uptimeMs;
    const lagMs = Math.round(lastReading.timeMs + elapsedMs - deviceTimeMs);
    if (lagMs > setbackMs + MAX_DRIFT_MS || lagMs < setbackMs / 2)
      setbackMs = lagMs > MAX_DRIFT_MS ? lagMs : 0;
  }

  function readTimeMs() {
    const deviceTimeMs = Date.now() + offsetMs;
    updateSetback(deviceTimeMs);
    const timeMs = deviceTimeMs + setbackMs;
    lastReading = createReading(timeMs);
    if (Math.abs(timeMs - storedTimeMs) > MINUTE_MS) {
      storedTimeMs = timeMs;
      writeNumber(CLOCK_READING_KEY, timeMs);
    }
    return timeMs;
  }

  return {
    now: () => new Date(readTimeMs()).toISOString(),

    async restore() {
      const [storedOffsetMs, lastTimeMs] = await Promise.all(
        [CLOCK_OFFSET_KEY, CLOCK_READING_KEY].map(readNumber),
      );
      offsetMs = storedOffsetMs;
      lastReading = createReading(lastTimeMs);
    },

    /** The server read `serverTime` between `sentAtMs` and now, which bounds the true offset. */
    synchronize(serverTime, sentAtMs) {
      const minOffsetMs = Date.parse(serverTime) - Date.now();
      const maxOffsetMs = Date.parse(serverTime) - sentAtMs;
      if (Math.abs(maxOffsetMs - minOffsetMs) > MAX_ROUND_TRIP_MS) return;
      lastReading = createReading(Date.parse(serverTime));
      setbackMs = 0;
      if (offsetMs >= minOffsetMs && offsetMs <= maxOffsetMs) return;
      offsetMs = Math.round((minOffsetMs + maxOffsetMs) / 2);
      writeNumber(CLOCK_OFFSET_KEY, offsetMs);
    },
  };
}
