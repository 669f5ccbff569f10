import { createStore, useStore } from "zustand";

import { useRuntime } from "../services/RuntimeContext";
import { KEPT_ASSETS_KEY } from "../store/assetQueries";
import { getOfflineReadiness } from "../store/offlineReadiness";
import { useSession } from "./useSession";
import { useAssignedWorkOrders } from "./workOrders/useWorkOrders";

const INSTALLED_APP_STORE = createStore(() => ({ isPending: false }));

/** getOfflineReadiness, kept current, or "missingApp" while a browser has not stored the app's own files. */
export function useOfflineReadiness() {
  const { offlineCache, photoCopies, services } = useRuntime();
  const { fieldCanUseAssets } = useSession().organization;
  const appDownload = useStore(
    services.appLifecycle.appDownloadStore ?? INSTALLED_APP_STORE,
  );
  const readiness = getOfflineReadiness(
    useAssignedWorkOrders().query.data,
    useStore(offlineCache.store),
    useStore(photoCopies.store),
    fieldCanUseAssets ? [KEPT_ASSETS_KEY] : [],
  );
  return readiness === "ready" && appDownload.isPending
    ? "missingApp"
    : readiness;
}
