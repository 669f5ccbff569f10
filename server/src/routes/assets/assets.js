import { requireRecord } from "@townkeep/domain/errors.js";
import {
  assetListQuerySchema,
  assetMapQuerySchema,
  assetOriginSchema,
  bulkEditAssetsSchema,
  createAssetSchema,
  nearbyAssetsQuerySchema,
  patchAssetSchema,
} from "@townkeep/domain/schemas/assets.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import { Router } from "express";

import { requireAssetAccess } from "../../middleware/requireAssetAccess.js";
import { requirePermission } from "../../middleware/requirePermission.js";
import { assertCanUseAssets } from "../../operations/assets/assetAccess.js";
import {
  bulkEditAssets,
  createAsset,
  patchAsset,
} from "../../operations/assets/assets.js";
import { presentAssetDetails, presentAssets } from "../../presenters/assets.js";
import {
  countAssetOrders,
  listAssetInspections,
  listAssetReports,
} from "../../queries/assets/assetHistory.js";
import { findAsset, listAssets } from "../../queries/assets/assets.js";
import { listNearestAssets } from "../../queries/assets/nearestAssets.js";
import { LIST_CLUSTERS_TASK } from "../../tasks/listClusters.js";
import { LIST_KEPT_ASSETS_TASK } from "../../tasks/listKeptAssets.js";
import { MAX_INLINE_RECORDS, runSizedWrite } from "../../tasks/runOperation.js";
import { SUMMARIZE_ASSETS_TASK } from "../../tasks/summarizeAssets.js";
import { sendCreateResult } from "../../utils/responses.js";

export function createAssetsRouter(context) {
  const { db, runTransaction, taskRunner } = context;
  const router = Router();
  const requireOffice = requirePermission("manageAssets");
  const presentDetail = (viewer, asset) =>
    presentAssetDetails(db, viewer, [asset])[0];

  router.post("/", async (req, res) => {
    const { savedAt } = parseInput(assetOriginSchema, req.body);
    assertCanUseAssets(context, req.member, savedAt);
    const input = parseInput(createAssetSchema, req.body);
    const { record, created } = await runTransaction(() =>
      createAsset(context, req.member, input),
    );
    const wasTagTaken =
      Boolean(savedAt && input.tag) && input.tag !== record.tag;
    sendCreateResult(res, {
      record: { ...presentDetail(req.member, record), wasTagTaken },
      created,
    });
  });

  router.use(requireAssetAccess(context));

  router.get("/", (req, res) => {
    const query = parseInput(assetListQuerySchema, req.query);
    const { items, nextCursor } = listAssets(db, req.member.orgId, query);
    res.json({ items: presentAssets(db, req.member, items), nextCursor });
  });

  router.get("/summary", requireOffice, async (req, res) => {
    const query = parseInput(assetListQuerySchema, req.query);
    res.json(
      await taskRunner.runTask(SUMMARIZE_ASSETS_TASK, {
        orgId: req.member.orgId,
        query,
      }),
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

  router.get("/nearby", (req, res) => {
    const position = parseInput(nearbyAssetsQuerySchema, req.query);
    const assets = listNearestAssets(db, req.member.orgId, position);
    res.json({ items: presentAssets(db, req.member, assets) });
  });

  router.get("/around-my-orders", async (req, res) => {
    res.json(
      await taskRunner.runTask(LIST_KEPT_ASSETS_TASK, { viewer: req.member }),
    );
  });

  router.get("/:id/history", requireOffice, (req, res) => {
    const { orgId } = req.member;
    const { id } = requireRecord(findAsset(db, orgId, req.params.id));
    res.json({
      inspections: listAssetInspections(db, orgId, id),
      reports: listAssetReports(db, orgId, id),
    });
  });

  router.get("/:id", (req, res) => {
    const asset = requireRecord(findAsset(db, req.member.orgId, req.params.id));
    res.json(presentDetail(req.member, asset));
  });

  router.post("/bulk-edit", requireOffice, async (req, res) => {
    const input = parseInput(bulkEditAssetsSchema, req.body);
    const { items, skipped } = await runSizedWrite(context, {
      operation: bulkEditAssets,
      args: [req.member, input],
      isLarge:
        countAssetOrders(db, req.member.orgId, input.assetIds) >
        MAX_INLINE_RECORDS,
    });
    res.json({ items: presentAssets(db, req.member, items), skipped });
  });

  router.patch("/:id", requireOffice, async (req, res) => {
    const patch = parseInput(patchAssetSchema, req.body);
    const asset = await runTransaction(() =>
      patchAsset(context, req.member, req.params.id, patch),
    );
    res.json(presentDetail(req.member, asset));
  });

  return router;
}
