import {
  getFilledSchema,
  hasSupportedYear,
} from "@townkeep/domain/schemas/fields.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import mapValues from "lodash/mapValues.js";

import { memoizeForField } from "./memoizeForField.js";

/** Returns a function from a cell's value to the parsed value, or to undefined if it is invalid. */
function createValueParser(field, fieldSchema) {
  // A cell's timestamp is already in the stored form.
  if (field.type === "timestamp")
    return (timestamp) => (hasSupportedYear(timestamp) ? timestamp : undefined);
  const schema = getFilledSchema(fieldSchema);
  return memoizeForField(field, (value) => schema.safeParse(value).data);
}

/**
 * Returns `validateValues(values)`, which parses those of `fields` that `recordSchema` has, in place,
 * and throws like parseInput. It goes field by field, because most columns repeat their values.
 */
export function createValueValidator(recordSchema, fields) {
  const schema = recordSchema.pick(
    mapValues(recordSchema.shape, (field, fieldName) => fieldName in fields),
  );
  const parsers = mapValues(schema.shape, (fieldSchema, fieldName) =>
    createValueParser(fields[fieldName], fieldSchema),
  );

  return (values) => {
    for (const fieldName of Object.keys(values)) {
      const parseValue = parsers[fieldName];
      if (parseValue)
        values[fieldName] =
          parseValue(values[fieldName]) ??
          parseInput(schema, values)[fieldName];
    }
    return values;
  };
}
