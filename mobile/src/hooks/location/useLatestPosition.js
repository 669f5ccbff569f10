import { useEffect, useState } from "react";

import { useServices } from "../../services/RuntimeContext";

const POLL_INTERVAL_MS = 20_000;
const MAX_FIX_AGE_MS = 120_000;

/** Follows the device while a form is open, so that Save never waits. Returns `{ hasFix, getLatestPosition }`. */
export function useLatestPosition() {
  const { location } = useServices();
  const [fix, setFix] = useState(null);

  useEffect(() => {
    let isMounted = true;
    let timeout = setTimeout(pollFix);

    async function pollFix() {
      const { position, failure } = await location.getFix();
      if (!isMounted) return;
      if (position) setFix({ position, receivedAtMs: Date.now() });
      // Polling after a denial would repeat the prompt.
      if (failure !== "denied") timeout = setTimeout(pollFix, POLL_INTERVAL_MS);
    }

    return () => {
      isMounted = false;
      clearTimeout(timeout);
    };
  }, [location]);

  useEffect(() => {
    if (!fix) return undefined;
    const timeout = setTimeout(setFix, MAX_FIX_AGE_MS, null);
    return () => clearTimeout(timeout);
  }, [fix]);

  return {
    hasFix: Boolean(fix),
    // The age is checked again because timers pause while the app is in the background.
    getLatestPosition: () =>
      fix && Date.now() - fix.receivedAtMs <= MAX_FIX_AGE_MS
        ? fix.position
        : null,
  };
}
