/**
 * Stores imported work orders, and tells nobody. An order keeps its row's values in `importedRow`,
 * so a later file is compared with the earlier one, and never with what was done here since.
 */
import { CATEGORY_LABELS } from "@townkeep/domain/enums.js";
import { hasPosition } from "@townkeep/domain/geo.js";
import { splitImportedCost } from "@townkeep/domain/importedWork.js";
import { isUnfinished } from "@townkeep/domain/lifecycle.js";
import { MAX_DECIMAL_PLACES } from "@townkeep/domain/limits.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import { createWorkTypeSchema } from "@townkeep/domain/schemas/workTypes.js";
import { HOUR_MS } from "@townkeep/domain/timeSpans.js";
import { getTargetDate } from "@townkeep/domain/workTypes.js";
import isEmpty from "lodash/isEmpty.js";
import isEqual from "lodash/isEqual.js";
import isNil from "lodash/isNil.js";
import keyBy from "lodash/keyBy.js";
import memoize from "lodash/memoize.js";
import omit from "lodash/omit.js";
import pick from "lodash/pick.js";
import round from "lodash/round.js";
import sum from "lodash/sum.js";
import union from "lodash/union.js";
import uniq from "lodash/uniq.js";

import { createWorkType } from "../../operations/planning/workTypes.js";
import { findAsset, findAssetByTag } from "../../queries/assets/assets.js";
import { insertAuditEntry } from "../../queries/auditLog.js";
import {
  listImportedOrdersByIds,
  listStaffNames,
} from "../../queries/imports/importedOrders.js";
import { findOrganization } from "../../queries/accounts/organizations.js";
import { insertRecordIds } from "../../queries/recordIds.js";
import { recordUnassignment } from "../../queries/workOrders/unassignments.js";
import {
  applyOrderUpdates,
  insertWorkOrders,
  listWorkOrdersBySeqs,
} from "../../queries/workOrders/workOrders.js";
import {
  findWorkType,
  findWorkTypeByName,
} from "../../queries/planning/workTypes.js";
import { groupIntoMap } from "../../utils/groupIntoMap.js";
import { listWords } from "../values/cells.js";
import { suggestEnumValue } from "../values/choices.js";

const NAME_SEPARATOR = /[;\n|/&]| and /;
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

/** Equal for "Ana Ruiz" and "RUIZ, ANA". */
function toNameKey(name) {
  return listWords(name).sort().join(" ");
}

/** Returns a function from a cell of names to the staff members that it names beyond doubt. */
function createStaffFinder(members) {
  const membersByName = groupIntoMap(members, ({ name }) => toNameKey(name));
  function findMember(name) {
    const members = membersByName.get(toNameKey(name));
    return members?.length === 1 ? members[0] : undefined;
  }
  return memoize((names = "") =>
    uniq(
      names
        .split(NAME_SEPARATOR)
        .flatMap(
          (name) =>
            findMember(name) ??
            name.split(",").flatMap((part) => findMember(part) ?? []),
        ),
    ),
  );
}

/** Returns a function from a row's values to the order's columns. One import shares it. */
const getOrderBuilder = memoize(({ db, clock }, orgId) => {
  const { timeZone } = findOrganization(db, orgId);
  const members = listStaffNames(db, orgId);
  const membersById = keyBy(members, "id");
  const findStaff = createStaffFinder(members);
  const findTypeById = memoize((id) => findWorkType(db, orgId, id));
  const findType = memoize(
    (name) => name && findWorkTypeByName(db, orgId, name),
  );

  // A `storedOrder` keeps its `createdAt`, and with its type its `targetDays`.
  return (values, storedOrder, keptLinks = {}) => {
    const createdAt =
      storedOrder?.createdAt ??
      values.createdAt ??
      values.finishedAt ??
      clock.now();
    const finishedAt = isUnfinished(values)
      ? null
      : (values.finishedAt ?? createdAt);
    const workType = keptLinks.workTypeId
      ? findTypeById(keptLinks.workTypeId)
      : findType(values.workType);
    const keepsType = workType && storedOrder?.workTypeId === workType.id;
    const targetDays = (keepsType ? storedOrder : workType)?.targetDays ?? null;
    const asset = keptLinks.assetId
      ? findAsset(db, orgId, keptLinks.assetId)
      : values.assetTag && findAssetByTag(db, orgId, values.assetTag);
    const assignees = union(
      findStaff(values.assignees),
      keptLinks.assigneeIds?.map((id) => membersById[id]),
    );
    const position = hasPosition(values) ? values : asset;
    const quantity = values.quantity
      ? round(values.quantity, MAX_DECIMAL_PLACES)
      : null;
    return {
      externalId: values.externalId ?? null,
      title: values.title,
      description: values.description ?? "",
      workTypeId: workType?.id ?? null,
      category:
        values.category && values.category !== "other"
          ? values.category
          : (workType?.category ?? "other"),
      priority: values.priority,
      status: values.status,
      lat: position?.lat ?? null,
      lng: position?.lng ?? null,
      address: values.address ?? asset?.address ?? null,
      assetId: asset?.id ?? null,
      assigneeIds: assignees
        .filter(({ active }) => active || finishedAt)
        .map(({ id }) => id),
      dueDate: values.dueDate ?? null,
      quantity,
      createdAt,
      // Without both of its dates, a finished order has no response time.
      reportedAt:
        !finishedAt || (values.createdAt && values.finishedAt)
          ? createdAt
          : null,
      targetDays,
      targetDate: getTargetDate(
        { reportedAt: createdAt, targetDays },
        timeZone,
      ),
      finishedAt,
      updatedAt: clock.now(),
      importedRow: {
        values,
        costedAt: finishedAt ?? createdAt,
        cents: splitImportedCost(values).cents,
        laborMs: Math.round((values.laborHours ?? 0) * HOUR_MS),
        quantity,
      },
    };
  };
});
getOrderBuilder.cache = new WeakMap();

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
