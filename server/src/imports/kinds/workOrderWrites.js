/**
 * Stores imported work orders, and tells nobody. An order keeps its row's values in `importedRow`,
 * so a later file is compared with the earlier one, and never with what was done here since.
 */
import { CATEGORY_LABELS } from "@townkeep/domain/enums.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import { createWorkTypeSchema } from "@townkeep/domain/schemas/workTypes.js";
import isEmpty from "lodash/isEmpty.js";
import isEqual from "lodash/isEqual.js";
import isNil from "lodash/isNil.js";
import omit from "lodash/omit.js";
import pick from "lodash/pick.js";
import sum from "lodash/sum.js";

import { createWorkType } from "../../operations/planning/workTypes.js";
import { insertAuditEntry } from "../../queries/auditLog.js";
import { listImportedOrdersByIds } from "../../queries/imports/importedOrders.js";
import { insertRecordIds } from "../../queries/recordIds.js";
import { recordUnassignment } from "../../queries/workOrders/unassignments.js";
import {
  applyOrderUpdates,
  insertWorkOrders,
  listWorkOrdersBySeqs,
} from "../../queries/workOrders/workOrders.js";
import { findWorkTypeByName } from "../../queries/planning/workTypes.js";
import { groupIntoMap } from "../../utils/groupIntoMap.js";
import { suggestEnumValue } from "../values/choices.js";
import { getOrderBuilder } from "./workOrderColumns.js";

const LINKS_BY_FIELD = {
  workType: "workTypeId",
  assetTag: "assetId",
  assignees: "assigneeIds",
};
const AUDITED_FIELD_NAMES = [
  "title",
  "description",
  "category",
  "priority",
  "status",
  "dueDate",
  "address",
  "lat",
  "lng",
  "assigneeIds",
  "quantity",
  "costTotal",
];

/** Creates the work types that `plans` name and the organization lacks. */
export function createWorkTypes(context, actor, plans) {
  for (const [name, [{ row }]] of groupIntoMap(
    plans,
    ({ input, changes = input }) => changes.workType,
  )) {
    if (findWorkTypeByName(context.db, actor.orgId, name)) continue;
    const category =
      row.values.category ?? suggestEnumValue(name, CATEGORY_LABELS) ?? "other";
    const { record } = createWorkType(
      context,
      actor,
      parseInput(createWorkTypeSchema, { name, category }),
    );
    context.noteCreated("work_types", record.id);
  }
}

export function createImportedOrders(
  context,
  { orgId, id: createdBy },
  inputs,
) {
  const buildOrder = getOrderBuilder(context, orgId);
  const orders = inputs.map((values) => {
    const order = buildOrder(values);
    // With the right total from the start, the ledger need not rewrite the row and its indexes.
    const costTotalCents = sum(Object.values(order.importedRow.cents));
    return Object.assign(order, {
      id: context.allocateId(),
      createdBy,
      costTotalCents,
    });
  });
  insertWorkOrders(context.db, orgId, orders);
  insertRecordIds(context.db, orgId, {
    ids: orders.map(({ id }) => id),
    recordType: "workOrder",
    createdBy,
  });
}

function recordOrderChange({ db, clock }, actor, before, after) {
  const { orgId, id } = before;
  for (const memberId of before.assigneeIds) {
    if (!after.assigneeIds.includes(memberId))
      recordUnassignment(db, orgId, id, memberId, clock.now());
  }
  const changedNames = AUDITED_FIELD_NAMES.filter(
    (name) => !isEqual(before[name], after[name]),
  );
  if (isEmpty(changedNames)) return;
  // Not recordAudit, which would move the order's `updatedAt` again.
  insertAuditEntry(db, orgId, {
    actorId: actor.id,
    at: clock.now(),
    recordType: "workOrder",
    recordId: id,
    workOrderId: id,
    action: "update",
    before: pick(before, changedNames),
    after: pick(after, changedNames),
  });
}

/** The links of `order` whose text `changes` leave alone. After a rename, that text no longer finds its record. */
function pickKeptLinks(order, changes) {
  return pick(order, Object.values(omit(LINKS_BY_FIELD, Object.keys(changes))));
}

/** `{ links }` if the plan changes any, so that an undo restores those too by id. */
export function getFormerLinks({ stored, changes }, db) {
  if (isEmpty(pick(LINKS_BY_FIELD, Object.keys(changes)))) return {};
  const [order] = listWorkOrdersBySeqs(db, [stored.seq]);
  return { links: pick(order, Object.values(LINKS_BY_FIELD)) };
}

/** Each of `updates` is `{ id, changes }`, where `changes` are to the values of the order's row. */
export function patchImportedOrders(context, actor, updates) {
  const { db } = context;
  const { orgId } = actor;
  const buildOrder = getOrderBuilder(context, orgId);
  const changesById = new Map(updates.map(({ id, changes }) => [id, changes]));
  const importedOrders = listImportedOrdersByIds(db, orgId, [
    ...changesById.keys(),
  ]);
  const seqs = importedOrders.map(({ seq }) => seq);
  const formerOrders = listWorkOrdersBySeqs(db, seqs);

  const columnUpdates = importedOrders.map(({ seq, id, ...values }, index) => {
    const before = formerOrders[index];
    const { links, ...changes } = changesById.get(id);
    for (const [fieldName, value] of Object.entries(changes)) {
      if (isNil(value)) delete values[fieldName];
      else values[fieldName] = value;
    }
    const columns = buildOrder(
      values,
      before,
      links ?? pickKeptLinks(before, changes),
    );
    // An update rewrites the indexes of every column that it names. `before` shows no null `reportedAt`.
    const changedColumns = Object.entries(columns).filter(
      ([name, value]) => name === "reportedAt" || !isEqual(value, before[name]),
    );
    return { id, changes: Object.fromEntries(changedColumns) };
  });
  applyOrderUpdates(db, orgId, columnUpdates);
  listWorkOrdersBySeqs(db, seqs).forEach((after, index) =>
    recordOrderChange(context, actor, formerOrders[index], after),
  );
}
