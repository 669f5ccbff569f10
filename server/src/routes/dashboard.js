import { getLocalDate } from "@townkeep/domain/calendar.js";
import { Router } from "express";

import { requirePermission } from "../middleware/requirePermission.js";
import { getDashboardCounts, getSetupStatus } from "../queries/dashboard.js";
import { findOrganization } from "../queries/organizations.js";

export function createDashboardRouter({ db, clock }) {
  const router = Router();
  router.use(requirePermission("manageWorkOrders"));

  router.get("/", (req, res) => {
    const { id, timeZone } = findOrganization(db, req.member.orgId);
    res.json(getDashboardCounts(db, id, getLocalDate(clock.now(), timeZone)));
  });

  router.get("/setup", (req, res) => {
    res.json(getSetupStatus(db, req.member.orgId));
  });

  return router;
}
