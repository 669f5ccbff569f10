import currencyCodes from "currency-codes";

import { isTimeZone } from "../calendar.js";
import { MAX_INVOICE_NUMBER } from "../limits.js";
import {
  addressSchema,
  allowBlank,
  booleanSchema,
  buildCreateSchema,
  buildPatchSchema,
  createDecimalSchema,
  createIntegerSchema,
  createRequiredTextSchema,
  createTextSchema,
  emailSchema,
  percentSchema,
} from "./fields.js";
import { payPeriodFields } from "./timesheets.js";

const organizationFields = {
  name: createRequiredTextSchema("Enter the organization's name."),
  currency: createRequiredTextSchema("Enter a currency code.")
    .toUpperCase()
    .refine(
      (code) => Boolean(currencyCodes.code(code)),
      "Enter a three-letter currency code, such as USD.",
    ),
  taxRatePct: percentSchema,
  timeZone: createRequiredTextSchema("Choose a time zone.").refine(
    isTimeZone,
    "Choose a time zone, such as America/New_York.",
  ),
};

/** `hourlyRate` is the founder's own rate. */
export const createOrganizationSchema = buildCreateSchema({
  ...organizationFields,
  hourlyRate: allowBlank(createDecimalSchema()),
});

export const patchOrganizationSchema = buildPatchSchema({
  ...organizationFields,
  ...payPeriodFields,
  overtimeMultiplier: createDecimalSchema({ min: 1, max: 10 }),
  fringePct: allowBlank(percentSchema),
  overtimeFringePct: allowBlank(percentSchema),
  fiscalYearStartMonth: createIntegerSchema({ min: 1, max: 12 }),
  nextInvoiceNo: createIntegerSchema({ min: 1, max: MAX_INVOICE_NUMBER }),
  address: addressSchema,
  paymentInstructions: allowBlank(createTextSchema(2000)),
  notifyReporters: booleanSchema,
  onCallEmail: allowBlank(emailSchema),
  mailEveryReport: booleanSchema,
  fieldCanCreateOrders: booleanSchema,
  fieldCanUseAssets: booleanSchema,
});
