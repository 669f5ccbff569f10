import pickBy from "lodash/pickBy.js";

import { CATEGORY_LABELS, WORK_ORDER_STATUS_LABELS } from "./enums.js";

/**
 * The fields by which work orders are filtered, under their query parameter. The list, map, search
 * index, reports and CSV export read this table, and so do the app's filter sheet and chips.
 *
 * - `kind` is "choice" (one of `labels`), "record" (the id of a record that the API lists under
 *   `/<resource>`, from the table of that name) or "flag" (`true` filters, `false` does not).
 * - `acceptsList`: the filter takes several values, separated by commas.
 * - `isMultiValued`: an order has a JSON array of values.
 * - `nameField`: an order answers the record's name under it, which is exported too, and searched
 *   unless `isNameUnsearched`.
 * - `impliesUnfinished`: the filter leaves out completed and cancelled orders.
 * - `grouping` is the `groupBy` of the report by this field. `filtersReports`: reports take the filter.
 * - `isOfficeOnly` hides the filter's control from field workers, and `isLinkOnly` from everyone.
 */
export const ORDER_FIELDS = {
  status: {
    kind: "choice",
    label: "Status",
    labels: WORK_ORDER_STATUS_LABELS,
    acceptsList: true,
    grouping: "status",
  },
  category: {
    kind: "choice",
    label: "Category",
    labels: CATEGORY_LABELS,
    grouping: "category",
    filtersReports: true,
  },
  workTypeId: {
    kind: "record",
    label: "Work type",
    resource: "work-types",
    nameField: "workTypeName",
    grouping: "workType",
    filtersReports: true,
  },
  assigneeId: {
    kind: "record",
    label: "Assignee",
    resource: "members",
    isMultiValued: true,
    isOfficeOnly: true,
  },
  assetId: {
    kind: "record",
    label: "Asset",
    resource: "assets",
    nameField: "assetName",
    grouping: "asset",
    isOfficeOnly: true,
  },
  assetClassId: {
    kind: "record",
    label: "Asset class",
    resource: "asset-classes",
    grouping: "assetClass",
    filtersReports: true,
    isOfficeOnly: true,
  },
  projectId: {
    kind: "record",
    label: "Project",
    resource: "projects",
    nameField: "projectName",
    grouping: "project",
    filtersReports: true,
    isOfficeOnly: true,
  },
  districtId: {
    kind: "record",
    label: "District",
    resource: "districts",
    nameField: "districtName",
    // A search for "2 Main St" must not find every order on Main St in Ward 2.
    isNameUnsearched: true,
    grouping: "district",
    filtersReports: true,
    isOfficeOnly: true,
  },
  scheduleId: {
    kind: "record",
    label: "Schedule",
    resource: "schedules",
    isLinkOnly: true,
  },
  unassigned: {
    kind: "flag",
    label: "Unassigned",
    impliesUnfinished: true,
    isOfficeOnly: true,
  },
  undated: { kind: "flag", label: "No due date", impliesUnfinished: true },
  failed: { kind: "flag", label: "Failed inspection", isLinkOnly: true },
  unpinned: { kind: "flag", label: "No pin", isLinkOnly: true },
  needsReview: { kind: "flag", label: "Needs review", isLinkOnly: true },
  imported: { kind: "flag", label: "Imported", isLinkOnly: true },
  uninvoiced: { kind: "flag", label: "Not invoiced", isLinkOnly: true },
};

/** The fields that meet `predicate`, each with its `name`. */
export function listOrderFields(predicate) {
  return Object.entries(pickBy(ORDER_FIELDS, predicate)).map(
    ([name, field]) => ({ name, ...field }),
  );
}
