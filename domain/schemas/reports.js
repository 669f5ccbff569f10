import { z } from "zod/v3";

import {
  GROUPING_LABELS,
  MEASURE_LABELS,
  ROLLING_RANGE_LABELS,
} from "../reporting.js";
import {
  allowBlank,
  buildCreateSchema,
  buildPatchSchema,
  createArraySchema,
  createEnumSchema,
  createRequiredTextSchema,
  dateSchema,
  validateDateOrder,
} from "./fields.js";
import { buildOrderFilterSchemas } from "./orderFilters.js";
import {
  buildListQuerySchema,
  createCommaListSchema,
} from "./queryParameters.js";

const MEASURES = Object.keys(MEASURE_LABELS);
const MEASURE_MESSAGE = "Choose cost, hours or count.";

const measureSchema = createEnumSchema(MEASURE_LABELS, MEASURE_MESSAGE);
const groupingSchema = createEnumSchema(
  GROUPING_LABELS,
  `Group by one of: ${Object.keys(GROUPING_LABELS).join(", ")}.`,
);
const rollingRangeSchema = createEnumSchema(
  ROLLING_RANGE_LABELS,
  "Choose a date range.",
);

const dateRangeFields = { from: dateSchema, to: dateSchema };

export const dateRangeSchema = z
  .object(dateRangeFields)
  .superRefine(validateDateOrder);

const reportQueryFields = {
  ...dateRangeFields,
  measures: createCommaListSchema(measureSchema).default(MEASURES.join(",")),
  ...buildOrderFilterSchemas((field) => field.filtersReports),
  groupBy: groupingSchema,
};

export const reportQuerySchema = z
  .object(reportQueryFields)
  .superRefine(validateDateOrder);

export const reportOrdersQuerySchema = buildListQuerySchema({
  ...reportQueryFields,
  key: createRequiredTextSchema("Give the key of a report row."),
}).superRefine(validateDateOrder);

/** The params of the app's Reports screen, in which anything invalid takes its default. */
export const reportLinkSchema = z.object({
  measures: reportQueryFields.measures.catch(MEASURES),
  groupBy: groupingSchema.catch("category"),
  rollingRange: rollingRangeSchema.optional().catch(undefined),
});

// The dates are checked against each other once an edit is merged into the stored report.
const savedReportFields = {
  name: createRequiredTextSchema("Enter a name."),
  measures: createArraySchema(measureSchema, MEASURES.length, "measures")
    .refine((measures) => measures.length > 0, MEASURE_MESSAGE)
    .transform((measures) => [...new Set(measures)]),
  groupBy: groupingSchema,
  rollingRange: allowBlank(rollingRangeSchema),
  from: allowBlank(dateSchema),
  to: allowBlank(dateSchema),
};

export const createSavedReportSchema = buildCreateSchema(savedReportFields);
export const patchSavedReportSchema = buildPatchSchema(savedReportFields);
