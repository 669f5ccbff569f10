/**
 * The fields that a file's columns can fill, for each kind of record. A field's `label` is also
 * its heading in templates and exports, and its `type` (text by default) selects the cell parser.
 * An `isAlternative` field is another way to write other fields, so templates leave it out.
 */
import {
  ASSET_TYPE_LABELS,
  EQUIPMENT_STATUS_LABELS,
  ROLE_LABELS,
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
    notes: { label: "Notes" },
    archived: { label: "Archived", type: "boolean" },
  },
  equipment: {
    name: { label: "Name" },
    identifier: { label: "Identifier", type: "identifier" },
    type: { label: "Type" },
    hourlyRate: { label: "Hourly rate", type: "rate" },
    status: { label: "Status", type: "enum", labels: EQUIPMENT_STATUS_LABELS },
  },
  members: {
    name: { label: "Name" },
    firstName: { label: "First name", isAlternative: true },
    lastName: { label: "Last name", isAlternative: true },
    email: { label: "E-mail" },
    phone: { label: "Phone", type: "identifier" },
    role: { label: "Role", type: "enum", labels: ROLE_LABELS },
    hourlyRate: { label: "Hourly rate", type: "rate" },
    active: { label: "Active", type: "boolean" },
  },
  issues: {
    externalId: { label: "Reference", type: "identifier" },
    category: { label: "Category" },
    text: { label: "Description" },
    address: { label: "Address" },
    ...POSITION_FIELDS,
    reporterContact: { label: "Reporter contact" },
    photoUrls: { label: "Photo links", type: "urls" },
    submittedAt: { label: "Date reported", type: "timestamp" },
    closedAt: { label: "Date closed", type: "closure" },
    status: { label: "Open or closed", type: "closure", isAlternative: true },
  },
};

/** The field by which a row is recognized as a stored record. */
export const IMPORT_KEY_FIELDS = {
  assets: "tag",
  equipment: "identifier",
  members: "email",
  issues: "externalId",
};
