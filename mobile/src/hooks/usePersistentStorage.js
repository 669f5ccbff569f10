import { useEffect } from "react";

import { useServices } from "../services/RuntimeContext";
import { useSession } from "./useSession";

/** Asks a browser to keep the app's storage once someone has signed in. A phone app needs no such request. */
export function usePersistentStorage() {
  const { appLifecycle } = useServices();
  const { token } = useSession();
  useEffect(() => {
    if (token) appLifecycle.requestPersistentStorage?.();
  }, [appLifecycle, token]);
}
