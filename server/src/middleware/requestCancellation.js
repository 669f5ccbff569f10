/** Lets long work end when its client leaves, without a signal being passed through every call. */
import { AsyncLocalStorage } from "node:async_hooks";

import { ApiError } from "@townkeep/domain/errors.js";

const responses = new AsyncLocalStorage();

export function trackCancellation(req, res, next) {
  responses.run(res, next);
}

/** Aborts when the current request's response closes. Outside a request it never does. */
export function createRequestSignal() {
  const controller = new AbortController();
  const res = responses.getStore();
  function abort() {
    if (res.writableEnded) return;
    controller.abort(
      new ApiError("invalid", { message: "The request was cancelled." }),
    );
  }
  if (res?.closed) abort();
  else res?.once("close", abort);
  return controller.signal;
}
