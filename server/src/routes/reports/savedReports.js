import { requireRecord } from "@townkeep/domain/errors.js";
import { resolveDateRange } from "@townkeep/domain/reporting.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import { buildListQuerySchema } from "@townkeep/domain/schemas/queryParameters.js";
import {
  createSavedReportSchema,
  patchSavedReportSchema,
} from "@townkeep/domain/schemas/reports.js";
import { Router } from "express";

import { requirePermission } from "../../middleware/requirePermission.js";
import {
  createSavedReport,
  deleteSavedReport,
  patchSavedReport,
} from "../../operations/reports/savedReports.js";
import { getToday } from "../../operations/shared/getToday.js";
import { findOrganization } from "../../queries/accounts/organizations.js";
import {
  findSavedReport,
  listSavedReports,
} from "../../queries/reports/savedReports.js";
import { sendCreateResult } from "../../utils/responses.js";

const listQuerySchema = buildListQuerySchema();

export function createSavedReportsRouter(context) {
  const { db, runTransaction } = context;
  const router = Router();
  router.use(requirePermission("runReports"));

  // A rolling range is answered with the dates that it has today.
  function presentSavedReport(savedReport) {
    if (!savedReport.rollingRange) return savedReport;
    const today = getToday(context, savedReport.orgId);
    const { fiscalYearStartMonth } = findOrganization(db, savedReport.orgId);
    return {
      ...savedReport,
      ...resolveDateRange(savedReport, today, fiscalYearStartMonth),
    };
  }

  router.get("/", (req, res) => {
    const page = parseInput(listQuerySchema, req.query);
    const { items, nextCursor } = listSavedReports(db, req.member.orgId, page);
    res.json({ items: items.map(presentSavedReport), nextCursor });
  });

  router.get("/:id", (req, res) => {
    const savedReport = findSavedReport(db, req.member.orgId, req.params.id);
    res.json(presentSavedReport(requireRecord(savedReport)));
  });

  router.post("/", async (req, res) => {
    const input = parseInput(createSavedReportSchema, req.body);
    const result = await runTransaction(() =>
      createSavedReport(context, req.member, input),
    );
    sendCreateResult(res, result, presentSavedReport);
  });

  router.patch("/:id", async (req, res) => {
    const patch = parseInput(patchSavedReportSchema, req.body);
    const savedReport = await runTransaction(() =>
      patchSavedReport(context, req.member, req.params.id, patch),
    );
    res.json(presentSavedReport(savedReport));
  });

  router.delete("/:id", async (req, res) => {
    await runTransaction(() =>
      deleteSavedReport(context, req.member, req.params.id),
    );
    res.status(204).end();
  });

  return router;
}
