import { useCallback, useContext, useSyncExternalStore } from "react";
import { NavigationContainerRefContext } from "@react-navigation/native";

/** The name of the innermost focused screen. */
export function useCurrentRouteName() {
  const container = useContext(NavigationContainerRefContext);
  const subscribe = useCallback(
    (listener) => container.addListener("state", listener),
    [container],
  );
  return useSyncExternalStore(
    subscribe,
    () => container.getCurrentRoute()?.name,
  );
}
