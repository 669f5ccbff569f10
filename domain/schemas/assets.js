import pick from "lodash/pick.js";
import { z } from "zod/v3";

import { listAllFields } from "../assetClasses.js";
import { MAX_BATCH_SIZE, MAX_LONG_TEXT_LENGTH } from "../limits.js";
import { attributesSchema, buildAttributesSchema } from "./assetAttributes.js";
import { assetTypeSchema } from "./assetClasses.js";
import { conditionSchema } from "./conditionRatings.js";
import {
  addressSchema,
  allowBlank,
  booleanSchema,
  buildBatchExpectedSchema,
  buildCreateSchema,
  buildPatchSchema,
  createIdSetSchema,
  createIntegerSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
} from "./fields.js";
import {
  bboxSchema,
  booleanParameterSchema,
  buildListQuerySchema,
  buildMapQuerySchema,
  createCommaListSchema,
  searchTextSchema,
} from "./queryParameters.js";

const ATTRIBUTE_FILTER_MESSAGE = "Give the field and its value as key:value.";
const MAX_ATTRIBUTE_FILTER_LENGTH = 600;

const assetFields = {
  name: createRequiredTextSchema("Enter a name."),
  type: assetTypeSchema,
  classId: allowBlank(idSchema),
  attributes: attributesSchema.optional(),
  installYear: allowBlank(createIntegerSchema({ min: 1600, max: 2200 })),
  tag: allowBlank(createTextSchema()),
  lat: latitudeSchema,
  lng: longitudeSchema,
  address: addressSchema,
  notes: allowBlank(createTextSchema(MAX_LONG_TEXT_LENGTH)),
  archived: booleanSchema.default(false),
};

/** `savedAt` marks an asset from a device's outbox, and dates the permission to add it. */
export const assetOriginSchema = z.object({
  savedAt: allowBlank(timestampSchema),
});

export const createAssetSchema = buildCreateSchema({
  ...assetFields,
  type: allowBlank(assetTypeSchema),
  ...assetOriginSchema.shape,
}).refine(({ type, classId }) => type || classId, {
  path: ["type"],
  message: "Choose a type.",
});

/**
 * For a form, which knows the `assetClasses`. It drops what was typed for another class than the
 * chosen one, and checks the other values as the server will.
 */
export function buildAssetFormSchema(assetClasses, storedAttributes) {
  return createAssetSchema.transform((asset, context) => {
    const assetClass = assetClasses.find(({ id }) => id === asset.classId);
    const keys = listAllFields(assetClass).map(({ key }) => key);
    const attributes = pick(asset.attributes, keys);
    const { data, error } = buildAttributesSchema(
      assetClass,
      attributes,
      storedAttributes,
    ).safeParse({ attributes });
    for (const issue of error?.issues ?? []) context.addIssue(issue);
    return { ...asset, ...data, type: assetClass?.type ?? asset.type };
  });
}

export const patchAssetSchema = buildPatchSchema(assetFields);

export const bulkEditAssetsSchema = z
  .object({
    assetIds: createIdSetSchema(MAX_BATCH_SIZE, "assets").refine(
      (ids) => ids.length > 0,
      "Choose at least one asset.",
    ),
    classId: assetFields.classId,
    archived: booleanSchema.optional(),
    expected: buildBatchExpectedSchema(["classId", "archived"]),
  })
  .refine(
    ({ classId, archived }) => classId !== undefined || archived !== undefined,
    "Choose what to change.",
  );

/** "key:value" as `{ key, value }`. The value may hold colons. */
export const attributeFilterSchema = createTextSchema(
  MAX_ATTRIBUTE_FILTER_LENGTH,
  ATTRIBUTE_FILTER_MESSAGE,
)
  .regex(/^[^:]+:./s, ATTRIBUTE_FILTER_MESSAGE)
  .transform((text) => {
    const [key, ...valueParts] = text.split(":");
    return { key: key.trim(), value: valueParts.join(":").trim() };
  });

export const replaceBySchema = createIntegerSchema({ min: 1600, max: 2700 });

const assetFilters = {
  q: searchTextSchema,
  type: allowBlank(assetTypeSchema),
  classId: allowBlank(idSchema),
  condition: allowBlank(createCommaListSchema(conditionSchema)),
  attribute: allowBlank(attributeFilterSchema),
  replaceBy: allowBlank(replaceBySchema),
  orPoor: booleanParameterSchema,
  archived: booleanParameterSchema,
  bbox: allowBlank(bboxSchema),
};

export const assetListQuerySchema = buildListQuerySchema(assetFilters);

function createCoordinateParameterSchema(coordinateSchema) {
  return createRequiredTextSchema("Give lat and lng.")
    .transform(Number)
    .pipe(coordinateSchema);
}

export const nearbyAssetsQuerySchema = z.object({
  lat: createCoordinateParameterSchema(latitudeSchema),
  lng: createCoordinateParameterSchema(longitudeSchema),
});

export const assetMapQuerySchema = buildMapQuerySchema(assetFilters);
