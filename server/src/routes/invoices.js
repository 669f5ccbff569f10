import { INVOICE_ACTIONS } from "@townkeep/domain/invoicing.js";
import {
  billingPartyListQuerySchema,
  createInvoiceLineSchema,
  createInvoiceSchema,
  invoiceActionSchema,
  invoiceListQuerySchema,
  invoicePreconditionSchema,
  invoicePreviewSchema,
  patchInvoiceLineSchema,
  patchInvoiceSchema,
} from "@townkeep/domain/schemas/invoices.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import { createPaymentSchema } from "@townkeep/domain/schemas/payments.js";
import { Router } from "express";
import xor from "lodash/xor.js";

import { requireBackingSheet } from "../operations/invoices/backingSheets.js";
import { requireInvoice } from "../operations/invoices/invoiceDrafts.js";
import {
  createInvoiceLine,
  deleteInvoiceLine,
  patchInvoiceLine,
} from "../operations/invoices/invoiceLines.js";
import { billLateWork } from "../operations/invoices/invoiceOrders.js";
import {
  applyInvoiceAction,
  createInvoice,
  patchInvoice,
} from "../operations/invoices/invoices.js";
import {
  createPayment,
  deletePayment,
} from "../operations/invoices/payments.js";
import { getToday } from "../operations/shared/getToday.js";
import {
  presentInvoiceDetail,
  presentInvoicePreview,
} from "../presenters/invoices.js";
import { listOrderPhotos } from "../queries/invoices/backingSheets.js";
import {
  listBillingParties,
  listInvoices,
  summarizeInvoices,
} from "../queries/invoices/invoices.js";
import {
  MAX_INLINE_RECORDS,
  runSizedRead,
  runSizedWrite,
} from "../tasks/runOperation.js";
import { sendCreateResult } from "../utils/responses.js";

/** routes/index.js requires manageInvoices, before it parses the large body. */
function parseConditionalBody(schema, body) {
  const input = parseInput(schema, body);
  const { expectedUpdatedAt } = parseInput(invoicePreconditionSchema, body);
  if (expectedUpdatedAt)
    input.expected = { ...input.expected, updatedAt: expectedUpdatedAt };
  return input;
}

function hasManyOrders({ workOrderIds }) {
  return workOrderIds.length > MAX_INLINE_RECORDS;
}

export function createInvoicesRouter(context) {
  const { db, runTransaction } = context;
  const presentDetail = (invoice) => presentInvoiceDetail(db, invoice);
  const getInvoice = (req) =>
    requireInvoice(context, req.member, req.params.id);
  const router = Router();

  router.get("/", (req, res) => {
    const { orgId } = req.member;
    const query = parseInput(invoiceListQuerySchema, req.query);
    res.json(
      listInvoices(db, orgId, { ...query, today: getToday(context, orgId) }),
    );
  });

  router.get("/summary", (req, res) => {
    const { orgId } = req.member;
    res.json(summarizeInvoices(db, orgId, getToday(context, orgId)));
  });

  router.get("/billing-parties", (req, res) => {
    const query = parseInput(billingPartyListQuerySchema, req.query);
    res.json(listBillingParties(db, req.member.orgId, query));
  });

  router.get("/:id", (req, res) => {
    res.json(presentDetail(getInvoice(req)));
  });

  router.post("/", async (req, res) => {
    const input = parseInput(createInvoiceSchema, req.body);
    const result = await runSizedWrite(context, {
      operation: createInvoice,
      args: [req.member, input],
      isLarge: hasManyOrders(input),
    });
    sendCreateResult(res, result, presentDetail);
  });

  router.post("/preview", (req, res) => {
    const { workOrderIds } = parseInput(invoicePreviewSchema, req.body);
    res.json(presentInvoicePreview(db, req.member.orgId, workOrderIds));
  });

  router.patch("/:id", async (req, res) => {
    const patch = parseConditionalBody(patchInvoiceSchema, req.body);
    const {
      workOrderIds,
      addWorkOrderIds = [],
      removeWorkOrderIds = [],
    } = patch;
    const changedOrderIds = [
      ...(workOrderIds ? xor(workOrderIds, getInvoice(req).workOrderIds) : []),
      ...addWorkOrderIds,
      ...removeWorkOrderIds,
    ];
    const invoice = await runSizedWrite(context, {
      operation: patchInvoice,
      args: [req.member, req.params.id, patch],
      isLarge: changedOrderIds.length > MAX_INLINE_RECORDS,
    });
    res.json(presentDetail(invoice));
  });

  router.post("/:id/lines", async (req, res) => {
    const input = parseInput(createInvoiceLineSchema, req.body);
    const result = await runTransaction(() =>
      createInvoiceLine(context, req.member, req.params.id, input),
    );
    sendCreateResult(res, result, presentDetail);
  });

  router.patch("/:id/lines/:lineId", async (req, res) => {
    const patch = parseInput(patchInvoiceLineSchema, req.body);
    const invoice = await runTransaction(() =>
      patchInvoiceLine(context, req.member, req.params, patch),
    );
    res.json(presentDetail(invoice));
  });

  router.delete("/:id/lines/:lineId", async (req, res) => {
    const invoice = await runTransaction(() =>
      deleteInvoiceLine(context, req.member, req.params),
    );
    res.json(presentDetail(invoice));
  });

  router.post("/:id/bill-late-work", async (req, res) => {
    const invoice = await runSizedWrite(context, {
      operation: billLateWork,
      args: [req.member, req.params.id],
      isLarge: hasManyOrders(getInvoice(req)),
    });
    res.json(presentDetail(invoice));
  });

  router.post("/:id/payments", async (req, res) => {
    const input = parseInput(createPaymentSchema, req.body);
    const result = await runTransaction(() =>
      createPayment(context, req.member, req.params.id, input),
    );
    sendCreateResult(res, result, presentDetail);
  });

  router.delete("/:id/payments/:paymentId", async (req, res) => {
    const invoice = await runTransaction(() =>
      deletePayment(context, req.member, req.params),
    );
    res.json(presentDetail(invoice));
  });

  router.get("/:id/backing-sheet", async (req, res) => {
    const invoice = getInvoice(req);
    res.json(
      await runSizedRead(context, {
        operation: requireBackingSheet,
        args: [invoice],
        isLarge: hasManyOrders(invoice),
      }),
    );
  });

  router.get("/:id/photos", (req, res) => {
    const { orgId, workOrderIds } = getInvoice(req);
    res.json({ items: listOrderPhotos(db, orgId, workOrderIds) });
  });

  for (const actionName of Object.keys(INVOICE_ACTIONS)) {
    router.post(`/:id/${actionName}`, async (req, res) => {
      const input = parseConditionalBody(invoiceActionSchema, req.body);
      const invoice = await runSizedWrite(context, {
        operation: applyInvoiceAction,
        args: [req.member, req.params.id, actionName, input],
        isLarge: hasManyOrders(getInvoice(req)),
      });
      res.json(presentDetail(invoice));
    });
  }

  return router;
}
