import { useEffect, useState } from "react";

import { useServices } from "../services/RuntimeContext";

const POLL_INTERVAL_MS = 20_000;
const MAX_FIX_AGE_MS = 120_000;

/** Follows the device while a form is open, so that Save never waits. Returns `{ hasFix, getLatestPosition }`. */
export function useLatestPosition() {
  const { location } = useServices();
  const [fix, setFix] = useState(null);

  useEffect(() => {
    async function updateFix() {
      const position = await location.getPosition();
      if (position) setFix({ position, receivedAtMs: Date.now() });
    }
    // Each fix schedules the next. After a denial nothing does, so the prompt is not repeated.
    const timeout = setTimeout(updateFix, fix ? POLL_INTERVAL_MS : 0);
    return () => clearTimeout(timeout);
  }, [location, fix]);

  return {
    hasFix: Boolean(fix),
    getLatestPosition: () =>
      fix && Date.now() - fix.receivedAtMs <= MAX_FIX_AGE_MS
        ? fix.position
        : null,
  };
}
