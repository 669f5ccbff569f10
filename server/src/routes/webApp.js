import path from "node:path";

import { ApiError } from "@townkeep/domain/errors.js";
import compression from "compression";
import express, { Router } from "express";

/** Serves the built browser app from `directory`. Every path without an extension is a screen. */
export function createWebAppRouter(directory) {
  const router = Router();

  router.get("/", (req, res) => res.redirect("/app/"));
  router.use("/app", compression(), express.static(directory));
  router.get("/app/*screenPath", (req, res, next) => {
    if (path.extname(req.path)) return next();
    return res.sendFile("index.html", { root: directory }, (error) => {
      if (error)
        next(
          new ApiError("not_found", {
            message: "The browser app is not built. Run npm run build.",
          }),
        );
    });
  });

  return router;
}
