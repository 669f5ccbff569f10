import { EQUIPMENT_STATUS_LABELS } from "../enums.js";
import {
  allowBlank,
  booleanSchema,
  buildCreateSchema,
  buildPatchSchema,
  createDecimalSchema,
  createEnumSchema,
  createRequiredTextSchema,
  createTextSchema,
  hourlyRateSchema,
} from "./fields.js";
import { buildListQuerySchema, searchTextSchema } from "./queryParameters.js";

const equipmentStatusSchema = createEnumSchema(
  EQUIPMENT_STATUS_LABELS,
  "Choose a status.",
);

const equipmentFields = {
  name: createRequiredTextSchema("Enter a name."),
  type: createTextSchema().default(""),
  identifier: createTextSchema().default(""),
  hourlyRate: hourlyRateSchema,
  costCode: allowBlank(createTextSchema(50)),
  claimRate: allowBlank(createDecimalSchema()),
  status: equipmentStatusSchema.default("available"),
};

export const createEquipmentSchema = buildCreateSchema(equipmentFields);

/** `priceEarlierWork` applies the rate to the item's unpriced, uninvoiced uses. */
export const patchEquipmentSchema = buildPatchSchema({
  ...equipmentFields,
  priceEarlierWork: booleanSchema,
});

export const equipmentListQuerySchema = buildListQuerySchema({
  q: searchTextSchema,
  status: allowBlank(equipmentStatusSchema),
});
