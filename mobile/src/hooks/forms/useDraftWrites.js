import { useRuntime } from "../../services/RuntimeContext";
import { getWorkOrderName } from "../../utils/text";

/** The writes to one draft. Each puts the saved invoice on screen before the refetch arrives. */
export function useDraftWrites(id) {
  const { api, queryClient, feedback } = useRuntime();
  const queryKey = ["getInvoice", id];

  async function cacheResponse(request) {
    try {
      const invoice = await request;
      queryClient.setQueryData(queryKey, invoice);
      return invoice;
    } catch (error) {
      if (error.code === "not_found")
        await queryClient.invalidateQueries({ queryKey });
      throw error;
    }
  }

  const patchDraft = (patch) => cacheResponse(api.patchInvoice(id, patch));

  async function removeOrder(workOrder) {
    const isConfirmed = await feedback.confirm({
      title: `Take ${getWorkOrderName(workOrder)} off this draft?`,
      message: "Its lines go with it, and it can be billed on another invoice.",
      confirmLabel: "Take it off",
    });
    if (isConfirmed) await patchDraft({ removeWorkOrderIds: [workOrder.id] });
  }

  return {
    patchDraft,
    removeOrder,
    billLateWork: () => cacheResponse(api.billLateWork(id)),
    createLine: (line) => cacheResponse(api.createInvoiceLine(id, line)),
    patchLine: (lineId, patch) =>
      cacheResponse(api.patchInvoiceLine(id, lineId, patch)),
    deleteLine: (lineId) => cacheResponse(api.deleteInvoiceLine(id, lineId)),
  };
}
