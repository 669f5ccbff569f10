import { useCallback, useSyncExternalStore } from "react";

/** The name of the innermost focused screen. */
export function useCurrentRouteName(container) {
  const subscribe = useCallback(
    (listener) => container.addListener("state", listener),
    [container],
  );
  return useSyncExternalStore(
    subscribe,
    () => container.getCurrentRoute()?.name,
  );
}
