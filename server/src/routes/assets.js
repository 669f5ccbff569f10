import { requireRecord } from "@townkeep/domain/errors.js";
import {
  assetListQuerySchema,
  assetMapQuerySchema,
  createAssetSchema,
  patchAssetSchema,
} from "@townkeep/domain/schemas/assets.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import { Router } from "express";

import { requirePermission } from "../middleware/requirePermission.js";
import { createAsset, patchAsset } from "../operations/assets.js";
import { findAsset, getAssetTotals, listAssets } from "../queries/assets.js";
import { LIST_CLUSTERS_TASK } from "../tasks/listClusters.js";
import { sendCreateResult } from "../utils/responses.js";

export function createAssetsRouter(context) {
  const { db, runTransaction, taskRunner } = context;
  const router = Router();
  router.use(requirePermission("manageAssets"));

  router.get("/", (req, res) => {
    res.json(
      listAssets(
        db,
        req.member.orgId,
        parseInput(assetListQuerySchema, req.query),
      ),
    );
  });

  router.get("/map", async (req, res) => {
    const query = parseInput(assetMapQuerySchema, req.query);
    res.json(
      await taskRunner.runTask(LIST_CLUSTERS_TASK, {
        layer: "assets",
        orgId: req.member.orgId,
        query,
      }),
    );
  });

  router.get("/:id", (req, res) => {
    const asset = requireRecord(findAsset(db, req.member.orgId, req.params.id));
    res.json({ ...asset, ...getAssetTotals(db, asset.orgId, asset.id) });
  });

  router.post("/", async (req, res) => {
    const input = parseInput(createAssetSchema, req.body);
    sendCreateResult(
      res,
      await runTransaction(() => createAsset(context, req.member, input)),
    );
  });

  router.patch("/:id", async (req, res) => {
    const patch = parseInput(patchAssetSchema, req.body);
    res.json(
      await runTransaction(() =>
        patchAsset(context, req.member, req.params.id, patch),
      ),
    );
  });

  return router;
}
