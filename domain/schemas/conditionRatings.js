import { z } from "zod/v3";

import { CONDITION_LABELS } from "../assetClasses.js";
import {
  allowBlank,
  buildCreateSchema,
  createEnumSchema,
  dateSchema,
  idSchema,
  timestampSchema,
} from "./fields.js";
import { buildListQuerySchema } from "./queryParameters.js";

export const conditionSchema = createEnumSchema(
  CONDITION_LABELS,
  "Choose a condition.",
);

export const createConditionRatingSchema = buildCreateSchema({
  assetId: idSchema,
  condition: conditionSchema,
  at: allowBlank(
    z.union([timestampSchema, dateSchema], {
      errorMap: () => ({ message: "Enter a date, or a date and time." }),
    }),
  ),
  workOrderId: allowBlank(idSchema),
  savedAt: allowBlank(timestampSchema),
});

export const conditionRatingListQuerySchema = buildListQuerySchema({
  assetId: idSchema,
});
