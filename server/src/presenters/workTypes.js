import { hasPermission } from "@townkeep/domain/permissions.js";
import omit from "lodash/omit.js";

export function presentWorkType(viewer, workType) {
  return hasPermission(viewer, "runReports")
    ? workType
    : omit(workType, "budgets");
}
