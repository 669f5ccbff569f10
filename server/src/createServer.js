import express from "express";

import { handleErrors, handleUnknownRoute } from "./middleware/errors.js";
import { createApiRouters } from "./routes/index.js";

/**
 * Builds the Express application from a context (see createContext.js).
 * `webApp` is optional middleware that serves the browser app.
 */
export function createServer(context, webApp) {
  const app = express();
  app.disable("x-powered-by");
  app.disable("etag");
  app.set("trust proxy", context.settings.trustProxy ?? false);

  function setApiHeaders(req, res, next) {
    res.setHeader("Cache-Control", "no-store");
    res.setHeader("X-Content-Type-Options", "nosniff");
    // The app corrects its own clock by this header, which is more precise than Date.
    res.setHeader("X-Server-Time", context.clock.now());
    next();
  }

  for (const [path, middleware, router] of createApiRouters(context))
    app.use(path, setApiHeaders, middleware, router);
  if (webApp) app.use(webApp);
  app.use(handleUnknownRoute, handleErrors(context));
  return app;
}
