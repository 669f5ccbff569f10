import { listOrderFields } from "../orderFields.js";
import { allowBlank, createEnumSchema, idSchema } from "./fields.js";
import {
  booleanParameterSchema,
  createCommaListSchema,
} from "./queryParameters.js";

function createFilterSchema({ kind, label, labels, acceptsList }) {
  if (kind === "flag") return booleanParameterSchema;
  const valueSchema =
    kind === "choice"
      ? createEnumSchema(labels, `Choose a ${label.toLowerCase()}.`)
      : idSchema;
  return allowBlank(
    acceptsList ? createCommaListSchema(valueSchema) : valueSchema,
  );
}

/** The query parameters of the order fields that meet `predicate`, or of all of them. */
export function buildOrderFilterSchemas(predicate) {
  return Object.fromEntries(
    listOrderFields(predicate).map((field) => [
      field.name,
      createFilterSchema(field),
    ]),
  );
}
