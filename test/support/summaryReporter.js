import { inspect } from "node:util";

// A suite that fails only because of its tests adds nothing to their errors.
function isOwnFailure({ details }) {
  return details.error.failureType !== "subtestsFailed";
}

function formatFailure({ name, file, line, details: { error } }) {
  return `✖ ${name} (${file}:${line})\n${inspect(error.cause ?? error)}\n\n`;
}

/** A node:test reporter that prints only failures, standard error and the closing counts. */
export default async function* reportSummary(events) {
  const failedNames = [];
  for await (const { type, data } of events) {
    if (type === "test:fail" && isOwnFailure(data)) {
      failedNames.push(data.name);
      yield formatFailure(data);
    } else if (type === "test:stderr") {
      yield data.message;
    } else if (type === "test:diagnostic") {
      yield `ℹ ${data.message}\n`;
    }
  }
  for (const name of failedNames) yield `✖ ${name}\n`;
}
