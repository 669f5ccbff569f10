import path from "node:path";

/** Reads the server's settings from environment variables. */
export function readSettings(environment) {
  const port = Number(environment.PORT ?? 4000);
  return {
    port,
    host: environment.HOST ?? "127.0.0.1",
    dataDirectory: path.resolve(environment.DATA_DIR ?? "data"),
    publicUrl: environment.PUBLIC_URL ?? `http://localhost:${port}`,
    smtpUrl: environment.SMTP_URL,
    mailFrom: environment.MAIL_FROM,
    signUp: environment.SIGN_UP ?? "invite-only",
    trustProxy: environment.TRUST_PROXY,
    googleMapsBrowserKey: environment.GOOGLE_MAPS_BROWSER_KEY,
    googleMapsMapId: environment.GOOGLE_MAPS_MAP_ID,
  };
}
