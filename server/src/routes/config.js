import { Router } from "express";

import { isSignUpOpen } from "../operations/accounts.js";

/** What the app needs to know about the server before anyone signs in. */
export function createConfigRouter(context) {
  const router = Router();

  router.get("/", (req, res) => {
    res.json({ signUpOpen: isSignUpOpen(context) });
  });

  return router;
}
