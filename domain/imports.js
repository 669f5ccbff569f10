import mergeWith from "lodash/mergeWith.js";

import { hasPermission } from "./permissions.js";

/** Combines sets of import options. A later one wins for each field and value, and replaces a list whole. */
export function mergeImportOptions(...optionSets) {
  return mergeWith({}, ...optionSets, (earlier, later) =>
    Array.isArray(later) ? later : undefined,
  );
}

/** An administrator's import may have set what a supervisor cannot. */
export function canUndoImport(member, { createdBy }) {
  return member.id === createdBy || hasPermission(member, "administerStaff");
}
