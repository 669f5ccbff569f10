import { requireRecord } from "@townkeep/domain/errors.js";

import { insertFormerRate } from "../../queries/costs/rateHistory.js";
import {
  findStockItem,
  findStockItemByName,
  insertStockItem,
  updateStockItem,
} from "../../queries/stock/stockItems.js";
import { assertNameAvailable } from "../shared/assertNameAvailable.js";
import { insertOnce } from "../shared/createOnce.js";
import { mergePatch } from "../shared/mergePatch.js";

const recordType = "stockItem";

export function requireStockItem({ db }, { orgId }, id) {
  return requireRecord(findStockItem(db, orgId, id));
}

function assertItemNameAvailable(db, orgId, id, name) {
  const namesake = findStockItemByName(db, orgId, name);
  assertNameAvailable({ id, namesake, noun: "material" });
}

export function createStockItem(context, actor, input) {
  return insertOnce(context, actor, {
    recordType,
    input,
    validate: () =>
      assertItemNameAvailable(context.db, actor.orgId, input.id, input.name),
    insertRow: insertStockItem,
    findRow: findStockItem,
  });
}

export function patchStockItem(context, actor, id, patch) {
  const { db, clock } = context;
  const { orgId } = actor;
  const record = requireStockItem(context, actor, id);
  const { changes, superseded } = mergePatch(context, actor, {
    recordType,
    record,
    patch,
  });

  if (changes.name) assertItemNameAvailable(db, orgId, id, changes.name);
  if ("unitCost" in changes)
    insertFormerRate(db, orgId, record, clock.now(), "unitCost");
  updateStockItem(db, orgId, id, changes);
  return { ...record, ...changes, superseded };
}
