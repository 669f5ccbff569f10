import { createStockItem, recordMovement } from "../stockFactories.js";
import {
  CREATE_FIELDS,
  PAGE_QUERY,
  PATCH_FIELDS,
  SEARCH_QUERY,
} from "./sampleValues.js";

export async function createStockRecords({ admin }) {
  const item = await createStockItem(admin);
  const match = await admin.post(`/stock-items/${item.id}/matches`, {
    desc: "Rock salt",
  });
  return {
    stockItemId: item.id,
    materialMatchId: match.id,
    stockMovementId: (await recordMovement(admin, item, "count", 40)).id,
  };
}

export function buildStockRequests(ids) {
  const access = "office";
  const { stockItemId } = ids;
  const params = { id: stockItemId };
  const item = {
    name: "Sand",
    unit: "ton",
    unitCost: 21.5,
    reorderLevel: 10,
    archived: false,
  };

  return {
    "GET /stock-items": {
      access: "member",
      query: { ...SEARCH_QUERY, archived: "", low: "" },
    },
    "GET /stock-items/:id": { access: "member", params },
    "POST /stock-items": { access, body: { ...CREATE_FIELDS, ...item } },
    "PATCH /stock-items/:id": {
      access,
      params,
      body: { ...PATCH_FIELDS, ...item },
    },
    "POST /stock-items/:id/matches": {
      access,
      params,
      body: { ...CREATE_FIELDS, desc: "Salt, bulk" },
    },
    "DELETE /stock-items/:id/matches/:matchId": {
      access,
      params: { ...params, matchId: ids.materialMatchId },
    },
    "GET /stock-movements": { access, query: { ...PAGE_QUERY, stockItemId } },
    "POST /stock-movements": {
      access,
      body: {
        ...CREATE_FIELDS,
        stockItemId,
        kind: "delivery",
        quantity: 22,
        at: "2026-01-05T15:00:00.000Z",
      },
    },
    "DELETE /stock-movements/:id": {
      access,
      params: { id: ids.stockMovementId },
    },
  };
}
