/** Schemas for query strings, in which every value arrives as text. */
import { z } from "zod/v3";

import { MAX_PAGE_SIZE } from "../limits.js";
import {
  allowBlank,
  createIntegerSchema,
  createTextSchema,
  timestampSchema,
} from "./fields.js";

const MAX_CURSOR_LENGTH = 2000;

export const searchTextSchema = allowBlank(createTextSchema());

export const booleanParameterSchema = allowBlank(
  z
    .enum(["true", "false"], { message: "Use true or false." })
    .transform((text) => text === "true"),
);

export function createCommaListSchema(itemSchema) {
  return z
    .string({ message: "Separate the values with commas." })
    .transform((text) => [
      ...new Set(text.split(",").map((item) => item.trim())),
    ])
    .pipe(z.array(itemSchema));
}

/** The query of a list route: its own `filters`, plus `limit` and `cursor`. */
export function buildListQuerySchema(filters = {}) {
  return z.object({
    ...filters,
    limit: allowBlank(createIntegerSchema({ min: 1, max: MAX_PAGE_SIZE })),
    cursor: allowBlank(createTextSchema(MAX_CURSOR_LENGTH)),
  });
}

const BBOX_MESSAGE = "Give the box as west,south,east,north in degrees.";

/** `west` is greater than `east` for a box that crosses the antimeridian. */
export const bboxSchema = z
  .string({ message: BBOX_MESSAGE })
  .transform((text) =>
    text.split(",").map((part) => (part.trim() === "" ? NaN : Number(part))),
  )
  .refine(
    (values) => values.length === 4 && values.every(Number.isFinite),
    BBOX_MESSAGE,
  )
  .transform(([west, south, east, north]) => ({ west, south, east, north }))
  .refine(
    ({ west, south, east, north }) =>
      Math.abs(west) <= 180 &&
      Math.abs(east) <= 180 &&
      south >= -90 &&
      south <= north &&
      north <= 90,
    BBOX_MESSAGE,
  );

/** The query of a map route: its list's `filters`, plus the visible box and zoom level. */
export function buildMapQuerySchema(filters) {
  return z.object({
    ...filters,
    bbox: bboxSchema,
    zoom: allowBlank(z.coerce.number().min(0).max(30)),
  });
}

/** `deletedAt` dates a deletion that was made offline, as `savedAt` dates a create. */
export const deleteQuerySchema = z.object({
  deletedAt: allowBlank(timestampSchema),
});
