/** Lays outbox items over the server's records, with the server's own rules. */
import { listFailedItems } from "@townkeep/domain/checklists.js";
import { calculateOrderCost, COST_KINDS } from "@townkeep/domain/orderCost.js";
import { sumQuantities } from "@townkeep/domain/quantities.js";
import difference from "lodash/difference";
import filter from "lodash/filter";
import findLast from "lodash/findLast";
import groupBy from "lodash/groupBy";
import sortBy from "lodash/sortBy";
import union from "lodash/union";
import unionBy from "lodash/unionBy";

import { getPayloadFields } from "./plans";
import { getRecordType, RECORD_TYPES } from "./recordTypes";
import { describeRejection } from "./rejections";
import { collectRecordIds, isPhotoItem, needsAttention } from "./sendOrder";

function mapById(records) {
  return new Map(records.map((record) => [record.id, record]));
}

function listRecords(recordsById) {
  return [...recordsById.values()].filter(Boolean);
}

function mergeSyncState(record, item) {
  if (!record || record.syncState === "needs_attention") return record;
  const syncError = needsAttention(item) ? describeRejection(item).cause : null;
  return { ...record, syncState: item.state, syncError };
}

function attachUpload(record, { photoKey: key, pdf }) {
  return pdf
    ? { ...record, files: unionBy(record.files, [{ key, ...pdf }], "key") }
    : { ...record, photoKeys: union(record.photoKeys, [key]) };
}

/** The record as it will be once the server accepts `item`, or null when there will be none. */
function predictRecord(listedRecord, item) {
  const { recordId, action, payload, preview } = item;
  const existing =
    action === "patch" ? (listedRecord ?? preview.movedRecord) : listedRecord;
  if (action === "delete") return null;
  // A create whose reply was lost is already in the list, priced by the server.
  if (action === "create" && existing) return existing;
  if (action !== "create" && !existing) return null;
  if (isPhotoItem(item)) return attachUpload(existing, payload);

  const record = {
    ...existing,
    ...preview,
    ...getPayloadFields(item),
    id: recordId,
  };
  record.photoKeys = difference(existing?.photoKeys, payload.removePhotoKeys);
  record.files &&= record.files.filter(
    ({ key }) => !payload.removePhotoKeys?.includes(key),
  );
  record.createdBy ??= item.ownerId;
  return { ...record, ...getRecordType(item).deriveFields?.(record) };
}

/**
 * Lays the items of `recordType` over any list of such records. `isListed(record)` says whether an
 * unsent record belongs in the list, and one that joins it gains `joiningFields`. Each affected
 * record gains `syncState` and `syncError`.
 *
 * Returns the `records`, to which no rejected change is applied, and the `rejectedRecords`, as
 * the member entered them.
 */
export function overlayRecords(
  serverRecords,
  items,
  { recordType, isListed = () => true, joiningFields },
) {
  const recordsById = mapById(serverRecords);
  const rejectedById = new Map();

  function applyItem(existing, item) {
    const record = predictRecord(existing, item);
    if (!record || !isListed(record)) return null;
    return mergeSyncState({ ...record, ...(!existing && joiningFields) }, item);
  }

  const typeItems = items.filter((item) => item.recordType === recordType);
  // Photos go last, because one can be older than the move that brings its record to this list.
  for (const item of sortBy(typeItems, isPhotoItem)) {
    const id = item.recordId;
    const existing = recordsById.get(id);
    if (needsAttention(item) || rejectedById.has(id)) {
      rejectedById.set(id, applyItem(rejectedById.get(id) ?? existing, item));
      recordsById.set(id, mergeSyncState(existing, item));
    } else {
      recordsById.set(id, applyItem(existing, item));
    }
  }
  return {
    records: listRecords(recordsById),
    rejectedRecords: listRecords(rejectedById),
  };
}

/** Applies what the records that `items` add do to their order, such as to its status. */
function applyOrderChanges(workOrder, items) {
  const knownIds = new Set(
    Object.values(RECORD_TYPES)
      .flatMap(({ orderListName }) => workOrder[orderListName] ?? [])
      .map(({ id }) => id),
  );
  const rejectedIds = collectRecordIds(items.filter(needsAttention));
  return items
    .filter(
      (item) =>
        item.payload.workOrderId === workOrder.id &&
        !rejectedIds.has(item.recordId) &&
        !knownIds.has(item.recordId),
    )
    .reduce(
      (changedOrder, item) => ({
        ...changedOrder,
        ...getRecordType(item).changeOrder?.(changedOrder, item),
      }),
      workOrder,
    );
}

function recalculateTotals(workOrder) {
  const laborRecords = workOrder.logEntries.concat(
    workOrder.importedWork ?? [],
  );
  const unbilledLists = Object.fromEntries(
    COST_KINDS.map(({ listName }) => [
      listName,
      filter(workOrder[listName], "unbilled"),
    ]),
  );
  return {
    ...workOrder,
    failedCount: listFailedItems(workOrder.checklist).length,
    costTotal: calculateOrderCost(workOrder).costTotal,
    quantity: sumQuantities(laborRecords),
    unbilledCost: calculateOrderCost(unbilledLists).costTotal,
    costExcludesOthersLabor: laborRecords.some(
      (entry) => entry.laborCost === undefined,
    ),
  };
}

/** The orders whose detail `item` changes. */
export function getWorkOrderIds({ workOrderId, sourceWorkOrderId }) {
  return [workOrderId, sourceWorkOrderId].filter(Boolean);
}

/** For a list row, which has no records. It gains `syncState` and `syncError`. */
export function overlayWorkOrderSummary(workOrder, items) {
  const orderItems = items.filter((item) => item.workOrderId === workOrder.id);
  if (orderItems.length === 0) return workOrder;
  const { failedCount } =
    findLast(orderItems, ({ preview }) => "failedCount" in preview)?.preview ??
    workOrder;
  return orderItems.reduce(mergeSyncState, {
    ...applyOrderChanges(workOrder, orderItems),
    failedCount,
  });
}

/** Also overlays each list of records, and keeps its rejected ones in `rejectedRecords[listName]`. */
export function overlayWorkOrderDetail(workOrder, items) {
  const orderItems = items.filter((item) =>
    getWorkOrderIds(item).includes(workOrder.id),
  );
  if (orderItems.length === 0) return workOrder;

  const detail = {
    ...overlayWorkOrderSummary(workOrder, orderItems),
    rejectedRecords: {},
  };
  const isListed = ({ workOrderId = workOrder.id }) =>
    workOrderId === workOrder.id;
  const joiningFields = { unbilled: Boolean(workOrder.invoiceId) };
  for (const [recordType, { orderListName }] of Object.entries(RECORD_TYPES)) {
    if (!orderListName) continue;
    const { records, rejectedRecords } = overlayRecords(
      workOrder[orderListName] ?? [],
      orderItems,
      { recordType, isListed, joiningFields },
    );
    detail[orderListName] = records;
    detail.rejectedRecords[orderListName] = rejectedRecords;
  }
  return recalculateTotals(detail);
}

function getAcceptedRecord(existing, { item, record }, workOrderId) {
  // The response to a photo may be older than what the record sender has stored meanwhile.
  if (isPhotoItem(item)) return predictRecord(existing, item);
  return record?.workOrderId === workOrderId && !record.deleted ? record : null;
}

/** Stores the server's responses, each `{ item, record }`, in the order's cached detail. */
export function applyAcceptedResults(workOrder, results) {
  const listedResults = results.filter(
    ({ item, record }) =>
      getRecordType(item).orderListName && !record?.unchanged,
  );
  const items = listedResults
    .filter(({ record }) => record?.workOrderId === workOrder.id)
    .map(({ item }) => item);
  const detail = { ...applyOrderChanges(workOrder, items) };

  const resultsByListName = groupBy(
    listedResults,
    ({ item }) => getRecordType(item).orderListName,
  );
  for (const [listName, listResults] of Object.entries(resultsByListName)) {
    const recordsById = mapById(workOrder[listName] ?? []);
    for (const result of listResults) {
      const id = result.item.recordId;
      recordsById.set(
        id,
        getAcceptedRecord(recordsById.get(id), result, workOrder.id),
      );
    }
    detail[listName] = listRecords(recordsById);
  }
  return recalculateTotals(detail);
}
