import { requireRecord } from "@townkeep/domain/errors.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import { buildListQuerySchema } from "@townkeep/domain/schemas/queryParameters.js";
import {
  createScheduleSchema,
  patchScheduleSchema,
} from "@townkeep/domain/schemas/schedules.js";
import { Router } from "express";

import { requirePermission } from "../middleware/requirePermission.js";
import { applyWorkTypeDefaults } from "../operations/orderTypes.js";
import {
  createSchedule,
  patchSchedule,
  previewSchedulePatch,
} from "../operations/schedules.js";
import {
  presentSchedule,
  presentScheduleDetail,
} from "../presenters/schedules.js";
import { findSchedule, listSchedules } from "../queries/schedules.js";
import { sendCreateResult } from "../utils/responses.js";

const listQuerySchema = buildListQuerySchema();

export function createSchedulesRouter(context) {
  const { db, runTransaction } = context;
  const router = Router();
  router.use(requirePermission("manageWorkOrders"));

  router.get("/", (req, res) => {
    const { items, nextCursor } = listSchedules(
      db,
      req.member.orgId,
      parseInput(listQuerySchema, req.query),
    );
    res.json({ items: items.map(presentSchedule), nextCursor });
  });

  router.get("/:id", (req, res) => {
    res.json(
      presentScheduleDetail(
        db,
        requireRecord(findSchedule(db, req.member.orgId, req.params.id)),
      ),
    );
  });

  router.post("/", async (req, res) => {
    const input = parseInput(
      createScheduleSchema,
      applyWorkTypeDefaults(context, req.member.orgId, req.body),
    );
    const result = await runTransaction(() =>
      createSchedule(context, req.member, input),
    );
    sendCreateResult(res, result, (schedule) =>
      presentScheduleDetail(db, schedule),
    );
  });

  router.post("/:id/preview", (req, res) => {
    const patch = parseInput(patchScheduleSchema, req.body);
    res.json(previewSchedulePatch(context, req.member, req.params.id, patch));
  });

  router.patch("/:id", async (req, res) => {
    const patch = parseInput(patchScheduleSchema, req.body);
    res.json(
      presentScheduleDetail(
        db,
        await runTransaction(() =>
          patchSchedule(context, req.member, req.params.id, patch),
        ),
      ),
    );
  });

  return router;
}
