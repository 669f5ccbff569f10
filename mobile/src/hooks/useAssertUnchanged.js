import { assertExpected } from "@townkeep/domain/expectedValues.js";
import pick from "lodash/pick";

import { useRuntime } from "../services/RuntimeContext";
import { usePermission } from "./useSession";

const CHECK_TIMEOUT_MS = 1500;

/**
 * For a correction that goes through the outbox, where nobody is present to resolve a conflict.
 * Returns `assertUnchanged(record, changes)`, which reads the record from the order's `listName`
 * and throws `stale`. A field worker's save never waits for it, and an unanswered read passes.
 */
export function useAssertUnchanged(listName) {
  const { api } = useRuntime();
  const isOffice = usePermission("manageWorkOrders");

  return async (record, changes) => {
    if (!isOffice || record.syncState) return;
    const workOrder = await Promise.race([
      api.getWorkOrder(record.workOrderId).catch(() => null),
      new Promise((resolve) => {
        setTimeout(resolve, CHECK_TIMEOUT_MS);
      }),
    ]);
    const storedRecord = workOrder?.[listName].find(
      ({ id }) => id === record.id,
    );
    if (storedRecord)
      assertExpected(storedRecord, pick(record, Object.keys(changes)), changes);
  };
}
