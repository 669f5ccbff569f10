import { ApiError } from "../errors.js";

/** Returns the parsed `input`, or throws `invalid` with the first message for each field. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input ?? {});
  if (result.success) return result.data;

  const fields = {};
  for (const issue of result.error.issues) {
    fields[issue.path.join(".") || "body"] ??= issue.message;
  }
  throw new ApiError("invalid", {
    message: result.error.issues[0].message,
    fields,
  });
}
