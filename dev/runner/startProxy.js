import { once } from "node:events";
import { readdirSync } from "node:fs";
import http from "node:http";

import { MAX_HEADER_BYTES } from "@townkeep/server/src/httpListener.js";
import { createProxyMiddleware } from "http-proxy-middleware";

import { PUBLIC_DIRECTORY } from "../../scripts/expoCli.js";

// The bundler serves its files under /assets too, but always with this parameter.
const BUNDLER_URL_PATTERN =
  /^\/(app|hot|message|symbolicate|_expo|favicon\.ico)\b|^[^?]*\.(bundle|map)\b|[?&]unstable_path=/;

// Caches nothing, and replaces the worker of a production build that ran on the same port.
const EMPTY_SERVICE_WORKER = "self.skipWaiting();";

// The bundler serves these at the root.
const PUBLIC_FILE_URLS = readdirSync(PUBLIC_DIRECTORY).map(
  (name) => `/app/${name}`,
);

/** Puts the API and the bundler behind one origin, as the production server is. */
export async function startProxy({ port, host, apiUrl, bundlerUrl }) {
  const proxy = createProxyMiddleware({
    router: (req) => (BUNDLER_URL_PATTERN.test(req.url) ? bundlerUrl : apiUrl),
    pathRewrite: (url) =>
      PUBLIC_FILE_URLS.includes(url) ? url.replace("/app", "") : url,
  });
  const server = http.createServer(
    { maxHeaderSize: MAX_HEADER_BYTES },
    (req, res) => {
      if (req.url === "/")
        return res.writeHead(302, { location: "/app/" }).end();
      if (req.url === "/app/service-worker.js") {
        return res
          .writeHead(200, { "content-type": "text/javascript" })
          .end(EMPTY_SERVICE_WORKER);
      }
      if (req.url === "/app/redirect-worker.js")
        res.setHeader("Service-Worker-Allowed", "/");
      return proxy(req, res);
    },
  );
  server.on("upgrade", proxy.upgrade);
  await once(server.listen(port, host), "listening");
}
