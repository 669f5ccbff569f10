import { ApiError } from "@townkeep/domain/errors.js";

/** Maps any thrown value to an ApiError, and logs those that are the server's own fault. */
export function toApiError(error, log) {
  if (error instanceof ApiError) return error;
  // Express marks a path that cannot be percent-decoded with status 400.
  if (error.status === 400)
    return new ApiError("invalid", {
      message: "The request's address is not valid.",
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
    const { status, code, message, fields } = toApiError(error, log);
    if (res.headersSent) return next(error);
    return res.status(status).json({ code, message, fields });
  };
}
