import { MAX_UNIT_LENGTH } from "../limits.js";
import { STOCK_MOVEMENT_LABELS } from "../stock.js";
import {
  allowBlank,
  booleanSchema,
  buildCreateSchema,
  buildPatchSchema,
  createDecimalSchema,
  createEnumSchema,
  createRequiredTextSchema,
  idSchema,
  timestampSchema,
} from "./fields.js";
import {
  booleanParameterSchema,
  buildListQuerySchema,
  searchTextSchema,
} from "./queryParameters.js";

const stockItemFields = {
  name: createRequiredTextSchema("Enter a name."),
  unit: createRequiredTextSchema(
    "Enter a unit, such as ton or each.",
    MAX_UNIT_LENGTH,
  ),
  unitCost: createDecimalSchema(),
  reorderLevel: allowBlank(createDecimalSchema()),
  archived: booleanSchema.default(false),
};

export const createStockItemSchema = buildCreateSchema(stockItemFields);

export const patchStockItemSchema = buildPatchSchema(stockItemFields);

export const stockItemListQuerySchema = buildListQuerySchema({
  q: searchTextSchema,
  archived: booleanParameterSchema,
  low: booleanParameterSchema,
});

export const createMaterialMatchSchema = buildCreateSchema({
  desc: createRequiredTextSchema("Enter the material as it was typed."),
});

export const createStockMovementSchema = buildCreateSchema({
  stockItemId: idSchema,
  kind: createEnumSchema(STOCK_MOVEMENT_LABELS, "Choose delivery or count."),
  quantity: createDecimalSchema(),
  at: allowBlank(timestampSchema),
}).refine(({ kind, quantity }) => kind === "count" || quantity > 0, {
  path: ["quantity"],
  message: "Enter a quantity above 0.",
});

export const stockMovementListQuerySchema = buildListQuerySchema({
  stockItemId: idSchema,
});
