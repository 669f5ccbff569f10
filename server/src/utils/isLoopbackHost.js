const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d{1,3}){3}|::1|\[::1\])$/i;

/** `host` is a name or an address without a port. IPv6 may have a URL's brackets. */
export function isLoopbackHost(host) {
  return LOOPBACK_HOST_PATTERN.test(host);
}
