import groupBy from "lodash/groupBy";

import { ASSIGNED_ORDERS_KEY, getWorkOrderKey } from "./offlineQueries";
import { applyAcceptedResults, getWorkOrderIds } from "./outbox/overlay";
import { getRecordType } from "./outbox/recordTypes";

const LIST_KEY = ["listWorkOrders", "pages"];

/** A response to a request that started before the writes would undo them. */
function cancelRefetches(queryClient, queryKeys) {
  return Promise.all(
    queryKeys.map((queryKey) =>
      queryClient.cancelQueries({
        queryKey,
        predicate: (query) => query.state.data !== undefined,
      }),
    ),
  );
}

function updateListedStatuses(queryClient, statusesById) {
  const updateRows = (rows) =>
    rows.map((row) =>
      statusesById.has(row.id)
        ? { ...row, status: statusesById.get(row.id) }
        : row,
    );
  queryClient.setQueryData(
    ASSIGNED_ORDERS_KEY,
    (rows) => rows && updateRows(rows),
  );
  queryClient.setQueriesData(
    { queryKey: LIST_KEY },
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page) => ({
          ...page,
          items: updateRows(page.items),
        })),
      },
  );
}

/** Writes the server's responses into the query cache, so nothing flickers when their items are removed. */
export async function cacheAcceptedResults(queryClient, results) {
  const resultsByOrderId = groupBy(
    results.flatMap((result) =>
      getWorkOrderIds(result.item).map((orderId) => ({ ...result, orderId })),
    ),
    "orderId",
  );
  const fetchingDetailKeys = Object.keys(resultsByOrderId)
    .map(getWorkOrderKey)
    .filter(
      (key) => queryClient.getQueryState(key)?.fetchStatus === "fetching",
    );
  await cancelRefetches(queryClient, [
    ...fetchingDetailKeys,
    ASSIGNED_ORDERS_KEY,
    LIST_KEY,
  ]);

  for (const { item, record } of results)
    getRecordType(item).cacheRecord?.(queryClient, record, item);

  const statusesById = new Map();
  for (const [id, orderResults] of Object.entries(resultsByOrderId)) {
    const workOrder = queryClient.setQueryData(
      getWorkOrderKey(id),
      (cached) => cached && applyAcceptedResults(cached, orderResults),
    );
    if (workOrder) statusesById.set(id, workOrder.status);
  }
  updateListedStatuses(queryClient, statusesById);
}
