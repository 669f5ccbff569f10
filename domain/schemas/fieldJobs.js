import omit from "lodash/omit.js";
import { z } from "zod/v3";

import { MAX_CHECKLIST_ITEMS } from "../limits.js";
import {
  allowBlank,
  booleanSchema,
  buildCreateSchema,
  createArraySchema,
  createRequiredTextSchema,
  idSchema,
  timestampSchema,
} from "./fields.js";
import { buildListQuerySchema, searchTextSchema } from "./queryParameters.js";
import { workOrderFields } from "./workOrders.js";

const checklistItemSchema = z.object(
  { id: idSchema, text: createRequiredTextSchema("Enter the item's text.") },
  { message: "Send each item's id and text." },
);

/**
 * What decides whether a field worker may create the order. `savedAt` is when a device queued it,
 * and `settingsUpdatedAt` the organization's `updatedAt` in the device's copy at that time.
 */
export const fieldJobOriginSchema = buildCreateSchema({
  savedAt: allowBlank(timestampSchema),
  settingsUpdatedAt: allowBlank(timestampSchema),
  workTypeId: workOrderFields.workTypeId,
  assetId: workOrderFields.assetId,
});

/** `checklistItems` replace `checklist`, so that a device can tick them before the order is sent. */
export const createFieldJobSchema = buildCreateSchema({
  ...omit(workOrderFields, "projectId"),
  priority: workOrderFields.priority.default("normal"),
  checklistItems: createArraySchema(
    checklistItemSchema,
    MAX_CHECKLIST_ITEMS,
    "checklist items",
  ).optional(),
});

/** The form's `workTypeId` for a job that fits no work type. */
export const NO_WORK_TYPE = "none";

export const fieldJobFormSchema = z
  .object({
    workTypeId: z.string({ message: "Choose the kind of work." }),
    category: workOrderFields.category.nullable(),
    title: allowBlank(workOrderFields.title),
    usesPosition: booleanSchema,
    address: workOrderFields.address,
    coworkerIds: workOrderFields.assigneeIds,
    equipmentIds: z.array(idSchema),
  })
  .refine(
    ({ workTypeId, category }) => workTypeId !== NO_WORK_TYPE || category,
    {
      path: ["category"],
      message: "Choose a category.",
    },
  );

export const coworkerListQuerySchema = buildListQuerySchema({
  q: searchTextSchema,
});
