/** An asset's `attributes`: its values for the fields of its class, by key. */
import isNil from "lodash/isNil.js";
import mapValues from "lodash/mapValues.js";
import { z } from "zod/v3";

import { listAllFields, MAX_ATTRIBUTE_LENGTH } from "../assetClasses.js";
import { parseDecimal } from "../decimals.js";
import { createKeyedSchema } from "./assetClasses.js";
import { allowBlank, createTextSchema, dateSchema } from "./fields.js";
import { parseInput } from "./parseInput.js";

const NUMBER_MESSAGE = "Enter a number.";

const textValueSchema = z.coerce
  .string()
  .pipe(createTextSchema(MAX_ATTRIBUTE_LENGTH));

// A measurement keeps all its decimals, unlike a rate or a quantity.
const numberValueSchema = z
  .unknown()
  .transform((input, context) => {
    if (typeof input !== "string") return input;
    const { value, error } = parseDecimal(input);
    if (error) context.addIssue({ code: "custom", message: error });
    return value;
  })
  .pipe(z.number({ message: NUMBER_MESSAGE }).finite(NUMBER_MESSAGE));

function createChoiceSchema({ label, choices }) {
  return textValueSchema.transform((text, context) => {
    const choice = choices.find(
      (candidate) => candidate.toLowerCase() === text.toLowerCase(),
    );
    if (!choice)
      context.addIssue({
        code: "custom",
        message: `“${text}” is not one of the choices for ${label}.`,
      });
    return choice;
  });
}

/** Parses one value of `field` that is not blank. */
export function getAttributeSchema(field) {
  if (field.kind === "choice") return createChoiceSchema(field);
  if (field.kind === "number") return numberValueSchema;
  return field.kind === "date" ? dateSchema : textValueSchema;
}

/** Checks the shape alone. The values are checked by parseAttributes, which knows the class. */
export const attributesSchema = createKeyedSchema(
  allowBlank(
    z.union([z.number().finite(), createTextSchema(MAX_ATTRIBUTE_LENGTH)], {
      errorMap: () => ({ message: "Enter text or a number." }),
    }),
  ),
);

/**
 * The schema of `{ attributes }`, by the fields of `assetClass`. Null and a value equal to the one
 * in `storedAttributes` always pass, so an asset that holds a removed choice, or a value from its
 * former class, can still be saved.
 */
export function buildAttributesSchema(
  assetClass,
  attributes,
  storedAttributes = {},
) {
  const fields = listAllFields(assetClass);
  const shape = mapValues(attributes, (value, key) => {
    if (isNil(value) || value === storedAttributes[key]) return z.unknown();
    const field = fields.find((candidate) => candidate.key === key);
    if (field) return getAttributeSchema(field);
    return z.never({
      message: assetClass
        ? `${assetClass.name} has no field “${key}”.`
        : "Choose a class before filling in its fields.",
    });
  });
  return z.object({ attributes: z.object(shape) });
}

/** Returns the parsed `attributes`, or throws `invalid` with errors under `attributes.<key>`. */
export function parseAttributes(assetClass, attributes, storedAttributes) {
  const schema = buildAttributesSchema(
    assetClass,
    attributes,
    storedAttributes,
  );
  return parseInput(schema, { attributes }).attributes;
}
