import { Agent, request } from "undici";

const dispatcher = new Agent();

async function encodeBody(body) {
  if (body === undefined || typeof body === "string") return { body };
  const response = new Response(body);
  return {
    body: Buffer.from(await response.arrayBuffer()),
    headers: Object.fromEntries(response.headers),
  };
}

/**
 * Resolves to `{ status, headers, bytes }`, and follows no redirect. `body` is a string, a FormData
 * or URLSearchParams. fetch would take about as much processor time as the server.
 */
export async function sendHttpRequest(url, { method, headers, body }) {
  const encoded = await encodeBody(body);
  const response = await request(url, {
    dispatcher,
    method,
    headers: { ...encoded.headers, ...headers },
    body: encoded.body,
  });
  return {
    status: response.statusCode,
    headers: new Headers(response.headers),
    bytes: Buffer.from(await response.body.arrayBuffer()),
  };
}
