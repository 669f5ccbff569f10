/** How an imported row's values become the columns of a work order. */
import { hasPosition } from "@townkeep/domain/geo.js";
import { splitImportedCost } from "@townkeep/domain/importedWork.js";
import { isUnfinished } from "@townkeep/domain/lifecycle.js";
import { MAX_DECIMAL_PLACES } from "@townkeep/domain/limits.js";
import { HOUR_MS } from "@townkeep/domain/timeSpans.js";
import { getTargetDate } from "@townkeep/domain/workTypes.js";
import keyBy from "lodash/keyBy.js";
import memoize from "lodash/memoize.js";
import round from "lodash/round.js";
import uniq from "lodash/uniq.js";

import { findAsset, findAssetByTag } from "../../queries/assets/assets.js";
import { listStaffNames } from "../../queries/imports/importedOrders.js";
import { findOrganization } from "../../queries/accounts/organizations.js";
import {
  findWorkType,
  findWorkTypeByName,
} from "../../queries/planning/workTypes.js";
import { groupIntoMap } from "../../utils/groupIntoMap.js";
import { listWords } from "../values/cells.js";

const NAME_SEPARATOR = /[;\n|/&]| and /;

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
export const getOrderBuilder = memoize(({ db, clock }, orgId) => {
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
    // A former asset has a new id if its import was undone and repeated.
    const asset =
      (keptLinks.assetId && findAsset(db, orgId, keptLinks.assetId)) ??
      (values.assetTag && findAssetByTag(db, orgId, values.assetTag));
    const assignees = keptLinks.assigneeIds?.length
      ? keptLinks.assigneeIds.map((id) => membersById[id])
      : findStaff(values.assignees);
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
