import mapValues from "lodash/mapValues.js";
import { z } from "zod/v3";

import {
  DEFAULT_MEASURES,
  GROUPING_LABELS,
  MEASURE_LABELS,
  ROLLING_RANGE_LABELS,
} from "../reporting.js";
import {
  allowBlank,
  booleanSchema,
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
  booleanParameterSchema,
  buildListQuerySchema,
  createCommaListSchema,
} from "./queryParameters.js";

const MEASURES = Object.keys(MEASURE_LABELS);
const MEASURE_MESSAGE = "Choose cost, hours, count, quantity or response.";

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

const filterFields = buildOrderFilterSchemas((field) => field.filtersReports);

const reportQueryFields = {
  ...dateRangeFields,
  measures: createCommaListSchema(measureSchema).default(
    DEFAULT_MEASURES.join(","),
  ),
  ...filterFields,
  compare: booleanParameterSchema,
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
  measures: reportQueryFields.measures.catch(DEFAULT_MEASURES),
  groupBy: groupingSchema.catch("category"),
  rollingRange: rollingRangeSchema.optional().catch(undefined),
  compare: booleanParameterSchema.catch(false).transform(Boolean),
  ...mapValues(filterFields, (schema) => schema.catch(undefined)),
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
  ...filterFields,
  compare: booleanSchema.default(false),
};

export const createSavedReportSchema = buildCreateSchema(savedReportFields);
export const patchSavedReportSchema = buildPatchSchema(savedReportFields);
