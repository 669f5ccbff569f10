import {
  getReportFileName,
  getWorkLogFileName,
} from "@townkeep/domain/reporting.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import {
  dateRangeSchema,
  reportOrdersQuerySchema,
  reportQuerySchema,
} from "@townkeep/domain/schemas/reports.js";
import { Router } from "express";

import { sendFileExport } from "../../exports/sendFileExport.js";
import { createRequestSignal } from "../../middleware/requestCancellation.js";
import { requirePermission } from "../../middleware/requirePermission.js";
import { getToday } from "../../operations/shared/getToday.js";
import { finishOrderRefreshes } from "../../operations/workOrders/orderRefreshes.js";
import {
  listReportRefreshKinds,
  RUN_REPORT_TASK,
} from "../../tasks/runReport.js";
import { WRITE_WORK_LOG_TASK } from "../../tasks/writeWorkLog.js";

const REFRESH_TIMEOUT_MS = 5000;

async function runReport(context, { orgId }, output, query) {
  // Only the "json" output can say that its figures are not final, so the others have no timeout.
  const signal =
    output === "json"
      ? AbortSignal.timeout(REFRESH_TIMEOUT_MS)
      : createRequestSignal();
  await finishOrderRefreshes(
    context,
    orgId,
    listReportRefreshKinds(query),
    signal,
  );
  return context.taskRunner.runTask(RUN_REPORT_TASK, {
    output,
    orgId,
    query: { ...query, today: getToday(context, orgId) },
  });
}

export function createReportsRouter(context) {
  const router = Router();
  router.use(requirePermission("runReports"));

  router.get("/", async (req, res) => {
    const query = parseInput(reportQuerySchema, req.query);
    const json = await runReport(context, req.member, "json", {
      ...query,
      hasDefaultMeasures: req.query.measures === undefined,
    });
    res.type("json").send(json);
  });

  router.get("/orders", async (req, res) => {
    const query = parseInput(reportOrdersQuerySchema, req.query);
    res.json(await runReport(context, req.member, "orders", query));
  });

  router.get("/work-log.csv", async (req, res) => {
    const range = parseInput(dateRangeSchema, req.query);
    const { orgId } = req.member;
    await finishOrderRefreshes(
      context,
      orgId,
      ["timeZone"],
      createRequestSignal(),
    );
    await sendFileExport(context, res, {
      fileName: getWorkLogFileName(range),
      task: WRITE_WORK_LOG_TASK,
      input: { orgId, range },
    });
  });

  return router;
}

export function createReportCsvRouter(context) {
  const router = Router();

  router.get("/", requirePermission("runReports"), async (req, res) => {
    const query = parseInput(reportQuerySchema, req.query);
    const csv = await runReport(context, req.member, "csv", query);
    res.attachment(getReportFileName(query));
    res.send(csv);
  });

  return router;
}
