const SERVER_URL_PATTERN =
  /^(https?:\/\/)?([a-z0-9.-]+(?::\d+)?)(?:[/?#]\S*)?$/i;

/** The origin of a typed address or pasted link, HTTPS unless stated. Null when it is neither. */
export function parseServerUrl(text) {
  const match = text.trim().match(SERVER_URL_PATTERN);
  return match && `${match[1] ?? "https://"}${match[2]}`.toLowerCase();
}

/** Accepts a mailed code or the whole link. `server` is set only for a link. */
export function parseCodeOrLink(text) {
  const code = text.match(/[?&]code=(\w+)/)?.[1];
  return code
    ? { code, server: parseServerUrl(text) ?? undefined }
    : { code: text.trim() };
}

/** Opens an invite in the phone app, and tells it which server the invite is for. */
export function buildPhoneInviteLink(serverUrl, code) {
  return `townkeep://app/invite?code=${encodeURIComponent(code)}&server=${encodeURIComponent(serverUrl)}`;
}
