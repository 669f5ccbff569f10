import { getCopyName } from "./offlineCache";
import { FIELD_QUERY_KEYS, getWorkOrderKey } from "./offlineQueries";

/**
 * Whether a restart with no signal would find the member's work: "ready", "missingOrders",
 * "storageFull", "tooManyOrders" or "missingPhotos". The states are those of the two stores.
 */
export function getOfflineReadiness(
  assignedOrders,
  cacheState,
  photoState,
  extraQueryKeys = [],
) {
  if (cacheState.isFull) return "storageFull";
  if (!assignedOrders) return "missingOrders";
  const isEveryQueryStored = [
    ...FIELD_QUERY_KEYS,
    ...extraQueryKeys,
    ...assignedOrders.map(({ id }) => getWorkOrderKey(id)),
  ].every((queryKey) => cacheState.storedNames.has(getCopyName(queryKey)));
  if (!isEveryQueryStored) return "missingOrders";
  if (assignedOrders.some((workOrder) => workOrder.endsTruncatedList))
    return "tooManyOrders";
  return photoState.isComplete ? "ready" : "missingPhotos";
}
