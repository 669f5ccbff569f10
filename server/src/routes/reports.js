import { mkdtemp, open, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { pipeline } from "node:stream";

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

import { requirePermission } from "../middleware/requirePermission.js";
import { RUN_REPORT_TASK } from "../tasks/runReport.js";
import { WRITE_WORK_LOG_TASK } from "../tasks/writeWorkLog.js";

function runReport({ taskRunner }, { orgId }, output, query) {
  return taskRunner.runTask(RUN_REPORT_TASK, { output, orgId, query });
}

// The stream keeps the file readable after its directory is removed.
async function createWorkLogStream({ taskRunner }, { orgId }, range) {
  const directory = await mkdtemp(path.join(tmpdir(), "townkeep-work-log-"));
  const filePath = path.join(directory, "work-log.csv");
  try {
    await taskRunner.runTask(WRITE_WORK_LOG_TASK, { orgId, range, filePath });
    return (await open(filePath)).createReadStream();
  } finally {
    await rm(directory, { recursive: true });
  }
}

export function createReportsRouter(context) {
  const router = Router();
  router.use(requirePermission("runReports"));

  router.get("/", async (req, res) => {
    const query = parseInput(reportQuerySchema, req.query);
    res.json(await runReport(context, req.member, "report", query));
  });

  router.get("/orders", async (req, res) => {
    const query = parseInput(reportOrdersQuerySchema, req.query);
    res.json(await runReport(context, req.member, "orders", query));
  });

  router.get("/work-log.csv", async (req, res) => {
    const range = parseInput(dateRangeSchema, req.query);
    const stream = await createWorkLogStream(context, req.member, range);
    res.attachment(getWorkLogFileName(range));
    pipeline(stream, res, (error) => {
      if (error)
        context.log.warn({ err: error }, "Work log download ended early");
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
