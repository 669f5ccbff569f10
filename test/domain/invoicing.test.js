import assert from "node:assert/strict";
import { test } from "node:test";

import { INVOICE_STATUS_LABELS } from "@townkeep/domain/enums.js";
import {
  calculateInvoiceTotals,
  canApplyInvoiceAction,
  INVOICE_ACTIONS,
} from "@townkeep/domain/invoicing.js";
import { invoiceLineFormSchema } from "@townkeep/domain/schemas/invoices.js";
import mapValues from "lodash/mapValues.js";

test("tax is rounded once on the subtotal, not per line", () => {
  const line = { qty: 1, unitPrice: 0.05 };
  assert.deepEqual(
    calculateInvoiceTotals({ lines: [line, line, line], taxRatePct: 10 }),
    {
      subtotalCents: 15,
      taxCents: 2,
      totalCents: 17,
    },
  );
});

test("a discount cancels an equal charge that ends in half a cent", () => {
  const lines = [
    { qty: 1.5, unitPrice: 28.15 },
    { qty: 1.5, unitPrice: -28.15 },
  ];
  assert.equal(calculateInvoiceTotals({ lines, taxRatePct: 10 }).totalCents, 0);
});

test("an invoice goes from draft to issued to paid, and any of them to void", () => {
  const actionsByStatus = mapValues(INVOICE_STATUS_LABELS, (label, status) =>
    Object.keys(INVOICE_ACTIONS).filter((actionName) =>
      canApplyInvoiceAction({ status }, actionName),
    ),
  );
  assert.deepEqual(actionsByStatus, {
    draft: ["issue", "void"],
    issued: ["pay", "void"],
    paid: ["void"],
    void: [],
  });
});

for (const unitPrice of ["12,50", "-12.50"]) {
  test(`a discount typed as ${unitPrice} is negative`, () => {
    assert.deepEqual(
      invoiceLineFormSchema.parse({
        kind: "discount",
        desc: "Goodwill",
        qty: "1",
        unitPrice,
      }),
      {
        desc: "Goodwill",
        qty: 1,
        unitPrice: -12.5,
      },
    );
  });
}
