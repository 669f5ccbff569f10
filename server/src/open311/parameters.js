/** Reads a request's parameters, wherever and however a client sent them. */
import { ApiError } from "@townkeep/domain/errors.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import isObject from "lodash/isObject.js";

// multer nests bracketed names, which the query and form parsers leave flat.
function flattenField(name, value) {
  if (!isObject(value)) return [[name.replace(/\[\d*\]$/, ""), value]];
  return Object.entries(value).flatMap(([key, item]) =>
    flattenField(Array.isArray(value) ? name : `${name}[${key}]`, item),
  );
}

/** The body's fields and then the query's, without blank values or a list's `[]` suffix. */
export function collectParameters({ body = {}, query }) {
  const fields = [...Object.entries(body), ...Object.entries(query)]
    .flatMap(([name, value]) => flattenField(name, value))
    .filter(([, value]) => value.trim() !== "");
  return new URLSearchParams(fields);
}

/** Like parseInput, but the message names the parameter, because an Open311 error has no `fields`. */
export function parseParameters(schema, values) {
  try {
    return parseInput(schema, values);
  } catch (error) {
    if (!error.fields) throw error;
    const [fieldPath] = Object.keys(error.fields);
    const [name] = fieldPath.split(".");
    throw new ApiError("invalid", { message: `${name}: ${error.message}` });
  }
}
