import { requireRecord } from "@townkeep/domain/errors.js";
import {
  createCrewSchema,
  crewListQuerySchema,
  patchCrewSchema,
} from "@townkeep/domain/schemas/crews.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import { Router } from "express";

import { requirePermission } from "../../middleware/requirePermission.js";
import {
  createCrew,
  deleteCrew,
  patchCrew,
} from "../../operations/planning/crews.js";
import { findCrew, listCrews } from "../../queries/planning/crews.js";
import { sendCreateResult } from "../../utils/responses.js";

export function createCrewsRouter(context) {
  const { db, runTransaction } = context;
  const router = Router();
  const requireOffice = requirePermission("manageWorkOrders");

  router.get("/", (req, res) => {
    res.json(
      listCrews(
        db,
        req.member.orgId,
        parseInput(crewListQuerySchema, req.query),
      ),
    );
  });

  router.get("/:id", (req, res) => {
    res.json(requireRecord(findCrew(db, req.member.orgId, req.params.id)));
  });

  router.post("/", requireOffice, async (req, res) => {
    const input = parseInput(createCrewSchema, req.body);
    sendCreateResult(
      res,
      await runTransaction(() => createCrew(context, req.member, input)),
    );
  });

  router.patch("/:id", requireOffice, async (req, res) => {
    const patch = parseInput(patchCrewSchema, req.body);
    res.json(
      await runTransaction(() =>
        patchCrew(context, req.member, req.params.id, patch),
      ),
    );
  });

  router.delete("/:id", requireOffice, async (req, res) => {
    await runTransaction(() => deleteCrew(context, req.member, req.params.id));
    res.status(204).end();
  });

  return router;
}
