import { createReadStream } from "node:fs";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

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
import { sendDownload } from "../utils/sendDownload.js";

function runReport({ taskRunner }, { orgId }, output, query) {
  return taskRunner.runTask(RUN_REPORT_TASK, { output, orgId, query });
}

async function sendWorkLog({ taskRunner }, res, orgId, range) {
  const directory = await mkdtemp(path.join(tmpdir(), "townkeep-work-log-"));
  const filePath = path.join(directory, "work-log.csv");
  try {
    await taskRunner.runTask(WRITE_WORK_LOG_TASK, { orgId, range, filePath });
    await sendDownload(
      res,
      getWorkLogFileName(range),
      createReadStream(filePath),
    );
  } finally {
    await rm(directory, { recursive: true });
  }
}

export function createReportsRouter(context) {
  const router = Router();
  router.use(requirePermission("runReports"));

  router.get("/", async (req, res) => {
    const query = parseInput(reportQuerySchema, req.query);
    const json = await runReport(context, req.member, "json", query);
    res.type("json").send(json);
  });

  router.get("/orders", async (req, res) => {
    const query = parseInput(reportOrdersQuerySchema, req.query);
    res.json(await runReport(context, req.member, "orders", query));
  });

  router.get("/work-log.csv", async (req, res) => {
    const range = parseInput(dateRangeSchema, req.query);
    await sendWorkLog(context, res, req.member.orgId, range);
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
