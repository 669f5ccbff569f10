import { supportedYearSchema } from "@townkeep/domain/schemas/fields.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import mapValues from "lodash/mapValues.js";

import { memoizeBounded } from "../../utils/memoizeBounded.js";

/**
 * Returns `validateValues(values)`, which parses those of `fields` that `recordSchema` has, in place,
 * and throws like parseInput. Most columns repeat their values, so each field's results are cached.
 */
export function createValueValidator(recordSchema, fields) {
  const schema = recordSchema.pick(
    mapValues(recordSchema.shape, (field, fieldName) => fieldName in fields),
  );
  const parsers = mapValues(schema.shape, (fieldSchema, fieldName) => {
    // A cell's timestamp is already in the stored form, so only its year can be refused.
    const { safeParse } =
      fields[fieldName].type === "timestamp"
        ? supportedYearSchema
        : fieldSchema;
    return memoizeBounded(safeParse);
  });

  return (values) => {
    for (const fieldName of Object.keys(values)) {
      const result = parsers[fieldName]?.(values[fieldName]);
      if (result?.success) values[fieldName] = result.data;
      else if (result) parseInput(schema, values);
    }
    return values;
  };
}
