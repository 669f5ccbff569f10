import { ASSIGNED_ORDERS_KEY, getWorkOrderKey } from "./offlineQueries";
import { applyAcceptedItem } from "./outbox/overlay";

const LIST_KEY = ["listWorkOrders", "pages"];

async function updateCachedOrder(queryClient, workOrderId, item, record) {
  const detailKey = getWorkOrderKey(workOrderId);
  if (!queryClient.getQueryData(detailKey)) return;

  // A response to a request that started before this write would undo it.
  const hasData = (query) => query.state.data !== undefined;
  await Promise.all(
    [detailKey, ASSIGNED_ORDERS_KEY, LIST_KEY].map((queryKey) =>
      queryClient.cancelQueries({ queryKey, predicate: hasData }),
    ),
  );
  const workOrder = queryClient.setQueryData(
    detailKey,
    (cached) => cached && applyAcceptedItem(cached, item, record),
  );

  const updateRows = (rows) =>
    rows.map((row) =>
      row.id === workOrder.id ? { ...row, status: workOrder.status } : row,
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

/** Writes the server's response into the query cache, so nothing flickers when the item is removed. */
export async function cacheAcceptedItem(queryClient, item, record) {
  for (const workOrderId of [item.sourceWorkOrderId, item.workOrderId]) {
    await updateCachedOrder(queryClient, workOrderId, item, record);
  }
}
