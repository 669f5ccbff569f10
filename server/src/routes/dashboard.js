import { Router } from "express";

import { requirePermission } from "../middleware/requirePermission.js";
import { getToday } from "../operations/shared/getToday.js";
import {
  getDashboardCounts,
  getSetupStatus,
  listDeactivatedAssignees,
} from "../queries/dashboard.js";

export function createDashboardRouter(context) {
  const { db } = context;
  const router = Router();
  router.use(requirePermission("manageWorkOrders"));

  router.get("/", (req, res) => {
    const { orgId } = req.member;
    res.json(getDashboardCounts(db, orgId, getToday(context, orgId)));
  });

  router.get("/setup", (req, res) => {
    res.json(getSetupStatus(db, req.member.orgId));
  });

  router.get("/deactivated-assignees", (req, res) => {
    res.json({ items: listDeactivatedAssignees(db, req.member.orgId) });
  });

  return router;
}
