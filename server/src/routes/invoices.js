import { INVOICE_ACTIONS } from "@townkeep/domain/invoicing.js";
import {
  billingPartyListQuerySchema,
  createInvoiceSchema,
  invoiceListQuerySchema,
  invoicePreconditionSchema,
  patchInvoiceSchema,
} from "@townkeep/domain/schemas/invoices.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import { Router } from "express";

import {
  applyInvoiceAction,
  createInvoice,
  patchInvoice,
  requireInvoice,
} from "../operations/invoices.js";
import { getToday } from "../operations/shared/getToday.js";
import { presentInvoiceDetail } from "../presenters/invoices.js";
import {
  listBillingParties,
  listInvoices,
  summarizeInvoices,
} from "../queries/invoices.js";
import { sendCreateResult } from "../utils/responses.js";

/** routes/index.js requires manageInvoices, before it parses the large body. */
export function createInvoicesRouter(context) {
  const { db, runTransaction } = context;
  const presentDetail = (invoice) => presentInvoiceDetail(db, invoice);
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
    res.json(presentDetail(requireInvoice(context, req.member, req.params.id)));
  });

  router.post("/", async (req, res) => {
    const input = parseInput(createInvoiceSchema, req.body);
    const result = await runTransaction(() =>
      createInvoice(context, req.member, input),
    );
    sendCreateResult(res, result, presentDetail);
  });

  router.patch("/:id", async (req, res) => {
    const patch = parseInput(patchInvoiceSchema, req.body);
    const precondition = parseInput(invoicePreconditionSchema, req.body);
    const invoice = await runTransaction(() =>
      patchInvoice(context, req.member, req.params.id, patch, precondition),
    );
    res.json(presentDetail(invoice));
  });

  for (const actionName of Object.keys(INVOICE_ACTIONS)) {
    router.post(`/:id/${actionName}`, async (req, res) => {
      const precondition = parseInput(invoicePreconditionSchema, req.body);
      const invoice = await runTransaction(() =>
        applyInvoiceAction(
          context,
          req.member,
          req.params.id,
          actionName,
          precondition,
        ),
      );
      res.json(presentDetail(invoice));
    });
  }

  return router;
}
