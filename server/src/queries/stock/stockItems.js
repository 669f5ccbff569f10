import { MAX_DECIMAL_PLACES } from "@townkeep/domain/limits.js";

import { selectPage } from "../../db/pagination.js";
import {
  createRowMapper,
  getStatement,
  insertRow,
  updateRow,
} from "../../db/statements.js";

// `c` is the latest count. Rounding to the quantities' own precision makes the sum exact.
const SELECT_STOCK_ITEM = `
  SELECT i.id, i.org_id AS orgId, i.name, i.unit, i.unit_cost AS unitCost, i.reorder_level AS reorderLevel,
         i.archived, i.created_at AS createdAt, i.updated_at AS updatedAt, c.at AS countedAt,
         round(
           coalesce(c.quantity, 0)
           + (SELECT total(quantity) FROM stock_movements d
              WHERE d.stock_item_id = i.id AND d.kind = 'delivery'
                AND (d.at, d.seq) > (coalesce(c.at, ''), c.seq))
           - (SELECT total(quantity) FROM material_uses u
              WHERE u.stock_item_id = i.id AND u.start_at >= coalesce(c.at, '')),
           ${MAX_DECIMAL_PLACES}) AS onHand
  FROM stock_items i LEFT JOIN stock_movements c ON c.seq = (
    SELECT seq FROM stock_movements WHERE stock_item_id = i.id AND kind = 'count'
    ORDER BY at DESC, seq DESC LIMIT 1)`;

const LOW_CONDITION =
  "NOT i.archived AND i.reorder_level IS NOT NULL AND onHand < i.reorder_level";

const mapStockItem = createRowMapper({ booleanFields: ["archived"] });

export function findStockItem(db, orgId, id) {
  const sql = `${SELECT_STOCK_ITEM} WHERE i.org_id = ? AND i.id = ?`;
  return mapStockItem(getStatement(db, sql).get(orgId, id));
}

/** Ignores case. */
export function findStockItemByName(db, orgId, name) {
  const sql = `${SELECT_STOCK_ITEM} WHERE i.org_id = ? AND i.name = ?`;
  return mapStockItem(getStatement(db, sql).get(orgId, name));
}

/** Without `archived`, lists archived and current items alike. */
export function listStockItems(db, orgId, { q, archived, low, ...page }) {
  return selectPage(
    db,
    {
      select: SELECT_STOCK_ITEM,
      conditions: [
        "i.org_id = @orgId",
        archived === true && "i.archived",
        archived === false && "NOT i.archived",
        low && LOW_CONDITION,
        q && "contains_search_text(i.name, @q)",
      ],
      params: { orgId, q },
      sortKeys: { name: "i.name" },
      mapRow: mapStockItem,
    },
    page,
  );
}

export function insertStockItem(db, orgId, item) {
  insertRow(db, "stock_items", { ...item, orgId });
}

export function updateStockItem(db, orgId, id, changes) {
  updateRow(db, "stock_items", { orgId, id }, changes);
}
