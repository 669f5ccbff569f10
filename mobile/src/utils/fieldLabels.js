import lowerCase from "lodash/lowerCase";
import uniq from "lodash/uniq";

const FIELD_LABELS = {
  assetId: "asset",
  assigneeIds: "assignees",
  desc: "description",
  done: "checklist item",
  email: "e-mail",
  end: "end time",
  equipmentId: "equipment",
  lat: "location",
  lng: "location",
  memberId: "staff member",
  nextInvoiceNo: "next invoice number",
  photoKeys: "photos",
  qty: "quantity",
  start: "start time",
  taxRatePct: "tax rate",
  workOrderId: "work order",
};

export function getFieldLabel(fieldName) {
  return FIELD_LABELS[fieldName] ?? lowerCase(fieldName);
}

export function describeSupersededFields(fieldNames) {
  const labels = uniq(fieldNames.map(getFieldLabel)).join(", ");
  return `Someone else changed the ${labels} after you did, so their change was kept.`;
}
