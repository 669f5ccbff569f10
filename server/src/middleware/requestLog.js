/**
 * Logs each request under `mountPath` by its route pattern, such as /work-orders/:id. The URL,
 * headers and body are never logged, because they hold tokens, codes, keys and contact details.
 */
export function logRequests(log, mountPath) {
  return (req, res, next) => {
    // A request that its router did not answer also reaches the fallback's logger.
    if (res.locals.isLogged) return next();
    res.locals.isLogged = true;

    const startMs = performance.now();
    res.on("close", () =>
      log.info(
        {
          method: req.method,
          route: `${mountPath}${req.route?.path ?? "/*"}`,
          status: res.statusCode,
          durationMs: Math.round(performance.now() - startMs),
          memberId: req.member?.id,
        },
        res.writableFinished ? "Request completed" : "Request aborted",
      ),
    );
    return next();
  };
}
