import { parseDecimal } from "./decimals.js";

const HOURS_AND_MINUTES = /^(\d*)[:h]([0-5]\d)(?:m|min)?$/;
const MINUTES = /^\d+(?:m|mins?)$/;
const HOURS_SUFFIX = /(?::|h|hrs?|hours?)$/;

export const HOURS_FORMAT_MESSAGE = "Enter the hours, such as 1.5 or 1:30.";

/** Hours as people type them: "1.5", "1,5", "1:30", "1h30", "90 min". Undefined for anything else. */
export function parseHours(text) {
  const compactText = text.toLowerCase().replace(/\s/g, "");
  const [, hours, minutes] = compactText.match(HOURS_AND_MINUTES) ?? [];
  if (minutes) return Number(hours) + Number(minutes) / 60;
  if (MINUTES.test(compactText)) return parseInt(compactText, 10) / 60;
  return parseDecimal(compactText.replace(HOURS_SUFFIX, "")).value;
}
