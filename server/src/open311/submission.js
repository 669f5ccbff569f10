/** Translates a posted service request into an issue, and a posted update into a comment. */
import {
  MAX_ADDRESS_LENGTH,
  MAX_EMAIL_LENGTH,
  MAX_PHOTOS_PER_RECORD,
  MAX_SHORT_TEXT_LENGTH,
} from "@townkeep/domain/limits.js";
import {
  createTextSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
} from "@townkeep/domain/schemas/fields.js";
import { issueFields } from "@townkeep/domain/schemas/issues.js";
import compact from "lodash/compact.js";
import without from "lodash/without.js";
import { z } from "zod/v3";

import { assertServiceExists, CLIENT_ID_ATTRIBUTE } from "./documents.js";
import { describeTruncation, listExcessNotices } from "./omissions.js";
import { parseParameters } from "./parameters.js";

const CLIENT_ID_PARAMETER = `attribute[${CLIENT_ID_ATTRIBUTE}]`;
const PHOTO_PART_NAME = /^(media|photo)\d*(\[\d*\])?$/;
const OPEN_STATUSES = ["OPEN", "REOPEN"];
// FixMyStreet sends this as the last name of someone who gave only one name.
const MISSING_NAME = "-";

/** What a resident types besides the description, as `[parameter name, noun, maximum length]`. */
const TRUNCATED_PARAMETERS = [
  ["address_string", "address", MAX_ADDRESS_LENGTH],
  ["first_name", "first name", MAX_SHORT_TEXT_LENGTH],
  ["last_name", "last name", MAX_SHORT_TEXT_LENGTH],
  ["email", "e-mail address", MAX_EMAIL_LENGTH],
  ["phone", "phone number", MAX_SHORT_TEXT_LENGTH],
];

const optionalTextSchema = createTextSchema().optional();
const degreesSchema = z.coerce.number({ message: "Send decimal degrees." });

const contentFields = {
  description: z.string().trim().default(""),
  first_name: optionalTextSchema,
  last_name: optionalTextSchema,
  email: createTextSchema(MAX_EMAIL_LENGTH).optional(),
  phone: optionalTextSchema,
  media_url: issueFields.photoUrls,
};

const updateSchema = z.object({
  ...contentFields,
  service_request_id: z
    .string({ message: "Name a request." })
    .trim()
    .toLowerCase(),
  update_id: optionalTextSchema,
  // A comment with an unreadable time takes the time of its arrival.
  updated_datetime: timestampSchema.optional().catch(undefined),
  status: createTextSchema().toUpperCase().optional(),
});

const submissionSchema = z
  .object({
    service_code: z.string({ message: "Name a service." }),
    lat: degreesSchema.pipe(latitudeSchema).optional(),
    long: degreesSchema.pipe(longitudeSchema).optional(),
    address_string: issueFields.address,
    ...contentFields,
    [CLIENT_ID_PARAMETER]: optionalTextSchema,
  })
  .refine(({ lat, long }) => (lat === undefined) === (long === undefined), {
    path: ["lat"],
    message: "Send lat and long together.",
  })
  .refine((values) => values.lat !== undefined || values.address_string, {
    path: ["address_string"],
    message: "Send an address, or lat and long.",
  });

/** `parameters` is the result of collectParameters. */
function parseForm(schema, parameters) {
  const urls = [...new Set(parameters.getAll("media_url"))];
  const values = {
    ...Object.fromEntries(parameters),
    media_url: urls.slice(0, MAX_PHOTOS_PER_RECORD),
  };
  const parameterNotices = listExcessNotices(urls, "photo link");
  for (const [name, noun, maxLength] of TRUNCATED_PARAMETERS) {
    const text = values[name]?.trim() ?? "";
    if (text.length <= maxLength) continue;
    values[name] = text.slice(0, maxLength).toWellFormed();
    parameterNotices.push(describeTruncation(noun, maxLength));
  }
  return { ...parseParameters(schema, values), parameterNotices };
}

function getFullName(values) {
  return without(
    compact([values.first_name, values.last_name]),
    MISSING_NAME,
  ).join(" ");
}

export function parseSubmission(parameters) {
  const values = parseForm(submissionSchema, parameters);
  assertServiceExists(values.service_code);

  const name = getFullName(values);
  const contact = compact([name, values.email, values.phone]).join(", ");
  return {
    category: values.service_code,
    text: values.description,
    lat: values.lat,
    lng: values.long,
    address: values.address_string,
    reporterContact: contact || null,
    photoUrls: values.media_url,
    parameterNotices: values.parameterNotices,
    clientReportId: values[CLIENT_ID_PARAMETER],
  };
}

export function parseUpdate(parameters) {
  const values = parseForm(updateSchema, parameters);
  return {
    issueId: values.service_request_id,
    clientUpdateId: values.update_id,
    savedAt: values.updated_datetime,
    claimsOpen: OPEN_STATUSES.includes(values.status),
    text: values.description,
    residentName: getFullName(values) || null,
    residentContact: compact([values.email, values.phone]).join(", ") || null,
    photoUrls: values.media_url,
    parameterNotices: values.parameterNotices,
  };
}

/** The spooled files of the photo parts among multer's `files`. An empty part counts as absent. */
export function listPhotoParts(files = []) {
  return files
    .filter(
      ({ fieldname, size }) => PHOTO_PART_NAME.test(fieldname) && size > 0,
    )
    .map(({ path, size }) => ({ source: path, byteCount: size }));
}
