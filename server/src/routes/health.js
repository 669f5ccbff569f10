import { Router } from "express";

import { hasAnyOrganization } from "../queries/accounts/organizations.js";

export function createHealthRouter({ db }) {
  const router = Router();

  router.get("/", (req, res) => {
    // Reads a real table, so that a database that cannot answer fails the check.
    hasAnyOrganization(db);
    res.json({ status: "ok" });
  });

  return router;
}
