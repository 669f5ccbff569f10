import { loadWorkOrderDocument } from "../../documents/workOrder";
import { loadWorkOrderListDocument } from "../../documents/workOrderList";
import { useRuntime } from "../../services/RuntimeContext";
import { getPickListQuery } from "../../store/offlineQueries";
import { getAuditNames } from "../../utils/edits/describeAuditEntry";
import { usePrintAction } from "../usePrintAction";

export function usePrintWorkOrder(workOrder) {
  const runtime = useRuntime();
  const getStoredItems = (listName) =>
    runtime.queryClient.getQueryData(
      getPickListQuery(runtime.api, listName).queryKey,
    )?.items ?? [];

  return usePrintAction((context) => {
    const namesById = getAuditNames(
      workOrder,
      ["members", "equipment"].flatMap(getStoredItems),
    );
    return loadWorkOrderDocument(runtime, workOrder, { ...context, namesById });
  });
}

export function usePrintWorkOrderList(query) {
  const runtime = useRuntime();
  return usePrintAction((context) =>
    loadWorkOrderListDocument(runtime, query, context),
  );
}
