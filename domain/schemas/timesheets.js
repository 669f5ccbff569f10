import round from "lodash/round.js";
import { z } from "zod/v3";

import { MAX_ASSIGNEES, MAX_DECIMAL_PLACES } from "../limits.js";
import { HOURS_FORMAT_MESSAGE, parseHours } from "../parseHours.js";
import { OTHER_HOURS_LABELS } from "../timesheets/hourLines.js";
import {
  countDays,
  isWeekday,
  listDates,
  PAY_PERIOD_LABELS,
} from "../timesheets/payPeriods.js";
import {
  allowBlank,
  booleanSchema,
  buildCreateSchema,
  buildPatchSchema,
  createDecimalSchema,
  createEnumSchema,
  createIdSetSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  validateDateOrder,
} from "./fields.js";

const MAX_TIMESHEET_DAYS = 366;
const MAX_DAYS_PER_FORM = 31;

function createRangeValidator(maxDayCount) {
  return (range, context) => {
    validateDateOrder(range, context);
    if (countDays(range) > maxDayCount)
      context.addIssue({
        code: "custom",
        path: ["to"],
        message: `Choose at most ${maxDayCount} days.`,
      });
  };
}

const rangeFields = { from: dateSchema, to: dateSchema };
const validateTimesheetRange = createRangeValidator(MAX_TIMESHEET_DAYS);
const validateFormRange = createRangeValidator(MAX_DAYS_PER_FORM);

export const payPeriodFields = {
  payPeriod: createEnumSchema(
    PAY_PERIOD_LABELS,
    "Choose how often people are paid.",
  ),
  payPeriodStart: dateSchema,
};
export const payPeriodSchema = z.object(payPeriodFields);

export const timesheetQuerySchema = z
  .object({ ...rangeFields, memberId: allowBlank(idSchema) })
  .superRefine(validateTimesheetRange);

export const payPeriodQuerySchema = z.object({ date: allowBlank(dateSchema) });

/** `version` is that of the timesheet as the approver saw it. */
export const createApprovalSchema = buildCreateSchema({
  ...rangeFields,
  version: allowBlank(createTextSchema()),
}).superRefine(validateTimesheetRange);

const otherHoursFields = {
  memberId: idSchema.optional(),
  code: createEnumSchema(OTHER_HOURS_LABELS, "Choose the kind of hours."),
  date: dateSchema,
  hours: createDecimalSchema({ max: 24 }).refine(
    (hours) => hours > 0,
    "Enter more than 0 hours.",
  ),
  overtime: booleanSchema.default(false),
  note: allowBlank(createTextSchema(2000)),
};

export const createOtherHoursSchema = buildCreateSchema(otherHoursFields);
export const patchOtherHoursSchema = buildPatchSchema(otherHoursFields);

/** The dates that the values of otherHoursFormSchema stand for. */
export function listFormDates({ date, to, includesWeekends }) {
  if (!to || to === date) return [date];
  return listDates({ from: date, to }).filter(
    (day) => includesWeekends || isWeekday(day),
  );
}

function convertTextToHours(value, context) {
  if (typeof value !== "string") return value;
  const hours = parseHours(value);
  if (hours !== undefined) return round(hours, MAX_DECIMAL_PLACES);
  context.addIssue({
    code: "custom",
    message: HOURS_FORMAT_MESSAGE,
    fatal: true,
  });
  return z.NEVER;
}

/** The form that enters the same hours for several people, on each day from `date` through `to`. */
export const otherHoursFormSchema = z
  .object({
    ...otherHoursFields,
    hours: z.preprocess(convertTextToHours, otherHoursFields.hours),
    memberIds: createIdSetSchema(MAX_ASSIGNEES, "people").refine(
      (ids) => ids.length > 0,
      "Choose whose hours these are.",
    ),
    to: allowBlank(dateSchema),
    includesWeekends: booleanSchema,
  })
  .superRefine(({ date, to }, context) =>
    validateFormRange({ from: date, to: to ?? date }, context),
  );
