import { isUnfinished } from "@townkeep/domain/lifecycle.js";
import { toAmount } from "@townkeep/domain/money.js";
import { hasPermission } from "@townkeep/domain/permissions.js";
import mapValues from "lodash/mapValues.js";
import omit from "lodash/omit.js";

import { findImportedRow } from "../queries/imports/importedOrders.js";

/** What an imported order brought with it, without the costs that `viewer` may not see. */
export function presentImportedWork(db, viewer, workOrderId) {
  const { values, cents, quantity } = findImportedRow(db, workOrderId);
  const { assignees = null, assetTag = null, laborHours = 0 } = values;
  const work = {
    assignees,
    assetTag,
    finishedAt: isUnfinished(values) ? null : (values.finishedAt ?? null),
    quantity,
    laborHours,
    ...mapValues(cents, toAmount),
  };
  return hasPermission(viewer, "viewAllLaborCosts")
    ? work
    : omit(work, ["laborCost", "outsideCost"]);
}
