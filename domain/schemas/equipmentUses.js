import { z } from "zod/v3";

import {
  allowBlank,
  buildCreateSchema,
  buildPatchSchema,
  idSchema,
  timestampSchema,
  validateSpan,
} from "./fields.js";
import { buildListQuerySchema } from "./queryParameters.js";

const equipmentUseFields = {
  workOrderId: idSchema,
  equipmentId: idSchema,
  operatorId: allowBlank(idSchema),
  start: timestampSchema,
  end: timestampSchema,
};

export const createEquipmentUseSchema = buildCreateSchema({
  ...equipmentUseFields,
  savedAt: timestampSchema.optional(),
}).superRefine(validateSpan);

export const patchEquipmentUseSchema = buildPatchSchema(equipmentUseFields);

export const equipmentUseListQuerySchema = buildListQuerySchema({
  workOrderId: allowBlank(idSchema),
  equipmentId: allowBlank(idSchema),
}).refine((query) => query.workOrderId || query.equipmentId, {
  path: ["workOrderId"],
  message: "Name a work order or an equipment item.",
});

export const overlapQuerySchema = z
  .object({
    equipmentId: idSchema,
    start: timestampSchema,
    end: timestampSchema,
    excludeId: allowBlank(idSchema),
  })
  .superRefine(validateSpan);
