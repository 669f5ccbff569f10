import { useRef, useState } from "react";

import { useRuntime } from "../services/RuntimeContext";

/**
 * Wraps a write for a button: a second press while it runs is ignored, a failure is shown as a
 * toast, and a success refreshes the open queries. Returns `{ run, isRunning }`.
 */
export function useAction(performAction, { refreshesQueries = true } = {}) {
  const { queryClient, feedback } = useRuntime();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function run(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await performAction(...args);
      if (refreshesQueries) queryClient.invalidateQueries();
    } catch (error) {
      // A conflict means that the screen shows outdated records.
      if (error.status === 409) queryClient.invalidateQueries();
      feedback.showToast(error.message, { isError: true });
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}

/** useAction for a change that stays on the device or goes through the outbox. */
export function useLocalAction(performAction) {
  return useAction(performAction, { refreshesQueries: false });
}
