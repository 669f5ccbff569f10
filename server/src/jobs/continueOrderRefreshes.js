import {
  listQueuedRefreshKinds,
  performOrderRefreshes,
} from "../operations/workOrders/orderRefreshes.js";

/** Empties the queue, in transactions short enough for saves to pass. The kinds take turns. */
export async function continueOrderRefreshes(context, signal) {
  const { db, runTransaction } = context;
  let kinds = listQueuedRefreshKinds(db);
  while (kinds.length > 0 && !signal?.aborted) {
    for (const kind of kinds)
      await runTransaction(() => performOrderRefreshes(context, kind));
    kinds = listQueuedRefreshKinds(db);
  }
}
