import { z } from "zod/v3";

import { parsePosition } from "../coordinates.js";

/** Turns the text of `position` into `{ lat, lng }`. */
export const coordinatesFormSchema = z.object({
  position: z
    .string()
    .transform(parsePosition)
    .refine(
      Boolean,
      "Enter the latitude and then the longitude, in degrees, such as 42.3601, -71.0589.",
    ),
});
