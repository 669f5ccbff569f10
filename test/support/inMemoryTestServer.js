import { createInMemoryServer } from "../../dev/standIns/inMemoryServer.js";
import { wrapRequest } from "./apiClient.js";

/** The in-memory server with the `createClient` and `mail` that factories.js needs. */
export function startInMemoryTestServer(options) {
  const server = createInMemoryServer(options);
  let lastDelivery = Promise.resolve();

  function createClient(token) {
    async function request(method, path, body) {
      const headers = {
        "content-type": "application/json",
        ...(token && { authorization: `Bearer ${token}` }),
      };
      const { status, data } = await server.sendRequest({
        method,
        path,
        headers,
        body: body instanceof FormData ? body : JSON.stringify(body),
      });
      return { status, body: data && JSON.parse(data) };
    }
    return wrapRequest(request, token);
  }

  async function takeMail(recipient) {
    // Concurrent deliveries would each issue a new code for the same mail.
    lastDelivery = lastDelivery.then(server.readSentMail);
    const message = (await lastDelivery).findLast(({ to }) => to === recipient);
    return { ...message, code: message.text.match(/code=(\w+)/)?.[1] };
  }

  return { ...server, createClient, mail: { takeMail }, stop: server.close };
}
