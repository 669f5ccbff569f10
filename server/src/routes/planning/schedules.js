import { randomUUID } from "node:crypto";

import { requireRecord } from "@townkeep/domain/errors.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import { buildListQuerySchema } from "@townkeep/domain/schemas/queryParameters.js";
import {
  createScheduleSchema,
  endScheduleSchema,
  patchScheduleSchema,
  runScheduleSchema,
} from "@townkeep/domain/schemas/schedules.js";
import { Router } from "express";

import { requirePermission } from "../../middleware/requirePermission.js";
import { runScheduleNow } from "../../operations/planning/scheduleRuns.js";
import {
  applyScheduleDefaults,
  createSchedule,
  endSchedule,
  patchSchedule,
  previewSchedulePatch,
} from "../../operations/planning/schedules.js";
import { startScheduleTasks } from "../../operations/planning/scheduleTasks.js";
import { getToday } from "../../operations/shared/getToday.js";
import {
  presentScheduleDetail,
  presentScheduleRun,
  presentSchedules,
} from "../../presenters/schedules.js";
import {
  countCoveredAssets,
  countScheduleOrders,
} from "../../queries/planning/scheduleOrders.js";
import {
  findSchedule,
  listSchedules,
} from "../../queries/planning/schedules.js";
import {
  MAX_INLINE_LOOKUPS,
  plansManyOrders,
  runSizedRead,
  runSizedWrite,
} from "../../tasks/runOperation.js";
import { sendCreateResult } from "../../utils/responses.js";

const listQuerySchema = buildListQuerySchema();

export function createSchedulesRouter(context) {
  const { db } = context;
  const router = Router();
  router.use(requirePermission("manageWorkOrders"));

  const getSchedule = (orgId, id) => requireRecord(findSchedule(db, orgId, id));
  const hasLargeRound = (schedule) =>
    countCoveredAssets(db, schedule) > MAX_INLINE_LOOKUPS;

  function isLargeEdit({ member, params }, patch) {
    const schedule = getSchedule(member.orgId, params.id);
    return (
      plansManyOrders(context, schedule) ||
      plansManyOrders(context, { ...schedule, ...patch })
    );
  }

  function getDetail(orgId, id) {
    const schedule = getSchedule(orgId, id);
    return runSizedRead(context, {
      operation: presentScheduleDetail,
      args: [schedule, getToday(context, orgId)],
      isLarge: hasLargeRound(schedule),
    });
  }

  router.get("/", async (req, res) => {
    const { orgId } = req.member;
    const page = listSchedules(
      db,
      orgId,
      parseInput(listQuerySchema, req.query),
    );
    const items = await runSizedRead(context, {
      operation: presentSchedules,
      args: [page.items, getToday(context, orgId)],
      isLarge: page.items.some(hasLargeRound),
    });
    res.json({ ...page, items });
  });

  router.get("/:id", async (req, res) => {
    res.json(await getDetail(req.member.orgId, req.params.id));
  });

  router.post("/", async (req, res) => {
    const input = parseInput(
      createScheduleSchema,
      applyScheduleDefaults(context, req.member.orgId, req.body),
    );
    const { record, created } = await runSizedWrite(context, {
      operation: createSchedule,
      args: [req.member, input],
      isLarge: plansManyOrders(context, { ...input, orgId: req.member.orgId }),
    });
    await startScheduleTasks(context, record);
    sendCreateResult(res, {
      record: await getDetail(record.orgId, record.id),
      created,
    });
  });

  router.post("/:id/preview", async (req, res) => {
    const patch = parseInput(patchScheduleSchema, req.body);
    res.json(
      await runSizedRead(context, {
        operation: previewSchedulePatch,
        args: [req.member, req.params.id, patch],
        isLarge: isLargeEdit(req, patch),
      }),
    );
  });

  router.patch("/:id", async (req, res) => {
    const patch = parseInput(patchScheduleSchema, req.body);
    const schedule = await runSizedWrite(context, {
      operation: patchSchedule,
      args: [req.member, req.params.id, patch],
      isLarge: isLargeEdit(req, patch),
    });
    await startScheduleTasks(context, schedule);
    res.json({
      ...(await getDetail(schedule.orgId, schedule.id)),
      superseded: schedule.superseded,
    });
  });

  router.post("/:id/run", async (req, res) => {
    const input = {
      id: randomUUID(),
      ...parseInput(runScheduleSchema, req.body),
    };
    const result = await runSizedWrite(context, {
      operation: runScheduleNow,
      args: [req.member, req.params.id, input],
      isLarge: hasLargeRound(getSchedule(req.member.orgId, req.params.id)),
    });
    await startScheduleTasks(context, result.record);
    sendCreateResult(res, result, (schedule) =>
      presentScheduleRun(db, req.member, schedule, input.id),
    );
  });

  router.post("/:id/end", async (req, res) => {
    const input = parseInput(endScheduleSchema, req.body);
    const schedule = getSchedule(req.member.orgId, req.params.id);
    await runSizedWrite(context, {
      operation: endSchedule,
      args: [req.member, schedule.id, input],
      isLarge:
        plansManyOrders(context, schedule) ||
        countScheduleOrders(db, schedule) > MAX_INLINE_LOOKUPS,
    });
    await startScheduleTasks(context, schedule);
    res.json(await getDetail(schedule.orgId, schedule.id));
  });

  return router;
}
