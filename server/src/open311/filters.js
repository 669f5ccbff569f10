/** Translates the filters of the two Open311 lists into those of queries/issues/pairedIssues.js. */
import {
  createIntegerSchema,
  timestampSchema,
} from "@townkeep/domain/schemas/fields.js";
import { createCommaListSchema } from "@townkeep/domain/schemas/queryParameters.js";
import { addMilliseconds, DAY_MS } from "@townkeep/domain/timeSpans.js";
import { z } from "zod/v3";

import { assertServiceExists } from "./documents.js";
import { parseParameters } from "./parameters.js";

const DEFAULT_RANGE_MS = 90 * DAY_MS;
const MAX_REQUESTS_PER_PAGE = 1000;
// FixMyStreet never asks for a second page of updates, so one page must hold its busiest poll.
const MAX_UPDATES_PER_PAGE = 10_000;

const countSchema = createIntegerSchema({ min: 1, max: 1_000_000 });
const textListSchema = createCommaListSchema(z.string());
const statusSchema = z
  .string()
  .toLowerCase()
  .pipe(z.enum(["open", "closed"], { message: "Use open or closed." }));

const updateFilterSchema = z.object({
  start_date: timestampSchema.optional(),
  end_date: timestampSchema.optional(),
  page: countSchema.default(1),
  page_size: countSchema.optional(),
});

const requestFilterSchema = updateFilterSchema.extend({
  service_code: textListSchema.optional(),
  status: createCommaListSchema(statusSchema).optional(),
  updated_after: timestampSchema.optional(),
});

function getRangeAndPage(values, { now, maxPageSize }) {
  return {
    start:
      values.start_date ??
      addMilliseconds(values.end_date ?? now, -DEFAULT_RANGE_MS),
    end: values.end_date,
    page: values.page,
    pageSize: Math.min(values.page_size ?? maxPageSize, maxPageSize),
  };
}

/** The ids in `service_request_id`, or undefined when the parameter is absent. */
export function parseRequestIds(parameters) {
  const text = parameters.getAll("service_request_id").join();
  return text ? textListSchema.parse(text) : undefined;
}

export function parseRequestFilter(parameters, now) {
  const values = parseParameters(
    requestFilterSchema,
    Object.fromEntries(parameters),
  );
  values.service_code?.forEach(assertServiceExists);
  const filter = {
    ...getRangeAndPage(values, { now, maxPageSize: MAX_REQUESTS_PER_PAGE }),
    categories: values.service_code,
    statuses: values.status,
    updatedAfter: values.updated_after,
  };
  // The default range would hide the outcome of an old report from a client that polls for changes.
  return filter.updatedAfter ? { ...filter, start: values.start_date } : filter;
}

export function parseUpdateFilter(parameters, now) {
  const values = parseParameters(
    updateFilterSchema,
    Object.fromEntries(parameters),
  );
  return getRangeAndPage(values, { now, maxPageSize: MAX_UPDATES_PER_PAGE });
}
