/** The documents are imported when first printed, which keeps them out of the first script. */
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

  return usePrintAction(async (context) => {
    const { loadWorkOrderDocument } = await import("../../documents/workOrder");
    const namesById = getAuditNames(
      workOrder,
      ["members", "equipment"].flatMap(getStoredItems),
    );
    return loadWorkOrderDocument(runtime, workOrder, { ...context, namesById });
  });
}

export function usePrintWorkOrderList(query) {
  const runtime = useRuntime();
  return usePrintAction(async (context) => {
    const { loadWorkOrderListDocument } =
      await import("../../documents/workOrderList");
    return loadWorkOrderListDocument(runtime, query, context);
  });
}
