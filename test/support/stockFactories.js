import { randomUUID } from "node:crypto";

export function createStockItem(client, fields) {
  return client.post("/stock-items", {
    name: `Road salt ${randomUUID().slice(0, 6)}`,
    unit: "ton",
    unitCost: 70,
    ...fields,
  });
}

export function recordMovement(client, item, kind, quantity, fields) {
  return client.post("/stock-movements", {
    stockItemId: item.id,
    kind,
    quantity,
    ...fields,
  });
}
