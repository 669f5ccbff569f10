import { hasPermission } from "@townkeep/domain/permissions.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import { buildListQuerySchema } from "@townkeep/domain/schemas/queryParameters.js";
import {
  createApprovalSchema,
  payPeriodQuerySchema,
  timesheetQuerySchema,
} from "@townkeep/domain/schemas/timesheets.js";
import {
  getPayPeriodAt,
  getTimesheetFileName,
} from "@townkeep/domain/timesheets/payPeriods.js";
import { Router } from "express";

import { sendFileExport } from "../../exports/sendFileExport.js";
import { requirePermission } from "../../middleware/requirePermission.js";
import { getToday } from "../../operations/shared/getToday.js";
import {
  approvePeriod,
  withdrawApproval,
} from "../../operations/timesheets/timesheetApprovals.js";
import {
  presentHourRecords,
  presentOwnHours,
} from "../../presenters/hourRecords.js";
import { findOrganization } from "../../queries/accounts/organizations.js";
import {
  listAllApprovals,
  listApprovals,
} from "../../queries/timesheets/approvals.js";
import { estimateEntryCount } from "../../queries/timesheets/loggedHours.js";
import { MAX_INLINE_ROWS, runSizedWrite } from "../../tasks/runOperation.js";
import { RUN_TIMESHEET_TASK } from "../../tasks/runTimesheet.js";
import { WRITE_TIMESHEET_TASK } from "../../tasks/writeTimesheet.js";
import { sendCreateResult } from "../../utils/responses.js";

const approvalListQuerySchema = buildListQuerySchema();

/** A field worker reads only their own hours, whatever `memberId` says. */
function parseTimesheetQuery({ member, query }) {
  const filters = parseInput(timesheetQuerySchema, query);
  return hasPermission(member, "manageTimesheets")
    ? filters
    : { ...filters, memberId: member.id };
}

function buildTaskInput({ clock }, { member }, filters) {
  return { ...filters, orgId: member.orgId, now: clock.now() };
}

export function createTimesheetsRouter(context) {
  const { db, taskRunner } = context;
  const router = Router();

  const parseDate = (req) =>
    parseInput(payPeriodQuerySchema, req.query).date ??
    getToday(context, req.member.orgId);

  async function sendTimesheet(req, res, filters) {
    const input = buildTaskInput(context, req, filters);
    res.type("json").send(await taskRunner.runTask(RUN_TIMESHEET_TASK, input));
  }

  router.get("/", (req, res) =>
    sendTimesheet(req, res, parseTimesheetQuery(req)),
  );

  router.get("/period", requirePermission("manageTimesheets"), (req, res) => {
    const { orgId } = req.member;
    const range = getPayPeriodAt(
      parseDate(req),
      findOrganization(db, orgId),
      listAllApprovals(db, orgId),
    );
    return sendTimesheet(req, res, range);
  });

  router.get("/entries", (req, res) => {
    const filters = parseTimesheetQuery(req);
    const memberId = filters.memberId ?? req.member.id;
    res.json(presentHourRecords(db, req.member, { ...filters, memberId }));
  });

  router.get("/mine", (req, res) => {
    res.json(presentOwnHours(db, req.member, parseDate(req)));
  });

  return router;
}

export function createTimesheetCsvRouter(context) {
  const router = Router();

  router.get("/", requirePermission("manageTimesheets"), (req, res) => {
    const filters = parseTimesheetQuery(req);
    return sendFileExport(context, res, {
      fileName: getTimesheetFileName(filters, "csv"),
      task: WRITE_TIMESHEET_TASK,
      input: buildTaskInput(context, req, filters),
    });
  });

  return router;
}

export function createTimesheetApprovalsRouter(context) {
  const { db, runTransaction } = context;
  const router = Router();
  router.use(requirePermission("manageTimesheets"));

  router.get("/", (req, res) => {
    const page = parseInput(approvalListQuerySchema, req.query);
    res.json(listApprovals(db, req.member.orgId, page));
  });

  router.post("/", async (req, res) => {
    const input = parseInput(createApprovalSchema, req.body);
    const result = await runSizedWrite(context, {
      operation: approvePeriod,
      args: [req.member, input],
      isLarge:
        estimateEntryCount(db, req.member.orgId, input) > MAX_INLINE_ROWS,
    });
    sendCreateResult(res, result);
  });

  router.delete(
    "/:id",
    requirePermission("withdrawApprovals"),
    async (req, res) => {
      await runTransaction(() =>
        withdrawApproval(context, req.member, req.params.id),
      );
      res.status(204).end();
    },
  );

  return router;
}
