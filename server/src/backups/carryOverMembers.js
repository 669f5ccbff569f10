/** Carries roles, deactivations and logins from replaced data into a restored database. */
import pick from "lodash/pick.js";

import { createAccount } from "../operations/accounts/accounts.js";
import { mergePatch } from "../operations/shared/mergePatch.js";
import {
  applyPendingEmail,
  findAccountByEmail,
  updateAccountPassword,
  updatePendingEmail,
} from "../queries/accounts/accounts.js";
import {
  findMember,
  findMemberByEmail,
  hasOtherActiveAdmin,
  insertMember,
  updateMember,
} from "../queries/accounts/members.js";

function carryOverLogin({ db, clock }, record, { email, passwordHash }) {
  const { orgId } = record;
  const { id: accountId } = findAccountByEmail(db, record.email);
  updateAccountPassword(db, accountId, passwordHash, clock.now());
  // A changed address carries over too, because the former mailbox could reset the password.
  if (findAccountByEmail(db, email) || findMemberByEmail(db, orgId, email))
    return;
  updatePendingEmail(db, accountId, email);
  applyPendingEmail(db, accountId);
  updateMember(db, orgId, record.id, { email });
}

function carryOverMember(context, record, replacedMember) {
  const { db } = context;
  const { orgId } = record;
  const { role, active, passwordHash, lastSeenAt } = replacedMember;
  const patch = { role, active: Boolean(active) };
  const { changes } = mergePatch(
    context,
    { id: null, orgId },
    { recordType: "member", record, patch },
  );
  // `patch` applies even where the backup holds an edit that is dated later.
  updateMember(db, orgId, record.id, { ...changes, ...patch, lastSeenAt });
  if (record.hasLogin && passwordHash)
    carryOverLogin(context, record, replacedMember);
}

function addAdministrator(context, orgId, administrator) {
  const { db, clock } = context;
  const { id, email, passwordHash } = administrator;
  const accountId =
    findAccountByEmail(db, email)?.id ?? createAccount(context, administrator);
  updateAccountPassword(db, accountId, passwordHash, clock.now());
  // A successor may have taken over a predecessor's address, such as clerk@.
  db.prepare(
    "UPDATE members SET email = NULL, account_id = NULL WHERE account_id = ? OR (org_id = ? AND email = ?)",
  ).run(accountId, orgId, email);
  if (!findMember(db, orgId, id)) {
    insertMember(db, orgId, {
      ...pick(administrator, ["id", "name", "role", "active", "hourlyRate"]),
      createdAt: clock.now(),
      updatedAt: clock.now(),
    });
  }
  updateMember(db, orgId, id, { email, accountId });
}

/** `replacedMembers` come from readReplacedData. */
export function carryOverMembers(context, orgId, replacedMembers) {
  const { db } = context;
  for (const replacedMember of replacedMembers) {
    const record = findMember(db, orgId, replacedMember.id);
    if (record) carryOverMember(context, record, replacedMember);
  }
  if (hasOtherActiveAdmin(db, orgId, "")) return;

  // Every administrator in the backup has left since, so only their successors can sign in.
  const administrators = replacedMembers.filter(
    ({ role, active, passwordHash }) =>
      role === "admin" && active && passwordHash,
  );
  for (const administrator of administrators)
    addAdministrator(context, orgId, administrator);
}
