import { memoizeBounded } from "@townkeep/domain/memoizeBounded.js";

// Their values seldom repeat, and parsing one costs no more than looking it up.
const FREE_FORM_TYPES = ["text", "email", "identifier", "urls", "position"];

/** Whether a field holds choices, numbers or dates, which are judged by their distinct values. */
export function hasRepeatedValues({ type = "text" }) {
  return !FREE_FORM_TYPES.includes(type);
}

/** `parseValue`, computed once for each distinct value if `field` has repeated values. */
export function memoizeForField(field, parseValue) {
  return hasRepeatedValues(field) ? memoizeBounded(parseValue) : parseValue;
}
