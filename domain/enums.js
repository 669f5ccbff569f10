/** Every enumeration in the data model, as a map from stored value to display label. */
import lowerCase from "lodash/lowerCase.js";
import upperFirst from "lodash/upperFirst.js";

/** The label of `value`. One that only a later server knows is spelled out: "Awaiting parts". */
export function getLabel(labels, value) {
  return labels[value] ?? upperFirst(lowerCase(value));
}

export const ROLE_LABELS = {
  field: "Field worker",
  supervisor: "Supervisor",
  admin: "Administrator",
};

export const CATEGORY_LABELS = {
  road: "Road",
  common_space: "Common space",
  lighting: "Lighting",
  other: "Other",
};

export const PRIORITY_LABELS = {
  low: "Low",
  normal: "Normal",
  high: "High",
  urgent: "Urgent",
};

export const WORK_ORDER_STATUS_LABELS = {
  open: "Open",
  in_progress: "In progress",
  on_hold: "On hold",
  completed: "Completed",
  cancelled: "Cancelled",
};

export const ASSET_TYPE_LABELS = {
  road_segment: "Road segment",
  lighting: "Lighting",
  common_space: "Common space",
  other: "Other",
};

export const EQUIPMENT_STATUS_LABELS = {
  available: "Available",
  in_use: "In use",
  out_of_service: "Out of service",
};

export const ISSUE_STATE_LABELS = {
  new: "New",
  converted: "Converted",
  duplicate: "Duplicate",
  rejected: "Rejected",
};

export const ISSUE_CHANNEL_LABELS = {
  phone: "Phone",
  email: "E-mail",
  letter: "Letter",
  in_person: "In person",
  crew: "Crew",
  app: "Residents' app",
  import: "Import",
};

export const INVOICE_STATUS_LABELS = {
  draft: "Draft",
  issued: "Issued",
  paid: "Paid",
  void: "Void",
};

export const RECURRENCE_UNIT_LABELS = {
  day: "Days",
  week: "Weeks",
  month: "Months",
  year: "Years",
};

/** The work order category that suits each type of asset. */
export const CATEGORY_BY_ASSET_TYPE = {
  road_segment: "road",
  lighting: "lighting",
  common_space: "common_space",
  other: "other",
};
