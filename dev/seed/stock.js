import { createStockItemSchema } from "@townkeep/domain/schemas/stock.js";
import { createStockItem } from "@townkeep/server/src/operations/stock/items.js";
import { createMaterialMatch } from "@townkeep/server/src/operations/stock/matches.js";
import { createStockMovement } from "@townkeep/server/src/operations/stock/movements.js";

// prettier-ignore
const ITEMS = [
  { name: "Cold patch, 50 lb bag", unit: "bag", unitCost: 18.5, reorderLevel: 20, count: 90, delivery: 60 },
  { name: "Concrete mix, 80 lb bag", unit: "bag", unitCost: 7.25, reorderLevel: 10, count: 64 },
  { name: "Lamp post, 25 ft aluminum", unit: "each", unitCost: 1180, reorderLevel: 2, count: 2 },
  { name: "LED head, 60 W", unit: "each", unitCost: 142, reorderLevel: 4, count: 14, delivery: 12 },
  { name: "Photocell", unit: "each", unitCost: 14.9, count: 48 },
  { name: "Sign post, 10 ft", unit: "each", unitCost: 46, reorderLevel: 5, count: 25 },
];

/** The office started its list from what had been logged. A few typed materials stay unmatched. */
export function seedStock(town) {
  const { context, supervisor } = town;
  for (const { count, delivery, ...fields } of ITEMS) {
    town.setDaysAgo(30);
    const { id } = createStockItem(
      context,
      supervisor,
      createStockItemSchema.parse(fields),
    ).record;
    const recordMovement = (kind, quantity) =>
      createStockMovement(context, supervisor, {
        stockItemId: id,
        kind,
        quantity,
      });
    createMaterialMatch(context, supervisor, id, { desc: fields.name });
    recordMovement("count", count);
    town.setDaysAgo(11);
    if (delivery) recordMovement("delivery", delivery);
  }
}
