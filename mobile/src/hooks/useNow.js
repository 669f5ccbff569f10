import { useEffect, useState } from "react";

import { useRuntime } from "../services/RuntimeContext";

/** The current timestamp, updated every `intervalMs`. */
export function useNow(intervalMs) {
  const { clock } = useRuntime();
  const [now, setNow] = useState(clock.now);
  useEffect(() => {
    const interval = setInterval(() => setNow(clock.now()), intervalMs);
    return () => clearInterval(interval);
  }, [clock, intervalMs]);
  return now;
}
