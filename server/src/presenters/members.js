import { hasUnexpiredCode } from "../queries/accounts/oneTimeCodes.js";

/** Gives a sent invite whose link no longer works the `inviteStatus` "expired". */
export function presentMember({ db, clock }, member) {
  const isExpired =
    member.inviteStatus === "sent" &&
    !hasUnexpiredCode(db, "invite", member.id, clock.now());
  return isExpired ? { ...member, inviteStatus: "expired" } : member;
}
