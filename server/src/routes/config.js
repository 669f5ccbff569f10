import { Router } from "express";

import { isLocalRequest } from "../middleware/clientAddress.js";
import {
  isSetupCodeRequired,
  isSignUpOpen,
} from "../operations/accounts/accounts.js";
import { hasAnyOrganization } from "../queries/accounts/organizations.js";

/** What the app needs to know about the server before anyone signs in. */
export function createConfigRouter(context) {
  const router = Router();

  router.get("/", (req, res) => {
    res.json({
      signUpOpen: isSignUpOpen(context),
      hasOrganization: hasAnyOrganization(context.db),
      setupCodeRequired: isSetupCodeRequired(
        context,
        isLocalRequest(context.settings, req),
      ),
    });
  });

  return router;
}
