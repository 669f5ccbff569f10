import { buildOrderBacking } from "@townkeep/domain/backingSheet.js";
import { ApiError } from "@townkeep/domain/errors.js";
import groupBy from "lodash/groupBy.js";
import intersection from "lodash/intersection.js";
import memoize from "lodash/memoize.js";
import sortBy from "lodash/sortBy.js";

import {
  findFrozenBackingSheet,
  listOrderPhotos,
} from "../../queries/invoices/backingSheets.js";
import { insertMediaLink } from "../../queries/media.js";
import { findMember } from "../../queries/accounts/members.js";
import { findOrganization } from "../../queries/accounts/organizations.js";
import { findWorkOrder } from "../../queries/workOrders/workOrders.js";
import { listBilledRecords } from "./invoiceOrders.js";

const toKeys = (photos = []) => photos.map(({ key }) => key);

/**
 * Returns those of the draft's `backingPhotoKeys` that its orders hold. It links them to the invoice,
 * so that they stay readable if an order later loses them.
 */
export function linkBackingPhotos(
  { db },
  { id, orgId, workOrderIds, backingPhotoKeys },
) {
  if (backingPhotoKeys.length === 0) return [];
  const keys = intersection(
    backingPhotoKeys,
    toKeys(listOrderPhotos(db, orgId, workOrderIds)),
  );
  for (const key of keys) insertMediaLink(db, key, id);
  return keys;
}

/** The sheet as the records stand now. Work that arrived after invoicing is left out, as in the lines. */
export function buildBackingSheet(
  { db },
  { orgId, workOrderIds, backingPhotoKeys },
) {
  const options = {
    timeZone: findOrganization(db, orgId).timeZone,
    getJobTitle: memoize((id) => findMember(db, orgId, id).jobTitle),
  };
  const photosByOrder = groupBy(
    listOrderPhotos(db, orgId, workOrderIds),
    "workOrderId",
  );
  const workOrders = workOrderIds.map((id) => ({
    ...buildOrderBacking(
      findWorkOrder(db, orgId, id),
      listBilledRecords(db, orgId, id),
      options,
    ),
    photoKeys: intersection(toKeys(photosByOrder[id]), backingPhotoKeys),
  }));
  return { workOrders: sortBy(workOrders, "number") };
}

export function requireBackingSheet(context, invoice) {
  if (!invoice.hasBackingSheet)
    throw new ApiError("not_found", {
      message: "This invoice has no backing sheet.",
    });
  return (
    findFrozenBackingSheet(context.db, invoice.orgId, invoice.id) ??
    buildBackingSheet(context, invoice)
  );
}
