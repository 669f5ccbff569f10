import { ApiError } from "@townkeep/domain/errors.js";
import {
  createOrganizationSchema,
  patchOrganizationSchema,
} from "@townkeep/domain/schemas/organizations.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import { Router } from "express";

import { requirePermission } from "../../middleware/requirePermission.js";
import { requireMembership } from "../../middleware/session.js";
import {
  createOrganization,
  patchOrganization,
} from "../../operations/accounts/organizations.js";
import { findOrganization } from "../../queries/accounts/organizations.js";
import { hasManyOrders, runSizedWrite } from "../../tasks/runOperation.js";
import { sendCreateResult } from "../../utils/responses.js";

function requireOwnOrganization(req, res, next) {
  if (req.params.id !== req.member.orgId) throw new ApiError("not_found");
  next();
}

export function createOrganizationsRouter(context) {
  const { db, runTransaction } = context;
  const router = Router();

  router.post("/", async (req, res) => {
    const input = parseInput(createOrganizationSchema, req.body);
    sendCreateResult(
      res,
      await runTransaction(() =>
        createOrganization(context, req.session.accountId, input),
      ),
    );
  });

  router.get("/:id", requireMembership, requireOwnOrganization, (req, res) => {
    res.json(findOrganization(db, req.member.orgId));
  });

  router.patch(
    "/:id",
    requireMembership,
    requirePermission("manageOrganization"),
    requireOwnOrganization,
    async (req, res) => {
      const patch = parseInput(patchOrganizationSchema, req.body);
      res.json(
        await runSizedWrite(context, {
          operation: patchOrganization,
          args: [req.member, patch],
          isLarge: "timeZone" in patch && hasManyOrders(db, req.member.orgId),
        }),
      );
    },
  );

  return router;
}
