import { useStore } from "zustand";

import { useRuntime } from "../services/RuntimeContext";
import { getOfflineReadiness } from "../store/offlineReadiness";
import { useAssignedWorkOrders } from "./useWorkOrders";

/** getOfflineReadiness, kept current. */
export function useOfflineReadiness() {
  const { offlineCache, photoCopies } = useRuntime();
  return getOfflineReadiness(
    useAssignedWorkOrders().query.data,
    useStore(offlineCache.store),
    useStore(photoCopies.store),
  );
}
