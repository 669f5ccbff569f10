/** Coordinates as people write them, in a form or a file. */

export const MAX_COORDINATES_LENGTH = 100;

const PAIR_SEPARATORS = [/\s*;\s*/, /\s*,\s+/, /\s+/, /,/, /(?<=[NS])\s+/];
// 41.6775° N, or 41°40'39"N.
const ANGLE =
  /^([-+]?[\d.,]+)\s?[°º]?\s?(?:([\d.,]+)\s?['′’]\s?(?:([\d.,]+)\s?(?:["″”]|'')\s?)?)?([NSEW])?$/i;

/** The angle in decimal degrees, or NaN. */
export function parseAngle(text) {
  const match = ANGLE.exec(text);
  if (!match) return NaN;
  const [degrees, minutes, seconds] = match
    .slice(1, 4)
    .map((part = "0") => Number(part.replace(",", ".")));
  if (minutes >= 60 || seconds > 60) return NaN;
  const sign = /^-|[SW]$/i.test(text) ? -1 : 1;
  return sign * (Math.abs(degrees) + minutes / 60 + seconds / 3600);
}

/** The texts of the two coordinates, or undefined. */
export function splitCoordinatePair(text) {
  if (text.length > MAX_COORDINATES_LENGTH) return undefined;
  const bareText = text.replace(/^[([]\s*|\s*[)\]]$/g, "");
  return PAIR_SEPARATORS.map((separator) => bareText.split(separator)).find(
    (parts) => parts.length === 2,
  );
}

/** False for a bare whole number: "42,61" is one number with a decimal comma, and not a pair. */
export function hasFractionMark(text) {
  return /\d[.,°º]/.test(text);
}

/** `{ lat, lng }` from degrees, latitude first unless a compass letter says otherwise; or null. */
export function parsePosition(text) {
  const parts = splitCoordinatePair(text.trim().replace(/[−–]/g, "-"));
  if (!parts?.every(hasFractionMark)) return null;
  if (/[EW]$/i.test(parts[0])) parts.reverse();
  const [lat, lng] = parts.map(parseAngle);
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}
