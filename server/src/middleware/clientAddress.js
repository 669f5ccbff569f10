import { isLoopbackHost } from "../utils/isLoopbackHost.js";

const PROXY_HEADER_PATTERN = /^(forwarded|via|x-real-ip|x-forwarded-.+)$/;
const ADDRESS_WITH_PORT_PATTERN =
  /(\d{1,3}(?:\.\d{1,3}){3}):\d+|\[([\da-f:.]+)\](?::\d+)?/gi;

/** Some proxies forward `address:port`, which would give each connection a rate limit of its own. */
export function removeForwardedPorts(req, res, next) {
  req.headers["x-forwarded-for"] &&= req.headers["x-forwarded-for"].replace(
    ADDRESS_WITH_PORT_PATTERN,
    "$1$2",
  );
  next();
}

// Unless configured to, nginx adds no header; it then shows only by speaking HTTP/1.0.
function isForwarded(req) {
  return (
    req.httpVersion === "1.0" ||
    Object.keys(req.headers).some((name) => PROXY_HEADER_PATTERN.test(name))
  );
}

/** Whether the server is set up for one computer only, and `req` came straight from that computer. */
export function isLocalRequest(settings, req) {
  const hosts = [
    settings.host,
    new URL(settings.publicUrl).hostname,
    req.hostname,
  ];
  return hosts.every(isLoopbackHost) && !isForwarded(req);
}
