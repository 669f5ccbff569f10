import { z } from "zod/v3";

import { hasPosition } from "../geo.js";
import {
  addressSchema,
  allowBlank,
  createDecimalSchema,
  dateSchema,
  latitudeSchema,
  longitudeSchema,
  validateDateOrder,
  validateLocation,
} from "./fields.js";

const MAX_RADIUS_METERS = 10_000;

// A coordinate is text in a query string, and a number in the app's form.
function allowNumericText(schema) {
  const toNumber = (value) =>
    typeof value === "string" ? Number(value) : value;
  return allowBlank(z.preprocess(toNumber, schema));
}

function validateRadius(search, context) {
  if (!hasPosition(search) || search.radius) return;
  context.addIssue({
    code: "custom",
    path: ["radius"],
    message: "Enter how far around the pin to search.",
  });
}

export const placeSearchSchema = z
  .object({
    address: addressSchema,
    lat: allowNumericText(latitudeSchema),
    lng: allowNumericText(longitudeSchema),
    radius: allowBlank(createDecimalSchema({ min: 1, max: MAX_RADIUS_METERS })),
    from: allowBlank(dateSchema),
    to: allowBlank(dateSchema),
  })
  .superRefine(validateLocation)
  .superRefine(validateRadius)
  .superRefine(validateDateOrder);
