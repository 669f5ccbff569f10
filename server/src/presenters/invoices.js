import { buildIssuer } from "@townkeep/domain/invoicing.js";

import { listInvoiceOrders } from "../queries/invoices.js";
import { findOrganization } from "../queries/organizations.js";

/** Adds `workOrders`. An invoice that was never issued shows the organization's current details. */
export function presentInvoiceDetail(db, invoice) {
  const { orgId, issuer, workOrderIds } = invoice;
  return {
    ...invoice,
    issuer: issuer ?? buildIssuer(findOrganization(db, orgId)),
    workOrders: listInvoiceOrders(db, orgId, workOrderIds),
  };
}
