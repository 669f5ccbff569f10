import isNil from "lodash/isNil.js";
import { z } from "zod/v3";

import { MAX_BACKING_PHOTOS } from "../backingSheet.js";
import { INVOICE_STATUS_LABELS } from "../enums.js";
import { getLinesError, MAX_INVOICE_LINES } from "../invoiceLines.js";
import {
  MAX_ADDRESS_LENGTH,
  MAX_AMOUNT,
  MAX_ORDERS_PER_INVOICE,
} from "../limits.js";
import { PERCENT_BASE_LABELS } from "../percentageLines.js";
import { COST_PART_LABELS } from "../reporting.js";
import {
  addressSchema,
  allowBlank,
  booleanSchema,
  buildCreateSchema,
  buildExpectedSchema,
  buildPatchSchema,
  createArraySchema,
  createDecimalSchema,
  createEnumSchema,
  createIdSetSchema,
  createIntegerSchema,
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  hourlyRateSchema,
  idSchema,
  longTextSchema,
  percentSchema,
  timestampSchema,
} from "./fields.js";
import {
  booleanParameterSchema,
  buildListQuerySchema,
  createCommaListSchema,
  searchTextSchema,
} from "./queryParameters.js";

const MAX_LINE_DESCRIPTION_LENGTH = 500;

/** A line's `unitPrice` can be a whole order's labor, or negative for a discount. */
const invoiceLineFields = {
  desc: createRequiredTextSchema(
    "Describe the line.",
    MAX_LINE_DESCRIPTION_LENGTH,
  ),
  qty: createDecimalSchema(),
  unitPrice: createDecimalSchema({ min: -MAX_AMOUNT, max: MAX_AMOUNT }),
};

const percentBaseSchema = createEnumSchema(
  PERCENT_BASE_LABELS,
  "Choose subtotal or labor.",
);

const storedLineFields = {
  ...invoiceLineFields,
  percent: percentSchema.nullish(),
  percentOf: percentBaseSchema.optional(),
};

/** A line with a `percent` needs no `qty` or `unitPrice`, because both are calculated. */
function buildNewLineSchema(otherFields) {
  return z.preprocess(
    (line) => (isNil(line?.percent) ? line : { qty: 1, unitPrice: 0, ...line }),
    buildCreateSchema({ ...storedLineFields, ...otherFields }),
  );
}

export const percentageLineFormSchema = z.object({
  desc: invoiceLineFields.desc,
  percent: percentSchema,
  percentOf: percentBaseSchema,
});

/** A phone's decimal keypad has no minus key, so the form asks for the sign as `kind`. */
export const invoiceLineFormSchema = z
  .object({ ...invoiceLineFields, kind: z.enum(["charge", "discount"]) })
  .transform(({ kind, unitPrice, ...line }) => ({
    ...line,
    unitPrice: kind === "discount" ? -Math.abs(unitPrice) : unitPrice,
  }));

/** `index`, `workOrderId` and `costKind` put a removed line back as it was. */
export const createInvoiceLineSchema = buildNewLineSchema({
  index: createIntegerSchema({ min: 0, max: MAX_INVOICE_LINES }).optional(),
  workOrderId: allowBlank(idSchema).default(null),
  costKind: allowBlank(
    createEnumSchema(COST_PART_LABELS, "Choose a kind of cost."),
  ).default(null),
});

export const patchInvoiceLineSchema = buildPatchSchema(storedLineFields);

// Piped, so that amounts are calculated only from valid lines.
const linesSchema = createArraySchema(
  buildNewLineSchema(),
  MAX_INVOICE_LINES,
  "lines",
).pipe(
  z.array(z.unknown()).superRefine((lines, context) => {
    const message = getLinesError(lines);
    if (message) context.addIssue({ code: "custom", message });
  }),
);

const taxRateSchema = createDecimalSchema({ max: 100 });

const workOrderIdsSchema = createIdSetSchema(
  MAX_ORDERS_PER_INVOICE,
  "work orders",
);

const billingFields = {
  billTo: createRequiredTextSchema("Enter who is billed.", MAX_ADDRESS_LENGTH),
  billToAddress: addressSchema,
  reference: allowBlank(createTextSchema()),
  dueDate: allowBlank(dateSchema),
  note: longTextSchema,
};

export const createInvoiceSchema = buildCreateSchema({
  ...billingFields,
  workOrderIds: workOrderIdsSchema.refine(
    (ids) => ids.length > 0,
    "Choose at least one work order.",
  ),
  taxRatePct: allowBlank(taxRateSchema),
});

export const invoicePreviewSchema = z.object({
  workOrderIds: workOrderIdsSchema,
});

export const patchInvoiceSchema = buildPatchSchema({
  ...billingFields,
  workOrderIds: workOrderIdsSchema,
  lines: linesSchema,
  taxRatePct: taxRateSchema,
  hasBackingSheet: booleanSchema,
  backingPhotoKeys: createIdSetSchema(MAX_BACKING_PHOTOS, "photos"),
});

export const invoiceListQuerySchema = buildListQuerySchema({
  status: allowBlank(
    createCommaListSchema(
      createEnumSchema(INVOICE_STATUS_LABELS, "Choose a status."),
    ),
  ),
  overdue: booleanParameterSchema,
  lines: booleanParameterSchema.default("true"),
  q: searchTextSchema,
});

export const billingPartyListQuerySchema = buildListQuerySchema({
  q: searchTextSchema,
});

export const invoiceActionSchema = z.object({
  expected: buildExpectedSchema(["updatedAt", "total"]).optional(),
  allowUnpriced: booleanSchema.optional(),
});

/** On an edit or an action, `expectedUpdatedAt` is short for `expected.updatedAt`. */
export const invoicePreconditionSchema = z.object({
  expectedUpdatedAt: timestampSchema.optional(),
});

export const priceWorkFormSchema = z.object({
  hourlyRate: hourlyRateSchema.refine(
    (rate) => rate > 0,
    "Enter a rate above 0.",
  ),
});
