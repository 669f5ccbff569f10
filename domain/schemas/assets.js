import { ASSET_TYPE_LABELS } from "../enums.js";
import { MAX_LONG_TEXT_LENGTH } from "../limits.js";
import {
  addressSchema,
  allowBlank,
  booleanSchema,
  buildCreateSchema,
  buildPatchSchema,
  createEnumSchema,
  createRequiredTextSchema,
  createTextSchema,
  latitudeSchema,
  longitudeSchema,
} from "./fields.js";
import {
  bboxSchema,
  booleanParameterSchema,
  buildListQuerySchema,
  buildMapQuerySchema,
  searchTextSchema,
} from "./queryParameters.js";

const assetTypeSchema = createEnumSchema(ASSET_TYPE_LABELS, "Choose a type.");

const assetFields = {
  name: createRequiredTextSchema("Enter a name."),
  type: assetTypeSchema,
  tag: allowBlank(createTextSchema()),
  lat: latitudeSchema,
  lng: longitudeSchema,
  address: addressSchema,
  notes: allowBlank(createTextSchema(MAX_LONG_TEXT_LENGTH)),
  archived: booleanSchema.default(false),
};

export const createAssetSchema = buildCreateSchema(assetFields);

export const patchAssetSchema = buildPatchSchema(assetFields);

const assetFilters = {
  q: searchTextSchema,
  type: allowBlank(assetTypeSchema),
  archived: booleanParameterSchema,
  bbox: allowBlank(bboxSchema),
};

export const assetListQuerySchema = buildListQuerySchema(assetFilters);

export const assetMapQuerySchema = buildMapQuerySchema(assetFilters);
