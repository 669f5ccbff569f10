import { assertExpected } from "@townkeep/domain/expectedValues.js";
import pick from "lodash/pick";

import { useRuntime } from "../../services/RuntimeContext";
import { usePermission } from "../useSession";

const CHECK_TIMEOUT_MS = 1500;

async function fetchStoredRecord(api, listName, { id, workOrderId }) {
  if (listName === "otherHours") return api.getOtherHours(id);
  const workOrder = await api.getWorkOrder(workOrderId);
  return workOrder[listName].find((record) => record.id === id);
}

/**
 * For a correction that goes through the outbox, where nobody is present to resolve a conflict.
 * Returns `assertUnchanged(record, changes)`, which reads that record of `listName` again
 * and throws `stale`. A field worker's save never waits for it, and an unanswered read passes.
 */
export function useAssertUnchanged(listName) {
  const { api } = useRuntime();
  const isOffice = usePermission("manageWorkOrders");

  return async (record, changes) => {
    if (!isOffice || record.syncState) return;
    const storedRecord = await Promise.race([
      fetchStoredRecord(api, listName, record).catch(() => null),
      new Promise((resolve) => {
        setTimeout(resolve, CHECK_TIMEOUT_MS);
      }),
    ]);
    if (storedRecord)
      assertExpected(storedRecord, pick(record, Object.keys(changes)), changes);
  };
}
