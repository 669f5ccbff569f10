/** API answers in the form in which a release's fixture stores them. */
import { hash } from "node:crypto";

import isPlainObject from "lodash/isPlainObject.js";
import mapValues from "lodash/mapValues.js";

import { parseCsv } from "../support/financeFactories.js";

const IGNORED_FIELDS = new Set([
  // Internal.
  "seq",
  "orgId",
  "nextCursor",
  // The request itself changes it.
  "lastSeenAt",
  // Undocumented in version 10. Its upgrade corrects it to the time of the status change.
  "finishedAt",
]);

/** A replacer for JSON.stringify, or a reviver for JSON.parse. */
export function omitIgnoredField(fieldName, value) {
  return IGNORED_FIELDS.has(fieldName) ? undefined : value;
}

function decodeBody(contentType, body) {
  if (contentType.includes("csv")) return parseCsv(body);
  return Buffer.isBuffer(body) ? { sha256: hash("sha256", body) } : body;
}

/** Resolves to `{ status, body }`. A failure keeps only its code, and a URL loses the server's address. */
export async function fetchAnswer(server, token, path) {
  const { status, headers, body } = await server
    .createClient(token)
    .request("GET", path);
  if (status >= 400) return { status, body: { code: body.code } };
  const json = JSON.stringify(
    decodeBody(headers.get("content-type"), body),
    omitIgnoredField,
  );
  return { status, body: JSON.parse(json.replaceAll(server.url, "")) };
}

/** `actual` without the fields that `expected` lacks, at any depth. Arrays keep every item. */
export function omitAddedFields(actual, expected) {
  if (Array.isArray(actual) && Array.isArray(expected))
    return actual.map((item, index) => omitAddedFields(item, expected[index]));
  if (isPlainObject(actual) && isPlainObject(expected))
    return mapValues(expected, (value, fieldName) =>
      omitAddedFields(actual[fieldName], value),
    );
  return actual;
}
