import { z } from "zod/v3";

import { INVOICE_STATUS_LABELS } from "../enums.js";
import { formatNumber } from "../format.js";
import { calculateSubtotalCents } from "../invoicing.js";
import {
  MAX_ADDRESS_LENGTH,
  MAX_AMOUNT,
  MAX_ORDERS_PER_INVOICE,
} from "../limits.js";
import {
  addressSchema,
  allowBlank,
  buildCreateSchema,
  buildPatchSchema,
  createArraySchema,
  createDecimalSchema,
  createEnumSchema,
  createIdSetSchema,
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  longTextSchema,
  timestampSchema,
} from "./fields.js";
import {
  booleanParameterSchema,
  buildListQuerySchema,
  createCommaListSchema,
  searchTextSchema,
} from "./queryParameters.js";

// Room for a full entry's materials, labor and equipment on each order of the largest invoice.
export const MAX_INVOICE_LINES = 60_000;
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

/** A phone's decimal keypad has no minus key, so the form asks for the sign as `kind`. */
export const invoiceLineFormSchema = z
  .object({ ...invoiceLineFields, kind: z.enum(["charge", "discount"]) })
  .transform(({ kind, unitPrice, ...line }) => ({
    ...line,
    unitPrice: kind === "discount" ? -Math.abs(unitPrice) : unitPrice,
  }));

// Piped, so that amounts are calculated only from valid lines.
const linesSchema = createArraySchema(
  z.object(invoiceLineFields),
  MAX_INVOICE_LINES,
  "lines",
).pipe(
  z
    .array(z.unknown())
    .min(1, "An invoice needs at least one line.")
    .refine(
      (lines) =>
        lines.every(
          ({ qty, unitPrice }) => Math.abs(qty * unitPrice) <= MAX_AMOUNT,
        ),
      `A line can come to at most ${formatNumber(MAX_AMOUNT)}.`,
    )
    .refine(
      (lines) => calculateSubtotalCents(lines) >= 0,
      "Discounts cannot take the total below zero.",
    ),
);

const taxRateSchema = createDecimalSchema({ max: 100 });

const billingFields = {
  billTo: createRequiredTextSchema("Enter who is billed.", MAX_ADDRESS_LENGTH),
  billToAddress: addressSchema,
  reference: allowBlank(createTextSchema()),
  dueDate: allowBlank(dateSchema),
  note: longTextSchema,
};

export const createInvoiceSchema = buildCreateSchema({
  ...billingFields,
  workOrderIds: createIdSetSchema(MAX_ORDERS_PER_INVOICE, "work orders").refine(
    (ids) => ids.length > 0,
    "Choose at least one work order.",
  ),
  taxRatePct: allowBlank(taxRateSchema),
});

export const patchInvoiceSchema = buildPatchSchema({
  ...billingFields,
  lines: linesSchema,
  taxRatePct: taxRateSchema,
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

/** The `updatedAt` of the invoice that the user saw, as a precondition of an edit or an action. */
export const invoicePreconditionSchema = z.object({
  expectedUpdatedAt: timestampSchema.optional(),
});
