import { requireRecord } from "@townkeep/domain/errors.js";
import {
  assetClassListQuerySchema,
  createAssetClassSchema,
  patchAssetClassSchema,
} from "@townkeep/domain/schemas/assetClasses.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import { Router } from "express";

import { requireAssetAccess } from "../../middleware/requireAssetAccess.js";
import { requirePermission } from "../../middleware/requirePermission.js";
import {
  createAssetClass,
  deleteAssetClass,
  patchAssetClass,
} from "../../operations/assets/assetClasses.js";
import { presentAssetClass } from "../../presenters/assets.js";
import {
  countClassAssets,
  findAssetClass,
  listAssetClasses,
} from "../../queries/assets/assetClasses.js";
import { MAX_INLINE_ROWS, runSizedWrite } from "../../tasks/runOperation.js";
import { sendCreateResult } from "../../utils/responses.js";

export function createAssetClassesRouter(context) {
  const { db, runTransaction } = context;
  const router = Router();
  const requireOffice = requirePermission("manageAssets");
  router.use(requireAssetAccess(context));

  router.get("/", (req, res) => {
    const query = parseInput(assetClassListQuerySchema, req.query);
    const { items, nextCursor } = listAssetClasses(db, req.member.orgId, query);
    res.json({
      items: items.map((item) => presentAssetClass(req.member, item)),
      nextCursor,
    });
  });

  router.get("/:id", (req, res) => {
    const { orgId } = req.member;
    const assetClass = requireRecord(findAssetClass(db, orgId, req.params.id));
    res.json({
      ...presentAssetClass(req.member, assetClass),
      assetCount: countClassAssets(db, orgId, assetClass.id),
    });
  });

  router.post("/", requireOffice, async (req, res) => {
    const input = parseInput(createAssetClassSchema, req.body);
    sendCreateResult(
      res,
      await runTransaction(() => createAssetClass(context, req.member, input)),
    );
  });

  router.patch("/:id", requireOffice, async (req, res) => {
    const patch = parseInput(patchAssetClassSchema, req.body);
    const changedAssetCount = patch.type
      ? countClassAssets(db, req.member.orgId, req.params.id)
      : 0;
    res.json(
      await runSizedWrite(context, {
        operation: patchAssetClass,
        args: [req.member, req.params.id, patch],
        isLarge: changedAssetCount > MAX_INLINE_ROWS,
      }),
    );
  });

  router.delete("/:id", requireOffice, async (req, res) => {
    await runTransaction(() =>
      deleteAssetClass(context, req.member, req.params.id),
    );
    res.status(204).end();
  });

  return router;
}
