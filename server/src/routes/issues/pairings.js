import {
  createPairingSchema,
  pairingListQuerySchema,
} from "@townkeep/domain/schemas/pairings.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import { Router } from "express";

import { requirePermission } from "../../middleware/requirePermission.js";
import {
  createPairing,
  replacePairingKey,
  revokePairing,
} from "../../operations/issues/pairings.js";
import { presentPairing } from "../../presenters/pairings.js";
import { listActivePairings } from "../../queries/issues/pairings.js";
import { sendCreateResult } from "../../utils/responses.js";

export function createPairingsRouter(context) {
  const { db, runTransaction } = context;
  const router = Router();
  const presentRecord = (pairing) => presentPairing(context, pairing);
  router.use(requirePermission("manageOrganization"));

  router.post("/", async (req, res) => {
    const input = parseInput(createPairingSchema, req.body);
    const result = await runTransaction(() =>
      createPairing(context, req.member, input),
    );
    sendCreateResult(res, result, presentRecord);
  });

  router.get("/", (req, res) => {
    const query = parseInput(pairingListQuerySchema, req.query);
    const page = listActivePairings(db, req.member.orgId, query);
    res.json({ ...page, items: page.items.map(presentRecord) });
  });

  router.post("/:id/key", async (req, res) => {
    const pairing = await runTransaction(() =>
      replacePairingKey(context, req.member, req.params.id),
    );
    res.json(presentRecord(pairing));
  });

  router.delete("/:id", async (req, res) => {
    await runTransaction(() =>
      revokePairing(context, req.member, req.params.id),
    );
    res.status(204).end();
  });

  return router;
}
