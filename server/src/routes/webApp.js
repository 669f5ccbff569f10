import path from "node:path";

import { ApiError } from "@townkeep/domain/errors.js";
import compression from "compression";
import express, { Router } from "express";

import { setPageSecurityHeaders } from "../middleware/pageSecurityHeaders.js";

/** Matches the content hash that Expo puts in the name of each script, font and image. */
export const HASHED_FILE_PATTERN = /[.-][0-9a-f]{32}[.@]/;

function setCacheControl(res, filePath) {
  res.setHeader(
    "Cache-Control",
    HASHED_FILE_PATTERN.test(path.basename(filePath))
      ? "public, max-age=31536000, immutable"
      : "no-cache",
  );
}

/** Serves the built browser app from `directory`. Every path without an extension is a screen. */
export function createWebAppRouter(directory) {
  const router = Router();

  router.get("/", (req, res) => res.redirect("/app/"));
  router.get("/app/redirect-worker.js", (req, res, next) => {
    res.setHeader("Service-Worker-Allowed", "/");
    next();
  });
  router.use(
    "/app",
    setPageSecurityHeaders,
    compression(),
    express.static(directory, { setHeaders: setCacheControl }),
  );
  router.get("/app/{*screenPath}", (req, res, next) => {
    if (path.extname(req.path)) return next();
    setCacheControl(res, "index.html");
    return res.sendFile("index.html", { root: directory }, (error) => {
      if (error?.code === "ENOENT") {
        const message = "The browser app is not built. Run npm run build.";
        next(new ApiError("not_found", { message }));
      } else if (error?.status) {
        // An error without a status means that the client has disconnected.
        next(error);
      }
    });
  });

  return router;
}
