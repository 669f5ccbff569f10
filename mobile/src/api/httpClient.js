import { create as createAxios } from "axios";
import once from "lodash/once";

import { toRequestError } from "./RequestError";

const READ_TIMEOUT_MS = 15_000;
// On the server, a write waits for a running import to finish.
const WRITE_TIMEOUT_MS = 45_000;

export const UPLOAD_OPTIONS = {
  timeout: 180_000,
  // React Native drops the file part when the content type is left as JSON.
  headers: { "Content-Type": "multipart/form-data" },
};

function buildAuthorizationHeader(token) {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/**
 * One axios instance whose methods resolve to the response body and reject with a RequestError.
 * `getCredentials` returns `{ serverUrl, token }`; a call may override them in its options.
 * `onExchange` receives `{ token, error, serverTime, sentAtMs }` after every request.
 */
export function createHttpClient({ getCredentials, onExchange, adapter }) {
  // Created for the first request, which follows the first screen.
  const getInstance = once(() =>
    createAxios({
      adapter,
      validateStatus: null,
      // The API has no cookies, and reading them blocks a browser's thread on every request.
      withXSRFToken: false,
    }),
  );

  async function request({ credentials, headers, ...config }) {
    const { serverUrl, token } = { ...getCredentials(), ...credentials };
    const sentAtMs = Date.now();
    const response = await getInstance()
      .request({
        timeout: config.method === "get" ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS,
        ...config,
        baseURL: serverUrl,
        headers: { ...headers, ...buildAuthorizationHeader(token) },
      })
      .catch(() => null);

    const error = toRequestError(response);
    onExchange({
      token,
      error,
      serverTime: response?.headers["x-server-time"],
      sentAtMs,
    });
    if (error) throw error;
    return response.data;
  }

  return {
    get: (url, params, options) =>
      request({ method: "get", url, params, ...options }),
    post: (url, data = {}, options) =>
      request({ method: "post", url, data, ...options }),
    patch: (url, data, options) =>
      request({ method: "patch", url, data, ...options }),
    delete: (url, params) => request({ method: "delete", url, params }),

    /** `{ uri, headers }` for a platform service that fetches the file itself. */
    describeDownload(url, params) {
      const { serverUrl, token } = getCredentials();
      return {
        uri: getInstance().getUri({ baseURL: serverUrl, url, params }),
        headers: buildAuthorizationHeader(token),
      };
    },
  };
}
