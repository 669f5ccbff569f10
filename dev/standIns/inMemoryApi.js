import { createApi } from "@townkeep/mobile/src/api/createApi";
import { Axios } from "axios";

/**
 * The API interface over a server from inMemoryServer.js. Returns `{ createApi, switches }`;
 * hand `createApi` in as that service, and set the switches at any time:
 *
 * - `delayMs` delays every request.
 * - `isOffline` fails every request before it reaches the server.
 * - `refusal`, `{ status, code, message }`, answers every write in place of the server.
 * - `dropsReplies` lets the server handle a request and then loses its answer.
 * - `reviver`, as JSON.parse takes it, rewrites the values in every answer.
 * - `override(request)` may return different switches for one request.
 */
export function createInMemoryApi(server) {
  const switches = {
    delayMs: 0,
    isOffline: false,
    refusal: null,
    dropsReplies: false,
    reviver: null,
    override: null,
  };

  async function handleRequest(config) {
    const path = new Axios({}).getUri({
      url: config.url,
      params: config.params,
    });
    const request = {
      method: config.method.toUpperCase(),
      path,
      headers: config.headers.toJSON(true),
      body: config.data,
    };
    const { delayMs, isOffline, refusal, dropsReplies, reviver } = {
      ...switches,
      ...switches.override?.(request),
    };

    if (delayMs > 0)
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (isOffline)
      throw new Error(`${request.method} ${path} failed: isOffline is set`);
    if (refusal && request.method !== "GET") {
      return {
        status: refusal.status,
        headers: { "x-server-time": new Date().toISOString() },
        data: refusal,
        config,
      };
    }
    const response = await server.sendRequest(request);
    if (dropsReplies)
      throw new Error(`${request.method} ${path} failed: dropsReplies is set`);
    const data =
      reviver && response.data
        ? JSON.parse(response.data, reviver)
        : response.data;
    return { ...response, data, headers: { ...response.headers }, config };
  }

  return {
    switches,
    createApi: (options) => createApi({ ...options, adapter: handleRequest }),
  };
}
