import { MINUTE_MS } from "@townkeep/domain/timeSpans.js";
import noop from "lodash/noop";

import { CLOCK_OFFSET_KEY, CLOCK_READINGS_KEY } from "./storageKeys";

const MAX_ROUND_TRIP_MS = 10_000;
// A clock that is set by hand is only about this exact.
const MAX_DRIFT_MS = 2 * MINUTE_MS;

function createReading(timeMs) {
  return { timeMs, uptimeMs: performance.now() };
}

/** Uptime pauses while the device sleeps, so this is the earliest time that can follow the reading. */
function extrapolateTimeMs({ timeMs, uptimeMs }) {
  return Math.round(timeMs + performance.now() - uptimeMs);
}

/**
 * The device's clock, corrected by the server's. Setting it back has no effect while the last response
 * proves it wrong. Any other change is followed, because it may be a correction.
 */
export function createServerClock(storage) {
  let offsetMs = 0;
  let setbackMs = 0;
  let lastReading = createReading(0);
  let serverReading = lastReading;
  let storedTimesMs = [0, 0];

  const readValue = async (key) => JSON.parse(await storage.getItem(key));
  // An unsaved value is measured again on the next response.
  const writeValue = (key, value) =>
    storage.setItem(key, JSON.stringify(value)).catch(noop);

  function storeReadings() {
    const timesMs = [lastReading, serverReading].map(extrapolateTimeMs);
    const isStored = timesMs.every(
      (timeMs, index) => Math.abs(timeMs - storedTimesMs[index]) <= MINUTE_MS,
    );
    if (isStored) return;
    storedTimesMs = timesMs;
    writeValue(CLOCK_READINGS_KEY, timesMs);
  }

  // Uptime pauses while the device sleeps, so a lag somewhat below `setbackMs` is only sleep.
  // One below half of it means that the device's clock was put forward again.
  function updateSetback(deviceTimeMs) {
    const lagMs = extrapolateTimeMs(lastReading) - deviceTimeMs;
    if (deviceTimeMs + MAX_DRIFT_MS >= extrapolateTimeMs(serverReading))
      setbackMs = 0;
    else if (lagMs > setbackMs + MAX_DRIFT_MS || lagMs < setbackMs / 2)
      setbackMs = lagMs > MAX_DRIFT_MS ? lagMs : 0;
  }

  function readTimeMs() {
    const deviceTimeMs = Date.now() + offsetMs;
    updateSetback(deviceTimeMs);
    const timeMs = deviceTimeMs + setbackMs;
    lastReading = createReading(timeMs);
    storeReadings();
    return timeMs;
  }

  return {
    now: () => new Date(readTimeMs()).toISOString(),

    async restore() {
      const [storedOffsetMs, timesMs] = await Promise.all(
        [CLOCK_OFFSET_KEY, CLOCK_READINGS_KEY].map(readValue),
      );
      offsetMs = storedOffsetMs ?? 0;
      if (timesMs) [lastReading, serverReading] = timesMs.map(createReading);
    },

    /** The server read `serverTime` between `sentAtMs` and now, which bounds the true offset. */
    synchronize(serverTime, sentAtMs) {
      const minOffsetMs = Date.parse(serverTime) - Date.now();
      const maxOffsetMs = Date.parse(serverTime) - sentAtMs;
      if (Math.abs(maxOffsetMs - minOffsetMs) > MAX_ROUND_TRIP_MS) return;
      serverReading = createReading(Date.parse(serverTime));
      lastReading = serverReading;
      setbackMs = 0;
      storeReadings();
      if (offsetMs >= minOffsetMs && offsetMs <= maxOffsetMs) return;
      offsetMs = Math.round((minOffsetMs + maxOffsetMs) / 2);
      writeValue(CLOCK_OFFSET_KEY, offsetMs);
    },
  };
}
