import { ApiError } from "@townkeep/domain/errors.js";
import { buildIssuer, findInvoicingError } from "@townkeep/domain/invoicing.js";
import partition from "lodash/partition.js";

import { listInvoiceOrders } from "../queries/invoices/invoices.js";
import { findOrganization } from "../queries/accounts/organizations.js";
import { listUnpricedOrderWork } from "../queries/costs/unpricedWork.js";

/** Adds `workOrders` and a draft's `unpricedWork`. An invoice that was never issued shows the organization's current details. */
export function presentInvoiceDetail(db, invoice) {
  const { orgId, issuer, workOrderIds } = invoice;
  return {
    ...invoice,
    issuer: issuer ?? buildIssuer(findOrganization(db, orgId)),
    workOrders: listInvoiceOrders(db, orgId, workOrderIds),
    unpricedWork:
      invoice.status === "draft"
        ? listUnpricedOrderWork(db, orgId, workOrderIds)
        : [],
  };
}

/** What a draft of these orders would hold now, and those that can no longer be invoiced. */
export function presentInvoicePreview(db, orgId, workOrderIds) {
  const allOrders = listInvoiceOrders(db, orgId, workOrderIds);
  if (allOrders.length < workOrderIds.length) throw new ApiError("not_found");
  const [unavailableOrders, workOrders] = partition(
    allOrders,
    findInvoicingError,
  );
  return {
    workOrders,
    unavailableOrders,
    unpricedWork: listUnpricedOrderWork(
      db,
      orgId,
      workOrders.map(({ id }) => id),
    ),
  };
}
