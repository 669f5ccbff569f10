import { ApiError } from "@townkeep/domain/errors.js";

import { getRateAt } from "../../queries/costs/rateHistory.js";
import { findStockItem } from "../../queries/stock/stockItems.js";

/**
 * `sentMaterials` as `entry` stores them. A listed item gets its name, its unit and its price at
 * `entry.savedAt`, unless `entry.materials` already hold it. An archived item is accepted, because
 * a phone may have been offline since.
 */
export function priceMaterials(db, orgId, sentMaterials, entry) {
  return sentMaterials.map(({ stockItemId, desc, qty, unitCost }) => {
    if (!stockItemId) return { desc, qty, unitCost };

    const storedMaterial = entry.materials?.find(
      (material) => material.stockItemId === stockItemId,
    );
    if (storedMaterial) return { ...storedMaterial, qty };

    const item = findStockItem(db, orgId, stockItemId);
    if (item) {
      return {
        stockItemId,
        desc: item.name,
        unit: item.unit,
        qty,
        unitCost: getRateAt(db, orgId, item, entry.savedAt, "unitCost"),
      };
    }
    // A restore can remove an item that a phone still lists. The phone's copy becomes free text.
    if (desc && unitCost !== undefined) return { desc, qty, unitCost };
    throw new ApiError("not_found", {
      message: "That material is not on the list.",
    });
  });
}
