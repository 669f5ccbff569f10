import { MAX_PAGE_SIZE } from "@townkeep/domain/limits.js";
import { daySheetQuerySchema } from "@townkeep/domain/schemas/daySheets.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import { Router } from "express";
import omit from "lodash/omit.js";

import { requirePermission } from "../../middleware/requirePermission.js";
import { addAssignees } from "../../presenters/workOrders.js";
import { getMemberLabels } from "../../queries/namesakes.js";
import { listAllChecklistItems } from "../../queries/workOrders/checklistItems.js";
import { listDaySheetOrderIds } from "../../queries/planning/daySheets.js";
import { listAllStatusChanges } from "../../queries/workOrders/statusChanges.js";
import { findWorkOrder } from "../../queries/workOrders/workOrders.js";

export function createDaySheetsRouter({ db }) {
  const router = Router();

  router.get("/", requirePermission("manageWorkOrders"), (req, res) => {
    const { orgId } = req.member;
    const query = parseInput(daySheetQuerySchema, req.query);
    const ids = listDaySheetOrderIds(db, orgId, query);
    const workOrders = ids.slice(0, MAX_PAGE_SIZE).map((id) => ({
      ...omit(findWorkOrder(db, orgId, id), ["costTotal", "unbilledCost"]),
      checklist: listAllChecklistItems(db, orgId, id),
      statusChanges: listAllStatusChanges(db, orgId, id),
    }));
    // The sheets are handed to field workers.
    const labels = getMemberLabels(db, orgId, { showsContacts: false });
    addAssignees(db, orgId, workOrders, labels);
    res.json({
      items: workOrders,
      omittedCount: ids.length - workOrders.length,
    });
  });

  return router;
}
