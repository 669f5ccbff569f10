import lowerCase from "lodash/lowerCase";
import uniq from "lodash/uniq";

const FIELD_LABELS = {
  assetId: "asset",
  assigneeIds: "assignees",
  classId: "class",
  backingPhotoKeys: "photos to print",
  code: "kind of hours",
  desc: "description",
  done: "checklist item",
  email: "e-mail",
  end: "end time",
  equipmentId: "equipment",
  externalId: "outside reference",
  fieldCanCreateOrders: "switch for crews' own jobs",
  fieldCanUseAssets: "switch for assets in the field",
  equipmentIds: "machines",
  employeeId: "employee ID",
  fringePct: "benefits on regular pay",
  lat: "location",
  lng: "location",
  mediaKeys: "photos and PDFs",
  memberId: "staff member",
  memberIds: "members",
  nextInvoiceNo: "next invoice number",
  onCallEmail: "on-call e-mail",
  operatorId: "operator",
  overtimeFringePct: "benefits on overtime pay",
  percentOf: "base of the percentage",
  photoKeys: "photos",
  projectId: "project",
  qty: "quantity",
  start: "start time",
  submittedAt: "time received",
  taxRatePct: "tax rate",
  workOrderId: "work order",
  workTypeId: "work type",
};

export function getFieldLabel(fieldName) {
  return FIELD_LABELS[fieldName] ?? lowerCase(fieldName.split(".").at(-1));
}

export function describeSupersededFields(fieldNames) {
  const labels = uniq(fieldNames.map(getFieldLabel)).join(", ");
  return `Someone else changed the ${labels} after you did, so their change was kept.`;
}
