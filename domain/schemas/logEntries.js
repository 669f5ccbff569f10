import isNil from "lodash/isNil.js";
import { z } from "zod/v3";

import { MAX_ASSIGNEES, MAX_MATERIALS_PER_ENTRY } from "../limits.js";
import { canSplitSpan } from "../timeSpans.js";
import {
  allowBlank,
  booleanSchema,
  buildCreateSchema,
  buildPatchSchema,
  createArraySchema,
  createDecimalSchema,
  createIdSetSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  longTextSchema,
  photoKeysSchema,
  timestampSchema,
  validateSpan,
} from "./fields.js";
import { buildListQuerySchema, searchTextSchema } from "./queryParameters.js";

const freeTextMaterialSchema = z.object({
  desc: createRequiredTextSchema("Describe the material."),
  qty: createDecimalSchema(),
  unitCost: createDecimalSchema(),
});

/** With a `stockItemId`, only `qty` is needed. The rest is the device's copy, which the server replaces. */
const materialSchema = freeTextMaterialSchema
  .partial({ desc: true, unitCost: true })
  .extend({
    stockItemId: allowBlank(idSchema),
    unit: allowBlank(createTextSchema()),
  })
  .superRefine((material, context) => {
    if (material.stockItemId) return;
    freeTextMaterialSchema
      .safeParse(material)
      .error?.issues.forEach(context.addIssue);
  });

const logEntryFields = {
  workOrderId: idSchema,
  memberId: idSchema.optional(),
  start: timestampSchema,
  end: timestampSchema,
  notes: longTextSchema,
  quantity: allowBlank(createDecimalSchema()),
  materials: createArraySchema(
    materialSchema,
    MAX_MATERIALS_PER_ENTRY,
    "materials",
  ).default([]),
  photoKeys: photoKeysSchema.default([]),
  lat: latitudeSchema.nullish(),
  lng: longitudeSchema.nullish(),
  overtime: booleanSchema.default(false),
};

export const createLogEntrySchema = buildCreateSchema({
  ...logEntryFields,
  savedAt: timestampSchema.optional(),
})
  .superRefine(validateSpan)
  .refine(({ lat, lng }) => isNil(lat) === isNil(lng), {
    path: ["lat"],
    message: "Give both latitude and longitude.",
  });

export const patchLogEntrySchema = buildPatchSchema({
  ...logEntryFields,
  addPhotoKeys: photoKeysSchema,
  removePhotoKeys: photoKeysSchema,
});

/** The form that logs a whole crew and its equipment. With `splitShift` it may exceed one entry's limit. */
export const crewLogSchema = buildCreateSchema({
  ...logEntryFields,
  memberIds: createIdSetSchema(MAX_ASSIGNEES, "people").refine(
    (ids) => ids.length > 0,
    "Choose who did the work.",
  ),
  equipmentIds: createIdSetSchema(MAX_ASSIGNEES, "equipment items"),
  splitShift: booleanSchema,
}).superRefine((log, context) => {
  if (!(log.splitShift && canSplitSpan(log))) validateSpan(log, context);
});

export const logEntryOverlapQuerySchema = z
  .object({
    workOrderId: idSchema,
    memberId: idSchema,
    start: timestampSchema,
    end: timestampSchema,
    excludeId: allowBlank(idSchema),
  })
  .superRefine(validateSpan);

export const materialListQuerySchema = buildListQuerySchema({
  q: searchTextSchema,
});
