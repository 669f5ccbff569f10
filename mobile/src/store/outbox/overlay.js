/** Lays outbox items over a work order from the server, with the server's own rules. */
import {
  calculateEquipmentCents,
  calculateLaborCents,
  calculateMaterialsCents,
} from "@townkeep/domain/costing.js";
import { isNoOpTransition } from "@townkeep/domain/lifecycle.js";
import { sumAmounts, toAmount } from "@townkeep/domain/money.js";
import difference from "lodash/difference";
import sortBy from "lodash/sortBy";
import union from "lodash/union";

import { getPayloadFields } from "./plans";
import { isPhotoItem, needsAttention } from "./sendOrder";

const LIST_NAMES = {
  logEntry: "logEntries",
  equipmentUse: "equipmentUses",
  statusChange: "statusChanges",
  checklistItem: "checklist",
};

function calculateCosts(recordType, record) {
  if (recordType === "equipmentUse")
    return { cost: toAmount(calculateEquipmentCents(record)) };
  if (recordType !== "logEntry") return {};
  return {
    // A field worker's device does not know a colleague's rate.
    laborCost:
      typeof record.hourlyRate === "number"
        ? toAmount(calculateLaborCents(record))
        : undefined,
    materialsCost: toAmount(calculateMaterialsCents(record.materials)),
  };
}

function findRecord(workOrder, { recordType, recordId }) {
  return workOrder[LIST_NAMES[recordType]].find(({ id }) => id === recordId);
}

/** Replaces or appends the item's record, or removes it when `record` is null. */
function setRecord(workOrder, item, record) {
  const listName = LIST_NAMES[item.recordType];
  const records = findRecord(workOrder, item)
    ? workOrder[listName]
    : [...workOrder[listName], { id: item.recordId }];
  const updatedOrder = {
    ...workOrder,
    [listName]: records
      .map((existing) => (existing.id === item.recordId ? record : existing))
      .filter(Boolean),
  };

  const { logEntries, equipmentUses } = updatedOrder;
  const amounts = [
    ...logEntries.flatMap((entry) => [
      entry.laborCost ?? 0,
      entry.materialsCost,
    ]),
    ...equipmentUses.map((use) => use.cost),
  ];
  const costExcludesOthersLabor = logEntries.some(
    (entry) => entry.laborCost === undefined,
  );
  return {
    ...updatedOrder,
    costTotal: sumAmounts(amounts),
    costExcludesOthersLabor,
  };
}

function getStatusAfter(workOrder, item) {
  const { status } = workOrder;
  if (needsAttention(item) || status === "cancelled") return status;
  if (item.recordType === "statusChange")
    return isNoOpTransition(workOrder, item.payload) ? status : item.payload.to;
  const addsLogEntry =
    item.recordType === "logEntry" && item.payload.workOrderId === workOrder.id;
  return addsLogEntry && status === "open" ? "in_progress" : status;
}

function mergeSyncState(record, item) {
  return record.syncState === "needs_attention"
    ? record
    : { ...record, syncState: item.state, syncError: item.lastError };
}

/** The record as it will be once the server accepts `item`, or null when there will be none. */
function predictRecord(existing, item) {
  const { recordType, recordId, action, payload, preview } = item;
  if (action === "delete")
    return existing && needsAttention(item) ? existing : null;
  // A create whose reply was lost is already in the order, priced by the server.
  if (action === "create" && existing) return existing;
  if (action !== "create" && !existing) return null;
  if (isPhotoItem(item))
    return {
      ...existing,
      photoKeys: union(existing.photoKeys, [payload.photoKey]),
    };

  const record = {
    ...existing,
    ...preview,
    ...getPayloadFields(item),
    id: recordId,
  };
  record.photoKeys = difference(existing?.photoKeys, payload.removePhotoKeys);
  record.createdBy ??= item.ownerId;
  return { ...record, ...calculateCosts(recordType, record) };
}

function applyPendingItem(workOrder, item) {
  const existing = findRecord(workOrder, item);
  if (item.workOrderId !== workOrder.id)
    return setRecord(workOrder, item, null);

  const record = predictRecord(
    item.action === "patch" ? (existing ?? item.preview.movedRecord) : existing,
    item,
  );
  const status = existing ? workOrder.status : getStatusAfter(workOrder, item);
  return mergeSyncState(
    {
      ...setRecord(workOrder, item, record && mergeSyncState(record, item)),
      status,
    },
    item,
  );
}

/** The order and each affected record gain `syncState` and `syncError`. */
export function overlayWorkOrderDetail(workOrder, items) {
  const orderItems = items.filter((item) =>
    [item.workOrderId, item.sourceWorkOrderId].includes(workOrder.id),
  );
  // Photos go last, because one can be older than the move that brings its entry to this order.
  return sortBy(orderItems, isPhotoItem).reduce(applyPendingItem, workOrder);
}

/** For a list row, which has no records: only `status` and `syncState` change. */
export function overlayWorkOrderSummary(workOrder, items) {
  return items
    .filter((item) => item.workOrderId === workOrder.id)
    .reduce(
      (summary, item) =>
        mergeSyncState(
          { ...summary, status: getStatusAfter(summary, item) },
          item,
        ),
      workOrder,
    );
}

/** Stores the server's response to `item` in the order's cached detail. */
export function applyAcceptedItem(workOrder, item, record) {
  if (record?.unchanged) return workOrder;
  const isOnThisOrder =
    record && !record.deleted && record.workOrderId === workOrder.id;
  const status =
    isOnThisOrder && !findRecord(workOrder, item)
      ? getStatusAfter(workOrder, item)
      : workOrder.status;
  return {
    ...setRecord(workOrder, item, isOnThisOrder ? record : null),
    status,
  };
}
