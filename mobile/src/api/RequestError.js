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

/** The error that `response` (`{ status, data, headers }`, or null) stands for, or null on success. */
export function toRequestError(response) {
  if (!response) return createNetworkError();
  const { status, data, headers } = response;
  if (headers["x-server-time"])
    return status < 400 ? null : new RequestError({ ...data, status });
  // Without that header the response came from a proxy or a Wi-Fi sign-in page. Trusting its
  // 200 would drop unsent work, and trusting its 401 would sign the member out.
  if (status === 413)
    return new RequestError({
      status,
      code: "too_large",
      message: "That is too large to send.",
    });
  return createNetworkError();
}
