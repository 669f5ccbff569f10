import { z } from "zod/v3";

import { MAX_TITLE_LENGTH } from "../limits.js";
import {
  addressSchema,
  allowBlank,
  booleanSchema,
  buildCreateSchema,
  buildPatchSchema,
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  longTextSchema,
  timestampSchema,
} from "./fields.js";
import {
  booleanParameterSchema,
  buildListQuerySchema,
  searchTextSchema,
} from "./queryParameters.js";

const WINDOW_ORDER_MESSAGE = "The end must be after the start.";

const projectFields = {
  name: createRequiredTextSchema("Enter a name.", MAX_TITLE_LENGTH),
  reference: allowBlank(createTextSchema()),
  location: addressSchema,
  description: longTextSchema,
  archived: booleanSchema.default(false),
};

export const createProjectSchema = buildCreateSchema(projectFields);

export const patchProjectSchema = buildPatchSchema(projectFields);

export const projectListQuerySchema = buildListQuerySchema({
  q: searchTextSchema,
  archived: booleanParameterSchema,
});

/** A claim covers the time from `from` up to, but not including, `to`. Either may be absent. */
export const claimWindowSchema = z
  .object({
    from: allowBlank(timestampSchema),
    to: allowBlank(timestampSchema),
  })
  .refine(({ from, to }) => !from || !to || from < to, {
    path: ["to"],
    message: WINDOW_ORDER_MESSAGE,
  });

const wallTimeSchema = z.string().regex(/^\d\d:\d\d$/, "Enter a time.");

/** The window as it is typed, in the organization's time zone. */
export const claimWindowFormSchema = z
  .object({
    date: dateSchema,
    startTime: wallTimeSchema,
    endDate: dateSchema,
    endTime: wallTimeSchema,
  })
  .refine(
    ({ date, startTime, endDate, endTime }) =>
      date + startTime < endDate + endTime,
    { path: ["endDate"], message: WINDOW_ORDER_MESSAGE },
  );
