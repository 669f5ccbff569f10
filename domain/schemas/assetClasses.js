import uniqBy from "lodash/uniqBy.js";
import { z } from "zod/v3";

import {
  buildFieldKey,
  FIELD_KIND_LABELS,
  MAX_CHOICES_PER_FIELD,
  MAX_FIELD_KEY_LENGTH,
  MAX_FIELDS_PER_CLASS,
} from "../assetClasses.js";
import { ASSET_TYPE_LABELS } from "../enums.js";
import { MAX_TITLE_LENGTH } from "../limits.js";
import { toAmount, toCents } from "../money.js";
import {
  allowBlank,
  booleanSchema,
  buildCreateSchema,
  buildPatchSchema,
  createArraySchema,
  createDecimalSchema,
  createEnumSchema,
  createIntegerSchema,
  createRequiredTextSchema,
} from "./fields.js";
import {
  booleanParameterSchema,
  buildListQuerySchema,
  searchTextSchema,
} from "./queryParameters.js";

const MAX_LIFE_YEARS = 500;
const MAX_REPLACEMENT_COST = 100_000_000;
const KEY_MESSAGE =
  "A field's key has letters, digits, spaces, hyphens and underscores.";

export const assetTypeSchema = createEnumSchema(
  ASSET_TYPE_LABELS,
  "Choose a type.",
);

export const fieldKeySchema = createRequiredTextSchema(
  KEY_MESSAGE,
  MAX_FIELD_KEY_LENGTH,
)
  .regex(/^[\p{L}\p{N}][\p{L}\p{N} _-]*$/u, KEY_MESSAGE)
  .refine((key) => !(key in {}), "That key is reserved. Choose another.");

/** An object from field keys to values. It has room to clear one class's keys and set another's. */
export function createKeyedSchema(valueSchema) {
  return z
    .record(z.unknown(), { message: "Send each field under its key." })
    .refine(
      (values) => Object.keys(values).length <= 2 * MAX_FIELDS_PER_CLASS,
      `Use at most ${MAX_FIELDS_PER_CLASS} fields.`,
    )
    .pipe(z.record(fieldKeySchema, valueSchema));
}

const fieldPropertiesSchema = z.object(
  {
    label: createRequiredTextSchema("Name the field.", MAX_TITLE_LENGTH),
    kind: createEnumSchema(FIELD_KIND_LABELS, "Choose a kind of field."),
    choices: createArraySchema(
      createRequiredTextSchema("A choice cannot be blank."),
      MAX_CHOICES_PER_FIELD,
      "choices",
    )
      .transform((choices) => uniqBy(choices, (text) => text.toLowerCase()))
      .nullish(),
  },
  { message: "Give the field a label and a kind." },
);

const fieldSchema = fieldPropertiesSchema
  .extend({ key: fieldKeySchema.optional() })
  .refine(({ kind, choices }) => kind !== "choice" || choices?.length > 0, {
    path: ["choices"],
    message: "List at least one choice.",
  })
  .transform(({ key, label, kind, choices }) =>
    kind === "choice" ? { key, label, kind, choices } : { key, label, kind },
  );

/** A field as its form holds it, with one choice on each line. */
export const classFieldFormSchema = z.preprocess(
  (field) => ({
    ...field,
    choices: field.choices.split("\n").filter((line) => line.trim()),
  }),
  fieldSchema,
);

function validateUniqueFields(fields, context) {
  for (const property of ["key", "label"]) {
    const values = fields.map((field) => field[property]?.toLowerCase());
    const index = values.findIndex(
      (value, position) => value && values.indexOf(value) < position,
    );
    if (index >= 0)
      context.addIssue({
        code: "custom",
        path: [index, property],
        message: `Two fields are named “${fields[index][property]}”.`,
      });
  }
}

function assignMissingKeys(fields) {
  const keys = fields.map(({ key }) => key);
  return fields.map((field, index) => {
    keys[index] ??= buildFieldKey(field.label, keys);
    return { ...field, key: keys[index] };
  });
}

const assetClassFields = {
  name: createRequiredTextSchema("Enter a name.", MAX_TITLE_LENGTH),
  type: assetTypeSchema,
  fields: createArraySchema(fieldSchema, MAX_FIELDS_PER_CLASS, "fields")
    .pipe(z.any().superRefine(validateUniqueFields))
    .transform(assignMissingKeys)
    .default([]),
  lifeYears: allowBlank(createIntegerSchema({ min: 1, max: MAX_LIFE_YEARS })),
  replacementCost: allowBlank(
    createDecimalSchema({ max: MAX_REPLACEMENT_COST }).transform((amount) =>
      toAmount(toCents(amount)),
    ),
  ),
  archived: booleanSchema.default(false),
};

export const createAssetClassSchema = buildCreateSchema(assetClassFields);

export const patchAssetClassSchema = buildPatchSchema(assetClassFields).extend({
  fieldEdits: createKeyedSchema(
    fieldPropertiesSchema.partial().nullable(),
  ).optional(),
});

export const assetClassListQuerySchema = buildListQuerySchema({
  q: searchTextSchema,
  archived: booleanParameterSchema,
});
