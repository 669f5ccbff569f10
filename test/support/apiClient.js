import { sendHttpRequest } from "./sendHttpRequest.js";

let clientCount = 0;

// Each client gets its own forwarded address, so that tests do not share a rate limit.
function allocateClientAddress() {
  clientCount += 1;
  return `127.1.${Math.floor(clientCount / 256)}.${clientCount % 256}`;
}

/**
 * An HTTP client for one session. `request` resolves to `{ status, headers, body }` whatever the
 * status; `get`, `post`, `patch` and `delete` resolve to the body, and reject on a failure with
 * an error that has `status`, `code` and `fields`.
 */
export function createApiClient(serverUrl, token) {
  const address = allocateClientAddress();

  async function request(method, path, body) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const { status, headers, bytes } = await sendHttpRequest(
      `${serverUrl}${path}`,
      {
        method,
        headers: {
          "x-forwarded-for": address,
          ...(token && { authorization: `Bearer ${token}` }),
          ...(isJson && { "content-type": "application/json" }),
        },
        body: isJson ? JSON.stringify(body) : body,
      },
    );
    const hasJsonBody = headers.get("content-type")?.includes("json");
    return { status, headers, body: hasJsonBody ? JSON.parse(bytes) : bytes };
  }

  return wrapRequest(request, token);
}

/** Builds a client from its `request(method, path, body)`. */
export function wrapRequest(request, token) {
  async function requestBody(method, path, requestData) {
    const { status, body } = await request(method, path, requestData);
    if (status < 400) return body;
    throw Object.assign(
      new Error(`${method} ${path} returned status ${status}: ${body.message}`),
      { status, code: body.code, fields: body.fields },
    );
  }

  return {
    token,
    request,
    get: (path, query) =>
      requestBody(
        "GET",
        query ? `${path}?${new URLSearchParams(query)}` : path,
      ),
    post: (path, body = {}) => requestBody("POST", path, body),
    patch: (path, body) => requestBody("PATCH", path, body),
    delete: (path) => requestBody("DELETE", path),
  };
}
