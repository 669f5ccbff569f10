/** Translates a posted service request into an issue. */
import { MAX_LONG_TEXT_LENGTH } from "@townkeep/domain/limits.js";
import {
  createTextSchema,
  latitudeSchema,
  longitudeSchema,
} from "@townkeep/domain/schemas/fields.js";
import { issueFields } from "@townkeep/domain/schemas/issues.js";
import compact from "lodash/compact.js";
import { z } from "zod/v3";

import { assertServiceExists, CLIENT_ID_ATTRIBUTE } from "./documents.js";
import { parseParameters } from "./parameters.js";

const CLIENT_ID_PARAMETER = `attribute[${CLIENT_ID_ATTRIBUTE}]`;
const PHOTO_PART_NAME = /^(media|photo)\d*(\[\d*\])?$/;

const optionalTextSchema = createTextSchema().optional();
const degreesSchema = z.coerce.number({ message: "Send decimal degrees." });

const submissionSchema = z
  .object({
    service_code: z.string({ message: "Name a service." }),
    lat: degreesSchema.pipe(latitudeSchema).optional(),
    long: degreesSchema.pipe(longitudeSchema).optional(),
    address_string: issueFields.address,
    description: createTextSchema(MAX_LONG_TEXT_LENGTH).default(""),
    first_name: optionalTextSchema,
    last_name: optionalTextSchema,
    email: createTextSchema(254).optional(),
    phone: optionalTextSchema,
    media_url: issueFields.photoUrls,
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
export function parseSubmission(parameters) {
  const values = parseParameters(submissionSchema, {
    ...Object.fromEntries(parameters),
    media_url: [...new Set(parameters.getAll("media_url"))],
  });
  assertServiceExists(values.service_code);

  const name = compact([values.first_name, values.last_name]).join(" ");
  const contact = compact([name, values.email, values.phone]).join(", ");
  return {
    category: values.service_code,
    text: values.description,
    lat: values.lat,
    lng: values.long,
    address: values.address_string,
    reporterContact: contact || null,
    photoUrls: values.media_url,
    clientReportId: values[CLIENT_ID_PARAMETER],
  };
}

/** The spooled files of the photo parts among multer's `files`. An empty part counts as absent. */
export function getPhotoPaths(files = []) {
  return files
    .filter(
      ({ fieldname, size }) => PHOTO_PART_NAME.test(fieldname) && size > 0,
    )
    .map(({ path }) => path);
}
