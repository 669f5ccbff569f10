import { randomUUID } from "node:crypto";

import { ApiError, createFieldError } from "@townkeep/domain/errors.js";

import { findAccount } from "../../queries/accounts/accounts.js";
import { setFieldAssetsDisabledAt } from "../../queries/assets/fieldAssets.js";
import { setFieldOrdersDisabledAt } from "../../queries/workOrders/fieldJobs.js";
import {
  findMemberByAccount,
  insertMember,
} from "../../queries/accounts/members.js";
import { getMinInvoiceNumber } from "../../queries/nextNumbers.js";
import {
  findOrganization,
  hasRecordedCost,
  insertOrganization,
  updateOrganization,
} from "../../queries/accounts/organizations.js";
import { listAllOrderSeqs } from "../../queries/workOrders/orderRefreshes.js";
import { assertSignUpOpen } from "./accounts.js";
import { createOnce } from "../shared/createOnce.js";
import { mergePatch } from "../shared/mergePatch.js";
import { refreshOrders } from "../workOrders/orderRefreshes.js";

/** Creates the organization with the account as its first administrator. */
export function createOrganization(
  context,
  accountId,
  { id = randomUUID(), hourlyRate, ...fields },
) {
  const { db, clock } = context;
  const existingMember = findMemberByAccount(db, accountId);
  const founder = existingMember ?? { id: randomUUID(), orgId: id };

  function create() {
    assertSignUpOpen(context);
    if (existingMember) throw new ApiError("already_member");
    const now = clock.now();
    const { name, email } = findAccount(db, accountId);
    insertOrganization(db, { ...fields, id, createdAt: now, updatedAt: now });
    insertMember(db, id, {
      id: founder.id,
      accountId,
      name,
      email,
      role: "admin",
      hourlyRate: hourlyRate ?? 0,
      active: true,
      lastSeenAt: now,
      createdAt: now,
      updatedAt: now,
    });
  }

  return createOnce(context, founder, {
    recordType: "organization",
    id,
    create,
    find: () => findOrganization(db, id),
  });
}

export function patchOrganization(context, actor, patch) {
  const { db } = context;
  const record = findOrganization(db, actor.orgId);
  const { changes, superseded } = mergePatch(context, actor, {
    recordType: "organization",
    record,
    patch,
  });

  if ("currency" in changes && hasRecordedCost(db, actor.orgId))
    throw createFieldError("currency", undefined, "currency_locked");
  const minInvoiceNo = getMinInvoiceNumber(db, actor.orgId);
  if (changes.nextInvoiceNo < minInvoiceNo) {
    throw createFieldError(
      "nextInvoiceNo",
      `Number ${minInvoiceNo - 1} has been used. Enter ${minInvoiceNo} or more.`,
    );
  }
  updateOrganization(db, { ...record, ...changes });
  if (changes.timeZone)
    refreshOrders(context, "timeZone", listAllOrderSeqs(db, actor.orgId));
  if (changes.fieldCanUseAssets === false)
    setFieldAssetsDisabledAt(db, actor.orgId, changes.updatedAt);
  if (changes.fieldCanCreateOrders === false)
    setFieldOrdersDisabledAt(db, actor.orgId, changes.updatedAt);
  return { ...findOrganization(db, actor.orgId), superseded };
}
