import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import {
  createMaterialMatchSchema,
  createStockItemSchema,
  createStockMovementSchema,
  patchStockItemSchema,
  stockItemListQuerySchema,
  stockMovementListQuerySchema,
} from "@townkeep/domain/schemas/stock.js";
import { Router } from "express";

import { requirePermission } from "../../middleware/requirePermission.js";
import {
  createStockItem,
  patchStockItem,
  requireStockItem,
} from "../../operations/stock/items.js";
import {
  createMaterialMatch,
  deleteMaterialMatch,
} from "../../operations/stock/matches.js";
import {
  createStockMovement,
  deleteStockMovement,
} from "../../operations/stock/movements.js";
import {
  countMaterialUses,
  listMaterialMatches,
} from "../../queries/stock/materialMatches.js";
import { listStockItems } from "../../queries/stock/stockItems.js";
import { listStockMovements } from "../../queries/stock/stockMovements.js";
import { MAX_INLINE_LOOKUPS, runSizedWrite } from "../../tasks/runOperation.js";
import { sendCreateResult } from "../../utils/responses.js";

const requireOffice = requirePermission("manageWorkOrders");

export function createStockItemsRouter(context) {
  const { db, runTransaction } = context;
  const router = Router();

  router.get("/", (req, res) => {
    const query = parseInput(stockItemListQuerySchema, req.query);
    res.json(listStockItems(db, req.member.orgId, query));
  });

  router.get("/:id", (req, res) => {
    const item = requireStockItem(context, req.member, req.params.id);
    res.json({
      ...item,
      matches: listMaterialMatches(db, item.orgId, item.id),
    });
  });

  router.post("/", requireOffice, async (req, res) => {
    const input = parseInput(createStockItemSchema, req.body);
    const result = await runTransaction(() =>
      createStockItem(context, req.member, input),
    );
    sendCreateResult(res, result);
  });

  router.patch("/:id", requireOffice, async (req, res) => {
    const patch = parseInput(patchStockItemSchema, req.body);
    const item = await runTransaction(() =>
      patchStockItem(context, req.member, req.params.id, patch),
    );
    res.json(item);
  });

  const hasManyUses = (orgId, { desc }) =>
    countMaterialUses(db, orgId, desc) > MAX_INLINE_LOOKUPS;

  router.post("/:id/matches", requireOffice, async (req, res) => {
    const input = parseInput(createMaterialMatchSchema, req.body);
    const result = await runSizedWrite(context, {
      operation: createMaterialMatch,
      args: [req.member, req.params.id, input],
      isLarge: hasManyUses(req.member.orgId, input),
    });
    sendCreateResult(res, result);
  });

  router.delete("/:id/matches/:matchId", requireOffice, async (req, res) => {
    const { orgId } = req.member;
    const matches = listMaterialMatches(db, orgId, req.params.id);
    await runSizedWrite(context, {
      operation: deleteMaterialMatch,
      args: [req.member, req.params],
      isLarge: matches.some((match) => hasManyUses(orgId, match)),
    });
    res.status(204).end();
  });

  return router;
}

export function createStockMovementsRouter(context) {
  const { db, runTransaction } = context;
  const router = Router();
  router.use(requireOffice);

  router.get("/", (req, res) => {
    const query = parseInput(stockMovementListQuerySchema, req.query);
    requireStockItem(context, req.member, query.stockItemId);
    res.json(listStockMovements(db, req.member.orgId, query));
  });

  router.post("/", async (req, res) => {
    const input = parseInput(createStockMovementSchema, req.body);
    const result = await runTransaction(() =>
      createStockMovement(context, req.member, input),
    );
    sendCreateResult(res, result);
  });

  router.delete("/:id", async (req, res) => {
    await runTransaction(() =>
      deleteStockMovement(context, req.member, req.params.id),
    );
    res.status(204).end();
  });

  return router;
}
