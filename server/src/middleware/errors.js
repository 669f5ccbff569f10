import { ApiError } from "@townkeep/domain/errors.js";

/** Maps any thrown value to an ApiError, and logs those that are the server's own fault. */
export function toApiError(error, log) {
  if (error instanceof ApiError) return error;
  // Express gives a 4xx status to a malformed path, and to a bad Range or precondition on a file.
  if (error.status >= 400 && error.status < 500)
    return new ApiError("invalid", {
      message: "The request's address or headers are not valid.",
    });
  log.error({ err: error }, "Request failed");
  return new ApiError("server_error");
}

export function handleUnknownRoute() {
  throw new ApiError("not_found", {
    message: "There is nothing at this address.",
  });
}

export function handleErrors({ log }) {
  return (error, req, res, next) => {
    const { status, code, message, fields, details } = toApiError(error, log);
    if (res.headersSent) return next(error);
    // The route may have set the headers of a file before it failed.
    res.removeHeader("Content-Disposition");
    res.setHeader("Cache-Control", "no-store");
    return res
      .status(status)
      .type("json")
      .json({ ...details, code, message, fields });
  };
}
