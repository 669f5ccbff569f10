/**
 * Field schemas shared by every record. Each accepts both the text that a form holds and the
 * JSON value that the API takes, so one record schema serves the form and the route.
 * `zod/v3` is a sixth of the size of zod's default build in the browser bundle.
 */
import Big from "big.js";
import { z } from "zod/v3";

import { parseDecimal } from "../decimals.js";
import { formatNumber } from "../format.js";
import { hasPosition } from "../geo.js";
import {
  MAX_ADDRESS_LENGTH,
  MAX_CHECKLIST_ITEMS,
  MAX_DECIMAL_PLACES,
  MAX_DECIMAL_VALUE,
  MAX_EMAIL_LENGTH,
  MAX_LONG_TEXT_LENGTH,
  MAX_PHOTOS_PER_RECORD,
  MAX_SHORT_TEXT_LENGTH,
} from "../limits.js";
import { getIdSetEditNames, ID_SET_FIELD_NAMES } from "../listEdits.js";
import { getSpanError } from "../timeSpans.js";

const MIN_YEAR = 1900;
const MAX_YEAR = 2200;
const YEAR_MESSAGE = `Enter a year from ${MIN_YEAR} to ${MAX_YEAR}.`;

const filledSchemas = new WeakMap();

export function hasSupportedYear(isoText) {
  const year = Number(isoText.slice(0, 4));
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

function convertBlankToNull(value) {
  return typeof value === "string" && value.trim() === "" ? null : value;
}

function convertTextToNumber(value, context) {
  if (typeof value !== "string") return value;
  const result = parseDecimal(value);
  if (result.error)
    context.addIssue({ code: "custom", message: result.error, fatal: true });
  return result.value;
}

/** Lets a field be omitted, null or blank. Blank text becomes null. */
export function allowBlank(schema) {
  const blankableSchema = z.preprocess(convertBlankToNull, schema.nullable());
  filledSchemas.set(blankableSchema, schema);
  return blankableSchema.optional();
}

/** `schema` without `optional` and allowBlank, which is several times faster for a value that is known to be filled. */
export function getFilledSchema(schema) {
  if (schema instanceof z.ZodOptional) return getFilledSchema(schema.unwrap());
  return filledSchemas.get(schema) ?? schema;
}

export function createTextSchema(
  maxLength = MAX_SHORT_TEXT_LENGTH,
  typeMessage = "Enter text.",
) {
  return z
    .string({ message: typeMessage })
    .trim()
    .max(maxLength, `Use at most ${formatNumber(maxLength)} characters.`);
}

export function createRequiredTextSchema(missingMessage, maxLength) {
  return createTextSchema(maxLength, missingMessage).min(1, missingMessage);
}

/** `labels` is one of the maps in enums.js. */
export function createEnumSchema(labels, message) {
  return z.enum(Object.keys(labels), { message });
}

/** A rate, quantity, price or percentage with at most four decimals. */
export function createDecimalSchema({ min = 0, max = MAX_DECIMAL_VALUE } = {}) {
  const rangeMessage = `Enter a number from ${formatNumber(min)} to ${formatNumber(max)}.`;
  const rangeSchema = z
    .number({ message: "Enter a number." })
    .min(min, rangeMessage)
    .max(max, rangeMessage);
  const precisionSchema = z
    .number()
    .refine(
      (value) => new Big(value).round(MAX_DECIMAL_PLACES).eq(value),
      `Use at most ${MAX_DECIMAL_PLACES} decimals.`,
    );
  return z.preprocess(convertTextToNumber, rangeSchema.pipe(precisionSchema));
}

/** Blank means that there is no rate yet, which is stored as 0. */
export const hourlyRateSchema = z.preprocess(
  (value) => convertBlankToNull(value) ?? 0,
  createDecimalSchema(),
);

/** From 0 to 100. Text may have a percent sign. */
export const percentSchema = z.preprocess(
  (value) =>
    typeof value === "string" ? value.trim().replace(/%$/, "") : value,
  createDecimalSchema({ max: 100 }),
);

export function createIntegerSchema({ min, max }) {
  const message = `Enter a whole number from ${formatNumber(min)} to ${formatNumber(max)}.`;
  return z.preprocess(
    (value, context) => convertTextToNumber(convertBlankToNull(value), context),
    z.number({ message }).int(message).min(min, message).max(max, message),
  );
}

/** Checks the length before the items, so that an oversized array is rejected quickly. */
export function createArraySchema(itemSchema, maxLength, pluralNoun) {
  return z
    .array(z.unknown(), { message: `Send a list of ${pluralNoun}.` })
    .max(maxLength, `Use at most ${formatNumber(maxLength)} ${pluralNoun}.`)
    .pipe(z.array(itemSchema));
}

export const idSchema = z
  .string({ message: "Choose one." })
  .uuid("That is not a valid id.")
  .toLowerCase();

/** An array of ids with duplicates removed. */
export function createIdSetSchema(maxLength, pluralNoun) {
  return createArraySchema(idSchema, maxLength, pluralNoun).transform((ids) => [
    ...new Set(ids),
  ]);
}

export const photoKeysSchema = createIdSetSchema(
  MAX_PHOTOS_PER_RECORD,
  "photos",
);

export const longTextSchema = z.preprocess(
  (value) => value ?? "",
  createTextSchema(MAX_LONG_TEXT_LENGTH),
);

export const addressSchema = allowBlank(createTextSchema(MAX_ADDRESS_LENGTH));

export const booleanSchema = z.boolean({ message: "Choose yes or no." });

export const emailSchema = createRequiredTextSchema(
  "Enter an e-mail address.",
  MAX_EMAIL_LENGTH,
)
  .toLowerCase()
  .pipe(z.string().email("Enter a valid e-mail address."));

function createCoordinateSchema(name, limit) {
  const rangeMessage = `${name} must be from -${limit} to ${limit}.`;
  return z
    .number({ message: "Place a pin on the map." })
    .min(-limit, rangeMessage)
    .max(limit, rangeMessage);
}

export const latitudeSchema = createCoordinateSchema("Latitude", 90);
export const longitudeSchema = createCoordinateSchema("Longitude", 180);

export const dateSchema = z
  .string({ message: "Enter a date." })
  .date("Enter a valid date, such as 2026-03-31.")
  .refine(hasSupportedYear, YEAR_MESSAGE);

/** Accepts ISO 8601 with an offset and outputs UTC, in which timestamps sort as text. */
export const timestampSchema = z
  .string({ message: "Enter a date and time." })
  .datetime({
    offset: true,
    message: "Enter a valid date and time with its UTC offset.",
  })
  .refine(
    (text) => !Number.isNaN(Date.parse(text)),
    "Enter a valid date and time.",
  )
  .refine(hasSupportedYear, YEAR_MESSAGE)
  .pipe(z.string().transform((text) => new Date(text).toISOString()));

/** A refinement for records with `start` and `end`. */
export function validateSpan(span, context) {
  const message = getSpanError(span);
  if (message) context.addIssue({ code: "custom", path: ["end"], message });
}

/** A refinement for the dates `from` and `to`, either of which may be absent. */
export function validateDateOrder({ from, to }, context) {
  if (!from || !to || from <= to) return;
  context.addIssue({
    code: "custom",
    path: ["to"],
    message: "The last day cannot be before the first.",
  });
}

/** A refinement for records that need a position or an address. */
export function validateLocation(record, context) {
  if (hasPosition(record)) return;
  if (typeof record.lat === "number" || typeof record.lng === "number") {
    context.addIssue({
      code: "custom",
      path: ["lat"],
      message: "Give both latitude and longitude.",
    });
  } else if (!record.address) {
    context.addIssue({
      code: "custom",
      path: ["address"],
      message: "Enter an address or coordinates.",
    });
  }
}

/** The body of a POST: the record's fields and an optional client-generated id. */
export function buildCreateSchema(fields) {
  return z.object({ id: idSchema.optional(), ...fields });
}

const checklistEditsSchema = createArraySchema(
  z.object(
    {
      index: createIntegerSchema({ min: 0, max: 10_000 }).optional(),
      from: allowBlank(createTextSchema()),
      to: allowBlank(createTextSchema()),
    },
    { message: "Send the item's former text, its new text or both." },
  ),
  2 * MAX_CHECKLIST_ITEMS,
  "checklist edits",
);

function buildListEditFields(fields) {
  const editFields = {};
  for (const fieldName of ID_SET_FIELD_NAMES.filter((name) => name in fields)) {
    const { addName, removeName } = getIdSetEditNames(fieldName);
    editFields[addName] = fields[fieldName];
    editFields[removeName] = fields[fieldName];
  }
  if (fields.checklist) editFields.checklistEdits = checklistEditsSchema;
  return editFields;
}

/**
 * Values as the client loaded them. Only `fieldNames` are accepted, because a `stale` response
 * discloses the stored value.
 */
export function buildExpectedSchema(fieldNames) {
  const shape = Object.fromEntries(
    fieldNames.map((name) => [name, z.unknown()]),
  );
  return z
    .object(shape, { message: "Send the values as they were loaded." })
    .strict(`Only these can be expected: ${fieldNames.join(", ")}.`);
}

/** The `expected` of a batch action: each record's loaded values, by its id. */
export function buildBatchExpectedSchema(fieldNames) {
  return z
    .record(idSchema, buildExpectedSchema(fieldNames), {
      message: "Send the loaded values by record id.",
    })
    .optional();
}

/**
 * The body of a PATCH: any subset of the fields, edits of its lists, the time of the edit, and the
 * `expected` values of those fields or of `readOnlyFieldNames`.
 */
export function buildPatchSchema(fields, readOnlyFieldNames = []) {
  return z
    .object({
      ...fields,
      ...buildListEditFields(fields),
      updatedAt: timestampSchema,
      expected: buildExpectedSchema([
        ...Object.keys(fields),
        ...readOnlyFieldNames,
        "updatedAt",
      ]),
    })
    .partial();
}
