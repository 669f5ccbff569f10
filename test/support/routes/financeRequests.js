import { TEST_POSITION } from "../factories.js";
import {
  CREATE_FIELDS,
  DATE_RANGE,
  PAGE_QUERY,
  PATCH_FIELDS,
  SEARCH_QUERY,
} from "./sampleValues.js";

export function buildInvoiceRequests(ids) {
  const access = "admin";
  const params = { id: ids.draftInvoiceId };
  const lineParams = { ...params, lineId: ids.invoiceLineId };
  const query = { ...SEARCH_QUERY, status: "", overdue: "" };
  const billing = {
    billTo: "Granite Mutual",
    billToAddress: "9 Quarry Road",
    reference: "Claim 12",
    dueDate: "2199-01-01",
    note: "Guardrail",
    taxRatePct: 5,
  };
  const lines = [{ desc: "Labor", qty: 2, unitPrice: 60 }];

  return {
    "GET /invoices": { access, query },
    "GET /export/invoices.csv": { access, query },
    "GET /invoices/summary": { access },
    "GET /invoices/billing-parties": { access, query: SEARCH_QUERY },
    "GET /invoices/:id": { access, params },
    "POST /invoices": {
      access,
      body: {
        ...CREATE_FIELDS,
        ...billing,
        workOrderIds: [ids.completedOrderId],
      },
    },
    "PATCH /invoices/:id": {
      access,
      params,
      body: {
        ...PATCH_FIELDS,
        ...billing,
        lines,
        hasBackingSheet: true,
        backingPhotoKeys: [],
        workOrderIds: [ids.completedOrderId],
      },
    },
    "POST /invoices/preview": {
      access,
      body: { workOrderIds: [ids.completedOrderId] },
    },
    "POST /invoices/:id/lines": {
      access,
      params,
      body: {
        ...CREATE_FIELDS,
        ...lines[0],
        index: 0,
        workOrderId: ids.draftOrderId,
        costKind: "laborCost",
      },
    },
    "PATCH /invoices/:id/lines/:lineId": {
      access,
      params: lineParams,
      body: { ...PATCH_FIELDS, ...lines[0], percent: 10, percentOf: "labor" },
    },
    "DELETE /invoices/:id/lines/:lineId": { access, params: lineParams },
    "POST /invoices/:id/bill-late-work": { access, params },
    "POST /invoices/:id/issue": {
      access,
      params,
      body: { allowUnpriced: true },
    },
    "POST /invoices/:id/pay": { access, params: { id: ids.issuedInvoiceId } },
    "POST /invoices/:id/payments": {
      access,
      params: { id: ids.issuedInvoiceId },
      body: {
        ...CREATE_FIELDS,
        amount: 40,
        date: "2026-02-02",
        reference: "Check 881",
      },
    },
    "DELETE /invoices/:id/payments/:paymentId": {
      access,
      params: { id: ids.issuedInvoiceId, paymentId: ids.paymentId },
    },
    "GET /invoices/:id/backing-sheet": { access, params },
    "GET /invoices/:id/photos": { access, params },
    "POST /invoices/:id/void": { access, params },
  };
}

export function buildReportRequests(ids) {
  const access = "office";
  const params = { id: ids.savedReportId };
  const query = {
    ...DATE_RANGE,
    measures: "cost,hours,count,quantity,response",
    compare: "true",
    districtId: "",
    groupBy: "asset",
  };
  const savedReport = {
    name: "Hours",
    measures: ["hours"],
    groupBy: "month",
    ...DATE_RANGE,
    rollingRange: null,
    compare: true,
    workTypeId: ids.workTypeId,
  };

  return {
    "GET /reports": { access, query },
    "GET /reports.csv": { access, query },
    "GET /reports/orders": {
      access,
      query: { ...query, ...PAGE_QUERY, key: ids.assetId },
    },
    "GET /reports/work-log.csv": { access, query: DATE_RANGE },
    "GET /day-sheet": {
      access,
      query: { memberIds: ids.workerId, dueFrom: "", dueTo: "" },
    },
    "GET /place-history": {
      access,
      query: {
        ...DATE_RANGE,
        ...TEST_POSITION,
        radius: 50,
        address: "14 Elm St",
      },
    },
    "GET /saved-reports": { access, query: PAGE_QUERY },
    "GET /saved-reports/:id": { access, params },
    "POST /saved-reports": {
      access,
      body: { ...CREATE_FIELDS, ...savedReport },
    },
    "PATCH /saved-reports/:id": {
      access,
      params,
      body: { ...PATCH_FIELDS, ...savedReport },
    },
    "DELETE /saved-reports/:id": { access, params },
  };
}
