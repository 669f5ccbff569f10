import { assertPastMovement } from "@townkeep/domain/stock.js";
import { addMilliseconds, HOUR_MS } from "@townkeep/domain/timeSpans.js";

import {
  deleteStockMovementRow,
  findStockMovement,
  insertStockMovement,
} from "../../queries/stock/stockMovements.js";
import { clampTimestampToNow } from "../../utils/timestamps.js";
import { createOnce } from "../shared/createOnce.js";
import { deleteOnce } from "../shared/deleteOnce.js";
import { requireStockItem } from "./items.js";

const recordType = "stockMovement";
const MAX_CLOCK_SKEW_MS = HOUR_MS;

export function createStockMovement(context, actor, input) {
  const { db, clock } = context;

  function create(id) {
    requireStockItem(context, actor, input.stockItemId);
    const now = clock.now();
    assertPastMovement(input, addMilliseconds(now, MAX_CLOCK_SKEW_MS));
    insertStockMovement(db, actor.orgId, {
      ...input,
      id,
      at: clampTimestampToNow(input.at, clock),
      createdBy: actor.id,
      createdAt: now,
    });
  }

  return createOnce(context, actor, {
    recordType,
    id: input.id,
    create,
    find: (id) => findStockMovement(db, actor.orgId, id),
  });
}

export function deleteStockMovement(context, actor, id) {
  const { db } = context;
  deleteOnce(context, actor, {
    recordType,
    id,
    find: () => findStockMovement(db, actor.orgId, id),
    remove: () => deleteStockMovementRow(db, actor.orgId, id),
  });
}
