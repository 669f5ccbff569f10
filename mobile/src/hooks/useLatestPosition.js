import { useEffect, useRef } from "react";

import { useServices } from "../services/RuntimeContext";

const POLL_INTERVAL_MS = 20_000;
const MAX_FIX_AGE_MS = 120_000;

/** Follows the device while a form is open. Returns a getter, so that Save never waits for a fix. */
export function useLatestPosition() {
  const { location } = useServices();
  const fixRef = useRef(null);

  useEffect(() => {
    let timeout;
    let isMounted = true;
    async function updateFix() {
      const position = await location.getPosition();
      if (position) fixRef.current = { position, receivedAtMs: Date.now() };
      // Without any fix the permission is probably denied, and asking again would prompt again.
      if (isMounted && fixRef.current)
        timeout = setTimeout(updateFix, POLL_INTERVAL_MS);
    }
    updateFix();
    return () => {
      isMounted = false;
      clearTimeout(timeout);
    };
  }, [location]);

  return function getLatestPosition() {
    const fix = fixRef.current;
    return fix && Date.now() - fix.receivedAtMs <= MAX_FIX_AGE_MS
      ? fix.position
      : null;
  };
}
