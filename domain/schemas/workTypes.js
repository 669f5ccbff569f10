import sortBy from "lodash/sortBy.js";
import uniqBy from "lodash/uniqBy.js";
import { z } from "zod/v3";

import { MAX_AMOUNT, MAX_TITLE_LENGTH, MAX_UNIT_LENGTH } from "../limits.js";
import { toAmount, toCents } from "../money.js";
import {
  allowBlank,
  booleanSchema,
  buildCreateSchema,
  buildPatchSchema,
  createArraySchema,
  createDecimalSchema,
  createIntegerSchema,
  createRequiredTextSchema,
  createTextSchema,
} from "./fields.js";
import {
  booleanParameterSchema,
  buildListQuerySchema,
  searchTextSchema,
} from "./queryParameters.js";
import { workOrderFields } from "./workOrders.js";

const MAX_TARGET_DAYS = 3650;
const MAX_BUDGET_COUNT = 100;

const budgetSchema = z.object(
  {
    fiscalYear: createIntegerSchema({ min: 1900, max: 2200 }),
    amount: createDecimalSchema({ max: MAX_AMOUNT }).transform((amount) =>
      toAmount(toCents(amount)),
    ),
  },
  { message: "Give a fiscal year and an amount." },
);

const budgetsSchema = createArraySchema(
  budgetSchema,
  MAX_BUDGET_COUNT,
  "budgets",
)
  .refine(
    (budgets) => uniqBy(budgets, "fiscalYear").length === budgets.length,
    "Give each fiscal year one budget.",
  )
  .transform((budgets) => sortBy(budgets, "fiscalYear"));

const workTypeFields = {
  name: createRequiredTextSchema("Enter a name.", MAX_TITLE_LENGTH),
  category: workOrderFields.category,
  unit: allowBlank(createTextSchema(MAX_UNIT_LENGTH)),
  targetDays: allowBlank(createIntegerSchema({ min: 0, max: MAX_TARGET_DAYS })),
  accountCode: allowBlank(createTextSchema()),
  checklist: workOrderFields.checklist,
  budgets: budgetsSchema.default([]),
  archived: booleanSchema.default(false),
};

export const createWorkTypeSchema = buildCreateSchema(workTypeFields);

export const patchWorkTypeSchema = buildPatchSchema(workTypeFields);

export const workTypeListQuerySchema = buildListQuerySchema({
  q: searchTextSchema,
  archived: booleanParameterSchema,
});

/** Reads the type from the body of a new order or schedule, whose other fields depend on it. */
export const workTypeChoiceSchema = z.object({
  workTypeId: workOrderFields.workTypeId,
});
