import { ApiError, createFieldError } from "@townkeep/domain/errors.js";
import { assertExpected } from "@townkeep/domain/expectedValues.js";
import { toCents } from "@townkeep/domain/money.js";
import { assertPayable, getSettlement } from "@townkeep/domain/payments.js";

import { updateInvoice } from "../../queries/invoices/invoices.js";
import {
  deletePaymentRow,
  findPaymentInvoiceId,
  insertPayment,
} from "../../queries/invoices/payments.js";
import { requireInvoice } from "./invoiceDrafts.js";
import { createOnce } from "../shared/createOnce.js";
import { deleteOnce } from "../shared/deleteOnce.js";
import { getToday } from "../shared/getToday.js";
import { recordAudit } from "../shared/recordAudit.js";

const recordType = "payment";

/** Call after the invoice's payments change. A void invoice stays void. */
function settleInvoice(context, actor, id) {
  const now = context.clock.now();
  const invoice = requireInvoice(context, actor, id);
  const { status, paidAt } =
    invoice.status === "void" ? invoice : getSettlement(invoice, now);
  updateInvoice(context.db, actor.orgId, id, {
    status,
    paidAt,
    updatedAt: now,
  });
  if (status === invoice.status) return;
  recordAudit(context, actor, {
    recordType: "invoice",
    recordId: id,
    action: "update",
    before: { status: invoice.status },
    after: { status },
  });
}

/** Returns `{ record, created }`, where `record` is the invoice. */
export function createPayment(context, actor, invoiceId, input) {
  const { db, clock } = context;
  const { orgId } = actor;
  const { amount, reference, expected } = input;

  function create(id) {
    const invoice = requireInvoice(context, actor, invoiceId);
    assertExpected(invoice, expected);
    assertPayable(invoice, amount);
    const date = input.date ?? getToday(context, orgId);
    insertPayment(db, orgId, {
      id,
      invoiceId,
      amountCents: toCents(amount),
      date,
      reference,
      createdBy: actor.id,
      createdAt: clock.now(),
    });
    recordAudit(context, actor, {
      recordType,
      recordId: id,
      action: "create",
      after: { invoiceId, amount, date, reference },
    });
    settleInvoice(context, actor, invoiceId);
  }

  function findInvoiceOfPayment(id) {
    if ((findPaymentInvoiceId(db, orgId, id) ?? invoiceId) !== invoiceId)
      throw createFieldError("id", "That id is already in use.", "taken");
    return requireInvoice(context, actor, invoiceId);
  }

  return createOnce(context, actor, {
    recordType,
    id: input.id,
    create,
    find: findInvoiceOfPayment,
  });
}

export function deletePayment(context, actor, { id, paymentId }) {
  const { payments } = requireInvoice(context, actor, id);
  const payment = payments.find((candidate) => candidate.id === paymentId);
  if (!payment && findPaymentInvoiceId(context.db, actor.orgId, paymentId))
    throw new ApiError("not_found");
  deleteOnce(context, actor, {
    recordType,
    id: paymentId,
    find: () => payment && { ...payment, invoiceId: id },
    remove() {
      deletePaymentRow(context.db, actor.orgId, paymentId);
      settleInvoice(context, actor, id);
    },
  });
  return requireInvoice(context, actor, id);
}
