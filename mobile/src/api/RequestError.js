const RETRYABLE_CLIENT_STATUSES = [408, 429];

/** A failed API call. `status` is undefined when no response from the server arrived. */
export class RequestError extends Error {
  constructor({ status, code, message, fields, ...details }) {
    super(message);
    this.name = "RequestError";
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.details = details;
  }

  get isNetworkError() {
    return this.status === undefined;
  }

  /** The server understood the request and will not accept it as it is. */
  get isRejection() {
    return (
      this.status >= 400 &&
      this.status < 500 &&
      this.status !== 401 &&
      !RETRYABLE_CLIENT_STATUSES.includes(this.status)
    );
  }
}

export function createNetworkError() {
  return new RequestError({
    code: "network",
    message:
      "A connection is needed for this. Check your signal and try again.",
  });
}
