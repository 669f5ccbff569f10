import pick from "lodash/pick.js";
import { z } from "zod/v3";

import { RECURRENCE_UNIT_LABELS } from "../enums.js";
import { hasPosition } from "../geo.js";
import { MAX_ASSETS_PER_SCHEDULE } from "../limits.js";
import { listDueDatesAfter } from "../recurrence.js";
import {
  allowBlank,
  booleanSchema,
  buildCreateSchema,
  buildPatchSchema,
  createArraySchema,
  createEnumSchema,
  createIdSetSchema,
  createIntegerSchema,
  dateSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  validateLocation,
} from "./fields.js";
import { workOrderFields } from "./workOrders.js";

/** The fields that a schedule copies to each of its work orders. */
export const TEMPLATE_FIELD_NAMES = [
  "title",
  "description",
  "category",
  "workTypeId",
  "priority",
  "address",
  "assigneeIds",
  "checklist",
];

export const recurrenceSchema = z.object({
  every: z.object(
    {
      count: createIntegerSchema({ min: 1, max: 999 }),
      unit: createEnumSchema(
        RECURRENCE_UNIT_LABELS,
        "Choose days, weeks, months or years.",
      ),
    },
    { message: "Say how often it repeats." },
  ),
  months: createArraySchema(
    createIntegerSchema({ min: 1, max: 12 }),
    12,
    "months",
  ).default([]),
  firstDueDate: dateSchema,
});

const scheduleFields = {
  ...pick(workOrderFields, TEMPLATE_FIELD_NAMES),
  ...recurrenceSchema.shape,
  leadDays: createIntegerSchema({ min: 0, max: 365 }).default(0),
  assetIds: createIdSetSchema(MAX_ASSETS_PER_SCHEDULE, "assets").default([]),
  assetClassId: allowBlank(idSchema),
  lat: latitudeSchema.nullish(),
  lng: longitudeSchema.nullish(),
  paused: booleanSchema.default(false),
  onDemand: booleanSchema.default(false),
};

function coversAssets({ assetIds, assetClassId }) {
  return assetIds.length > 0 || Boolean(assetClassId);
}

function hasAnyDueDate(schedule) {
  return (
    !recurrenceSchema.safeParse(schedule).success ||
    listDueDatesAfter(schedule, null, 1).length > 0
  );
}

const scheduleSchema = buildCreateSchema(scheduleFields)
  .refine(hasAnyDueDate, {
    path: ["months"],
    message: "The schedule never falls in those months.",
  })
  .refine(
    ({ assetIds, assetClassId }) => !assetClassId || assetIds.length === 0,
    {
      path: ["assetClassId"],
      message: "Choose a class or single assets, not both.",
    },
  );

export const createScheduleSchema = scheduleSchema.superRefine(
  (schedule, context) => {
    if (!coversAssets(schedule)) validateLocation(schedule, context);
  },
);

/** The form's schema while the map works. */
export const pinnedScheduleSchema = scheduleSchema.refine(
  (schedule) => coversAssets(schedule) || hasPosition(schedule),
  { path: ["assetIds"], message: "Choose assets or place a pin." },
);

export const patchScheduleSchema = buildPatchSchema(scheduleFields);

export const runScheduleSchema = buildCreateSchema({
  dueDate: allowBlank(dateSchema),
  projectId: allowBlank(idSchema),
});

export const endScheduleSchema = z.object({
  cancelUnstartedOrders: booleanSchema.default(false),
});
