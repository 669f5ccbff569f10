import { z } from "zod/v3";

import {
  CATEGORY_LABELS,
  PRIORITY_LABELS,
  WORK_ORDER_STATUS_LABELS,
} from "../enums.js";
import {
  MAX_ASSIGNEES,
  MAX_BATCH_SIZE,
  MAX_CHECKLIST_ITEMS,
  MAX_LONG_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
  MIN_TITLE_LENGTH,
} from "../limits.js";
import {
  addressSchema,
  allowBlank,
  booleanSchema,
  buildBatchExpectedSchema,
  buildCreateSchema,
  buildPatchSchema,
  createArraySchema,
  createEnumSchema,
  createIdSetSchema,
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  longTextSchema,
  timestampSchema,
  validateLocation,
} from "./fields.js";
import { buildOrderFilterSchemas } from "./orderFilters.js";
import {
  bboxSchema,
  booleanParameterSchema,
  buildListQuerySchema,
  buildMapQuerySchema,
  searchTextSchema,
} from "./queryParameters.js";

const statusSchema = createEnumSchema(
  WORK_ORDER_STATUS_LABELS,
  "Choose a status.",
);

export const workOrderFields = {
  title: createRequiredTextSchema("Enter a title.", MAX_TITLE_LENGTH).min(
    MIN_TITLE_LENGTH,
    `Use at least ${MIN_TITLE_LENGTH} characters.`,
  ),
  description: longTextSchema,
  category: createEnumSchema(CATEGORY_LABELS, "Choose a category."),
  workTypeId: allowBlank(idSchema),
  priority: createEnumSchema(PRIORITY_LABELS, "Choose a priority."),
  lat: latitudeSchema.nullish(),
  lng: longitudeSchema.nullish(),
  address: addressSchema,
  assetId: allowBlank(idSchema),
  projectId: allowBlank(idSchema),
  assigneeIds: createIdSetSchema(MAX_ASSIGNEES, "assignees").default([]),
  dueDate: allowBlank(dateSchema),
  checklist: createArraySchema(
    allowBlank(createTextSchema()),
    MAX_CHECKLIST_ITEMS,
    "checklist items",
  )
    .transform((texts) => texts.filter(Boolean))
    .default([]),
};

export const createWorkOrderSchema = buildCreateSchema(workOrderFields);

/** The form's schema while the map works. */
export const pinnedWorkOrderSchema = buildCreateSchema({
  ...workOrderFields,
  lat: latitudeSchema,
  lng: longitudeSchema,
});

/** Checked on a new order, and once an edit is merged into a stored one. */
export const workOrderLocationSchema = z.any().superRefine(validateLocation);

export const patchWorkOrderSchema = buildPatchSchema(
  { ...workOrderFields, needsReview: booleanSchema },
  ["status", "finishedAt"],
);

const workOrderFilters = {
  ...buildOrderFilterSchemas(),
  from: allowBlank(dateSchema),
  to: allowBlank(dateSchema),
  overdue: booleanParameterSchema,
  dueFrom: allowBlank(dateSchema),
  dueTo: allowBlank(dateSchema),
  bbox: allowBlank(bboxSchema),
  q: searchTextSchema,
};

export const workOrderFilterSchema = z.object(workOrderFilters);

export const workOrderMapQuerySchema = buildMapQuerySchema(workOrderFilters);

export const workOrderListQuerySchema = buildListQuerySchema({
  ...workOrderFilters,
  sort: allowBlank(
    z.enum(["newest", "priority", "dueDate"], {
      message: "Sort by newest, priority or dueDate.",
    }),
  ),
});

export const createStatusChangeSchema = buildCreateSchema({
  workOrderId: idSchema,
  to: statusSchema,
  from: allowBlank(statusSchema),
  at: allowBlank(timestampSchema),
  note: allowBlank(createTextSchema(MAX_LONG_TEXT_LENGTH)),
});

/** The query of the lists that belong to one work order. */
export const workOrderChildListQuerySchema = buildListQuerySchema({
  workOrderId: idSchema,
});

/** A change of `fields` on several orders. `expected` has their loaded values by order id. */
function buildBatchSchema(fields) {
  return z.object({
    workOrderIds: createIdSetSchema(MAX_BATCH_SIZE, "work orders"),
    ...fields,
    expected: buildBatchExpectedSchema(Object.keys(fields)),
  });
}

export const assignWorkOrdersSchema = buildBatchSchema({
  assigneeIds: createIdSetSchema(MAX_ASSIGNEES, "assignees").refine(
    (ids) => ids.length > 0,
    "Choose at least one person.",
  ),
});

const bulkEditFields = {
  dueDate: workOrderFields.dueDate,
  priority: workOrderFields.priority.optional(),
  workTypeId: workOrderFields.workTypeId,
  projectId: workOrderFields.projectId,
};

export const bulkEditWorkOrdersSchema = buildBatchSchema(bulkEditFields).refine(
  (input) => Object.keys(bulkEditFields).some((name) => name in input),
  "Choose something to change.",
);
