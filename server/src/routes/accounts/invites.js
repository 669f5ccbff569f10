import {
  acceptInviteSchema,
  createInviteSchema,
  mailedCodeSchema,
} from "@townkeep/domain/schemas/accounts.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import { Router } from "express";

import { limitInvites } from "../../middleware/rateLimits.js";
import { requirePermission } from "../../middleware/requirePermission.js";
import { requireMembership, requireSession } from "../../middleware/session.js";
import {
  acceptInvite,
  inviteMember,
  previewInvite,
} from "../../operations/accounts/invites.js";
import { hashPassword } from "../../utils/passwords.js";

export function createInvitesRouter(context) {
  const { runTransaction } = context;
  const router = Router();
  const requireAdmin = [
    requireSession(context),
    requireMembership,
    requirePermission("administerStaff"),
  ];

  router.post("/", requireAdmin, limitInvites(), async (req, res) => {
    const { memberId } = parseInput(createInviteSchema, req.body);
    res
      .status(201)
      .json(
        await runTransaction(() => inviteMember(context, req.member, memberId)),
      );
  });

  router.post("/preview", (req, res) => {
    res.json(
      previewInvite(context, parseInput(mailedCodeSchema, req.body).code),
    );
  });

  router.post("/accept", async (req, res) => {
    const { password, ...input } = parseInput(acceptInviteSchema, req.body);
    // Checked before hashing too, so that a wrong code costs no Argon2 run.
    previewInvite(context, input.code);
    const passwordHash = await hashPassword(password);
    res.json(
      await runTransaction(() =>
        acceptInvite(context, { ...input, passwordHash }),
      ),
    );
  });

  return router;
}
