import { requireRecord } from "@townkeep/domain/errors.js";
import { assertPermission } from "@townkeep/domain/permissions.js";
import {
  createMemberSchema,
  memberListQuerySchema,
  patchMemberSchema,
} from "@townkeep/domain/schemas/members.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import { Router } from "express";

import { requirePermission } from "../../middleware/requirePermission.js";
import {
  createMember,
  patchMember,
  signOutMember,
} from "../../operations/accounts/members.js";
import { countRepriceableEntries } from "../../operations/costs/rates.js";
import { presentMember } from "../../presenters/members.js";
import { findMember, listMembers } from "../../queries/accounts/members.js";
import { getMemberLabels } from "../../queries/namesakes.js";
import {
  hasManyOrders,
  MAX_INLINE_RECORDS,
  runSizedWrite,
} from "../../tasks/runOperation.js";
import { sendCreateResult } from "../../utils/responses.js";

function requireSelfOrOffice(req, res, next) {
  if (req.params.id !== req.member.id)
    assertPermission(req.member, "manageFieldStaff");
  next();
}

export function createMembersRouter(context) {
  const { db, runTransaction } = context;
  const router = Router();
  const presentRecord = (member) => presentMember(context, member);

  router.get("/", requirePermission("manageFieldStaff"), (req, res) => {
    const query = parseInput(memberListQuerySchema, req.query);
    const page = listMembers(db, req.member.orgId, query);
    const labels = getMemberLabels(db, req.member.orgId);
    const items = page.items.map((member) => ({
      ...presentRecord(member),
      label: labels.get(member.id),
    }));
    res.json({ ...page, items });
  });

  router.get("/:id", requireSelfOrOffice, (req, res) => {
    const member = requireRecord(
      findMember(db, req.member.orgId, req.params.id),
    );
    res.json({
      ...presentRecord(member),
      unpricedWorkCount: countRepriceableEntries(
        context,
        req.member,
        member.id,
      ),
    });
  });

  router.post("/", requirePermission("manageFieldStaff"), async (req, res) => {
    const input = parseInput(createMemberSchema, req.body);
    sendCreateResult(
      res,
      await runTransaction(() => createMember(context, req.member, input)),
    );
  });

  router.patch("/:id", requireSelfOrOffice, async (req, res) => {
    const patch = parseInput(patchMemberSchema, req.body);
    const repricedCount = patch.priceEarlierWork
      ? countRepriceableEntries(context, req.member, req.params.id)
      : 0;
    const member = await runSizedWrite(context, {
      operation: patchMember,
      args: [req.member, req.params.id, patch],
      isLarge:
        repricedCount > MAX_INLINE_RECORDS ||
        ("name" in patch && hasManyOrders(db, req.member.orgId)),
    });
    res.json(presentRecord(member));
  });

  router.post("/:id/sign-out", requireSelfOrOffice, async (req, res) => {
    await runTransaction(() =>
      signOutMember(context, req.member, req.params.id),
    );
    res.status(204).end();
  });

  return router;
}
