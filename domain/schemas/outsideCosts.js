import { z } from "zod/v3";

import { MAX_AMOUNT } from "../limits.js";
import { toAmount, toCents } from "../money.js";
import { OUTSIDE_COST_KIND_LABELS } from "../outsideCosts.js";
import {
  allowBlank,
  buildCreateSchema,
  buildPatchSchema,
  createDecimalSchema,
  createEnumSchema,
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
} from "./fields.js";
import { mediaKeysSchema } from "./media.js";

const MAX_REFERENCE_LENGTH = 60;

const amountSchema = createDecimalSchema({
  min: -MAX_AMOUNT,
  max: MAX_AMOUNT,
}).pipe(
  z
    .number()
    .refine(
      (amount) => toAmount(toCents(amount)) === amount,
      "Use at most 2 decimals.",
    ),
);

const outsideCostFields = {
  workOrderId: idSchema,
  kind: createEnumSchema(
    OUTSIDE_COST_KIND_LABELS,
    "Choose contract, rental or other.",
  ),
  vendor: createRequiredTextSchema("Enter who sent the bill."),
  reference: allowBlank(createTextSchema(MAX_REFERENCE_LENGTH)),
  description: allowBlank(createTextSchema()),
  date: dateSchema,
  amount: amountSchema,
  mediaKeys: mediaKeysSchema.default([]),
};

export const createOutsideCostSchema = buildCreateSchema(outsideCostFields);

export const patchOutsideCostSchema = buildPatchSchema(outsideCostFields);

/** The form holds `photoKeys` and `files` apart. */
export const outsideCostFormSchema = z.preprocess(
  ({ photoKeys, files, ...values }) => ({
    ...values,
    mediaKeys: [...photoKeys, ...files.map(({ key }) => key)],
  }),
  createOutsideCostSchema,
);
