import express from "express";

import { removeForwardedPorts } from "./middleware/clientAddress.js";
import { handleErrors, handleUnknownRoute } from "./middleware/errors.js";
import { lowerCaseIds } from "./middleware/lowerCaseIds.js";
import { trackCancellation } from "./middleware/requestCancellation.js";
import { logRequests } from "./middleware/requestLog.js";
import { createApiRouters } from "./routes/index.js";

// Every phone polls this path to detect its connection, which would dominate the log.
const UNLOGGED_PATH = "/healthz";

/**
 * Builds the Express application from a context (see createContext.js).
 * `webApp` is optional middleware that serves the browser app.
 */
export function createServer(context, webApp) {
  const { clock, log, settings } = context;
  const app = express();
  app.disable("x-powered-by");
  app.disable("etag");
  app.set("trust proxy", settings.trustProxy);

  function setApiHeaders(req, res, next) {
    res.setHeader("Cache-Control", "no-store");
    res.setHeader("X-Content-Type-Options", "nosniff");
    // The app corrects its own clock by this header, which is more precise than Date.
    res.setHeader("X-Server-Time", clock.now());
    next();
  }

  app.use(removeForwardedPorts, lowerCaseIds, trackCancellation);
  for (const [path, middleware, router] of createApiRouters(context)) {
    const logging = path === UNLOGGED_PATH ? [] : [logRequests(log, path)];
    app.use(path, setApiHeaders, logging, middleware, router);
  }
  app.use(logRequests(log, ""));
  if (webApp) app.use(webApp);
  app.use(handleUnknownRoute, handleErrors(context));
  return app;
}
