import noop from "lodash/noop";

import { CLOCK_OFFSET_KEY } from "./storageKeys";

const MAX_ROUND_TRIP_MS = 10_000;

/** The device's clock, corrected by the server's. */
export function createServerClock(storage) {
  let offsetMs = 0;

  return {
    now: () => new Date(Date.now() + offsetMs).toISOString(),

    async restore() {
      offsetMs = Number(await storage.getItem(CLOCK_OFFSET_KEY));
    },

    /** The server read `serverTime` between `sentAtMs` and now, which bounds the true offset. */
    synchronize(serverTime, sentAtMs) {
      const minOffsetMs = Date.parse(serverTime) - Date.now();
      const maxOffsetMs = Date.parse(serverTime) - sentAtMs;
      const isConsistent = offsetMs >= minOffsetMs && offsetMs <= maxOffsetMs;
      if (isConsistent || maxOffsetMs - minOffsetMs > MAX_ROUND_TRIP_MS) return;
      offsetMs = Math.round((minOffsetMs + maxOffsetMs) / 2);
      // An unsaved offset is measured again on the next response.
      storage.setItem(CLOCK_OFFSET_KEY, String(offsetMs)).catch(noop);
    },
  };
}
