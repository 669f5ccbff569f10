import pick from "lodash/pick.js";
import { z } from "zod/v3";

import { ISSUE_CHANNEL_LABELS, ISSUE_STATE_LABELS } from "../enums.js";
import {
  MAX_BATCH_SIZE,
  MAX_LONG_TEXT_LENGTH,
  MAX_PHOTOS_PER_RECORD,
} from "../limits.js";
import {
  addressSchema,
  allowBlank,
  booleanSchema,
  buildCreateSchema,
  buildPatchSchema,
  createArraySchema,
  createEnumSchema,
  createIdSetSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  photoKeysSchema,
  timestampSchema,
  validateLocation,
} from "./fields.js";
import {
  bboxSchema,
  booleanParameterSchema,
  buildListQuerySchema,
  buildMapQuerySchema,
  searchTextSchema,
} from "./queryParameters.js";
import { workOrderFields } from "./workOrders.js";

const photoUrlSchema = createTextSchema(2000).regex(
  /^https?:\/\/\S+$/i,
  "A photo link must start with http:// or https://.",
);

export const issueFields = {
  category: createRequiredTextSchema("Choose a category."),
  text: createRequiredTextSchema("Describe the problem.", MAX_LONG_TEXT_LENGTH),
  lat: latitudeSchema.nullish(),
  lng: longitudeSchema.nullish(),
  address: addressSchema,
  reporterContact: allowBlank(createTextSchema(1000)),
  photoUrls: createArraySchema(
    photoUrlSchema,
    MAX_PHOTOS_PER_RECORD,
    "photo links",
  ).default([]),
  photoKeys: photoKeysSchema.default([]),
  submittedAt: allowBlank(timestampSchema),
  channel: createEnumSchema(
    ISSUE_CHANNEL_LABELS,
    "Choose how it was received.",
  ).optional(),
  urgent: booleanSchema.default(false),
  assetId: allowBlank(idSchema),
};

/** `overrides` adapts the fields to a source other than the app's own forms. */
export function buildIssueSchema(overrides) {
  return buildCreateSchema({ ...issueFields, ...overrides }).superRefine(
    validateLocation,
  );
}

export const createIssueSchema = buildIssueSchema({});

const correctableFields = {
  ...pick(issueFields, [
    "category",
    "text",
    "lat",
    "lng",
    "address",
    "reporterContact",
  ]),
  channel: issueFields.channel.nullable(),
  submittedAt: timestampSchema,
};

/** What a report says of the problem, its reporter and its arrival. */
export const CORRECTABLE_FIELD_NAMES = Object.keys(correctableFields);

export const patchIssueSchema = buildPatchSchema(
  { ...correctableFields, urgent: booleanSchema, assetId: issueFields.assetId },
  ["photoKeys", "state"],
).extend({ addPhotoKeys: photoKeysSchema.default([]) });

export const issueCorrectionFormSchema = z
  .object({ ...correctableFields, urgent: booleanSchema })
  .superRefine(validateLocation);

export const addressSuggestionQuerySchema = z.object({
  address: addressSchema,
  category: allowBlank(createTextSchema()),
});

/** Further reports that the same decision applies to. A conversion marks them as duplicates. */
const otherIssueIds = createIdSetSchema(MAX_BATCH_SIZE, "reports").default([]);

export const convertIssueSchema = buildCreateSchema(workOrderFields)
  .partial()
  .extend({ otherIssueIds });

export const convertEachIssueSchema = z
  .object(workOrderFields)
  .partial()
  .extend({
    issueIds: createIdSetSchema(MAX_BATCH_SIZE, "reports").refine(
      (ids) => ids.length > 0,
      "Choose at least one report.",
    ),
    requirePin: booleanSchema.default(false),
  });

export const duplicateIssueSchema = z.object({
  workOrderId: idSchema,
  otherIssueIds,
  refuseEarlierFinish: booleanSchema.default(false),
});

export const rejectIssueSchema = z.object({
  reason: createRequiredTextSchema("Give a reason.", 2000),
  otherIssueIds,
});

export const restoreIssueSchema = z.object({ otherIssueIds });

export const clearNotFixedQuerySchema = z.object({
  notFixedAt: allowBlank(timestampSchema),
});

const issueFilters = {
  state: allowBlank(createEnumSchema(ISSUE_STATE_LABELS, "Choose a state.")),
  notFixed: booleanParameterSchema,
  q: searchTextSchema,
  bbox: allowBlank(bboxSchema),
};

export const issueListQuerySchema = buildListQuerySchema(issueFilters);

export const issueMapQuerySchema = buildMapQuerySchema(issueFilters);
