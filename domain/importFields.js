/**
 * The fields that a file's columns can fill, for each kind of record. A field's `label` is also
 * its heading in templates and exports, and its `type` (text by default) selects the cell parser.
 * An `isAlternative` field is another way to write other fields, so templates leave it out.
 * An enum's `fallback` stands for the values that it does not know. Without one, they are asked about.
 * Under an `isState` field, a word such as "Unknown" is asked about too, and is not an empty cell.
 * A column of bare numbers, such as part numbers, is never guessed for a field that `excludesNumbers`.
 */
import { CONDITION_LABELS } from "./assetClasses.js";
import {
  ASSET_TYPE_LABELS,
  CATEGORY_LABELS,
  EQUIPMENT_STATUS_LABELS,
  PRIORITY_LABELS,
  ROLE_LABELS,
  WORK_ORDER_STATUS_LABELS,
} from "./enums.js";

const POSITION_FIELDS = {
  lat: { label: "Latitude", type: "position" },
  lng: { label: "Longitude", type: "position" },
  position: {
    label: "Position or shape",
    type: "position",
    isAlternative: true,
  },
};

export const IMPORT_FIELDS = {
  assets: {
    name: { label: "Name" },
    tag: { label: "Tag", type: "identifier" },
    type: { label: "Type", type: "enum", labels: ASSET_TYPE_LABELS },
    address: { label: "Address" },
    ...POSITION_FIELDS,
    notes: { label: "Notes", isMultiline: true },
    archived: { label: "Archived", type: "boolean" },
    class: { label: "Class", type: "recordName" },
    condition: { label: "Condition", type: "enum", labels: CONDITION_LABELS },
    installYear: { label: "Install year", type: "year" },
  },
  equipment: {
    name: { label: "Name" },
    identifier: { label: "Identifier", type: "identifier" },
    type: { label: "Type" },
    hourlyRate: { label: "Hourly rate", type: "rate" },
    status: {
      label: "Status",
      type: "enum",
      labels: EQUIPMENT_STATUS_LABELS,
      isState: true,
    },
    costCode: { label: "Cost code", type: "identifier" },
  },
  members: {
    name: { label: "Name" },
    firstName: { label: "First name", isAlternative: true },
    lastName: { label: "Last name", isAlternative: true },
    email: { label: "E-mail", type: "email" },
    phone: { label: "Phone", type: "identifier" },
    role: { label: "Role", type: "enum", labels: ROLE_LABELS, isState: true },
    hourlyRate: { label: "Hourly rate", type: "rate" },
    active: { label: "Active", type: "boolean", isState: true },
    employeeId: { label: "Employee ID", type: "identifier" },
    jobTitle: { label: "Job title" },
  },
  issues: {
    externalId: { label: "Reference", type: "identifier" },
    category: { label: "Category" },
    text: { label: "Description", isMultiline: true },
    address: { label: "Address" },
    ...POSITION_FIELDS,
    reporterContact: { label: "Reporter contact" },
    photoUrls: { label: "Photo links", type: "urls" },
    submittedAt: { label: "Date reported", type: "timestamp" },
    closedAt: { label: "Date closed", type: "closure" },
    status: {
      label: "Open or closed",
      type: "enum",
      labels: { open: "Open", closed: "Closed" },
      isState: true,
      isAlternative: true,
    },
  },
  workOrders: {
    externalId: { label: "Old number", type: "identifier" },
    title: { label: "Title" },
    description: { label: "Description", isMultiline: true },
    workType: { label: "Work type", type: "recordName" },
    category: {
      label: "Category",
      type: "enum",
      labels: CATEGORY_LABELS,
      fallback: "other",
    },
    priority: { label: "Priority", type: "enum", labels: PRIORITY_LABELS },
    status: {
      label: "Status",
      type: "enum",
      labels: WORK_ORDER_STATUS_LABELS,
      isState: true,
    },
    createdAt: { label: "Created", type: "timestamp" },
    finishedAt: { label: "Finished", type: "timestamp" },
    dueDate: { label: "Due date", type: "date" },
    address: { label: "Address" },
    ...POSITION_FIELDS,
    assetTag: { label: "Asset tag", type: "identifier" },
    assignees: { label: "Assignees", isMultiline: true },
    quantity: { label: "Quantity", type: "number" },
    laborHours: { label: "Labor hours", type: "hours" },
    laborCost: { label: "Labor cost", type: "amount" },
    equipmentCost: { label: "Equipment cost", type: "amount" },
    materialsCost: { label: "Materials cost", type: "amount" },
    outsideCost: { label: "Outside cost", type: "amount" },
    totalCost: { label: "Total cost", type: "amount" },
  },
  districts: {
    name: { label: "Name" },
    position: { label: "Boundary", type: "position" },
  },
  stockItems: {
    name: { label: "Name", excludesNumbers: true },
    unit: { label: "Unit", excludesNumbers: true },
    unitCost: { label: "Unit cost", type: "amount" },
    reorderLevel: { label: "Reorder level", type: "number" },
    archived: { label: "Archived", type: "boolean" },
  },
};

/** The fields by which a row is recognized as a stored record, in the order in which they are tried. */
export const IMPORT_KEY_FIELDS = {
  assets: ["tag"],
  equipment: ["identifier"],
  members: ["employeeId", "email"],
  issues: ["externalId"],
  workOrders: ["externalId"],
  districts: ["name"],
  stockItems: ["name"],
};

/** Whether a preview lists the field's distinct values, which the option `values` can translate. */
export function isChoiceField({ type }) {
  return ["enum", "boolean", "recordName"].includes(type);
}

/** Assets keep other columns as fields of their class, and work orders in their description. */
export const KINDS_THAT_KEEP_COLUMNS = ["assets", "workOrders"];
