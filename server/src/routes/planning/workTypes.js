import { requireRecord } from "@townkeep/domain/errors.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import {
  createWorkTypeSchema,
  patchWorkTypeSchema,
  workTypeListQuerySchema,
} from "@townkeep/domain/schemas/workTypes.js";
import { Router } from "express";

import { requirePermission } from "../../middleware/requirePermission.js";
import {
  addStarterWorkTypes,
  createWorkType,
  deleteWorkType,
  patchWorkType,
} from "../../operations/planning/workTypes.js";
import { presentWorkType } from "../../presenters/workTypes.js";
import {
  findWorkType,
  isWorkTypeInUse,
  listWorkTypes,
} from "../../queries/planning/workTypes.js";
import { hasManyOrders, runSizedWrite } from "../../tasks/runOperation.js";
import { sendCreateResult } from "../../utils/responses.js";

export function createWorkTypesRouter(context) {
  const { db, runTransaction } = context;
  const router = Router();
  const requireOffice = requirePermission("manageWorkOrders");

  router.get("/", (req, res) => {
    const query = parseInput(workTypeListQuerySchema, req.query);
    const { items, nextCursor } = listWorkTypes(db, req.member.orgId, query);
    res.json({
      items: items.map((workType) => presentWorkType(req.member, workType)),
      nextCursor,
    });
  });

  router.get("/:id", (req, res) => {
    const { orgId } = req.member;
    const workType = requireRecord(findWorkType(db, orgId, req.params.id));
    res.json({
      ...presentWorkType(req.member, workType),
      inUse: isWorkTypeInUse(db, orgId, workType.id),
    });
  });

  router.post("/", requireOffice, async (req, res) => {
    const input = parseInput(createWorkTypeSchema, req.body);
    sendCreateResult(
      res,
      await runTransaction(() => createWorkType(context, req.member, input)),
    );
  });

  router.post("/starter-list", requireOffice, async (req, res) => {
    const items = await runTransaction(() =>
      addStarterWorkTypes(context, req.member),
    );
    res.status(201).json({ items });
  });

  router.patch("/:id", requireOffice, async (req, res) => {
    const patch = parseInput(patchWorkTypeSchema, req.body);
    const changesOrders = "name" in patch || "unit" in patch;
    res.json(
      await runSizedWrite(context, {
        operation: patchWorkType,
        args: [req.member, req.params.id, patch],
        isLarge: changesOrders && hasManyOrders(db, req.member.orgId),
      }),
    );
  });

  router.delete("/:id", requireOffice, async (req, res) => {
    await runTransaction(() =>
      deleteWorkType(context, req.member, req.params.id),
    );
    res.status(204).end();
  });

  return router;
}
