import { once } from "node:events";
import http from "node:http";

import { OperatorError } from "./utils/OperatorError.js";

// FixMyStreet asks for 500 reports in one URL of 20 KB, and Node's default allows 16 KB.
export const MAX_HEADER_BYTES = 32 * 1024;

const SHUTDOWN_TIMEOUT_MS = 30_000;
const IDLE_POLL_INTERVAL_MS = 50;

/**
 * Listens on `host` and `port`, with no request handler yet. Resolves to `{ httpServer, close }`;
 * `close` refuses new connections and gives open requests SHUTDOWN_TIMEOUT_MS to finish.
 */
export async function startHttpListener({ host, port }) {
  const httpServer = http.createServer({ maxHeaderSize: MAX_HEADER_BYTES });
  const sockets = new Set();
  httpServer.on("connection", (socket) => {
    sockets.add(socket);
    socket.once("close", () => sockets.delete(socket));
  });

  await once(httpServer.listen(port, host), "listening").catch((cause) => {
    throw new OperatorError(
      cause.code === "EADDRINUSE"
        ? `Port ${port} is in use. Stop the program that has it, or set PORT to another.`
        : `Cannot listen on HOST ${host} and PORT ${port}: ${cause.message}`,
      { cause },
    );
  });

  function closeIdleSockets() {
    httpServer.closeIdleConnections();
    // Node counts a connection that a browser opened in advance, and never used, as active.
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  }

  async function close() {
    // A busy keep-alive client would otherwise never become idle.
    httpServer.prependListener("request", (req, res) =>
      res.setHeader("Connection", "close"),
    );
    const idlePoll = setInterval(closeIdleSockets, IDLE_POLL_INTERVAL_MS);
    const timeout = setTimeout(
      () => httpServer.closeAllConnections(),
      SHUTDOWN_TIMEOUT_MS,
    );
    await once(httpServer.close(), "close");
    clearInterval(idlePoll);
    clearTimeout(timeout);
  }

  return { httpServer, close };
}
