import { useStore } from "zustand";

import { useRuntime } from "../services/RuntimeContext";
import { KEPT_ASSETS_KEY } from "../store/assetQueries";
import { getOfflineReadiness } from "../store/offlineReadiness";
import { useSession } from "./useSession";
import { useAssignedWorkOrders } from "./workOrders/useWorkOrders";

/** getOfflineReadiness, kept current. */
export function useOfflineReadiness() {
  const { offlineCache, photoCopies } = useRuntime();
  const { fieldCanUseAssets } = useSession().organization;
  return getOfflineReadiness(
    useAssignedWorkOrders().query.data,
    useStore(offlineCache.store),
    useStore(photoCopies.store),
    fieldCanUseAssets ? [KEPT_ASSETS_KEY] : [],
  );
}
