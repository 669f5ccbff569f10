import helmet from "helmet";

// From https://developers.google.com/maps/documentation/javascript/content-security-policy,
// which also asks for 'unsafe-eval', blob: scripts and workers, and Google's fonts.
const GOOGLE_MAPS_HOSTS = [
  "https://*.googleapis.com",
  "https://*.gstatic.com",
  "https://*.google.com",
];

/**
 * The headers of the browser app. The policy does not depend on whether a map key is set,
 * because the service worker caches it with the page until the next release.
 */
export const setPageSecurityHeaders = helmet({
  contentSecurityPolicy: {
    // The defaults include upgrade-insecure-requests, which breaks http://localhost in Safari.
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      scriptSrc: ["'self'", "'unsafe-eval'", "blob:", ...GOOGLE_MAPS_HOSTS],
      // react-native-web and the invoice's print frame write <style> elements.
      styleSrc: ["'self'", "'unsafe-inline'", "https://fonts.googleapis.com"],
      fontSrc: ["'self'", "data:", "https://fonts.gstatic.com"],
      // Residents' photos are links to any host.
      imgSrc: ["'self'", "blob:", "data:", "http:", "https:"],
      // A picked photo is read by fetching its blob: or data: URL.
      connectSrc: ["'self'", "blob:", "data:", ...GOOGLE_MAPS_HOSTS],
      workerSrc: ["'self'", "blob:"],
      frameSrc: ["https://*.google.com"],
      frameAncestors: ["'self'"],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
    },
  },
  // Google checks a map key against the origin. The path can hold an invite or reset code.
  referrerPolicy: { policy: "strict-origin" },
  // Left to the proxy that terminates TLS.
  strictTransportSecurity: false,
});
